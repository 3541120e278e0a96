import { updateUser } from '../server/features/accounts/users.store';
import { makePhoto, nearbySaleIds, postSale } from '../server/testing/sales';
import { everythingStored, signInOnScreen } from './support/account';
import { button, field } from './support/controls';
import { goOffline } from './support/network';
import { expect, test } from './support/test';

const AT_PROFILE = { path: '/profile', location: null };

test.use({ hasTown: false });

test('the name and the photo can be changed', async ({ server, openApp }) => {
  const user = await server.register();
  const page = await openApp({ ...AT_PROFILE, user });
  await button(page, 'Edit profile').click();

  await button(page, 'Add a photo').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Library').click();
  await (
    await chooser
  ).setFiles({
    name: 'face.jpg',
    mimeType: 'image/jpeg',
    buffer: await makePhoto(),
  });
  await expect(button(page, 'Change photo')).toBeVisible();
  await expect(page.getByText('Profile photo')).toBeHidden();

  await field(page, 'Display name').fill('Corner house');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(page.getByText('Corner house')).toBeVisible();
  expect(await user.call('getMe')).toMatchObject({
    displayName: 'Corner house',
    avatarUrl: expect.stringContaining('/media/'),
  });
});

test('settings are saved, and one that cannot be goes back', async ({
  server,
  openApp,
}) => {
  const user = await server.register();
  const saved = () => user.call('getMe');
  const page = await openApp({ ...AT_PROFILE, user });

  await page.getByText('No home area · 10 km').click();
  await page.getByRole('radio', { name: '25 km' }).click();
  await expect.poll(saved).toMatchObject({ radiusKm: 25 });
  await field(page, 'Or enter a postal code').fill('21209');
  await button(page, 'Go').click();
  await page.getByText('Home area saved · 25 km').click();
  await button(page, 'Forget my home area').click();

  const messages = page.getByRole('switch', { name: 'Messages' });
  await messages.click();
  await expect
    .poll(saved)
    .toMatchObject({ homeLat: null, notifyMessages: false });
  await expect
    .poll(() => everythingStored(page))
    .toContain('"notifyMessages":false');

  await goOffline(page);
  await messages.click();
  await expect(
    page.getByText('Try again when you’re back online'),
  ).toBeVisible();
  await expect(messages).not.toBeChecked();
});

test('a typed postal code follows a guest into the account, and leaves with it', async ({
  server,
  openApp,
}) => {
  const user = await server.register();
  const body = { postalCode: '21209' };
  const { lat } = await user.call('geocode', { body });
  const page = await openApp({ location: null });
  const postalCode = field(page, 'Or enter a postal code');
  await postalCode.fill(body.postalCode);
  await button(page, 'Go').click();

  await button(page, 'Profile').click();
  await button(page, 'Sign in').click();
  await signInOnScreen(page, user);
  await expect(button(page, 'Sign out')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByText(body.postalCode)).toBeVisible();

  await button(page, 'Profile').click();
  await button(page, 'Sign out').click();
  await expect(postalCode).toBeVisible();
  expect(await everythingStored(page)).not.toContain(String(lat));
});

test('a suspended user is told, and can still delete their account', async ({
  server,
  openApp,
}) => {
  const user = await server.register();
  await postSale(user);
  await updateUser(server.context.db, user.id, { status: 'suspended' });
  const page = await openApp({ ...AT_PROFILE, user });
  await expect(
    page.getByRole('status').filter({ hasText: 'Your account is suspended' }),
  ).toBeVisible();
  await expect(button(page, 'Edit profile')).toHaveCount(0);

  await button(page, 'Delete account').click();
  await button(page, 'Delete for good').click();
  await expect(page.getByText('Your account was deleted.')).toBeVisible();
  expect((await user.request('getMe')).status).toBe(401);
  expect(await nearbySaleIds(server.guest)).toEqual([]);
  expect(await everythingStored(page)).not.toContain(user.id);
});
