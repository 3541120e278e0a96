import { HOUR_MS } from '#domain/units';
import { changeItem, save } from '../server/testing/items';
import { morningOf, postSale, readSale } from '../server/testing/sales';
import { TOWN_HOUSES } from '../server/testing/town';
import { signInOnScreen } from './support/account';
import { button } from './support/controls';
import { itemTile, postItemInTown } from './support/items';
import { postSaleAt, saleRow } from './support/map';
import { goOffline, goOnline } from './support/network';
import { expect, test as base } from './support/test';

const test = base.extend({
  seller: async ({ server }, use) => use(await server.register()),
  buyer: async ({ server }, use) => use(await server.register('Sample buyer')),
});

const openTab = (page, name) => page.getByRole('tab', { name }).click();

test('Acceptance check 5: a hearted, visited sale is in Saved with its tick, after a restart too', async ({
  openApp,
  seller,
  buyer,
}) => {
  const sale = await postSaleAt(seller, 500, 0);
  const page = await openApp({ path: `/sale/${sale.id}`, user: buyer });
  await button(page, `Save ${sale.title}`).click();
  await button(page, 'Mark visited').click();
  await button(page, 'Back').click();
  await openTab(page, 'Saved');
  await expect(button(page, 'Plan route')).toBeVisible();
  await expect(saleRow(page, sale.title)).toContainText('Visited');

  await page.reload();
  await expect(saleRow(page, sale.title)).toContainText('Visited');
  await expect
    .poll(() => readSale(buyer, sale))
    .toMatchObject({ favorite: true, visited: true });
});

test('Acceptance check 10: a sale that ended an hour ago is off the Map and greyed in Saved', async ({
  openApp,
  moveTime,
  seller,
  buyer,
}) => {
  const ended = await postSaleAt(seller, 500, 0, { title: 'Saturday sale' });
  const coming = await postSaleAt(seller, 900, 90, {
    title: 'Sunday sale',
    dates: [morningOf('2027-05-16')],
  });
  await save(buyer, 'sale', ended);
  await moveTime(new Date(Date.parse(ended.dates[0].end) + HOUR_MS));

  const page = await openApp({ user: buyer });
  await expect(saleRow(page, coming.title)).toBeVisible();
  await expect(saleRow(page, ended.title)).toBeHidden();
  await expect(button(page, /^(New sale|Sale) · /)).toHaveCount(1);

  await openTab(page, 'Saved');
  const row = saleRow(page, ended.title);
  await expect(row).toContainText('Ended');
  await expect(row.locator('[role=img]')).toHaveCSS('filter', 'grayscale(1)');
});

test('taps made offline show at once, and the last of them syncs', async ({
  openApp,
  seller,
  buyer,
}) => {
  const kept = await postSaleAt(seller, 500, 0, { title: 'Kept' });
  await postSaleAt(seller, 900, 90, { title: 'Dropped' });
  const page = await openApp({ path: `/seller/${seller.id}`, user: buyer });
  await expect(saleRow(page, 'Kept')).toBeVisible();
  await goOffline(page);
  for (const title of ['Kept', 'Dropped']) {
    await button(page, `Save ${title}`).click();
    await button(page, `Remove ${title} from Saved`).click();
  }
  await button(page, 'Save Kept').click();
  await expect(button(page, 'Remove Kept from Saved')).toBeVisible();

  await page.goto('/saved');
  await expect(saleRow(page, 'Kept')).toBeVisible();
  await expect(saleRow(page, 'Dropped')).toBeHidden();
  await goOnline(page);
  await expect
    .poll(() => buyer.call('listFavorites', { query: { targetType: 'sale' } }))
    .toMatchObject({ results: [{ id: kept.id }] });
});

test('on its next load, Saved drops what is deleted and marks what is sold', async ({
  openApp,
  seller,
  buyer,
}) => {
  const sale = await postSaleAt(seller, 500, 0);
  const item = await postItemInTown(seller);
  await save(buyer, 'sale', sale);
  const page = await openApp({ path: '/saved', user: buyer });
  await expect(saleRow(page, sale.title)).toBeVisible();
  await openTab(page, 'Listings');
  await button(page, `Save ${item.title}`).click();

  await seller.call('deleteSale', { params: sale });
  await changeItem(seller, item, { status: 'sold' });
  await openTab(page, 'Saved');
  await expect(page.getByText('No saved sales yet')).toBeVisible();
  await openTab(page, 'Items');
  await expect(itemTile(page, item.title)).toContainText('Sold');

  await openTab(page, 'Sales');
  await button(page, 'Open the Map').click();
  await expect(page).toHaveURL('/map');
});

test('a guest signs in to follow a seller, and unfollows from Saved', async ({
  openApp,
  seller,
  buyer,
}) => {
  const item = await postItemInTown(seller);
  const followed = async () => (await buyer.call('listFollows')).results;
  const page = await openApp({ path: `/seller/${seller.id}` });
  await expect(itemTile(page, item.title)).toBeVisible();
  await button(page, 'Follow').click();
  await signInOnScreen(page, buyer);
  await expect(button(page, 'Following')).toBeVisible();
  await expect.poll(followed).toMatchObject([{ id: seller.id }]);

  await page.goto('/saved');
  await openTab(page, 'Following');
  await expect(page.getByText('Sample seller')).toBeVisible();
  await button(page, 'Following').click();
  await expect(
    page.getByText('You don’t follow any sellers yet'),
  ).toBeVisible();
  await expect.poll(followed).toEqual([]);
});

test('Plan route orders the stops, warns of a closed one and moves on', async ({
  openApp,
  moveTime,
  seller,
  buyer,
}) => {
  const { westBank, downtown, eastBank } = TOWN_HOUSES;
  for (const [title, { address }, addressBlurred] of [
    ['East bank', eastBank, false],
    ['Downtown', downtown, true],
    ['West bank', westBank, false],
  ]) {
    const sale = await postSale(seller, { title, ...address, addressBlurred });
    await save(buyer, 'sale', sale);
  }
  await moveTime('2027-05-15T12:28:00-04:00');
  const location = westBank.point;
  const page = await openApp({ path: '/saved', user: buyer, location });
  await button(page, 'Plan route').click();

  const stops = saleRow(page, '(\\w+ bank|Downtown)');
  await expect(page.getByText(/^1\. Arrive at 12:/)).toBeVisible();
  await expect(stops).toHaveText([/West bank/, /Downtown/, /East bank/]);
  await expect(page.getByText('It will be closed by then.')).toHaveCount(1);
  await expect(button(page, 'Directions')).toBeEnabled();

  await button(page, 'Mark visited').click();
  await expect(stops).toHaveText([/Downtown/, /East bank/]);
  await expect(page.getByText('No directions until')).toBeVisible();
  await expect(button(page, 'Directions')).toBeHidden();
});
