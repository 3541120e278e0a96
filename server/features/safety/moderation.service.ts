import type { ModerationAction } from '#domain/report';
import { inTransaction, type Context } from '../../platform/context';
import { conflict, invalid } from '../../platform/errors';
import type { UserRow } from '../../platform/tables/accounts';
import type { News } from '../../platform/tables/messaging';
import type { Moderation, ReportRow } from '../../platform/tables/safety';
import type { Member } from '../../policy/viewer';
import { findMessage } from '../messaging/messages.store';
import { getOwnThread } from '../messaging/threads.store';
import { notify } from '../notifications/notifications.service';
import { announceSale, announceSalesOf } from '../sales/sale-events';
import { cancelTimedReveals } from '../sales/sales.service';
import { lockSale } from '../sales/sales.store';
import { getReport, lockTarget, settleReports } from './reports.store';
import {
  findModerationOf,
  storeModeration,
  storeUserStatus,
} from './targets.store';

/** Holds, hides or shows again what a report is about. */
export async function moderate(
  context: Context,
  report: ReportRow,
  moderation: Moderation,
) {
  await storeModeration(context.db, report, moderation);
  await announceTarget(context, report);
  if (moderation) {
    await notify(context, [report.ownerId], {
      type: 'content_hidden',
      // Naming anyone else would give the reporter or the moderator away.
      actorId: report.ownerId,
      ...(await whereOwnerFinds(context, report)),
    });
  }
}

async function threadOf({ db }: Context, report: ReportRow) {
  const { targetType, targetId, ownerId } = report;
  const message = targetType === 'message' && (await findMessage(db, targetId));
  return message ? getOwnThread(db, ownerId, message.threadId) : null;
}

async function announceTarget(context: Context, report: ReportRow) {
  const { db, bus } = context;
  const { targetType, targetId } = report;
  const sale = targetType === 'sale' && (await lockSale(db, targetId));
  const thread = await threadOf(context, report);
  if (sale) {
    await announceSale(context, sale);
  } else if (thread) {
    const userIds = [thread.buyerId, thread.sellerId];
    await bus.publish(db, { type: 'visibility:changed', userIds });
  } else if (targetType === 'user') {
    await announceSalesOf(context, targetId);
    await bus.publish(db, { type: 'account:changed', userId: targetId });
  }
}

async function whereOwnerFinds(
  context: Context,
  report: ReportRow,
): Promise<Pick<News, 'refType' | 'refId'>> {
  const { targetType, targetId, ownerId } = report;
  if (targetType === 'sale' || targetType === 'item') {
    return { refType: targetType, refId: targetId };
  }
  const thread = await threadOf(context, report);
  return thread
    ? { refType: 'thread', refId: thread.id }
    : { refType: 'seller', refId: ownerId };
}

async function changeStatus(
  context: Context,
  userId: string,
  status: UserRow['status'],
) {
  const { db, bus } = context;
  await storeUserStatus(db, userId, status);
  if (status === 'suspended') {
    await cancelTimedReveals(context, userId);
  }
  await bus.publish(db, { type: 'account:changed', userId });
}

/** A ruling ends any hold: a suspension upholds it, and a dismissal lifts it. */
function moderationAfter(
  action: ModerationAction,
  before: Moderation,
): Moderation {
  switch (action) {
    case 'hide':
      return 'hidden';
    case 'suspend':
      return before && 'hidden';
    case 'dismiss':
      return before === 'held' ? null : before;
    case 'unhide':
      return before === 'hidden' ? null : before;
    case 'reinstate':
      return before;
  }
}

async function enforce(
  context: Context,
  report: ReportRow,
  action: ModerationAction,
) {
  for (const { moderation } of await findModerationOf(context.db, [report])) {
    const wanted = moderationAfter(action, moderation);
    if (wanted !== moderation) {
      await moderate(context, report, wanted);
    }
  }
  if (action === 'suspend' || action === 'reinstate') {
    const status = action === 'suspend' ? 'suspended' : 'active';
    await changeStatus(context, report.ownerId, status);
  }
}

/** Answers with the reports that it settled, or the one whose ruling it undid. */
export function ruleOnReport(
  outer: Context,
  moderator: Member,
  id: string,
  action: ModerationAction,
): Promise<ReportRow[]> {
  return inTransaction(outer, async context => {
    const { db, bus, clock } = context;
    await lockTarget(db, await getReport(db, id));
    const report = await getReport(db, id);
    if (action === 'suspend' && report.ownerId === moderator.id) {
      throw invalid({ action: "You can't suspend yourself." });
    }
    // It must stay among the actioned, where its ruling can be undone.
    if (action === 'dismiss' && report.status === 'actioned') {
      throw conflict('A moderator has already acted on this report.');
    }

    await enforce(context, report, action);
    await bus.publish(db, { type: 'reports:changed' });
    if (action === 'unhide' || action === 'reinstate') {
      return [report];
    }
    const status = action === 'dismiss' ? 'dismissed' : 'actioned';
    return settleReports(db, report, status, clock.now());
  });
}
