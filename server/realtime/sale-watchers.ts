import { metresBetween, type Point } from '#domain/geo';
import { publicPointOf } from '#domain/sale-state';
import { METRES_PER_KM } from '#domain/units';
import { Cron } from 'croner';
import { sendRevealNotices } from '../features/notifications/sale-notices';
import { findSalesChangedByTime } from '../features/sales/timed-changes.store';
import { locationOf } from '../policy/address';
import { selectBlockedIds } from '../policy/visibility';
import type { Connection } from './connection';
import type { Hub } from './hub';

const EVERY_SECOND = '* * * * * *';

interface SaleChange {
  saleId: string;
  sellerId: string;
  /** Public points only, or a watcher could close in on a blurred house. */
  points: Point[];
}

function isWatching({ area, saleIds }: Connection, change: SaleChange) {
  const isInArea = (point: Point) =>
    area && metresBetween(area, point) <= area.radius * METRES_PER_KM;
  return saleIds.includes(change.saleId) || change.points.some(isInArea);
}

export async function tellWatchers(hub: Hub, change: SaleChange) {
  const watchers = hub.all().filter(watcher => isWatching(watcher, change));
  if (watchers.length === 0) {
    return;
  }
  const blocked: { id: string }[] = await selectBlockedIds(
    hub.context.db.queryBuilder(),
    change.sellerId,
  );
  const leftOut = new Set(blocked.flatMap(({ id }) => hub.of(id)));
  for (const watcher of watchers) {
    if (!leftOut.has(watcher)) {
      watcher.send({ type: 'sale:changed', saleId: change.saleId });
    }
  }
}

/**
 * A timed reveal and the end of the last hours write nothing, so each process
 * looks for them itself. Returns a way to stop.
 */
export function watchTheClock(hub: Hub): () => void {
  const { db, clock } = hub.context;
  let since = clock.now();

  async function check() {
    const now = clock.now();
    const isAnyoneWatching = hub
      .all()
      .some(({ area, saleIds }) => area || saleIds.length > 0);
    const sales = isAnyoneWatching
      ? await findSalesChangedByTime(db, since, now)
      : [];

    for (const sale of sales) {
      const points = [since, now].map(time =>
        publicPointOf(locationOf(sale, 'public', time)),
      );
      const { id: saleId, sellerId } = sale;
      await tellWatchers(hub, { saleId, sellerId, points });
    }
    since = now;
    // A job does this too, but only once a minute.
    if (sales.length > 0) {
      await sendRevealNotices(hub.context);
    }
  }

  const schedule = new Cron(EVERY_SECOND, { protect: true }, () =>
    hub.track(check()),
  );
  return () => schedule.stop();
}
