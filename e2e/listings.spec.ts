import { movePoint } from '#domain/geo';
import { changeItem } from '../server/testing/items';
import { uploadPhoto } from '../server/testing/sales';
import { TOWN_CENTRE } from '../server/testing/town';
import { button, field } from './support/controls';
import { itemTile, itemTiles, postItemInTown } from './support/items';
import { expect, test } from './support/test';

test('Acceptance check 4: a price filter from 10 to 100 lists only the 50 item', async ({
  server,
  openApp,
}) => {
  const seller = await server.register();
  await postItemInTown(seller, { title: 'Mug', priceCents: 500 });
  await postItemInTown(seller, { title: 'Lamp', priceCents: 5000 });
  await postItemInTown(seller, { title: 'Sofa', priceCents: 50_000 });
  const page = await openApp({ path: '/listings' });
  await expect(itemTiles(page)).toHaveCount(3);

  await button(page, /^Filters/).click();
  await field(page, 'Min price').fill('10');
  await field(page, 'Max price').fill('100');
  await button(page, 'Apply').click();
  await expect(itemTiles(page)).toHaveText([/^Lamp.*\$50$/]);
});

test('a search that finds nothing nearby can be widened, then cleared', async ({
  server,
  openApp,
}) => {
  const seller = await server.register();
  const far = movePoint(TOWN_CENTRE, 15_000, 0);
  await postItemInTown(seller, { title: 'Lamp', priceCents: 0 });
  await postItemInTown(seller, { title: 'Café chair', ...far });
  const page = await openApp({ path: '/listings' });
  await expect(itemTiles(page)).toHaveText([/^Lamp.*Free$/]);

  await page.getByRole('searchbox').fill('CHAIRS caf');
  await expect(page.getByText('No matching items')).toBeVisible();
  await button(page, 'Widen radius').click();
  await expect(itemTiles(page)).toHaveText([/^Café chair/]);
  await button(page, 'Clear search').click();
  await expect(itemTiles(page)).toHaveText([/^Lamp/, /^Café chair/]);
});

test('scrolling reaches the items beyond the first page', async ({
  server,
  openApp,
}) => {
  const seller = await server.register();
  const photos = [await uploadPhoto(seller)];
  const far = movePoint(TOWN_CENTRE, 5000, 0);
  await postItemInTown(seller, { title: 'Furthest', photos, ...far });
  for (let count = 0; count < 50; count++) {
    await postItemInTown(seller, { photos });
  }
  const page = await openApp({ path: '/listings' });

  await itemTiles(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(itemTile(page, 'Furthest')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });
});

test('an item tells its facts, then that it is sold, then that it is gone', async ({
  server,
  openApp,
}) => {
  const seller = await server.register();
  const item = await postItemInTown(seller, {
    priceCents: 120_050,
    condition: 'like_new',
    pickupNotes: 'Porch pickup, evenings',
  });
  const page = await openApp({ path: `/item/${item.id}` });
  for (const fact of ['$1,200.50', 'Like new', 'Furniture', item.pickupNotes]) {
    await expect(page.getByText(fact, { exact: true })).toBeVisible();
  }
  await expect(page.getByText('Sampleton, approximate area')).toBeVisible();
  await expect(button(page, 'Message seller')).toBeEnabled();
  await expect(button(page, 'Report')).toBeVisible();

  await changeItem(seller, item, { status: 'sold' });
  await page.reload();
  await expect(page.getByText('no longer for sale')).toBeVisible();
  await expect(button(page, 'Message seller')).toBeDisabled();

  await seller.call('deleteItem', { params: item });
  await page.reload();
  await expect(page.getByText('No longer available')).toBeVisible();
});
