import { test as base, expect } from '@playwright/test';
import {
  TEST_NOW,
  testClock,
  startTestServer,
} from '../../server/testing/server';
import { addTown, TOWN_CENTRE } from '../../server/testing/town';
import { betweenCalls, trackCalls } from './calls';
import { controlNetwork } from './network';

export { expect };

const storedOnDevice = (name, value) => ({
  name: `yard-sale/device/${name}`,
  value: JSON.stringify({ version: 1, value }),
});

/** What an earlier visit would have left in the browser. */
function storageState(origin, user, onboarded) {
  const localStorage = [storedOnDevice('onboarded', onboarded)];
  if (user) {
    localStorage.push(storedOnDevice('user', user.user), {
      name: 'session-token',
      value: user.token,
    });
  }
  return { cookies: [], origins: [{ origin, localStorage }] };
}

export const test = base.extend({
  /** Settings for the server. Set these two with `test.use`. */
  serverEnv: [{}, { option: true }],
  hasTown: [true, { option: true }],

  /** A real server of the test's own, whose clock starts at TEST_NOW. */
  async server({ serverEnv, hasTown }, use) {
    const clock = testClock(TEST_NOW, { ticking: true });
    const server = await startTestServer({ env: serverEnv, clock });
    if (hasTown) {
      await addTown(server);
    }
    await use(server);
    await server.stop();
  },

  /**
   * Opens the app in a browser of its own, as a guest or as a `user` from
   * `server.register()`. A `location` of null is one that was not granted.
   */
  async openApp({ browser, server }, use) {
    const contexts = [];
    const pageErrors = [];

    async function openApp({
      path = '/map',
      user = undefined,
      location = TOWN_CENTRE,
      onboarded = true,
      ...contextOptions
    } = {}) {
      const context = await browser.newContext({
        baseURL: server.url,
        storageState: storageState(server.url, user, onboarded),
        ...contextOptions,
      });
      contexts.push(context);
      context.on('weberror', failure => pageErrors.push(failure.error()));
      if (location) {
        const { lat: latitude, lng: longitude } = location;
        await context.setGeolocation({ latitude, longitude, accuracy: 10 });
        await context.grantPermissions(['geolocation']);
      }
      await context.clock.setSystemTime(server.clock.now());
      await context.addInitScript(trackCalls);
      await controlNetwork(context);
      const page = await context.newPage();
      await page.goto(path);
      return page;
    }

    await use(openApp);
    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors, 'uncaught errors in the app').toEqual([]);
  },

  /** Moves the server and every browser on by milliseconds, or to a time. */
  async moveTime({ browser, server }, use) {
    await use(async step => {
      const time = typeof step === 'number' ? server.clock.now() + step : step;
      // A reply that saw only one of the clocks move would set the app's wrong.
      await betweenCalls(browser.contexts(), async () => {
        for (const context of browser.contexts()) {
          await context.clock.setSystemTime(time);
        }
        server.clock.set(time);
      });
    });
  },
});
