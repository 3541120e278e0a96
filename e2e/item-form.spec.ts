import { readItem } from '../server/testing/items';
import { postSale } from '../server/testing/sales';
import { TOWN_HOUSES } from '../server/testing/town';
import { button, field } from './support/controls';
import {
  choose,
  describeLamp,
  itemTile,
  postItemInTown,
} from './support/items';
import { saleRow } from './support/map';
import { goOffline, goOnline } from './support/network';
import { test } from './support/sale-form';
import { expect } from './support/test';

const itemsOf = async seller => (await seller.call('listMyItems')).results;

test('a seller lists an item at a postal code, then edits its price', async ({
  openApp,
  seller,
}) => {
  const page = await openApp({ path: '/post/item', user: seller });
  await describeLamp(page);
  await expect(button(page, 'Publish')).toBeDisabled();
  await field(page, 'Postal code').fill('00101');
  await button(page, 'Publish').click();
  await expect(page.getByText('$12.50')).toBeVisible();
  const listed = await readItem(seller, (await itemsOf(seller))[0]);
  expect(listed).toMatchObject({ category: 'home', condition: 'fair' });

  await button(page, 'Edit').click();
  await field(page, 'Price').fill('ten');
  await expect(page.getByText('Enter a price like')).toBeVisible();
  await expect(button(page, 'Save changes')).toBeDisabled();
  await field(page, 'Price').fill('free');
  await button(page, 'Save changes').click();
  await expect(page.getByText('Free', { exact: true })).toBeVisible();
  expect(await readItem(seller, listed)).toEqual({ ...listed, priceCents: 0 });
});

test('an item joins a sale, but may not give its address away', async ({
  openApp,
  seller,
}) => {
  const sale = await postSale(seller, TOWN_HOUSES.downtown.address);
  const page = await openApp({ path: '/post/item', user: seller });
  await describeLamp(page);
  await choose(page, 'Yard sale', sale.title);
  await field(page, 'Pickup details').fill('Come to 16 acorn st');
  await expect(page.getByText('This gives away your address')).toBeVisible();
  await expect(button(page, 'Publish')).toBeDisabled();

  await field(page, 'Pickup details').fill('At the sale');
  await button(page, 'Publish').click();
  await button(page, new RegExp(`^${sale.title}`)).click();
  await expect(itemTile(page, 'Brass lamp')).toContainText('$12.50');
});

test('an item listed offline goes out once, after a restart', async ({
  openApp,
  seller,
}) => {
  const page = await openApp({ path: '/post/item', user: seller });
  await goOffline(page);
  await describeLamp(page);
  await button(page, 'Use my location').click();
  await button(page, 'Post when connected').click();
  await expect(page.getByText('Waiting for a connection')).toBeVisible();
  await page.goto('/post');
  await expect(page.getByText('Item · Waiting for a connection')).toBeVisible();

  await goOnline(page);
  await expect(page.getByText('Brass lamp')).toBeHidden();
  expect(await itemsOf(seller)).toMatchObject([{ priceCents: 1250 }]);
});

test('a seller ends, sells and deletes from their own posts', async ({
  openApp,
  seller,
}) => {
  const sale = await postSale(seller, TOWN_HOUSES.downtown.address);
  const item = await postItemInTown(seller);
  const page = await openApp({ path: '/profile/posts', user: seller });
  async function manage({ title }, action, confirmation) {
    await button(page, `Manage ${title}`).click();
    await button(page, action).click();
    await button(page, confirmation).click();
  }

  await manage(sale, 'End sale', 'End it now');
  await expect(saleRow(page, sale.title)).toContainText('Ended');
  await page.getByRole('tab', { name: 'Items' }).click();
  await manage(item, 'Mark sold', 'It’s sold');
  await expect(itemTile(page, item.title)).toContainText('Sold');
  await manage(item, 'Delete item', 'Delete for good');
  await expect(page.getByText('You have no items yet')).toBeVisible();
  expect(await itemsOf(seller)).toEqual([]);
});

test('an edit after a reload warns of masking, and ends on the item', async ({
  openApp,
  seller,
}) => {
  const { id } = await postItemInTown(seller);
  const page = await openApp({ path: `/post/item?itemId=${id}`, user: seller });
  await field(page, 'Title').fill('Lamp, call 410-555-0142');
  await field(page, /^Pickup/).fill('Write to kim@example.com');
  await expect(page.getByText('emails will be masked')).toHaveCount(2);

  await button(page, 'Save changes').click();
  await expect(page).toHaveURL(`/item/${id}`);
});
