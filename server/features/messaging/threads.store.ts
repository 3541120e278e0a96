import type { Page, PageQuery } from '#domain/api/parameters';
import type { SubjectRef } from '#domain/thread';
import type { Knex } from 'knex';
import { notFound } from '../../platform/errors';
import { newestFirst } from '../../platform/paging';
import type { MessageRow, ThreadRow } from '../../platform/tables/messaging';

type ThreadKey = SubjectRef & Pick<ThreadRow, 'buyerId' | 'sellerId'>;

export const otherIdIn = (thread: ThreadRow, userId: string) =>
  userId === thread.buyerId ? thread.sellerId : thread.buyerId;

const unreadColumnOf = (thread: ThreadRow, userId: string) =>
  userId === thread.buyerId ? 'buyerUnread' : 'sellerUnread';

function threadsOf(db: Knex, userId: string) {
  return db('threads').where(either =>
    either.where({ buyerId: userId }).orWhere({ sellerId: userId }),
  );
}

/**
 * A seller sees a thread from its first message. A block takes it from the
 * blocker alone, so that nobody escapes a report by blocking first.
 */
function inboxOf(db: Knex, userId: string) {
  const blockedIds = db('blocks')
    .select('blockedId')
    .where({ blockerId: userId });
  return threadsOf(db, userId)
    .where(begun =>
      begun.whereNot({ sellerId: userId }).orWhereNotNull('lastMessageId'),
    )
    .whereNotIn('buyerId', blockedIds)
    .whereNotIn('sellerId', blockedIds);
}

export async function getOwnThread(
  db: Knex,
  userId: string,
  id: string,
): Promise<ThreadRow> {
  const thread = await threadsOf(db, userId).where({ id }).first();
  if (!thread) {
    throw notFound();
  }
  return thread;
}

export const findThread = (db: Knex, key: ThreadKey) =>
  db('threads').where(key).first();

export async function storeThread(db: Knex, thread: ThreadRow) {
  await db('threads').insert(thread);
}

export function listInbox(
  db: Knex,
  userId: string,
  page: PageQuery,
): Promise<Page<ThreadRow>> {
  return newestFirst<ThreadRow>(inboxOf(db, userId), page, {
    columns: ['lastMessageAt', 'id'],
    positionOf: thread => [thread.lastMessageAt, thread.id],
  });
}

export async function countUnreadMessages(db: Knex, userId: string) {
  const unread = db.raw(
    'case when "buyerId" = ? then "buyerUnread" else "sellerUnread" end',
    [userId],
  );
  const [sums] = await inboxOf(db, userId).sum({ unread });
  return Number(sums?.unread ?? 0);
}

export async function recordLatestMessage(
  db: Knex,
  thread: ThreadRow,
  message: MessageRow,
) {
  await db('threads')
    .where({ id: thread.id })
    .update({ lastMessageId: message.id, lastMessageAt: message.createdAt })
    .increment(unreadColumnOf(thread, otherIdIn(thread, message.senderId)));
}

export async function clearUnread(db: Knex, thread: ThreadRow, userId: string) {
  await db('threads')
    .where({ id: thread.id })
    .update(unreadColumnOf(thread, userId), 0);
}

/** Selects the ids of the user's threads whose other person has left. */
export function selectAbandonedThreadIds(db: Knex, userId: string) {
  const other = db('users')
    .whereRaw('users.id in (threads."buyerId", threads."sellerId")')
    .whereNot('users.id', userId);
  return threadsOf(db, userId).whereNotExists(other).select('id');
}

export async function removeAbandonedThreads(db: Knex, userId: string) {
  await db('threads')
    .whereIn('id', selectAbandonedThreadIds(db, userId))
    .delete();
}
