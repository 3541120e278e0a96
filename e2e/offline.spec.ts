import { save } from '../server/testing/items';
import { postSale } from '../server/testing/sales';
import { TOWN_HOUSES } from '../server/testing/town';
import { button } from './support/controls';
import { goOffline, goOnline } from './support/network';
import { expect, test } from './support/test';

test('a cold start with no network shows the banner, and the Map and Saved as they were', async ({
  server,
  openApp,
}) => {
  const seller = await server.register();
  const shopper = await server.register('Sample shopper');
  const post = title =>
    postSale(seller, { ...TOWN_HOUSES.downtown.address, title });
  await post('Porch sale');
  await save(shopper, 'sale', await post('Attic sale'));

  const page = await openApp({ user: shopper });
  const row = title => button(page, new RegExp(`${title} · `));
  const showTab = name => page.getByRole('tab', { name }).click();
  const banner = page.getByRole('status').filter({ hasText: 'Offline' });
  await expect(row('Porch sale')).toBeVisible();
  await showTab('Saved');
  await expect(row('Porch sale')).toBeHidden();
  await expect(row('Attic sale')).toBeVisible();

  await goOffline(page);
  await post('Barn sale');
  await page.reload();

  await expect(banner).toBeVisible();
  await expect(row('Attic sale')).toBeVisible();
  await showTab('Map');
  await expect(banner).toBeVisible();
  await expect(row('Porch sale')).toBeVisible();
  await expect(row('Barn sale')).toBeHidden();

  await goOnline(page);
  await expect(banner).toBeHidden();
  await expect(page.getByText('3 sales')).toBeVisible();
});
