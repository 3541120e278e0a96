import { movePoint } from '#domain/geo';
import { postSale } from '../../server/testing/sales';
import { TOWN_CENTRE, TOWN_HOUSES } from '../../server/testing/town';

/** Posts a sale at some distance and bearing from where the browsers are. */
export function postSaleAt(seller, metres, bearing, overrides = {}) {
  const { lat: exactLat, lng: exactLng } = movePoint(
    TOWN_CENTRE,
    metres,
    bearing,
  );
  return postSale(seller, {
    ...TOWN_HOUSES.downtown.address,
    exactLat,
    exactLng,
    ...overrides,
  });
}

export const saleRow = (page, title) =>
  page.getByRole('button', { name: new RegExp(`^(New · )?${title} · `) });

export const newMarkers = page =>
  page.getByRole('button', { name: /^New sale · / });

/** The drawer's heading, such as "3 sales · 1 new". */
export const summary = (page, name) =>
  page.getByRole('heading', { name, exact: true });

export async function openAndReturn(page, title) {
  await saleRow(page, title).click();
  await page.getByRole('heading', { name: title }).first().waitFor();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
}
