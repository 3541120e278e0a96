import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pino from 'pino';
import { runDueJobs } from '../jobs/scheduler';
import { closeContext, openContext } from '../platform/context';
import { parseSettings } from '../platform/settings';
import { startServer } from '../server';
import { apiClient } from './client';
import { createTestDatabase } from './database';

/** A Thursday, two days before the Saturday on which most test sales are held. */
export const TEST_NOW = '2027-05-13T10:00:00-04:00';
export const TEST_PASSWORD = 'a lamp and two chairs';

/** Stands still until it is moved, unless it is `ticking`. */
export function testClock(start = TEST_NOW, { ticking = false } = {}) {
  const elapsed = () => (ticking ? Date.now() : 0);
  let offset = new Date(start).getTime() - elapsed();
  return {
    now: () => offset + elapsed(),
    advance(ms) {
      offset += ms;
    },
    set(time) {
      offset = new Date(time).getTime() - elapsed();
    },
  };
}

/** A guest of the server at `url`, and a way to make accounts on it. */
export function clientsOf(url) {
  const guest = apiClient(url);

  /** A client for a new account, with its `id`, `token` and `user`. */
  async function register(displayName = 'Sample seller') {
    const email = `${randomUUID()}@example.com`;
    const body = { email, password: TEST_PASSWORD, displayName };
    const { token, user } = await guest.call('register', { body });
    return { ...apiClient(url, token), id: user.id, token, user };
  }

  return { url, guest, register };
}

async function serve(variables, options) {
  const context = await openContext(parseSettings(variables), options);
  const { url, stop } = await startServer(context);
  return {
    ...clientsOf(url),
    context,
    clock: options.clock,
    runJobs: () => runDueJobs(context),
    async stop() {
      await stop();
      await closeContext(context);
    },
  };
}

/** The real server on a free port, with an empty database and data folder. */
export async function startTestServer({ env = {}, ...overrides } = {}) {
  const database = await createTestDatabase();
  const dataDir = await mkdtemp(join(tmpdir(), 'yard-sale-test-'));
  const variables = {
    PORT: '0',
    DATA_DIR: dataDir,
    DATABASE_URL: database.url,
    RATE_LIMIT_FACTOR: '1000',
    ...env,
  };
  // Unredacted, so that a failing test shows the cause.
  const log = pino({ level: 'error' }, process.stderr);
  const options = { clock: testClock(), log, ...overrides };
  const server = await serve(variables, options);

  return {
    ...server,
    /** Another server on the same database and clock. Stop it first. */
    startSibling: () => serve({ ...variables, PORT: '0' }, options),
    async stop() {
      await server.stop();
      await database.drop();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
