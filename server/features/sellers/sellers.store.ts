import type { Page, PageQuery } from '#domain/api/parameters';
import { sortBy } from 'es-toolkit';
import type { Knex } from 'knex';
import { notFound } from '../../platform/errors';
import { newestFirst } from '../../platform/paging';
import type { UserRow } from '../../platform/tables/accounts';
import type { FollowRow } from '../../platform/tables/saved';
import { isUser, type Member, type Viewer } from '../../policy/viewer';
import { notBlocked } from '../../policy/visibility';

function findVisibleUsers(db: Knex, viewer: Viewer) {
  return db('users')
    .whereNull('users.moderation')
    .where(notBlocked(viewer, 'users.id'));
}

/** Refuses a seller who is gone, hidden or on the other side of a block. */
export async function requireVisibleSeller(
  db: Knex,
  viewer: Viewer,
  id: string,
) {
  const isVisible =
    isUser(viewer, id) ||
    (await findVisibleUsers(db, viewer).where({ id }).first('id'));
  if (!isVisible) {
    throw notFound();
  }
}

/** Pages first: for a join, PostgreSQL would read every user. */
export async function latestFollowedFirst(
  db: Knex,
  viewer: Member,
  page: PageQuery,
): Promise<Page<UserRow>> {
  const moderation = db('users')
    .select('moderation')
    .where('users.id', db.ref('sellerId'));
  const follows = db('follows')
    .where({ followerId: viewer.id })
    .where(notBlocked(viewer, 'sellerId'))
    .whereRaw('? is null', [moderation]);
  const { results, next } = await newestFirst<FollowRow>(follows, page, {
    columns: ['createdAt', 'sellerId'],
    positionOf: follow => [follow.createdAt, follow.sellerId],
  });

  const ids = results.map(follow => follow.sellerId);
  const sellers = await db('users').whereIn('id', ids);
  return { results: sortBy(sellers, [({ id }) => ids.indexOf(id)]), next };
}

export async function storeFollow(db: Knex, follow: FollowRow) {
  await db('follows').insert(follow).onConflict().ignore();
}

export async function eraseFollow(
  db: Knex,
  followerId: string,
  sellerId: string,
) {
  await db('follows').where({ followerId, sellerId }).delete();
}
