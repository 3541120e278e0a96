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

const recipientOfRow = (db: Knex) =>
  ({ kind: 'member', id: db.ref('notifications.userId') }) as const;

/** Null unless the notification opens a post that its recipient may read. */
function postTitle(db: Knex): Knex.Raw {
  const titleIn = (table: 'sales' | 'items') =>
    db(table)
      .select('title')
      .where(`${table}.id`, db.ref('notifications.refId'))
      .where(`${table}.sellerId`, db.ref('notifications.actorId'))
      .where(visibleTo(recipientOfRow(db), table));
  return db.raw('coalesce(?, ?)', [titleIn('sales'), titleIn('items')]);
}

/** Not a join, for which PostgreSQL would read every user. */
const selectOfActor = (db: Knex, column: 'displayName' | 'moderation') =>
  db('users').select(column).where('users.id', db.ref('notifications.actorId'));

/** Leaves out news of people and posts that its recipient can no longer see. */
function shown(db: Knex): Knex.QueryBuilder {
  return db('notifications')
    .where(notBlocked(recipientOfRow(db), 'actorId'))
    .where(ref =>
      ref
        .where('refType', 'thread')
        .orWhereRaw('? is not null', [postTitle(db)])
        .orWhere(shownSeller =>
          shownSeller
            .where('refType', 'seller')
            .whereRaw('? is null', [selectOfActor(db, 'moderation')]),
        )
        .orWhere({ refType: 'seller', actorId: recipientOfRow(db).id }),
    );
}

function selectShown(db: Knex) {
  return shown(db)
    .select(OWN_COLUMNS)
    .select({
      actorName: selectOfActor(db, 'displayName'),
      title: postTitle(db),
    });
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
  const own = selectShown(db).where('notifications.userId', viewer.id);
  const page = await newestFirst<ShownRow>(own, query, {
    columns: ['notifications.createdAt', 'notifications.id'],
    positionOf: row => [row.createdAt, row.id],
  });
  return { ...page, results: page.results.map(toNotification) };
}

/** Each message reads one, and planning the query costs more than running it. */
const findOneShown = hotQueryByIds<ShownRow>('notification', (db, id) =>
  selectShown(db).where('notifications.id', id),
);

export async function findNotifications(db: Knex, ids: string[]) {
  const rows: ShownRow[] =
    ids.length === 1
      ? await findOneShown(db, ...ids)
      : await selectShown(db).whereIn('notifications.id', ids);
  return rows.map(toNotification);
}

export async function countUnreadNotifications(db: Knex, viewer: Member) {
  const [counts] = await shown(db)
    .where({ 'notifications.userId': viewer.id, read: false })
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
