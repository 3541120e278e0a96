import { NEW_POST_NOTICE_WINDOW_MS } from '#domain/limits';
import { difference, keyBy } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { inTransaction, type Context } from '../../platform/context';
import { takeTurn } from '../../platform/database/dialect';
import type { News, NotificationRow } from '../../platform/tables/messaging';
import {
  combineNewPosts,
  findNotificationsOf,
  markRead,
  storeNotifications,
} from './notifications.store';

/** As many as one live event can name. */
export const MAX_NOTIFIED_AT_ONCE = 100;

async function announce(
  { db, bus }: Context,
  type: 'notification:new' | 'notification:updated',
  rows: Pick<NotificationRow, 'id' | 'userId'>[],
) {
  const idsByUser = Object.fromEntries(rows.map(row => [row.userId, row.id]));
  await bus.publish(db, { type, idsByUser });
}

/** The same news again, such as another message, renews its notification. */
export async function notify(context: Context, userIds: string[], news: News) {
  if (userIds.length === 0) {
    return;
  }
  const { db, clock } = context;
  const earlierByUser = keyBy(
    await findNotificationsOf(db, userIds, news),
    row => row.userId,
  );
  const rows = userIds.map((userId): NotificationRow => {
    const earlier = earlierByUser[userId];
    return {
      ...news,
      id: earlier?.id ?? randomUUID(),
      userId,
      count: earlier && !earlier.read ? earlier.count + 1 : 1,
      read: false,
      createdAt: clock.now(),
    };
  });
  await storeNotifications(db, rows);
  await announce(context, 'notification:new', rows);
}

/** A follower who heard from this seller within the hour hears nothing new. */
export async function notifyOfPost(
  context: Context,
  followerIds: string[],
  news: News,
) {
  const { db, clock } = context;
  await takeTurn(db, `new-post:${news.actorId}`);
  const since = clock.now() - NEW_POST_NOTICE_WINDOW_MS;
  const combined = await combineNewPosts(db, followerIds, news.actorId, since);
  if (combined.length > 0) {
    await announce(context, 'notification:updated', combined);
  }
  const toldIds = combined.map(row => row.userId);
  await notify(context, difference(followerIds, toldIds), news);
}

export function markNotificationsRead(
  outer: Context,
  userId: string,
  refId?: string,
) {
  return inTransaction(outer, async ({ db, bus }) => {
    await markRead(db, userId, refId);
    await bus.publish(db, { type: 'notifications:read', userId });
  });
}
