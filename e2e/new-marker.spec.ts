import { DAY_MS, HOUR_MS } from '#domain/units';
import { changeSale, morningOf, readSale } from '../server/testing/sales';
import { signInOnScreen } from './support/account';
import {
  newMarkers,
  openAndReturn,
  postSaleAt,
  saleRow,
  summary,
} from './support/map';
import { goOffline, goOnline } from './support/network';
import { expect, test } from './support/test';

const button = (page, name) => page.getByRole('button', { name, exact: true });

async function postTwoSales(server) {
  const seller = await server.register();
  const dates = [morningOf('2027-05-29')];
  return {
    seller,
    attic: await postSaleAt(seller, 1200, 90, { title: 'Attic finds', dates }),
    barn: await postSaleAt(seller, 2200, 270, {
      title: 'Barn clear-out',
      dates,
    }),
  };
}

const isOpenedFor = (user, sale) => async () =>
  (await readSale(user, sale)).opened;

test('opening a sale clears its marker everywhere, and for good', async ({
  server,
  openApp,
}) => {
  const { seller, attic } = await postTwoSales(server);
  const page = await openApp();
  await expect(newMarkers(page)).toHaveCount(2);
  await expect(page.getByRole('tab', { name: 'Map, 2 new' })).toBeVisible();

  await openAndReturn(page, 'Attic finds');
  await expect(saleRow(page, 'Attic finds')).toBeInViewport({ ratio: 1 });
  await expect(newMarkers(page)).toHaveCount(1);
  await expect(saleRow(page, 'Attic finds')).not.toHaveAccessibleName(/^New/);
  await expect(page.getByRole('tab', { name: 'Map, 1 new' })).toBeVisible();

  await changeSale(seller, attic, { title: 'Attic treasures' });
  await page.reload();
  await expect(saleRow(page, 'Attic treasures')).toHaveAccessibleName(/^Attic/);
  await expect(summary(page, '2 sales · 1 new')).toBeVisible();
});

test('the chip shows only new sales, and "Mark all seen" can be undone', async ({
  server,
  openApp,
}) => {
  const { attic, barn } = await postTwoSales(server);
  const user = await server.register();
  await user.call('markOpened', { body: { saleIds: [attic.id] } });
  const page = await openApp({ user });

  await page.getByRole('checkbox', { name: '1 new' }).click();
  await expect(saleRow(page, 'Attic finds')).toBeHidden();
  await expect(
    page.getByRole('button', { name: /approximate area/ }),
  ).toHaveCount(1);

  await button(page, 'Mark all seen').click();
  await expect(page.getByText('You’re all caught up')).toBeVisible();
  await button(page, 'Undo').click();

  await expect(saleRow(page, 'Barn clear-out')).toHaveAccessibleName(/^New/);
  await expect.poll(isOpenedFor(user, barn)).toBe(false);
  await expect(summary(page, '2 sales · 1 new')).toBeVisible();
});

test('changes arrive live without moving the map or the rows', async ({
  server,
  openApp,
}) => {
  const { seller, attic } = await postTwoSales(server);
  // So narrow that a row's lines wrap, and make it taller than usual.
  const viewport = { width: 280, height: 844 };
  const page = await openApp({ viewport, reducedMotion: 'reduce' });
  await expect(newMarkers(page)).toHaveCount(2);
  // Seeing an edit proves that the browser is listening.
  await changeSale(seller, attic, {
    title: 'Attic treasures, with a title long enough to need a second line',
    categories: ['books'],
  });
  const atticMarker = page.getByRole('button', { name: 'New sale · Books' });
  for (const title of ['Attic treasures.*', 'Barn clear-out']) {
    await expect(saleRow(page, title)).toHaveAccessibleName(/min drive/);
  }
  const markerBox = await atticMarker.boundingBox();
  const rowBox = await saleRow(page, 'Barn clear-out').boundingBox();

  await postSaleAt(seller, 100, 180, {
    title: 'Corner sale',
    addressBlurred: false,
  });
  await expect(newMarkers(page)).toHaveCount(3);
  expect(await atticMarker.boundingBox()).toEqual(markerBox);

  await changeSale(seller, attic, { status: 'ended' });
  await expect(page.getByText('No longer listed')).toBeVisible();
  await expect(atticMarker).toBeHidden();
  expect(await saleRow(page, 'Barn clear-out').boundingBox()).toEqual(rowBox);

  await button(page, '1 new sale').click();
  await expect(saleRow(page, '(Corner sale|Barn clear-out)')).toContainText([
    'Corner sale',
    'Barn clear-out',
  ]);
  await expect(saleRow(page, 'Corner sale')).toBeInViewport();
  await expect(button(page, '1 new sale')).toBeHidden();
});

