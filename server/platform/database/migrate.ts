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

export const HISTORY_TABLE = 'migrations';

async function refuseRollback() {
  throw new OperatorError('To go back to a release, restore its backup.');
}

/** Refuses a history that this release cannot have written. */
function migrationsIn(history: string[]): Migration[] {
  const known = MIGRATIONS.filter(([name]) => history.includes(name));
  if (known.length < history.length) {
    throw new OperatorError(
      'This database is from a newer release. Upgrade yard-sale to open it.',
    );
  }
  return known;
}

async function apply(transaction: Knex, migrations: Migration[]) {
  const migrationSource: Knex.MigrationSource<Migration> = {
    getMigrations: async () => migrations,
    getMigrationName: ([name]) => name,
    getMigration: async ([, up]) => ({ up, down: refuseRollback }),
  };
  await transaction.migrate.latest({
    migrationSource,
    tableName: HISTORY_TABLE,
  });
}

/** Gives an empty database the schema that another had, such as a backup. */
export function replayHistory(transaction: Knex, history: string[]) {
  return apply(transaction, migrationsIn(history));
}

export async function migrate(db: Knex) {
  await db.transaction(async transaction => {
    // Knex's own lock fails a process that starts second; this one makes it wait.
    await takeTurn(transaction, 'migrate');
    const isNew = !(await transaction.schema.hasTable(HISTORY_TABLE));
    const history = isNew ? [] : await transaction(HISTORY_TABLE).pluck('name');
    if (migrationsIn(history).length < MIGRATIONS.length) {
      await apply(transaction, MIGRATIONS);
    }
  });
}
