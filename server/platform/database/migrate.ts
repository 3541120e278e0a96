import type { Knex } from 'knex';
import { OperatorError } from '../errors';
import { createPlatformTables } from '../migrations/001-platform';
import { createAccountTables } from '../migrations/002-accounts';
import { createMediaTables } from '../migrations/003-media';
import { createSaleTables } from '../migrations/004-sales';
import { createItemTables } from '../migrations/005-items';
import { createSavedTables } from '../migrations/006-saved';
import { createMessagingTables } from '../migrations/007-messaging';
import { createSafetyTables } from '../migrations/008-safety';
import { takeTurn } from './dialect';

type Migration = [name: string, up: (db: Knex) => Promise<void>];

/** A released migration never changes; add another. */
const MIGRATIONS: Migration[] = [
  ['001-platform', createPlatformTables],
  ['002-accounts', createAccountTables],
  ['003-media', createMediaTables],
  ['004-sales', createSaleTables],
  ['005-items', createItemTables],
  ['006-saved', createSavedTables],
  ['007-messaging', createMessagingTables],
  ['008-safety', createSafetyTables],
];

const HISTORY_TABLE = 'migrations';

async function refuseRollback() {
  throw new OperatorError('To go back to a release, restore its backup.');
}

const migrationSource: Knex.MigrationSource<Migration> = {
  getMigrations: async () => MIGRATIONS,
  getMigrationName: ([name]) => name,
  getMigration: async ([, up]) => ({ up, down: refuseRollback }),
};

async function refuseNewerDatabase(db: Knex) {
  if (!(await db.schema.hasTable(HISTORY_TABLE))) {
    return;
  }
  const known = MIGRATIONS.map(([name]) => name);
  if (await db(HISTORY_TABLE).whereNotIn('name', known).first()) {
    throw new OperatorError(
      'This database is from a newer release. Upgrade yard-sale to open it.',
    );
  }
}

export async function migrate(db: Knex) {
  await db.transaction(async transaction => {
    // Knex's own lock fails a process that starts second; this one makes it wait.
    await takeTurn(transaction, 'migrate');
    await refuseNewerDatabase(transaction);
    await transaction.migrate.latest({
      migrationSource,
      tableName: HISTORY_TABLE,
    });
  });
}