test('a sale opened offline on one device clears on the other', async ({
  server,
  openApp,
}) => {
  await postTwoSales(server);
  const user = await server.register();
  const [phone, tablet] = [await openApp({ user }), await openApp({ user })];
  await expect(summary(phone, '2 sales · 2 new')).toBeVisible();
  await expect(summary(tablet, '2 sales · 2 new')).toBeVisible();

  await goOffline(phone);
  await openAndReturn(phone, 'Attic finds');
  await phone.reload();
  await expect(phone.getByText('Offline', { exact: true })).toBeVisible();
  await expect(summary(phone, '2 sales · 1 new')).toBeVisible();

  await goOnline(phone);
  await expect(summary(tablet, '2 sales · 1 new')).toBeVisible();
  await expect(saleRow(tablet, 'Attic finds')).toHaveAccessibleName(/^Attic/);
});

test("a guest's openings join the account, and leave with it", async ({
  server,
  openApp,
}) => {
  const { attic, barn } = await postTwoSales(server);
  const user = await server.register();
  await user.call('markOpened', { body: { saleIds: [barn.id] } });
  const page = await openApp({ path: `/sale/${attic.id}` });
  await expect(page.getByText('New', { exact: true })).toBeVisible();
  await button(page, 'Back').click();
  await expect(summary(page, '2 sales · 1 new')).toBeVisible();

  await page.goto('/sign-in');
  await signInOnScreen(page, user);
  await expect(summary(page, '2 sales')).toBeVisible();
  await expect.poll(isOpenedFor(user, attic)).toBe(true);

  await button(page, 'Profile').click();
  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign out')).toBeHidden();
  await page.goto('/map');
  await expect(summary(page, '2 sales · 2 new')).toBeVisible();
});

test("the marker expires at 48 hours by the server's clock, with no refresh", async ({
  server,
  openApp,
  moveTime,
}) => {
  await postTwoSales(server);
  await moveTime(47 * HOUR_MS);
  const page = await openApp();
  const wrongTime = server.clock.now() + 3 * DAY_MS;
  await page.clock.setSystemTime(wrongTime);
  await page.reload();
  await expect(newMarkers(page)).toHaveCount(2);
  await goOffline(page);

  await page.clock.setSystemTime(wrongTime + 1.1 * HOUR_MS);

  await expect(summary(page, '2 sales')).toBeVisible();
  await expect(newMarkers(page)).toHaveCount(0);
  await expect(saleRow(page, 'Attic finds')).toHaveAccessibleName(/^Attic/);
});

test('offline with no pins stored, the cards give the markers and follow the clock', async ({
  server,
  openApp,
  moveTime,
}) => {
  const page = await openApp();
  await expect(page.getByText('No sales nearby — widen radius')).toBeVisible();
  await page.route(/sale-pins/, async route => {
    const response = await route.fetch();
    const asLargeAsACity = { filler: 'x'.repeat(1_000_000) };
    const json = { ...(await response.json()), ...asLargeAsACity };
    await route.fulfill({ response, json });
  });
  const { attic } = await postTwoSales(server);
  await expect(summary(page, '2 sales · 2 new')).toBeVisible();
  await expect(saleRow(page, 'Barn clear-out')).toBeVisible();
  await page.unrouteAll({ behavior: 'wait' });
  await goOffline(page);
  await page.reload();

  await expect(summary(page, '2 sales · 2 new')).toBeVisible();
  await expect(newMarkers(page)).toHaveCount(2);
  await moveTime(49 * HOUR_MS);
  await expect(summary(page, '2 sales')).toBeVisible();
  await expect(newMarkers(page)).toHaveCount(0);
  await moveTime(Date.parse(attic.dates[0].end) + HOUR_MS - server.clock.now());
  await expect(page.getByText('No sales nearby — widen radius')).toBeVisible();
});
