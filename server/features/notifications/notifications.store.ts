import type { Page, PageQuery } from '#domain/api/parameters';
import { toTimestamp } from '#domain/fields';
import type { AppNotification } from '#domain/notification';
import type { Knex } from 'knex';
import { hotQueryByIds } from '../../platform/database/hot-query';
import { newestFirst } from '../../platform/paging';
import type { News, NotificationRow } from '../../platform/tables/messaging';
import type { Member } from '../../policy/viewer';
import { notBlocked, visibleTo } from '../../policy/visibility';

type ShownRow = Omit<AppNotification, 'createdAt'> & { createdAt: number };

type Reader = Pick<Member, 'kind' | 'id'>;

const OWN_COLUMNS = [
  'id',
  'userId',
  'type',
  'refType',
  'refId',
  'count',
  'read',
  'createdAt',
].map(column => `notifications.${column}`);

/** Null unless the notification opens a post that the viewer may read. */
function postTitle(db: Knex, viewer: Reader): Knex.Raw {
  const titleIn = (table: 'sales' | 'items') =>
    db(table)
      .select('title')
      .where(`${table}.id`, db.ref('notifications.refId'))
      .where(`${table}.sellerId`, db.ref('notifications.actorId'))
      .where(visibleTo(viewer, table));
  return db.raw('coalesce(?, ?)', [titleIn('sales'), titleIn('items')]);
}

/** Leaves out news of people and posts that the viewer can no longer see. */
function shownTo(db: Knex, viewer: Reader) {
  return db('notifications')
    .join({ actor: 'users' }, 'actor.id', 'notifications.actorId')
    .where('notifications.userId', viewer.id)
    .where(notBlocked(viewer, 'actor.id'))
    .where(ref =>
      ref
        .where('refType', 'thread')
        .orWhereRaw('? is not null', [postTitle(db, viewer)])
        .orWhere({ refType: 'seller', 'actor.moderation': null })
        .orWhere({ refType: 'seller', 'actor.id': viewer.id }),
    );
}

function selectShown(db: Knex, viewer: Reader) {
  return shownTo(db, viewer)
    .select(OWN_COLUMNS)
    .select({ actorName: 'actor.displayName', title: postTitle(db, viewer) });
}

const toNotification = (row: ShownRow): AppNotification => ({
  ...row,
  createdAt: toTimestamp(row.createdAt),
});

export async function listNotifications(
  db: Knex,
  viewer: Member,
  query: PageQuery,
): Promise<Page<AppNotification>> {
  const page = await newestFirst<ShownRow>(selectShown(db, viewer), query, {
    columns: ['notifications.createdAt', 'notifications.id'],
    positionOf: row => [row.createdAt, row.id],
  });
  return { ...page, results: page.results.map(toNotification) };
}

const findShown = hotQueryByIds<ShownRow>('notification', (db, userId, id) =>
  selectShown(db, { kind: 'member', id: userId }).where('notifications.id', id),
);

export async function findNotification(db: Knex, viewer: Member, id: string) {
  const [row] = await findShown(db, viewer.id, id);
  return row && toNotification(row);
}

export async function countUnreadNotifications(db: Knex, viewer: Member) {
  const [counts] = await shownTo(db, viewer)
    .where('read', false)
    .count({ unread: '*' });
  return Number(counts?.unread);
}

export async function storeNotifications(db: Knex, rows: NotificationRow[]) {
  await db('notifications').insert(rows).onConflict('id').merge();
}

export function findNotificationsOf(db: Knex, userIds: string[], news: News) {
  return db('notifications').where(news).whereIn('userId', userIds);
}

/** Folds one more post into those users' notifications that are later than `since`. */
export function combineNewPosts(
  db: Knex,
  userIds: string[],
  sellerId: string,
  since: number,
) {
  return db('notifications')
    .where({ type: 'new_post', actorId: sellerId })
    .whereIn('userId', userIds)
    .where('createdAt', '>', since)
    .update({
      refType: 'seller',
      refId: sellerId,
      read: false,
      count: db.raw('?? + 1', ['count']),
    })
    .returning(['id', 'userId']);
}

export async function markRead(db: Knex, userId: string, refId?: string) {
  await db('notifications')
    .where({ userId, read: false, ...(refId && { refId }) })
    .update({ read: true });
}

export async function removeNotificationsBefore(db: Knex, time: number) {
  await db('notifications').where('createdAt', '<', time).delete();
}
