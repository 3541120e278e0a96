import type { safetyApi } from '#domain/api/safety';
import type { Routes } from '../route';
import { block, listBlockedUsers, unblock } from './blocks';
import { ruleOnReport } from './moderation.service';
import { toQueuedReports, toReport } from './report.view';
import { fileReport } from './reports.service';
import { listReports } from './reports.store';

export const safetyRoutes: Routes<typeof safetyApi> = {
  blockUser: ({ context, viewer, body }) =>
    block(context, viewer.id, body.blockedId),

  unblockUser: ({ context, viewer, query }) =>
    unblock(context, viewer.id, query.blockedId),

  listBlockedUsers: ({ context, viewer, query }) =>
    listBlockedUsers(context.db, viewer.id, query),

  async createReport({ context, viewer, body }) {
    return toReport(await fileReport(context, viewer, body));
  },

  async listReports({ context: { db }, query }) {
    const { results, next } = await listReports(db, query.status, query);
    return { results: await toQueuedReports(db, results), next };
  },

  async settleReport({ context, viewer, params, body }) {
    const settled = await ruleOnReport(context, viewer, params.id, body.action);
    return { results: await toQueuedReports(context.db, settled), next: null };
  },
};
