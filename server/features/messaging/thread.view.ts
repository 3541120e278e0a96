import { toTimestamp } from '#domain/fields';
import type { Thread } from '#domain/thread';
import { keyBy, pick } from 'es-toolkit';
import type { Context } from '../../platform/context';
import type { UserRow } from '../../platform/tables/accounts';
import type { MessageRow, ThreadRow } from '../../platform/tables/messaging';
import type { Member } from '../../policy/viewer';
import { toPublicUser } from '../accounts/user.view';
import { findUsers } from '../accounts/users.store';
import { findIdsBlockedBy } from '../safety/blocks';
import { findMessages } from './messages.store';
import { findSubjects, subjectOf, type Subject } from './subjects.store';
import { otherIdIn } from './threads.store';

interface Surroundings {
  subject?: Subject;
  other?: UserRow;
  latest?: MessageRow;
  isOtherBlocked: boolean;
}

function whyClosed({ subject, other, isOtherBlocked }: Surroundings) {
  if (!other) {
    return 'deleted';
  }
  if (isOtherBlocked) {
    return 'blocked';
  }
  return subject?.isSold ? 'sold' : null;
}

function present(viewer: Member, row: ThreadRow, around: Surroundings): Thread {
  const { subject, other, latest } = around;
  const closed = whyClosed(around);
  const canWrite = viewer.status === 'active' && !closed;
  return {
    ...pick(row, ['id', 'subjectType', 'subjectId']),
    participantIds: [row.buyerId, row.sellerId],
    subject: subject ? pick(subject, ['title', 'cover']) : null,
    other: other ? toPublicUser(other) : null,
    lastMessageAt: toTimestamp(row.lastMessageAt),
    lastMessageText: latest && !latest.moderation ? latest.body : '',
    lastMessageKind: latest?.kind ?? null,
    unread: {
      [row.buyerId]: row.buyerUnread,
      [row.sellerId]: row.sellerUnread,
    },
    closed,
    canShareAddress:
      viewer.id === row.sellerId && canWrite && Boolean(subject?.addressSaleId),
  };
}

/** Reads all that the threads refer to at once, and gives a way to show each. */
export async function threadPresenter(
  context: Context,
  viewer: Member,
  rows: ThreadRow[],
): Promise<(row: ThreadRow) => Thread> {
  const { db } = context;
  const otherIds = rows.map(row => otherIdIn(row, viewer.id));
  const latestIds = rows.flatMap(row => row.lastMessageId ?? []);
  const [subjects, others, messages, blockedIds] = await Promise.all([
    findSubjects(context, viewer, rows),
    findUsers(db, otherIds),
    findMessages(db, latestIds),
    findIdsBlockedBy(db, viewer.id),
  ]);
  const othersById = keyBy(others, user => user.id);
  const latestByThread = keyBy(messages, message => message.threadId);

  return row => {
    const otherId = otherIdIn(row, viewer.id);
    return present(viewer, row, {
      subject: subjectOf(row, subjects),
      other: othersById[otherId],
      latest: latestByThread[row.id],
      isOtherBlocked: blockedIds.includes(otherId),
    });
  };
}

export async function toThread(
  context: Context,
  viewer: Member,
  row: ThreadRow,
): Promise<Thread> {
  return (await threadPresenter(context, viewer, [row]))(row);
}
