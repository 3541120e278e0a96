import { NEW_SALE_WINDOW_MS } from '#domain/limits';
import { chunk } from 'es-toolkit';
import { inTransaction, type Context } from '../../platform/context';
import type { Member } from '../../policy/viewer';
import { reviseMarks } from '../../policy/viewer-marks';

const SALE_IDS_PER_EVENT = 150;

/** Marks or unmarks sales as opened, and tells the viewer's other devices. */
export function setOpened(
  outer: Context,
  { id: userId }: Member,
  allSaleIds: string[],
  opened: boolean,
) {
  const write = opened ? addRecords : removeRecords;
  return inTransaction(outer, async context => {
    const { db, bus } = context;
    await reviseMarks(db, userId);
    for (const saleIds of chunk(allSaleIds, SALE_IDS_PER_EVENT)) {
      await write(context, userId, saleIds);
      await bus.publish(db, {
        type: 'opened:changed',
        userId,
        saleIds,
        opened,
      });
    }
  });
}

export async function pruneOpened({ db, clock }: Context) {
  await db('openedSales')
    .where('publishedAt', '<=', clock.now() - NEW_SALE_WINDOW_MS)
    .delete();
}

/** Skips sales that are gone or no longer new: those need no record. */
async function addRecords(
  { db, clock }: Context,
  userId: string,
  saleIds: string[],
) {
  const stillNew = await db('sales')
    .select('id', 'createdAt')
    .whereIn('id', saleIds)
    .whereNot({ status: 'draft' })
    .where('createdAt', '>', clock.now() - NEW_SALE_WINDOW_MS)
    .forKeyShare();
  const records = stillNew.map(sale => ({
    userId,
    saleId: sale.id,
    publishedAt: sale.createdAt,
  }));
  if (records.length > 0) {
    await db('openedSales').insert(records).onConflict().ignore();
  }
}

async function removeRecords(
  { db }: Context,
  userId: string,
  saleIds: string[],
) {
  await db('openedSales').where({ userId }).whereIn('saleId', saleIds).delete();
}
