import { setImmediate as nextTurn } from 'node:timers/promises';
import { perServer, type Context } from '../../../platform/context';
import { isOver } from '../../../policy/address';
import { toLiveSale, type LiveSale } from './live-sale';
import {
  findChangesSince,
  findLatestRevision,
  findPublicSales,
  findUnfinishedSaleIds,
  type Checkpoint,
} from './live-sales.store';
import { PointIndex } from './point-index';

const SALES_PER_READ = 500;

/** This process's copy of the live sales, checked against the database on use. */
class LiveSales {
  private readonly index = new PointIndex<LiveSale>();
  private checkpoint?: Checkpoint;
  private lastCheck: Promise<unknown> = Promise.resolve();
  private nextCheck?: Promise<PointIndex<LiveSale>>;

  /**
   * Callers share a check that has not started yet, never one under way, so
   * each sees all that was committed before it asked.
   */
  current(context: Context): Promise<PointIndex<LiveSale>> {
    if (!this.nextCheck) {
      this.nextCheck = this.checkAfter(this.lastCheck, context);
      this.lastCheck = Promise.allSettled([this.nextCheck]);
    }
    return this.nextCheck;
  }

  settled = () => this.lastCheck;

  private async checkAfter(earlier: Promise<unknown>, context: Context) {
    await earlier;
    // Lets the requests that arrived together join this check.
    await nextTurn();
    this.nextCheck = undefined;
    this.checkpoint = this.checkpoint
      ? await this.catchUp(context, this.checkpoint)
      : await this.load(context);
    return this.index;
  }

  private async load(context: Context): Promise<Checkpoint> {
    const time = context.clock.now();
    const revision = await findLatestRevision(context.db);
    await this.refresh(
      context,
      await findUnfinishedSaleIds(context.db, time),
      time,
    );
    return { revision, time };
  }

  private async catchUp(
    context: Context,
    since: Checkpoint,
  ): Promise<Checkpoint> {
    const time = context.clock.now();
    const changes = await findChangesSince(context.db, since, time);
    await this.refresh(
      context,
      changes.map(change => change.saleId),
      time,
    );
    const revision = changes.reduce(
      (latest, change) => Math.max(latest, change.revision),
      since.revision,
    );
    return { revision, time };
  }

  private async refresh({ db }: Context, saleIds: string[], now: number) {
    for (let from = 0; from < saleIds.length; from += SALES_PER_READ) {
      if (from > 0) {
        await nextTurn();
      }
      const ids = saleIds.slice(from, from + SALES_PER_READ);
      const sales = await findPublicSales(db, ids);
      ids.forEach(id => this.index.remove(id));
      sales
        .filter(sale => !isOver(sale, now))
        .forEach(sale => this.index.put(toLiveSale(sale, now)));
    }
  }
}

const liveSalesOf = perServer(
  () => new LiveSales(),
  liveSales => liveSales.settled(),
);

export const currentLiveSales = (context: Context) =>
  liveSalesOf(context).current(context);

/** Spares the first shopper the wait. If it fails, the first search tries again. */
export function preloadLiveSales(context: Context) {
  currentLiveSales(context).catch(err =>
    context.log.error({ err }, 'The live sales were not loaded'),
  );
}
