import { makePhoto, readSale } from '../../server/testing/sales';
import { TOWN_HOUSES } from '../../server/testing/town';
import { button, field } from './controls';
import { expect, test as base } from './test';

export const SALE_TITLE = 'Moving sale, whole house';

export const test = base.extend({
  seller: async ({ server }, use) => use(await server.register()),

  /** Opens the Sale form as `seller`. */
  openForm: ({ openApp, seller }, use) =>
    use(options => openApp({ path: '/post/sale', user: seller, ...options })),
});

/** Photos that a test can tell apart on the server by their widths. */
export const photoFiles = (...widths) =>
  Promise.all(
    widths.map(async width => ({
      name: `${width}.jpg`,
      mimeType: 'image/jpeg',
      buffer: await makePhoto({ width }),
    })),
  );

export const widthsOf = sale => sale.photoDetails.map(photo => photo.width);

export const picker = (page, name) => page.getByLabel(name, { exact: true });

export const uploadedTiles = page => button(page, /^Photo \d+,.* uploaded$/);

export async function addPhotos(page, files) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Library').click();
  await (await chooser).setFiles(await files);
}

export async function typeAddress(
  page,
  { postalCode, street } = TOWN_HOUSES.downtown,
) {
  await field(page, 'Postal code').fill(postalCode);
  await field(page, 'Street address').fill(street);
}

/** Fills in all but the photos. */
export async function describeSale(
  page,
  { preset = 'Tomorrow', address = undefined } = {},
) {
  await field(page, 'Title').fill(SALE_TITLE);
  await page.getByRole('checkbox', { name: 'Furniture' }).click();
  await button(page, preset).click();
  await typeAddress(page, address);
}

export async function onlySaleOf(seller) {
  const { results } = await seller.call('listMySales');
  expect(results).toHaveLength(1);
  return readSale(seller, results[0]);
}

export const expectDetail = page => expect(page).toHaveURL(/\/sale\/[\w-]{36}/);

export async function publish(page) {
  await button(page, 'Publish').click();
  await expectDetail(page);
}
