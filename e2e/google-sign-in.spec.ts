import { button } from './support/controls';
import { expect, test } from './support/test';

const CLIENT_ID = 'sample.apps.googleusercontent.com';

/** Stands in for Google's script, with the two calls that the app makes. */
const GOOGLE_SCRIPT = `
  let options;
  window.google = { accounts: { id: {
    initialize: given => { options = given; },
    renderButton(parent) {
      const choice = parent.appendChild(document.createElement('button'));
      choice.textContent = 'Sample account';
      choice.onclick = () => options.callback({ credential: 'for ' + options.client_id });
    },
  } } };`;

test.use({ hasTown: false, serverEnv: { GOOGLE_CLIENT_IDS: CLIENT_ID } });

test('Google is contacted only at the tap, and its token signs in', async ({
  server,
  openApp,
}) => {
  const { token, user } = await server.register();
  const page = await openApp({ path: '/privacy' });
  const calls = [];
  await page.route('https://accounts.google.com/**', route => {
    calls.push('script');
    return route.fulfill({
      contentType: 'text/javascript',
      body: GOOGLE_SCRIPT,
    });
  });
  // The server's check of a token has tests of its own.
  await page.route('**/auth/google', route => {
    calls.push(route.request().postDataJSON());
    return route.fulfill({ json: { token, user } });
  });

  await page.goto('/sign-in');
  const start = button(page, 'Continue with Google');
  await expect(start).toBeVisible();
  expect(calls).toEqual([]);

  await start.click();
  await button(page, 'Sample account').press('Escape');
  await start.click();
  await button(page, 'Sample account').click();

  await expect(page).toHaveURL(/\/map/);
  expect(calls).toEqual(['script', { idToken: `for ${CLIENT_ID}` }]);
});
