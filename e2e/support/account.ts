import { TEST_PASSWORD } from '../../server/testing/server';
import { field } from './controls';

/** Fills in the open sign-in screen for a user from `server.register()`. */
export async function signInOnScreen(page, { user }, password = TEST_PASSWORD) {
  await field(page, 'Email').fill(user.email);
  await field(page, 'Password').fill(password);
  await field(page, 'Password').press('Enter');
}

/** Every key and value that the app keeps in the browser, as one text. */
export const everythingStored = page =>
  page.evaluate(() => Object.entries(localStorage).join('\n'));
