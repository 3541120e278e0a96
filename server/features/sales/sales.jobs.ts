import { HOUR_MS } from '#domain/units';
import { inTransaction, type Context } from '../../platform/context';
import type { Job } from '../job';
import { pruneOpened } from './opened';
import { announceSale } from './sale-events';
import { endSalesOverBy } from './sales.store';

/** Small enough that requests barely wait for a batch. */
const SALES_PER_BATCH = 100;

async function endBatch(context: Context): Promise<number> {
  const ended = await endSalesOverBy(
    context.db,
    context.clock.now(),
    SALES_PER_BATCH,
  );
  for (const sale of ended) {
    await announceSale(context, sale);
  }
  return ended.length;
}

async function endFinishedSales(context: Context) {
  let count: number;
  do {
    count = await inTransaction(context, endBatch);
    // SQLite answers at once, so without this no request would get a turn.
    await new Promise(setImmediate);
  } while (count === SALES_PER_BATCH);
}

export const salesJobs: Job[] = [
  { name: 'end-sales', periodMs: HOUR_MS, run: endFinishedSales },
  { name: 'prune-opened', periodMs: HOUR_MS, run: pruneOpened },
];
