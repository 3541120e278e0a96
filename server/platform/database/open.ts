import knex, { type Knex } from 'knex';
import { join } from 'node:path';
import { prepareDataFolder } from '../data-folder';
import { OperatorError, reasonOf } from '../errors';
import type { Settings } from '../settings';
import { migrate } from './migrate';
import { postgresConfig } from './postgres';
import { sqliteConfig } from './sqlite';

export const sqliteFileIn = (dataDir: string) => join(dataDir, 'yard-sale.db');

// Knex prints the errors that it also throws, unredacted.
const QUIET = { warn() {}, error() {} };

/** Connects, lets `prepare` fill it, and brings the schema up to date. */
export async function openDatabase(
  settings: Settings,
  prepare?: (db: Knex) => Promise<void>,
): Promise<Knex> {
  await prepareDataFolder(settings.DATA_DIR);
  const config = settings.DATABASE_URL
    ? postgresConfig(settings.DATABASE_URL)
    : sqliteConfig(sqliteFileIn(settings.DATA_DIR));
  const db = knex({ ...config, compileSqlOnError: false, log: QUIET });
  try {
    await checkConnection(db, settings);
    await prepare?.(db);
    await migrate(db);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

async function checkConnection(db: Knex, settings: Settings) {
  try {
    await db.raw('select 1');
  } catch (error) {
    const where = settings.DATABASE_URL
      ? 'DATABASE_URL'
      : sqliteFileIn(settings.DATA_DIR);
    throw new OperatorError(
      `Cannot open the database at ${where}: ${reasonOf(error)}.`,
    );
  }
}
