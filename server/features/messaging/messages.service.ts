import { maskContacts } from '#domain/contact-masking';
import type { NewMessage } from '#domain/message';
import { HOUR_MS } from '#domain/units';
import { inTransaction, type Context } from '../../platform/context';
import { takeTurn } from '../../platform/database/dialect';
import { conflict, forbidden, invalid } from '../../platform/errors';
import { spendQuota, type Quota } from '../../platform/quota';
import type { MessageRow, ThreadRow } from '../../platform/tables/messaging';
import { grantAddress } from '../../policy/address';
import { requireAccess, type Member } from '../../policy/viewer';
import { attachPhotos } from '../media/photo-uses';
import { notify } from '../notifications/notifications.service';
import { pairLockName } from '../safety/blocks';
import { findMessage, storeMessage } from './messages.store';
import { findSubjects, subjectOf, type Subject } from './subjects.store';
import { requireReachable, requireUnsold } from './threads.service';
import { getOwnThread, otherIdIn, recordLatestMessage } from './threads.store';

const MESSAGES: Quota = {
  name: 'messages',
  max: 600,
  windowMs: HOUR_MS,
  message: 'You have sent many messages. Try again in a while.',
};

/** Stores a message once, however often it is sent, and tells both people. */
export function sendMessage(
  outer: Context,
  sender: Member,
  input: NewMessage,
  socketId?: string,
): Promise<MessageRow> {
  return inTransaction(outer, async context => {
    const { db, bus } = context;
    await takeTurn(db, `thread:${input.threadId}`);
    const thread = await getOwnThread(db, sender.id, input.threadId);
    const earlier = await findMessage(db, input.id);
    if (earlier?.senderId === sender.id && earlier.threadId === thread.id) {
      return earlier;
    }
    if (earlier) {
      throw conflict('This id is already in use.');
    }

    const message = await addMessage(context, sender, thread, input);
    await bus.publish(db, {
      type: 'message:new',
      messageId: message.id,
      userIds: [thread.buyerId, thread.sellerId],
      socketId,
    });
    await notify(context, [otherIdIn(thread, sender.id)], {
      type: message.kind === 'address' ? 'address_shared' : 'message',
      actorId: sender.id,
      refType: 'thread',
      refId: thread.id,
    });
    return message;
  });
}

async function addMessage(
  context: Context,
  sender: Member,
  thread: ThreadRow,
  input: NewMessage,
): Promise<MessageRow> {
  const { db, clock } = context;
  const subject = await admitSender(context, sender, thread);
  const { text: body, masked } = maskContacts(input.body ?? '');
  const { id, kind } = input;
  if (kind === 'text' && body === '') {
    throw invalid({ body: 'Write a message.' });
  }

  const message: MessageRow = {
    id,
    threadId: thread.id,
    senderId: sender.id,
    kind,
    body,
    masked,
    photoUrl: kind === 'photo' ? await keepPhoto(context, sender, input) : null,
    saleId:
      kind === 'address'
        ? await shareAddress(context, sender, thread, subject)
        : null,
    moderation: null,
    // Always later than the one before, so that time alone orders a thread.
    createdAt: Math.max(clock.now(), thread.lastMessageAt + 1),
  };
  await storeMessage(db, message);
  await recordLatestMessage(db, thread, message);
  return message;
}

async function admitSender(
  context: Context,
  sender: Member,
  thread: ThreadRow,
): Promise<Subject | undefined> {
  requireAccess(sender, 'active');
  await takeTurn(context.db, pairLockName(thread.buyerId, thread.sellerId));
  await requireReachable(context, sender, otherIdIn(thread, sender.id));
  const subjects = await findSubjects(context, sender, [thread]);
  const subject = subjectOf(thread, subjects);
  requireUnsold(subject);
  await spendQuota(context, MESSAGES, sender.id);
  return subject;
}

async function keepPhoto(
  context: Context,
  sender: Member,
  { id, photoUrl }: NewMessage,
): Promise<string> {
  if (!photoUrl) {
    throw invalid({ photoUrl: 'Attach a photo.' });
  }
  const holder = { holderType: 'message', holderId: id } as const;
  await attachPhotos(context, holder, sender.id, [photoUrl]);
  return photoUrl;
}

async function shareAddress(
  { db }: Context,
  sender: Member,
  thread: ThreadRow,
  subject: Subject | undefined,
): Promise<string> {
  if (sender.id !== thread.sellerId) {
    throw forbidden('Only the seller can share the address.');
  }
  if (!subject?.addressSaleId) {
    throw conflict('There is no current sale whose address can be shared.');
  }
  await grantAddress(db, subject.addressSaleId, thread.buyerId);
  return subject.addressSaleId;
}
