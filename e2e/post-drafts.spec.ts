import { OUTBOX_LIFETIME_MS, PHOTOS } from '#domain/limits';
import { HOUR_MS } from '#domain/units';
import { hashToken } from '../server/features/accounts/tokens';
import { HOME_ADDRESS } from '../server/testing/sales';
import { TOWN_HOUSES } from '../server/testing/town';
import { signInOnScreen } from './support/account';
import { button, field } from './support/controls';
import { goOffline, goOnline } from './support/network';
import {
  addPhotos,
  describeSale,
  expectDetail,
  onlySaleOf,
  photoFiles,
  picker,
  publish,
  SALE_TITLE,
  test,
  uploadedTiles,
  widthsOf,
} from './support/sale-form';
import { expect } from './support/test';

/** Lets every Publish reach the server, and no reply come back. */
const loseReplies = page =>
  page.route('**/sales', async route => {
    await route.fetch();
    await route.abort();
  });

async function queueOffline(page, options = {}) {
  await goOffline(page);
  await button(page, 'Yard sale').click();
  await addPhotos(page, photoFiles(101, 102));
  await describeSale(page, options);
  await button(page, 'Post when connected').click();
  await button(page, 'Done').click();
  await expect(
    page.getByText('Yard sale · Waiting for a connection'),
  ).toBeVisible();
}

test('a draft with three photos survives a reload, Back, and the sweep of its uploads', async ({
  server,
  seller,
  openForm,
  moveTime,
}) => {
  const page = await openForm({ path: '/post' });
  await button(page, 'Yard sale').click();
  await addPhotos(page, photoFiles(101, 102, 103));
  await describeSale(page);
  await picker(page, 'Date 1').fill('2027-05-29');
  await button(page, 'Back').click();
  await button(page, `Resume: ${SALE_TITLE}`).click();
  await expect(uploadedTiles(page)).toHaveCount(3);

  await moveTime(PHOTOS.unusedLifetimeMs + HOUR_MS);
  await server.runJobs();
  await expect.poll(async () => await server.context.db('photos')).toEqual([]);
  await page.reload();
  await expect(field(page, 'Title')).toHaveValue(SALE_TITLE);
  await expect(uploadedTiles(page).locator('img[src^="blob:"]')).toHaveCount(3);

  await publish(page);
  expect(widthsOf(await onlySaleOf(seller))).toEqual([101, 102, 103]);
});

test('a draft that is open in two tabs keeps what was typed in each', async ({
  seller,
  openForm,
}) => {
  const page = await openForm();
  await addPhotos(page, photoFiles(101));
  await describeSale(page);
  await expect(button(page, 'Publish')).toBeEnabled();

  const notes = 'Books are a dollar';
  const otherTab = await page.context().newPage();
  await otherTab.goto(page.url());
  await field(otherTab, 'Pricing notes').pressSequentially(notes);
  await expect(field(page, 'Pricing notes')).toHaveValue(notes);

  await field(page, 'Title').fill('Book sale');
  await publish(page);
  await expectDetail(otherTab);
  expect(await onlySaleOf(seller)).toMatchObject({
    title: 'Book sale',
    pricingNotes: notes,
  });
});

test('a guest signs in at the first photo, and the draft outlives a 401', async ({
  server,
  seller,
  openForm,
}) => {
  const page = await openForm({ user: undefined });
  await describeSale(page);
  await addPhotos(page, photoFiles(101));
  await signInOnScreen(page, seller);
  await expect(uploadedTiles(page)).toHaveCount(1);

  async function endSessionFirst(route) {
    const ours = { tokenHash: hashToken(seller.token) };
    await server.context.db('sessions').whereNot(ours).delete();
    await route.continue();
  }
  await page.route('**/media', endSessionFirst, { times: 1 });
  await addPhotos(page, photoFiles(102));
  await expect(page.getByText('Your draft is safe.')).toBeVisible();
  await expect(field(page, 'Title')).toHaveCount(0);

  await button(page, 'Sign in').click();
  await signInOnScreen(page, seller);
  await publish(page);
  expect(await onlySaleOf(seller)).toMatchObject({
    title: SALE_TITLE,
    photoCount: 2,
  });
});

test('a sale made offline from start to end is posted once on reconnecting', async ({
  seller,
  openForm,
}) => {
  const page = await openForm({ path: '/post' });
  await queueOffline(page);
  await page.reload();
  await expect(page.getByText(SALE_TITLE)).toBeVisible();

  await goOnline(page);
  await expect(page.getByText(SALE_TITLE)).toHaveCount(0);
  const sale = await onlySaleOf(seller);
  expect(sale).toMatchObject(TOWN_HOUSES.downtown.address);
  expect(widthsOf(sale)).toEqual([101, 102]);
});

test('a queued sale whose address needs a pin comes back as a draft', async ({
  seller,
  openForm,
}) => {
  const page = await openForm({ path: '/post' });
  await queueOffline(page, { address: HOME_ADDRESS });
  await goOnline(page);
  await expect(page.getByText('Confirm the pin, then publish.')).toBeVisible();

  await button(page, `Resume: ${SALE_TITLE}`).click();
  await button(page, 'Confirm pin').click();
  await publish(page);
  expect(await onlySaleOf(seller)).toMatchObject({ pinApproximate: true });
});

test('after 24 hours a queued sale becomes a draft, which can be discarded', async ({
  seller,
  openForm,
  moveTime,
}) => {
  const page = await openForm({ path: '/post' });
  await queueOffline(page, { preset: 'Sat and Sun' });
  await moveTime(OUTBOX_LIFETIME_MS);
  await expect(
    page.getByText('couldn’t be sent within 24 hours'),
  ).toBeVisible();

  await goOnline(page);
  await button(page, `Resume: ${SALE_TITLE}`).click();
  await expect(uploadedTiles(page)).toHaveCount(2);
  await button(page, 'Back').click();
  await button(page, `Discard: ${SALE_TITLE}`).click();
  await button(page, 'Discard').click();
  await expect(page.getByText(SALE_TITLE)).toHaveCount(0);
  expect((await seller.call('listMySales')).results).toEqual([]);
});

test('a double tap, a lost reply and a restart in mid-send give one sale', async ({
  seller,
  openForm,
}) => {
  const page = await openForm({ path: '/post' });
  await button(page, 'Yard sale').click();
  await addPhotos(page, photoFiles(101));
  await describeSale(page);
  await loseReplies(page);
  await button(page, 'Publish').dblclick();

  await button(page, 'Keep editing').click();
  expect(await onlySaleOf(seller)).toMatchObject({ title: SALE_TITLE });
  await field(page, 'Title').fill('Second thoughts');
  await button(page, /^(Publish|Post when connected)$/).click();
  await expect(button(page, 'Done')).toBeVisible();

  await page.reload();
  await expect(button(page, 'Done')).toBeVisible();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await expectDetail(page);
  expect(await onlySaleOf(seller)).toMatchObject({ title: 'Second thoughts' });
});

test('a sale deleted before its lost reply is retried stays deleted, and is a draft again', async ({
  seller,
  openForm,
}) => {
  const page = await openForm();
  await addPhotos(page, photoFiles(101));
  await describeSale(page);
  await loseReplies(page);
  await button(page, 'Publish').click();
  await expect(button(page, 'Keep editing')).toBeVisible();
  const { id } = await onlySaleOf(seller);
  await seller.call('deleteSale', { params: { id } });

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await expect(page.getByText('already posted, then deleted')).toBeVisible();
  expect((await seller.call('listMySales')).results).toEqual([]);

  await publish(page);
  expect((await onlySaleOf(seller)).id).not.toBe(id);
});
