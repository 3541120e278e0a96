import * as z from 'zod';
import { idSchema } from '../fields';
import {
  moderationActionSchema,
  newReportSchema,
  queuedReportSchema,
  reportSchema,
  reportStatusSchema,
} from '../report';
import { publicUserSchema } from '../user';
import type { Api } from './endpoint';
import { idParams, pageOf, pageQuery } from './parameters';

const blockSchema = z.object({ blockedId: idSchema });

export const safetyApi = {
  blockUser: {
    method: 'put',
    path: '/blocks',
    summary: 'Block a user, which hides each of you from the other',
    access: 'account',
    body: blockSchema,
  },
  unblockUser: {
    method: 'delete',
    path: '/blocks',
    summary: 'Unblock a user',
    access: 'active',
    query: blockSchema,
  },
  listBlockedUsers: {
    method: 'get',
    path: '/blocks',
    summary: 'List the users whom you blocked, latest first',
    access: 'account',
    query: pageQuery,
    response: pageOf(publicUserSchema),
  },
  createReport: {
    method: 'post',
    path: '/reports',
    summary: 'Report something, or get back your open report on it',
    access: 'active',
    body: newReportSchema,
    response: reportSchema,
  },
  listReports: {
    method: 'get',
    path: '/moderation/reports',
    summary: 'List reports: those that hold content first, then the newest',
    access: 'admin',
    query: pageQuery.extend({ status: reportStatusSchema.default('open') }),
    response: pageOf(queuedReportSchema),
  },
  settleReport: {
    method: 'post',
    path: '/moderation/reports/:id',
    summary: "Act on a report's target, which settles every open report on it",
    access: 'admin',
    params: idParams,
    body: z.object({ action: moderationActionSchema }),
    response: pageOf(queuedReportSchema),
  },
} as const satisfies Api;
