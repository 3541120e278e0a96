import type { Point } from '#domain/geo';
import type { Knex } from 'knex';
import { isDeadlock } from './database/dialect';
import { openDatabase } from './database/open';
import { openBus, type Bus } from './events/bus';
import { createLog, type Log } from './log';
import { Resources } from './resources';
import type { Settings } from './settings';

const MAX_TRANSACTION_ATTEMPTS = 3;

export interface Clock {
  now(): number;
}

/** All that a service needs. Every service takes it as its first argument. */
export interface Context {
  db: Knex;
  bus: Bus;
  clock: Clock;
  log: Log;
  settings: Settings;
  resources: Resources;
  demoCentre?: Point;
}

export type ContextOptions = Partial<
  Pick<Context, 'clock' | 'log' | 'demoCentre'>
>;

export async function openContext(
  settings: Settings,
  {
    clock = Date,
    log = createLog(settings.LOG_LEVEL),
    demoCentre,
  }: ContextOptions = {},
): Promise<Context> {
  const db = await openDatabase(settings);
  const bus = await openBus(settings.DATABASE_URL, log);
  const resources = new Resources();
  return { db, bus, clock, log, settings, resources, demoCentre };
}

export async function closeContext({ resources, bus, db }: Context) {
  await resources.close();
  await bus.close();
  await db.destroy();
}

/**
 * Runs `work` in a transaction, or in the one that is already open. `work` must
 * use only the context that it is given, because SQLite has one connection, and
 * it runs again if PostgreSQL breaks a deadlock.
 */
export async function inTransaction<Result>(
  context: Context,
  work: (context: Context) => Promise<Result>,
): Promise<Result> {
  if (context.db.isTransaction) {
    return work(context);
  }
  for (let attempt = 1; ; attempt++) {
    try {
      return await context.db.transaction(db => work({ ...context, db }));
    } catch (error) {
      if (!isDeadlock(error) || attempt === MAX_TRANSACTION_ATTEMPTS) {
        throw error;
      }
    }
  }
}

/**
 * Declares something that is made on first use, once per server, and closed
 * with it. It is not given `db`, which may be a transaction about to end.
 */
export function perServer<Value>(
  open: (context: Omit<Context, 'db'>) => Value,
  close?: (value: Value) => unknown,
) {
  return (context: Omit<Context, 'db'>) =>
    context.resources.obtain(open, () => open(context), close);
}
