import type { Page, PageQuery } from '#domain/api/parameters';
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

export function latestFollowedFirst(
  db: Knex,
  viewer: Member,
  page: PageQuery,
): Promise<Page<UserRow>> {
  const followed = findVisibleUsers(db, viewer)
    .join('follows', 'follows.sellerId', 'users.id')
    .select('users.*', { followedAt: 'follows.createdAt' })
    .where('follows.followerId', viewer.id);
  return newestFirst<UserRow & { followedAt: number }>(followed, page, {
    columns: ['follows.createdAt', 'follows.sellerId'],
    positionOf: seller => [seller.followedAt, seller.id],
  });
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
