import type { Knex } from 'knex';
import { codeOf } from '../errors';

export const isPostgres = (db: Knex) => db.client.dialect === 'postgresql';

export const isDeadlock = (error: unknown) => codeOf(error) === '40P01';

/**
 * Holds a named lock until the transaction ends, across server processes.
 * SQLite needs none: it runs one transaction at a time.
 */
export async function takeTurn(transaction: Knex, name: string) {
  if (isPostgres(transaction)) {
    await transaction.raw(
      'select pg_advisory_xact_lock(hashtextextended(?, 0))',
      [name],
    );
  }
}
