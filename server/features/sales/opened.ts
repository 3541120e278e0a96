import { NEW_SALE_WINDOW_MS } from '#domain/limits';
import { inTransaction, type Context } from '../../platform/context';
import type { Member } from '../../policy/viewer';
import { reviseMarks } from '../../policy/viewer-marks';

const SALE_IDS_PER_EVENT = 150;

/** Skips sales that are gone or no longer new: those need no record. */
export function markOpened(outer: Context, viewer: Member, saleIds: string[]) {
  return inTransaction(outer, async context => {
    const { db, clock } = context;
    const stillNew = db('sales')
      .join('users', 'users.id', db.raw('?', [viewer.id]))
      .select('users.id', 'sales.id', 'sales.createdAt')
      .whereIn('sales.id', saleIds)
      .whereNot('sales.status', 'draft')
      .where('sales.createdAt', '>', clock.now() - NEW_SALE_WINDOW_MS);
    await db
      .into(
        db.raw('?? (??, ??, ??)', [
          'openedSales',
          'userId',
          'saleId',
          'publishedAt',
        ]),
      )
      .insert(stillNew)
      .onConflict()
      .ignore();
    await tellOtherDevices(context, viewer.id, saleIds, true);
  });
}

export function unmarkOpened(
  outer: Context,
  viewer: Member,
  saleIds: string[],
) {
  return inTransaction(outer, async context => {
    await context
      .db('openedSales')
      .where({ userId: viewer.id })
      .whereIn('saleId', saleIds)
      .delete();
    await tellOtherDevices(context, viewer.id, saleIds, false);
  });
}

export async function pruneOpened({ db, clock }: Context) {
  await db('openedSales')
    .where('publishedAt', '<=', clock.now() - NEW_SALE_WINDOW_MS)
    .delete();
}

async function tellOtherDevices(
  { db, bus }: Context,
  userId: string,
  allSaleIds: string[],
  opened: boolean,
) {
  await reviseMarks(db, userId);
  for (let from = 0; from < allSaleIds.length; from += SALE_IDS_PER_EVENT) {
    const saleIds = allSaleIds.slice(from, from + SALE_IDS_PER_EVENT);
    await bus.publish(db, { type: 'opened:changed', userId, saleIds, opened });
  }
}
