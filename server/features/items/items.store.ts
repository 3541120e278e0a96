import type { Page, PageQuery } from '#domain/api/parameters';
import { chunk } from 'es-toolkit';
import type { Knex } from 'knex';
import { notFound } from '../../platform/errors';
import { newestFirst } from '../../platform/paging';
import type { ItemRow } from '../../platform/tables/items';
import type { Viewer } from '../../policy/viewer';
import { visibleTo } from '../../policy/visibility';
import { termRowsOf } from './search/terms';

/** Given many more at once, PostgreSQL reads every favorite. */
const IDS_PER_DELETE = 100;

export const CARD_COLUMNS = [
  'id',
  'sellerId',
  'title',
  'cover',
  'priceCents',
  'currency',
  'category',
  'condition',
  'blurLat',
  'blurLng',
  'status',
  'moderation',
] as const;

export type ItemCardRow = Pick<ItemRow, (typeof CARD_COLUMNS)[number]>;

export function findVisibleItems(db: Knex, viewer: Viewer) {
  return db('items').where(visibleTo(viewer, 'items'));
}

export async function getVisibleItem(
  db: Knex,
  viewer: Viewer,
  id: string,
): Promise<ItemRow> {
  const item = await findVisibleItems(db, viewer).where({ id }).first();
  if (!item) {
    throw notFound();
  }
  return item;
}

export function findItemsOf(db: Knex, sellerId: string) {
  return db('items').where({ sellerId });
}

/** Holds the rows until the transaction ends. */
export function lockItems(
  transaction: Knex,
  which: { id: string } | { saleId: string },
): Promise<ItemRow[]> {
  return transaction('items').where(which).forNoKeyUpdate();
}

export function findLinkedSale(db: Knex, viewer: Viewer, saleId: string) {
  return db('sales')
    .where({ id: saleId })
    .where(visibleTo(viewer, 'sales'))
    .first('id', 'title');
}

/** One page of a query on `items`, such as one seller's. */
export function newestItemsFirst(
  items: Knex.QueryBuilder,
  page: PageQuery,
): Promise<Page<ItemRow>> {
  return newestFirst<ItemRow>(items, page, {
    columns: ['items.createdAt', 'items.id'],
    positionOf: item => [item.createdAt, item.id],
  });
}

/** Keeps the item's search terms in step with it. */
export async function storeItem(transaction: Knex, item: ItemRow) {
  await transaction('items')
    .insert({
      ...item,
      photos: JSON.stringify(item.photos),
      cover: JSON.stringify(item.cover),
    })
    .onConflict('id')
    .merge();
  await transaction('itemTerms').where({ itemId: item.id }).delete();
  if (item.status === 'active') {
    await transaction('itemTerms').insert(termRowsOf(item));
  }
}

export async function removeItems(
  db: Knex,
  which: { id: string } | { sellerId: string },
) {
  const ids = await db('items').where(which).pluck('id');
  for (const batch of chunk(ids, IDS_PER_DELETE)) {
    await db('favorites')
      .where({ targetType: 'item' })
      .whereIn('targetId', batch)
      .delete();
  }
  await db('items').where(which).delete();
}
