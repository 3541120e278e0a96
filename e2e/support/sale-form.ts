import { expect } from '@playwright/test';
import { makePhoto, readSale } from '../../server/testing/sales';
import { TOWN_HOUSES } from '../../server/testing/town';

export const SALE_TITLE = 'Moving sale, whole house';

/** Photos that a test can tell apart on the server by their widths. */
export const photoFiles = (...widths) =>
  Promise.all(
    widths.map(async width => ({
      name: `${width}.jpg`,
      mimeType: 'image/jpeg',
      buffer: await makePhoto({ width }),
    })),
  );

/** Every sale of a user from `server.register()`, in full. */
export async function salesOf(seller) {
  const { results } = await seller.call('listMySales');
  return Promise.all(results.map(card => readSale(seller, card)));
}

/** Drives the Sale form. */
export function saleForm(page) {
  const button = name => page.getByRole('button', { name, exact: true });
  const field = name => page.getByLabel(name, { exact: true });

  async function addPhotos(files) {
    const chooser = page.waitForEvent('filechooser');
    await button('Library').click();
    await (await chooser).setFiles(files);
  }

  async function typeAddress({ postalCode, street } = TOWN_HOUSES.downtown) {
    await field('Postal code').fill(postalCode);
    await field('Street address').fill(street);
  }

  /** All but the photos. */
  async function fillIn({ preset = 'Tomorrow', address = undefined } = {}) {
    await field('Title').fill(SALE_TITLE);
    await page.getByRole('checkbox', { name: 'Furniture' }).click();
    await button(preset).click();
    await typeAddress(address);
  }

  const expectPublished = () => expect(page).toHaveURL(/\/sale\/[\w-]{36}/);

  async function publish() {
    await button('Publish').click();
    await expectPublished();
  }

  return {
    button,
    field,
    addPhotos,
    typeAddress,
    fillIn,
    publish,
    expectPublished,
  };
}
