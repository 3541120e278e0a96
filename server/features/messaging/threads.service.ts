import type { SubjectRef } from '#domain/thread';
import { DAY_MS } from '#domain/units';
import { randomUUID } from 'node:crypto';
import { inTransaction, type Context } from '../../platform/context';
import { takeTurn } from '../../platform/database/dialect';
import { notFound, Refusal } from '../../platform/errors';
import { spendQuota, type Quota } from '../../platform/quota';
import type { ThreadRow } from '../../platform/tables/messaging';
import { GUEST, type Member } from '../../policy/viewer';
import { releasePhotos } from '../media/photo-uses';
import { markNotificationsRead } from '../notifications/notifications.service';
import { canReach } from '../safety/blocks';
import { findAbandonedPhotoMessageIds } from './messages.store';
import { findSubjects, type Subject } from './subjects.store';
import {
  clearUnread,
  findThread,
  getOwnThread,
  removeAbandonedThreads,
  storeThread,
} from './threads.store';

const NEW_THREADS: Quota = {
  name: 'threads',
  max: 100,
  windowMs: DAY_MS,
  message: 'You have started many conversations today. Try again tomorrow.',
};

export async function requireReachable(
  { db }: Context,
  sender: Member,
  recipientId: string,
) {
  if (!(await canReach(db, sender, recipientId))) {
    throw new Refusal(403, 'blocked', "You can't message this user");
  }
}

export function requireUnsold(subject: Subject | undefined) {
  if (subject?.isSold) {
    throw new Refusal(409, 'sold', 'This item has been sold.');
  }
}

export function openThread(
  outer: Context,
  buyer: Member,
  ref: SubjectRef,
): Promise<ThreadRow> {
  return inTransaction(outer, async context => {
    const { db, clock } = context;
    const [subject] = await findSubjects(context, GUEST, [ref]);
    if (!subject) {
      throw notFound();
    }
    if (subject.sellerId === buyer.id) {
      throw new Refusal(400, 'invalid', "You can't message yourself.");
    }
    await requireReachable(context, buyer, subject.sellerId);

    const key = { ...ref, buyerId: buyer.id, sellerId: subject.sellerId };
    await takeTurn(db, `threads-of:${buyer.id}`);
    const earlier = await findThread(db, key);
    if (earlier) {
      return earlier;
    }

    requireUnsold(subject);
    await spendQuota(context, NEW_THREADS, buyer.id);
    const thread: ThreadRow = {
      ...key,
      id: randomUUID(),
      buyerUnread: 0,
      sellerUnread: 0,
      lastMessageId: null,
      lastMessageAt: clock.now(),
    };
    await storeThread(db, thread);
    return thread;
  });
}

export function markThreadRead(
  outer: Context,
  { id: userId }: Member,
  threadId: string,
  socketId: string,
) {
  return inTransaction(outer, async context => {
    const { db, bus } = context;
    await clearUnread(db, await getOwnThread(db, userId, threadId), userId);
    await bus.publish(db, { type: 'thread:read', threadId, userId, socketId });
    await markNotificationsRead(context, userId, threadId);
  });
}

/**
 * Part of the transaction that deletes an account. A thread stays for as long
 * as one of its two people can read it.
 */
export async function leaveThreads(context: Context, userId: string) {
  const { db } = context;
  for (const holderId of await findAbandonedPhotoMessageIds(db, userId)) {
    await releasePhotos(context, { holderType: 'message', holderId });
  }
  await removeAbandonedThreads(db, userId);
}
