import type { Page, PageQuery } from '#domain/api/parameters';
import type { FavoriteTarget, FavoriteType } from '#domain/api/saved';
import type { Knex } from 'knex';
import { newestFirst } from '../../platform/paging';
import type { ItemRow } from '../../platform/tables/items';
import type { SaleRow } from '../../platform/tables/sales';
import type { FavoriteRow, VisitRow } from '../../platform/tables/saved';
import type { Member, Viewer } from '../../policy/viewer';
import { visibleTo } from '../../policy/visibility';

const TABLES = { sale: 'sales', item: 'items' } as const;

type SavedRow<Type extends FavoriteType> = { savedAt: number } & {
  sale: SaleRow;
  item: ItemRow;
}[Type];

function findSaved(db: Knex, viewer: Member, targetType: FavoriteType) {
  const table = TABLES[targetType];
  return db('favorites')
    .join(table, `${table}.id`, 'favorites.targetId')
    .select(`${table}.*`, { savedAt: 'favorites.createdAt' })
    .where({ userId: viewer.id, targetType })
    .where(visibleTo(viewer, table));
}

export function latestSavedFirst<Type extends FavoriteType>(
  db: Knex,
  viewer: Member,
  targetType: Type,
  page: PageQuery,
): Promise<Page<SavedRow<Type>>> {
  return newestFirst<SavedRow<Type>>(findSaved(db, viewer, targetType), page, {
    columns: ['favorites.createdAt', 'favorites.targetId'],
    positionOf: row => [row.savedAt, row.id],
  });
}

export function findSalesToVisit(
  db: Knex,
  viewer: Member,
  now: number,
): Promise<SaleRow[]> {
  const visited = db('visits').select('saleId').where({ userId: viewer.id });
  // Asked for `active` ones, SQLite would start from every sale that is.
  return findSaved(db, viewer, 'sale')
    .whereNotIn('sales.status', ['draft', 'ended'])
    .where('sales.endsAt', '>', now)
    .whereNotIn('sales.id', visited);
}

export async function findSavedItemIds(
  db: Knex,
  viewer: Viewer,
  among: { id: string }[],
): Promise<Set<string>> {
  if (viewer.kind === 'guest' || among.length === 0) {
    return new Set();
  }
  const ids = among.map(item => item.id);
  return new Set(
    await db('favorites')
      .where({ userId: viewer.id, targetType: 'item' })
      .whereIn('targetId', ids)
      .pluck('targetId'),
  );
}

export async function storeFavorite(db: Knex, favorite: FavoriteRow) {
  await db('favorites').insert(favorite).onConflict().ignore();
}

export async function eraseFavorite(
  db: Knex,
  userId: string,
  target: FavoriteTarget,
) {
  await db('favorites').where({ userId }).where(target).delete();
}

export async function storeVisit(db: Knex, visit: VisitRow) {
  await db('visits').insert(visit).onConflict().ignore();
}

export async function eraseVisit(db: Knex, userId: string, saleId: string) {
  await db('visits').where({ userId, saleId }).delete();
}
