import type { Knex } from 'knex';
import type { Log } from '../log';
import type { LiveEvent } from './live-event';
import { listenToPostgres, notifyPostgres } from './postgres-channel';

type Listener = (event: LiveEvent) => void | Promise<void>;

export interface Bus {
  /** Given a transaction, the event leaves only if and when that commits. */
  publish(db: Knex, event: LiveEvent): Promise<void>;
  /** Hears the events of every server process. Returns a way to stop. */
  subscribe(listener: Listener): () => void;
  close(): Promise<void>;
}

const isTransaction = (db: Knex): db is Knex.Transaction =>
  db.isTransaction === true;

export async function openBus(
  postgresUrl: string | undefined,
  log: Log,
): Promise<Bus> {
  const listeners = new Set<Listener>();

  function subscribe(listener: Listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  function deliver(event: LiveEvent) {
    listeners.forEach(async listener => {
      try {
        await listener(event);
      } catch (err) {
        log.error({ err }, 'A live event was not delivered');
      }
    });
  }

  async function publishInProcess(db: Knex, event: LiveEvent) {
    const committed = isTransaction(db)
      ? db.executionPromise
      : Promise.resolve();
    const dropEvent = () => {};
    committed.then(() => deliver(event), dropEvent);
  }

  if (postgresUrl) {
    const close = await listenToPostgres(postgresUrl, deliver, log);
    return { publish: notifyPostgres, subscribe, close };
  }
  return {
    publish: publishInProcess,
    subscribe,
    close: async () => listeners.clear(),
  };
}
