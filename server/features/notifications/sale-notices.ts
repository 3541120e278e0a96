import type { NotificationType } from '#domain/notification';
import { describeDateChange } from '#domain/rescheduling';
import { inTransaction, type Context } from '../../platform/context';
import type { SaleRow } from '../../platform/tables/sales';
import { isOver, locationOf } from '../../policy/address';
import { findSalesChangedByTime } from '../sales/timed-changes.store';
import { notifyFollowers, startBroadcast } from './broadcasts';
import { moveRevealCheckpoint } from './broadcasts.store';

const DATE_NEWS = {
  moved: 'sale_moved',
  cancelled: 'sale_day_cancelled',
} as const;

const isBlurred = (sale: SaleRow, time: number) =>
  locationOf(sale, 'public', time).addressBlurred;

function whatChanged(
  before: SaleRow,
  after: SaleRow,
  now: number,
): NotificationType[] {
  if (isOver(after, now)) {
    return ['sale_ended'];
  }
  const changes: NotificationType[] = [];
  const dateChange = describeDateChange(
    { dates: before.dates, dateChange: null },
    after.dates,
    now,
  );
  if (dateChange) {
    changes.push(DATE_NEWS[dateChange.kind]);
  }
  if (isBlurred(before, now) && !isBlurred(after, now)) {
    changes.push('address_revealed');
  }
  return changes;
}

function tellShoppers(context: Context, sale: SaleRow, type: NotificationType) {
  return startBroadcast(context, {
    type,
    actorId: sale.sellerId,
    refType: 'sale',
    refId: sale.id,
  });
}

/** Runs in the transaction that saves a sale. `before` is null for a new one. */
export async function sendSaleNotices(
  context: Context,
  before: SaleRow | null,
  after: SaleRow,
) {
  if (before?.status === 'active') {
    for (const change of whatChanged(before, after, context.clock.now())) {
      await tellShoppers(context, after, change);
    }
  } else if (after.status === 'active') {
    await notifyFollowers(context, 'sale', after);
  }
}

/** A timed reveal writes nothing, so this looks for those since it last ran. */
export function sendRevealNotices(outer: Context) {
  return inTransaction(outer, async context => {
    const { db, clock } = context;
    const now = clock.now();
    const since = await moveRevealCheckpoint(db, now);

    for (const sale of await findSalesChangedByTime(db, since, now)) {
      if (isBlurred(sale, since) && !isBlurred(sale, now)) {
        await tellShoppers(context, sale, 'address_revealed');
      }
    }
  });
}
