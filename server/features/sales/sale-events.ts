import { publicPointOf } from '#domain/sale-state';
import type { Context } from '../../platform/context';
import type { SaleRow } from '../../platform/tables/sales';
import { locationOf } from '../../policy/address';
import { recordRevision } from './nearby/live-sales.store';
import { findSalesOf } from './sales.store';

/**
 * Call it in every transaction that changes what the public sees of a sale. It
 * is how each process's search, and each open map, learns of the change.
 */
export async function announceSale(
  { db, bus, clock }: Context,
  sale: SaleRow,
  before?: SaleRow | null,
) {
  if (sale.status === 'draft') {
    return;
  }
  const versions = before?.status === 'active' ? [sale, before] : [sale];
  const points = versions.map(version =>
    publicPointOf(locationOf(version, 'public', clock.now())),
  );
  const { id: saleId, sellerId } = sale;
  await recordRevision(db, saleId);
  await bus.publish(db, { type: 'sale:changed', saleId, sellerId, points });
}

/** For a hold on the seller, or its end. */
export async function announceSalesOf(context: Context, sellerId: string) {
  const sales = await findSalesOf(context.db, sellerId).where({
    status: 'active',
  });
  for (const sale of sales) {
    await announceSale(context, sale);
  }
}
