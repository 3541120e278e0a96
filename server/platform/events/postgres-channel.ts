import type { Knex } from 'knex';
import { setTimeout as delay } from 'node:timers/promises';
import pg from 'pg';
import { postgresConnection } from '../database/postgres';
import type { Log } from '../log';
import type { LiveEvent } from './live-event';

const CHANNEL = 'live_events';
const RECONNECT_DELAY_MS = 500;

export async function notifyPostgres(db: Knex, event: LiveEvent) {
  await db.raw('select pg_notify(?, ?)', [CHANNEL, JSON.stringify(event)]);
}

/** Listens on a connection of its own, and reopens it whenever it drops. */
export async function listenToPostgres(
  url: string,
  deliver: (event: LiveEvent) => void,
  log: Log,
): Promise<() => Promise<void>> {
  let isClosing = false;
  let listening: Promise<pg.Client | null>;

  async function connect() {
    const client = new pg.Client(postgresConnection(url));
    client.on('error', err => log.warn({ err }, 'Live events were cut off'));
    client.on('notification', ({ payload = '' }) =>
      deliver(JSON.parse(payload)),
    );
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    client.once('end', () => {
      listening = reconnect();
    });
    return client;
  }

  async function reconnect() {
    while (!isClosing) {
      try {
        const client = await connect();
        deliver({ type: 'bus:resumed' });
        return client;
      } catch {
        await delay(RECONNECT_DELAY_MS);
      }
    }
    return null;
  }

  listening = connect();
  await listening;

  return async () => {
    isClosing = true;
    const client = await listening;
    await client?.end();
  };
}
