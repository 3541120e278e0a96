import { TEST_PASSWORD } from '../../server/testing/server';

/** Fills in the open sign-in screen for a user from `server.register()`. */
export async function signInOnScreen(page, { user }, password = TEST_PASSWORD) {
  await page.getByRole('textbox', { name: 'Email' }).fill(user.email);
  const field = page.getByRole('textbox', { name: 'Password', exact: true });
  await field.fill(password);
  await field.press('Enter');
}
