import { postSale, readSale } from '../server/testing/sales';
import { everythingStored, signInOnScreen } from './support/account';
import { button } from './support/controls';
import { goOffline, goOnline } from './support/network';
import { expect, test } from './support/test';

test.use({ hasTown: false });

/** A shopper who marked a sale visited with no connection. */
async function markVisitedOffline(server, openApp) {
  const sale = await postSale(await server.register());
  const user = await server.register('Sample shopper');
  const page = await openApp({
    path: `/sale/${sale.id}`,
    location: null,
    user,
  });
  await expect.poll(() => everythingStored(page)).toContain(sale.title);
  await goOffline(page);
  await button(page, 'Mark visited').click();
  await expect(button(page, 'Visited')).toBeVisible();
  return { sale, user, page };
}

test('two tabs share their unsent writes, and a sign-out', async ({
  server,
  openApp,
}) => {
  const { sale, user, page } = await markVisitedOffline(server, openApp);
  const tab = await page.context().newPage();
  await tab.goto(`/sale/${sale.id}`);
  await expect(button(tab, 'Visited')).toBeVisible();
  await button(tab, `Save ${sale.title}`).click();
  await button(page, 'Follow').click();
  await expect(button(tab, 'Following')).toBeVisible();

  await goOnline(page);
  await expect.poll(() => everythingStored(page)).not.toContain('outbox');
  expect(await readSale(user, sale)).toMatchObject({
    visited: true,
    favorite: true,
    seller: { following: true },
  });

  await page.goto('/profile');
  await button(page, 'Sign out').click();
  await expect(button(tab, 'Mark visited')).toBeVisible();
  expect(await everythingStored(tab)).not.toContain(user.id);
});

test('signing out asks before it erases an unsent write', async ({
  server,
  openApp,
}) => {
  const { sale, user, page } = await markVisitedOffline(server, openApp);
  await page.goto('/profile');
  await button(page, 'Sign out').click();
  await expect(page.getByText('Sign out and lose unsent work?')).toBeVisible();
  await button(page, 'Sign out').last().click();

  await expect(page).toHaveURL('/map');
  const stored = await everythingStored(page);
  expect(
    [user.id, user.token, sale.id].filter(trace => stored.includes(trace)),
  ).toEqual([]);
});

test('an unsent write outlives a 401, and goes once its owner is back', async ({
  server,
  openApp,
}) => {
  const { user, page } = await markVisitedOffline(server, openApp);
  await user.call('signOut');
  await goOnline(page);
  await expect(button(page, 'Mark visited')).toBeVisible();

  await page.goto('/sign-in');
  await signInOnScreen(page, user);
  await expect
    .poll(() => server.context.db('visits').pluck('userId'))
    .toEqual([user.id]);
});
