import { pick } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { inTransaction, type Context } from '../../platform/context';
import type { BroadcastRow, News } from '../../platform/tables/messaging';
import {
  findNextInAudience,
  queueBroadcast,
  takeOldestBroadcast,
} from './broadcasts.store';
import {
  MAX_NOTIFIED_AT_ONCE,
  notify,
  notifyOfPost,
} from './notifications.service';

async function tellNextBatch(context: Context, broadcast: BroadcastRow) {
  const { db, bus } = context;
  const userIds = await findNextInAudience(db, broadcast, MAX_NOTIFIED_AT_ONCE);
  const lastUserId = userIds.at(-1);
  if (!lastUserId) {
    return;
  }
  const news = pick(broadcast, ['type', 'actorId', 'refType', 'refId']);
  const tell = news.type === 'new_post' ? notifyOfPost : notify;
  await tell(context, userIds, news);

  if (userIds.length === MAX_NOTIFIED_AT_ONCE) {
    await queueBroadcast(db, { ...broadcast, lastUserId });
    await bus.publish(db, { type: 'broadcast:unfinished' });
  }
}

/**
 * Tells one batch in the caller's transaction and queues the rest, so that a
 * seller with ten thousand followers waits no longer than one with a hundred.
 */
export function startBroadcast(context: Context, news: News) {
  return tellNextBatch(context, {
    ...news,
    id: randomUUID(),
    lastUserId: null,
    createdAt: context.clock.now(),
  });
}

/** Tells one more batch. False if no broadcast was waiting. */
export async function continueBroadcast(outer: Context): Promise<boolean> {
  // SQLite answers at once, so without this no request would get a turn.
  await nextTurn();
  return inTransaction(outer, async context => {
    const broadcast = await takeOldestBroadcast(context.db);
    if (broadcast) {
      await tellNextBatch(context, broadcast);
    }
    return broadcast !== undefined;
  });
}

/** Part of the transaction that first publishes a sale or an item. */
export function notifyFollowers(
  context: Context,
  refType: 'sale' | 'item',
  post: { id: string; sellerId: string },
) {
  return startBroadcast(context, {
    type: 'new_post',
    actorId: post.sellerId,
    refType,
    refId: post.id,
  });
}
