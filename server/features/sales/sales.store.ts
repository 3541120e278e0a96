import type { Page, PageQuery } from '#domain/api/parameters';
import type { Knex } from 'knex';
import { notFound } from '../../platform/errors';
import { newestFirst } from '../../platform/paging';
import type { EncodedSaleRow, SaleRow } from '../../platform/tables/sales';
import type { Viewer } from '../../policy/viewer';
import { visibleTo } from '../../policy/visibility';

export async function getVisibleSale(
  db: Knex,
  viewer: Viewer,
  id: string,
): Promise<SaleRow> {
  const sale = await db('sales')
    .where({ id })
    .where(visibleTo(viewer, 'sales'))
    .first();
  if (!sale) {
    throw notFound();
  }
  return sale;
}

/** Holds the row until the transaction ends. */
export function lockSale(transaction: Knex, id: string) {
  return transaction('sales').where({ id }).forNoKeyUpdate().first();
}

/** One page of a query on `sales`, such as one seller's. */
export function newestSalesFirst(
  sales: Knex.QueryBuilder,
  page: PageQuery,
): Promise<Page<SaleRow>> {
  return newestFirst<SaleRow>(sales, page, {
    columns: ['sales.createdAt', 'sales.id'],
    positionOf: sale => [sale.createdAt, sale.id],
  });
}

export function encodeSale(sale: SaleRow): EncodedSaleRow {
  return {
    ...sale,
    photos: JSON.stringify(sale.photos),
    categories: JSON.stringify(sale.categories),
    dates: JSON.stringify(sale.dates),
    dateChange: sale.dateChange && JSON.stringify(sale.dateChange),
  };
}

export async function storeSale(db: Knex, sale: SaleRow) {
  await db('sales').insert(encodeSale(sale)).onConflict('id').merge();
}

export async function removeSale(db: Knex, id: string) {
  await db('favorites').where({ targetType: 'sale', targetId: id }).delete();
  await db('sales').where({ id }).delete();
}

export function findSalesOf(db: Knex, sellerId: string) {
  return db('sales').where({ sellerId });
}

export function endSalesOverBy(db: Knex, now: number, limit: number) {
  const over = db('sales')
    .where({ status: 'active' })
    .where('endsAt', '<=', now);
  const batch = over.clone().select('id').limit(limit);
  return over.whereIn('id', batch).update({ status: 'ended' }).returning('*');
}

export function clearRevealsAfter(db: Knex, sellerId: string, now: number) {
  return findSalesOf(db, sellerId)
    .where('revealAt', '>', now)
    .update({ revealAt: null })
    .returning('*');
}
