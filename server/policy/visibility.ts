import type { Knex } from 'knex';
import type { GUEST } from './viewer';

/** A condition to pass to `.where()`, so that paging sees only what is shown. */
type Scope = (query: Knex.QueryBuilder) => void;

/** An id, or a column of them, to judge each row for a viewer of its own. */
type UserId = string | Knex.Raw;
type Onlooker = { kind: 'member'; id: UserId } | typeof GUEST;

/** Selects, as `id`, everyone on the other side of a block from the user. */
export function selectBlockedIds(query: Knex.QueryBuilder, userId: UserId) {
  return query
    .select({ id: 'blockedId' })
    .from('blocks')
    .where('blockerId', userId)
    .unionAll(reverse => {
      reverse
        .select({ id: 'blockerId' })
        .from('blocks')
        .where('blockedId', userId);
    });
}

/** Rows whose user, in `userColumn`, has no block with the viewer either way. */
export function notBlocked(viewer: Onlooker, userColumn: string): Scope {
  return query => {
    if (viewer.kind === 'member') {
      query.whereNotIn(userColumn, ids => selectBlockedIds(ids, viewer.id));
    }
  };
}

/** Published posts with no hold on them or on their seller. */
export function shownToPublic(table: 'sales' | 'items'): Scope {
  return query => {
    query
      .whereNot(`${table}.status`, 'draft')
      .whereNull(`${table}.moderation`)
      .whereNotExists(heldSeller => {
        heldSeller
          .from({ seller: 'users' })
          .whereRaw('seller.id = ??', [`${table}.sellerId`])
          .whereNotNull('seller.moderation');
      });
  };
}

/** The posts that the viewer may read: public ones, and all of their own. */
export function visibleTo(viewer: Onlooker, table: 'sales' | 'items'): Scope {
  const sellerColumn = `${table}.sellerId`;
  return query => {
    query.where(shownToPublic(table)).where(notBlocked(viewer, sellerColumn));
    if (viewer.kind === 'member') {
      query.orWhere(sellerColumn, viewer.id);
    }
  };
}
