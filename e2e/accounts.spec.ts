import { issueResetLink } from '../server/features/accounts/password.service';
import { openMailbox } from '../server/testing/mailbox';
import { postSale, readSale } from '../server/testing/sales';
import { TEST_PASSWORD } from '../server/testing/server';
import { signInOnScreen } from './support/account';
import { button, field } from './support/controls';
import { expect, test } from './support/test';

const NEW_PASSWORD = 'three boxes of records';

test.use({ hasTown: false });

test('a guest registers, stays signed in after a restart, and signs out', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ path: '/profile', location: null });
  await button(page, 'Sign in').click();
  await field(page, 'Email').fill(' Shopper@Example.com ');
  await expect(button(page, 'Continue with Google')).toHaveCount(0);
  await button(page, 'New here? Create an account').click();

  await button(page, 'Create account').click();
  await expect(page.getByText('Use at least 2 characters.')).toBeVisible();
  await expect(field(page, 'Display name')).toBeFocused();
  await field(page, 'Display name').fill('Sample shopper');
  await field(page, 'Password').fill('password123');
  await button(page, 'Create account').click();
  await expect(page.getByText('This password is too common')).toBeVisible();
  await field(page, 'Password').fill(TEST_PASSWORD);
  await button(page, 'Create account').click();

  await expect(page).toHaveURL('/profile');
  await page.reload();
  await expect(page.getByText('shopper@example.com')).toBeVisible();
  await button(page, 'Sign out').click();
  await button(page, 'Profile').click();
  await expect(page.getByText('browsing as a guest')).toBeVisible();
  await expect.poll(() => server.context.db('sessions')).toEqual([]);
});

test("a guest's tap completes after signing in, and not after backing out", async ({
  server,
  openApp,
}) => {
  const sale = await postSale(await server.register());
  const shopper = await server.register('Sample shopper');
  const page = await openApp({ path: `/sale/${sale.id}`, location: null });

  await button(page, 'Mark visited').click();
  await expect(field(page, 'Email')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, `Save ${sale.title}`).click();
  await signInOnScreen(page, shopper, 'not my password');
  await expect(
    page.getByText('The email or password is not right.'),
  ).toBeVisible();
  await signInOnScreen(page, shopper);

  await expect(button(page, `Remove ${sale.title} from Saved`)).toBeVisible();
  await expect
    .poll(() => readSale(shopper, sale))
    .toMatchObject({ favorite: true, visited: false });
});

test('changing the password signs another device out', async ({
  server,
  openApp,
}) => {
  const user = await server.register();
  const body = { email: user.user.email, password: TEST_PASSWORD };
  const atProfile = { path: '/profile', location: null };
  const other = await openApp({
    ...atProfile,
    user: await server.guest.call('signIn', { body }),
  });
  await expect(button(other, 'Edit profile')).toBeVisible();

  const page = await openApp({ ...atProfile, user });
  await button(page, 'Change password').click();
  await field(page, 'Current password').fill('a slip');
  await field(page, 'New password').fill(NEW_PASSWORD);
  await button(page, 'Save password').click();
  await expect(
    page.getByText('This is not your current password.'),
  ).toBeVisible();
  await field(page, 'Current password').fill(TEST_PASSWORD);
  await button(page, 'Save password').click();

  await expect(other.getByText('browsing as a guest')).toBeVisible();
  await expect(button(page, 'Edit profile')).toBeVisible();
});

const testWithMail = test.extend({
  async mailbox({}, use) {
    const mailbox = await openMailbox();
    await use(mailbox);
    await mailbox.close();
  },
  serverEnv: ({ mailbox }, use) => use(mailbox.env),
});

testWithMail(
  'a mailed link sets a new password and signs in',
  async ({ server, openApp, mailbox }) => {
    const { user } = await server.register();
    const page = await openApp({ path: '/sign-in', location: null });
    await button(page, 'Forgot password?').click();
    await expect(button(page, 'Send link')).toBeVisible();
    await field(page, 'Email').fill(user.email);
    await button(page, 'Send link').click();
    await expect(page.getByText('Check your email')).toBeVisible();

    const { link } = await mailbox.next();
    await page.goto(link.pathname + link.search);
    await field(page, 'New password').fill(NEW_PASSWORD);
    await button(page, 'Save password').click();
    await button(page, 'Profile').click();
    await expect(page.getByText(user.email)).toBeVisible();
  },
);

test("a link opened over another account ends that account's session", async ({
  server,
  openApp,
}) => {
  const [owner, other] = [await server.register(), await server.register()];
  const link = new URL(await issueResetLink(server.context, owner.id));
  const page = await openApp({
    path: link.pathname + link.search,
    user: other,
  });
  await field(page, 'New password').fill(NEW_PASSWORD);
  await button(page, 'Save password').click();

  await expect(page.getByText('No sales nearby')).toBeVisible();
  await expect
    .poll(() => server.context.db('sessions').pluck('userId'))
    .toEqual([owner.id]);
});

test.describe('without mail', () => {
  test.use({ serverEnv: { OPERATOR_CONTACT: 'help@example.com' } });

  test('a dead link and the privacy page both lead to the operator', async ({
    server,
    openApp,
  }) => {
    const { id } = await server.register();
    const replaced = new URL(await issueResetLink(server.context, id));
    await issueResetLink(server.context, id);
    const page = await openApp({
      path: replaced.pathname + replaced.search,
      location: null,
    });
    await field(page, 'New password').fill(NEW_PASSWORD);
    await button(page, 'Save password').click();
    await button(page, 'Get a new link').click();
    await expect(page.getByText('Contact: help@example.com')).toBeVisible();

    await page.goto('/privacy');
    await expect(page.getByText('What may not be posted')).toBeVisible();
    await expect(page.getByText('Contact: help@example.com')).toBeVisible();
  });
});
