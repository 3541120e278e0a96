import { toTimestamp } from '#domain/fields';
import type { Message } from '#domain/message';
import type { SaleLocation } from '#domain/sale';
import { memoize, pick } from 'es-toolkit';
import type { Context } from '../../platform/context';
import type { MessageRow, ThreadRow } from '../../platform/tables/messaging';
import { audienceOf, locationOf } from '../../policy/address';
import type { Identity, Member } from '../../policy/viewer';
import { findSubjects, findVisibleSales, subjectOf } from './subjects.store';
import { getOwnThread } from './threads.store';

/**
 * A card holds only a reference, so each reading asks the policy again. The
 * seller sees it as the buyer does, and so knows when to send a new one.
 */
async function findSharedAddress(
  context: Context,
  thread: ThreadRow,
  saleId: string,
): Promise<SaleLocation | undefined> {
  const { db, clock } = context;
  const buyer: Identity = { kind: 'member', id: thread.buyerId };
  const [sale] = await findVisibleSales(db, buyer, [saleId]);
  if (sale?.sellerId !== thread.sellerId) {
    return undefined;
  }

  const subjects = await findSubjects(context, buyer, [thread]);
  const subject = subjectOf(thread, subjects);
  const isItemForSale = subject?.subjectType === 'item' && !subject.isSold;
  const audience = await audienceOf(db, buyer, sale);
  const location = locationOf(
    sale,
    audience === 'grantee' && isItemForSale ? 'collector' : audience,
    clock.now(),
  );
  return location.street === undefined ? undefined : location;
}

/** Shows the messages of one thread, and looks each address up only once. */
export function messagePresenter(
  context: Context,
  viewer: Member,
  threadId: string,
): (row: MessageRow) => Promise<Message> {
  const addressOf = memoize(async (saleId: string) => {
    const thread = await getOwnThread(context.db, viewer.id, threadId);
    return findSharedAddress(context, thread, saleId);
  });

  return async row => {
    const envelope = {
      ...pick(row, ['id', 'threadId', 'senderId', 'kind', 'masked']),
      createdAt: toTimestamp(row.createdAt),
    };
    if (row.moderation) {
      return { ...envelope, hidden: true, body: '' };
    }
    return {
      ...envelope,
      hidden: false,
      body: row.body,
      photoUrl: row.photoUrl ?? undefined,
      saleId: row.saleId ?? undefined,
      address: row.saleId ? await addressOf(row.saleId) : undefined,
    };
  };
}

export const toMessage = (context: Context, viewer: Member, row: MessageRow) =>
  messagePresenter(context, viewer, row.threadId)(row);
