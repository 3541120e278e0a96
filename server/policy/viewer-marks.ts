import type { SaleMarks } from '#domain/sale';
import type { Knex } from 'knex';
import { LRUCache } from 'lru-cache';
import { perServer, type Context } from '../platform/context';
import { hotQueryByIds } from '../platform/database/hot-query';
import { selectBlockedIds } from './visibility';
import type { Viewer } from './viewer';

/** All that makes a list of sales differ from one viewer to the next. */
export interface ViewerMarks {
  opened: Set<string>;
  favorite: Set<string>;
  visited: Set<string>;
  blockedUsers: Set<string>;
}

const MAX_CACHED_IDS = 300_000;
/** An empty entry weighs about as much as this many ids. */
const ENTRY_OVERHEAD_IDS = 12;

const noMarks = (): ViewerMarks => ({
  opened: new Set(),
  favorite: new Set(),
  visited: new Set(),
  blockedUsers: new Set(),
});

const GUEST_MARKS = noMarks();

const cacheOf = perServer(
  () => new LRUCache<string, ViewerMarks>({ maxSize: MAX_CACHED_IDS }),
);

const findMarks = hotQueryByIds<{ mark: keyof ViewerMarks; id: string }>(
  'viewerMarks',
  selectMarks,
);

/** Call it in the transaction that changes any of a user's marks or blocks. */
export async function reviseMarks(db: Knex, ...userIds: string[]) {
  await db('users').whereIn('id', userIds).increment('marksRevision');
}

/** Cannot be stale: the revision in the key is read with each request's session. */
export async function marksOf(
  context: Context,
  viewer: Viewer,
): Promise<ViewerMarks> {
  if (viewer.kind === 'guest') {
    return GUEST_MARKS;
  }
  const key = `${viewer.id} ${viewer.marksRevision}`;
  const cached = cacheOf(context).get(key);
  if (cached) {
    return cached;
  }

  const marks = noMarks();
  const rows = await findMarks(context.db, viewer.id);
  rows.forEach(({ mark, id }) => marks[mark].add(id));
  cacheOf(context).set(key, marks, { size: rows.length + ENTRY_OVERHEAD_IDS });
  return marks;
}

export function marksOnSale(marks: ViewerMarks, saleId: string): SaleMarks {
  return {
    opened: marks.opened.has(saleId),
    favorite: marks.favorite.has(saleId),
    visited: marks.visited.has(saleId),
  };
}

function selectMarks(db: Knex, userId: string) {
  const select = (mark: keyof ViewerMarks, idColumn: string) =>
    db.select(db.raw('? as mark, ?? as id', [mark, idColumn]));
  const blockedIds = selectBlockedIds(db.queryBuilder(), userId).as('blocked');

  return db.unionAll([
    select('opened', 'saleId').from('openedSales').where({ userId }),
    select('visited', 'saleId').from('visits').where({ userId }),
    select('favorite', 'targetId')
      .from('favorites')
      .where({ userId, targetType: 'sale' }),
    select('blockedUsers', 'id').from(blockedIds),
  ]);
}
