import {
  changeSale,
  HOME_ADDRESS,
  morningOf,
  postSale,
  readSale,
} from '../server/testing/sales';
import { button, field } from './support/controls';
import { publish, test } from './support/sale-form';
import { expect } from './support/test';

test.use({ hasTown: false });

const WEEKEND = ['2027-05-15', '2027-05-16'].map(morningOf);

async function tap(page, ...names) {
  for (const name of names) {
    await button(page, name).click();
  }
}

test('rain moves a sale, or cancels a day, in three taps', async ({
  seller,
  openApp,
}) => {
  const sale = await postSale(seller, {
    dates: WEEKEND,
    revealAt: '2027-05-15T07:00',
  });
  const page = await openApp({ path: `/sale/${sale.id}`, user: seller });

  await tap(page, 'Rain plan', 'Move a week later');
  await expect(page.getByText('revealed on Sat, May 22 at 7 AM')).toBeVisible();
  await tap(page, 'Change the dates');
  await expect(page.getByText('Was Sat, May 15')).toBeVisible();

  await tap(page, 'Rain plan', 'Cancel Sat, May 22', 'Change the dates');
  await expect(page.getByText('No longer on Sat, May 22')).toBeVisible();
  expect(await readSale(seller, sale)).toMatchObject({
    dates: [{ start: '2027-05-23T08:00:00-04:00' }],
    revealAt: '2027-05-23T07:00:00-04:00',
  });
});

test('an edit in mid-sale changes only what was edited', async ({
  server,
  seller,
  openApp,
}) => {
  const sale = await postSale(seller, {
    dates: WEEKEND,
    addressBlurred: false,
  });
  server.clock.set('2027-05-16T09:00-04:00');
  const page = await openApp({ path: `/sale/${sale.id}`, user: seller });
  await tap(page, 'Edit', 'Half price on the last day', 'Back');

  await changeSale(seller, sale, { addressBlurred: true });
  await expect(button(page, 'Reveal now')).toBeVisible();
  await tap(page, 'Edit');
  await expect(page.getByRole('switch')).toBeChecked();
  await field(page, 'Title').fill('Last hours');
  await tap(page, 'Save changes');

  await expect(page.getByRole('heading', { name: 'Last hours' })).toBeVisible();
  expect(await readSale(seller, sale)).toMatchObject({
    pricingNotes: 'Half price on the last day',
    addressBlurred: true,
    dates: sale.dates,
    photos: sale.photos,
  });
});

test('blurring again points out an address in the title', async ({
  seller,
  openApp,
}) => {
  const sale = await postSale(seller, {
    title: `Sale at ${HOME_ADDRESS.street}`,
    addressBlurred: false,
  });
  const page = await openApp({ path: `/sale/${sale.id}`, user: seller });
  await tap(page, 'More', 'Blur the address again');
  await expect(page.getByText('still give the address')).toBeVisible();
});

test('the seller reveals, ends, posts again and deletes', async ({
  server,
  seller,
  openApp,
}) => {
  const sale = await postSale(seller);
  const page = await openApp({ path: `/sale/${sale.id}`, user: seller });
  const publicStreet = async () => (await readSale(server.guest, sale)).street;

  await tap(page, 'Reveal now', 'Reveal address');
  await expect.poll(publicStreet).toBe(sale.street);
  await tap(page, 'More', 'End sale', 'End it now');
  await expect(page.getByText('This sale has ended')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await tap(page, 'Post again', 'Tomorrow');
  await publish(page);
  const [copy] = (await seller.call('listMySales')).results;
  expect(copy.id).not.toBe(sale.id);
  expect(copy).toMatchObject({
    title: sale.title,
    cover: sale.cover,
    addressBlurred: true,
    revealAt: null,
  });

  await tap(page, 'More', 'Delete sale', 'Delete for good');
  await expect(page.getByText('This sale has ended')).toBeVisible();
  expect((await seller.call('listMySales')).results).toMatchObject([
    { id: sale.id },
  ]);
});

test('an edit after a reload warns of masking, and ends on the sale', async ({
  seller,
  openApp,
}) => {
  const sale = await postSale(seller);
  const page = await openApp({ path: `/sale/${sale.id}`, user: seller });
  await tap(page, 'Edit');
  await expect(page).toHaveURL(/post\/sale/);
  await page.reload();

  await field(page, 'Title').fill('Tools, ask kim@example.com');
  await expect(page.getByText('emails will be masked')).toBeVisible();
  await tap(page, 'Save changes');
  await expect(page).toHaveURL(`/sale/${sale.id}`);
  await expect(
    page.getByRole('heading', { name: 'Tools, ask •••••' }),
  ).toBeVisible();
});
