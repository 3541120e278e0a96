import { PHOTOS } from '#domain/limits';
import { delay, range } from 'es-toolkit';
import { readFileSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import { serveCommand, temporaryFolder } from '../../server/testing/command';
import { postSale } from '../../server/testing/sales';
import { openSocket } from '../../server/testing/socket';
import { findFreePort, startPostgres } from '../postgres.js';
import { random, startBusyUsers } from './busy-users.js';

const KILLS = Number(process.env.KILLS ?? 20);
const DATABASE_CRASHES = Math.ceil(KILLS / 5);

async function startOwnPostgres() {
  const postgres = await startPostgres();
  onTestFinished(postgres.stop);
  return postgres;
}

async function settingsFor(postgres) {
  return {
    PORT: await findFreePort(),
    DATA_DIR: temporaryFolder(),
    DATABASE_URL: postgres?.url,
    RATE_LIMIT_FACTOR: 10_000,
    LOG_LEVEL: 'silent',
  };
}

test.each(['SQLite', 'PostgreSQL'])(
  `${KILLS} times kill -9 on %s loses and doubles nothing`,
  async database => {
    const env = await settingsFor(
      database === 'PostgreSQL' ? await startOwnPostgres() : null,
    );
    let server = await serveCommand(['serve'], env);
    const users = await startBusyUsers(server, server);

    for (let kill = 0; kill < KILLS; kill++) {
      await users.waitForProgress();
      await delay(random() * 100);
      await server.stop('SIGKILL');
      server = await serveCommand(['serve'], env);
    }

    await users.stopAndCheck();
  },
);

test('two servers carry on by themselves after PostgreSQL crashes under load', async () => {
  const postgres = await startOwnPostgres();
  const env = { ...(await settingsFor(postgres)), PORT: 0 };
  const [first, second] = await Promise.all(
    range(2).map(() => serveCommand(['serve'], env)),
  );
  const users = await startBusyUsers(first, second);
  const listener = await first.register();
  const sale = await postSale(listener);
  const listening = await openSocket(first, listener);

  for (let crash = 0; crash < DATABASE_CRASHES; crash++) {
    await users.waitForProgress();
    postgres.control('restart', '-m', 'immediate');
    await listening.next('resync');
  }
  await users.waitForProgress();
  await users.stopAndCheck();

  const buyer = await second.register();
  const thread = await buyer.call('openThread', {
    body: { subjectType: 'sale', subjectId: sale.id },
  });
  await (await openSocket(second, buyer)).sendMessage(thread, 'Back again');
  expect((await listening.next('message:new')).message.body).toBe('Back again');
});

test.runIf(process.platform === 'linux')(
  'a flood of oversized input is refused within a memory cap',
  async () => {
    const env = {
      ...(await settingsFor()),
      NODE_OPTIONS: '--max-old-space-size=128',
    };
    const server = await serveCommand(['serve'], env);
    const seller = await server.register();
    const huge = Buffer.alloc(PHOTOS.maxBytes * 4, 'a');
    const nested = '['.repeat(60_000) + ']'.repeat(60_000);
    const post = body =>
      fetch(`${server.url}/auth/login`, { method: 'POST', body });

    async function sendOneOfEach() {
      const socket = await openSocket(server);
      socket.raw.on('error', () => {});
      socket.raw.send(huge);
      expect((await seller.request('uploadPhoto', { file: huge })).status).toBe(
        413,
      );
      expect((await post(huge)).status).toBe(413);
      expect((await post(nested)).status).toBe(400);
      await socket.closed;
    }
    await Promise.all(range(10).map(sendOneOfEach));

    const status = readFileSync(`/proc/${server.child.pid}/status`, 'utf8');
    const peakMegabytes = Math.round(status.match(/VmHWM:\s*(\d+)/)[1] / 1024);
    console.log(`Peak memory: ${peakMegabytes} MB.`);
    expect(peakMegabytes).toBeLessThan(450);
    expect((await postSale(seller)).status).toBe('active');
  },
);
