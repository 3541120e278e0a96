import { addDays, dayOf, wallClockAt } from '#domain/wall-clock';
import sharp from 'sharp';

/** A made-up house in the America/New_York zone. */
export const HOME = { lat: 39.37412, lng: -76.68734 };
export const HOME_ADDRESS = {
  street: '12 Example Lane',
  postalCode: '21209',
  exactLat: HOME.lat,
  exactLng: HOME.lng,
};

export function makePhoto({
  width = 64,
  height = 48,
  background = '#E4760F',
} = {}) {
  return sharp({ create: { width, height, background, channels: 3 } })
    .jpeg()
    .toBuffer();
}

export async function uploadPhoto(user, options = {}) {
  const photo = await user.call('uploadPhoto', {
    file: await makePhoto(options),
  });
  return photo.url;
}

/** 8 AM to 1 PM on a day such as `2027-05-15`. */
export const morningOf = day => ({
  start: `${day}T08:00`,
  end: `${day}T13:00`,
});

/** A valid body for `createSale`: blurred, at HOME, two days on by the server's clock. */
export async function saleBody(seller, overrides = {}) {
  const health = await seller.request('checkHealth');
  const now = Date.parse(health.headers.get('date'));
  const today = dayOf(wallClockAt(now, 'America/New_York'));
  return {
    title: 'Moving sale, whole house',
    photos: overrides.photos ?? [await uploadPhoto(seller)],
    dates: [morningOf(addDays(today, 2))],
    categories: ['furniture'],
    ...HOME_ADDRESS,
    ...overrides,
  };
}

export async function postSale(seller, overrides = {}) {
  return seller.call('createSale', { body: await saleBody(seller, overrides) });
}

export const readSale = (viewer, { id }) =>
  viewer.call('getSale', { params: { id } });

export const changeSale = (seller, { id }, body) =>
  seller.call('changeSale', { params: { id }, body });

/** The ids that a search around HOME finds, nearest first. */
export async function nearbySaleIds(viewer, query = {}) {
  const page = await viewer.call('listSales', { query: { ...HOME, ...query } });
  return page.results.map(sale => sale.id);
}
