import type { Knex } from 'knex';
import { hotQuery } from '../../../platform/database/hot-query';
import type { SaleRow } from '../../../platform/tables/sales';
import { shownToPublic } from '../../../policy/visibility';

const COUNTER = 'sale-revision';

/**
 * The counter's row stays locked until the commit, so revisions become visible
 * in order and a reader that has seen one has seen all before it.
 */
export async function recordRevision(transaction: Knex, saleId: string) {
  const [counter] = await transaction('counters')
    .insert({ name: COUNTER, value: 1 })
    .onConflict('name')
    .merge({ value: transaction.raw('counters.value + 1') })
    .returning('value');
  await transaction('saleRevisions')
    .insert({ saleId, revision: counter?.value })
    .onConflict('saleId')
    .merge();
}

export async function findLatestRevision(db: Knex): Promise<number> {
  const counter = await db('counters').where({ name: COUNTER }).first();
  return counter?.value ?? 0;
}

export interface Checkpoint {
  revision: number;
  time: number;
}

const selectChanges = hotQuery<{ saleId: string; revision: number }>(
  'saleChanges',
  (db, slot) =>
    db.unionAll([
      db('saleRevisions')
        .select('saleId', 'revision')
        .where('revision', '>', slot),
      db('sales')
        .select('id', db.raw('0'))
        .where('revealAt', '>', slot)
        .where('revealAt', '<=', slot),
    ]),
);

/** Sales that were written, or whose reveal time came, since a checkpoint. */
export const findChangesSince = (db: Knex, since: Checkpoint, now: number) =>
  selectChanges(db, since.revision, since.time, now);

export function findUnfinishedSaleIds(
  db: Knex,
  now: number,
): Promise<string[]> {
  return db('sales')
    .where({ status: 'active' })
    .where('endsAt', '>', now)
    .pluck('id');
}

export function findPublicSales(db: Knex, ids: string[]): Promise<SaleRow[]> {
  return db('sales').whereIn('id', ids).where(shownToPublic('sales'));
}
