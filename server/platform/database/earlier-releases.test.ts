import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { apiClient } from '../../testing/client';
import {
  emptyDeployment,
  runCommand,
  temporaryFolder,
} from '../../testing/command';
import { onPostgres } from '../../testing/database';
import { nearbyItemTitles } from '../../testing/items';
import {
  HOME_ADDRESS,
  nearbySaleIds,
  postSale,
  readSale,
} from '../../testing/sales';
import { startTestServer, TEST_PASSWORD } from '../../testing/server';
import { packagePath } from '../package-files';

const TESTING_FOLDER = packagePath('server/testing');
const releases = readdirSync(TESTING_FOLDER).filter(name =>
  name.startsWith('stored-'),
);

/** On the PostgreSQL leg, the data moves there as an operator would move it. */
async function deployCopyOf(folder) {
  const embedded = { DATA_DIR: temporaryFolder() };
  cpSync(folder, embedded.DATA_DIR, { recursive: true });
  if (!onPostgres) {
    return embedded;
  }
  const file = join(temporaryFolder(), 'sales.backup');
  const env = await emptyDeployment();
  await runCommand(['backup', file], embedded);
  await runCommand(['restore', file], env);
  return env;
}

test.each(releases)('%s opens whole', async release => {
  const folder = join(TESTING_FOLDER, release);
  const facts = JSON.parse(readFileSync(join(folder, 'facts.json')));
  const server = await startTestServer({ env: await deployCopyOf(folder) });
  onTestFinished(server.stop);
  const shopper = apiClient(server.url, facts.shopperToken);
  const resultsOf = async (name, input) =>
    (await shopper.call(name, input)).results;

  const [id] = await nearbySaleIds(shopper);
  const sale = await readSale(shopper, { id });
  expect(sale).toMatchObject({
    ...HOME_ADDRESS,
    addressBlurred: true,
    pricingNotes: 'Café chairs, $5 🪑\nCash only',
    dates: [{ start: '2027-05-15T08:00:00-04:00' }],
    opened: true,
    favorite: true,
    visited: true,
    seller: { following: true },
    items: [{ priceCents: 2500, favorite: true }],
  });
  expect(await nearbyItemTitles(shopper, { q: 'tables' })).toEqual([
    'Oak side table',
  ]);

  const { avatarUrl } = await shopper.call('getMe');
  for (const photo of [avatarUrl, sale.cover.url, sale.items[0].cover.url]) {
    expect((await fetch(server.url + photo)).status).toBe(200);
  }

  const [thread] = await resultsOf('listThreads');
  expect(await resultsOf('listMessages', { params: thread })).toMatchObject([
    { kind: 'address' },
    { body: 'Could you share the address?' },
  ]);
  expect(await resultsOf('listNotifications')).toHaveLength(2);
  expect(await resultsOf('listBlockedUsers')).toHaveLength(1);

  const body = { email: facts.sellerEmail, password: TEST_PASSWORD };
  const { token } = await server.guest.call('signIn', { body });
  expect(await postSale(apiClient(server.url, token))).toMatchObject(
    facts.blurredPoint,
  );
});
