import { HOUR_MS } from '#domain/units';
import { morningOf } from '../server/testing/sales';
import { postSaleAt, saleRow, summary } from './support/map';
import { goOffline } from './support/network';
import { expect, test } from './support/test';

const button = (page, name) => page.getByRole('button', { name, exact: true });

test('acceptance 1: with no sales nearby, the empty state widens the search', async ({
  server,
  openApp,
}) => {
  await postSaleAt(await server.register(), 18_000, 0, { title: 'Farm sale' });
  const page = await openApp({ path: '/', onboarded: false });

  await expect(page.getByText('No sales nearby — widen radius')).toBeVisible();
  await button(page, 'Widen radius').click();

  await expect(button(page, 'Filters: 25 km')).toBeVisible();
  // It is off the road map, so only the straight line is known.
  await expect(saleRow(page, 'Farm sale')).toHaveAccessibleName(/About 18 km$/);
});

test('acceptance 10: an ended sale leaves the Map, even with no connection', async ({
  server,
  openApp,
  moveTime,
}) => {
  const sale = await postSaleAt(await server.register(), 900, 0, {
    title: 'Porch sale',
  });
  const offline = await openApp();
  await expect(saleRow(offline, 'Porch sale')).toHaveAccessibleName(
    /min drive/,
  );
  await goOffline(offline);

  await moveTime(Date.parse(sale.dates[0].end) + HOUR_MS - server.clock.now());

  for (const page of [offline, await openApp()]) {
    await expect(
      page.getByText('No sales nearby — widen radius'),
    ).toBeVisible();
    await expect(
      page.getByRole('button', { name: /approximate area/ }),
    ).toHaveCount(0);
  }
});

test('onboarding takes a postal code when location is denied', async ({
  server,
  openApp,
}) => {
  await postSaleAt(await server.register(), 900, 0, { title: 'Porch sale' });
  const page = await openApp({ path: '/', location: null, onboarded: false });
  await page.context().grantPermissions([]);

  await button(page, 'Use my location').click();
  await expect(page.getByText('Location is off for this app.')).toBeVisible();
  const postalCode = page.getByRole('textbox', { name: 'postal code' });
  await postalCode.fill('12');
  await button(page, 'Go').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await expect(postalCode).toHaveValue('12');
  await postalCode.fill(' 00101-1234 ');
  await postalCode.press('Enter');
  await button(page, 'Just browse').click();
  await expect(saleRow(page, 'Porch sale')).toBeVisible();

  await page.reload();
  await expect(button(page, 'Change location, now 00101')).toBeVisible();
});

test('with neither a location nor a postal code, the Map asks for one', async ({
  openApp,
}) => {
  const page = await openApp({ location: null, onboarded: false });
  await button(page, 'Skip').click();
  await expect(
    page.getByRole('heading', { name: 'Where should we look?' }),
  ).toBeVisible();

  await page.context().setGeolocation({ latitude: 39.4, longitude: -76.7 });
  await page.context().grantPermissions(['geolocation']);
  await button(page, 'Use my location').click();
  await expect(page.getByText('Streets are not loaded here')).toBeVisible();
});

test('filters are checked, applied and remembered', async ({
  server,
  openApp,
}) => {
  const seller = await server.register();
  await postSaleAt(seller, 900, 0, { title: 'Sofas' });
  await postSaleAt(seller, 900, 120, {
    title: 'Drills',
    categories: ['tools'],
    dates: [morningOf('2027-05-15')],
  });
  await postSaleAt(seller, 900, 240, {
    title: 'Saws',
    categories: ['tools'],
    dates: [morningOf('2027-05-19')],
  });
  const page = await openApp();

  await button(page, 'Filters: 10 km').click();
  await page.getByRole('textbox', { name: 'Max price' }).fill('$10');
  await page.getByRole('textbox', { name: 'Min price' }).fill('12,50');
  await expect(page.getByText('Must be at least the min price.')).toBeVisible();
  await expect(button(page, 'Apply')).toBeDisabled();
  await page.getByRole('textbox', { name: 'Min price' }).fill('10');
  await page.getByRole('checkbox', { name: 'Tools' }).press('Space');
  await button(page, 'Smaller radius').click();
  await button(page, 'Apply').click();
  await expect(summary(page, '2 sales · 2 new')).toBeVisible();

  await page.getByRole('checkbox', { name: 'Weekend' }).click();
  await expect(summary(page, '1 sale · 1 new')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Filters: 9 km · 1 filter')).toBeVisible();
  await expect(saleRow(page, 'Drills')).toBeVisible();
  await expect(saleRow(page, 'Saws')).toBeHidden();
});

test('two sales at one point can both be reached from the map', async ({
  server,
  openApp,
}) => {
  const seller = await server.register();
  for (const title of ['Upstairs flat', 'Downstairs flat']) {
    await postSaleAt(seller, 900, 90, { title, addressBlurred: false });
  }
  const page = await openApp();

  await button(page, '2 sales here · 2 new').click();
  await expect(
    saleRow(page.getByRole('dialog'), 'Upstairs flat'),
  ).toBeVisible();
  await saleRow(page.getByRole('dialog'), 'Downstairs flat').click();
  await button(page, 'Back').click();

  await expect(button(page, '2 sales here · 1 new')).toBeVisible();
});

test('panning offers to search that area, and Recentre comes back', async ({
  server,
  openApp,
}) => {
  await postSaleAt(await server.register(), 16_000, 90, {
    title: 'Next town over',
  });
  const page = await openApp({ reducedMotion: 'reduce' });
  await expect(page.getByText('No sales nearby — widen radius')).toBeVisible();

  const map = page.getByRole('region', { name: 'Map of nearby sales' });
  await map.press('ArrowRight');
  await map.press('ArrowRight');
  await button(page, 'Search this area').click();
  await expect(saleRow(page, 'Next town over')).toHaveAccessibleName(
    /About 16 km/,
  );

  await button(page, 'Recenter').click();
  await expect(page.getByText('No sales nearby — widen radius')).toBeVisible();
  await expect(button(page, 'Search this area')).toBeHidden();
});

test('the drawer pages in order of distance, and counts the whole radius', async ({
  server,
  openApp,
}) => {
  const seller = await server.register();
  const { photos } = await postSaleAt(seller, 9000, 0, {
    title: 'The furthest',
    addressBlurred: false,
  });
  for (let place = 1; place <= 52; place++) {
    await postSaleAt(seller, place * 100, place * 40, {
      title: `Sale ${place}`,
      addressBlurred: false,
      photos,
    });
  }
  const page = await openApp();

  await expect(summary(page, '53 sales · 53 new')).toBeVisible();
  await expect(saleRow(page, 'Sale \\d+').first()).toContainText('Sale 1');
  await button(page, 'Show more of the list').click();
  await expect(async () => {
    await saleRow(page, 'Sale \\d+').last().scrollIntoViewIfNeeded();
    expect(await saleRow(page, 'The furthest').count()).toBe(1);
  }).toPass({ intervals: [100] });
});
