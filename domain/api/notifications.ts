import * as z from 'zod';
import { idSchema } from '../fields';
import { notificationSchema } from '../notification';
import type { Api } from './endpoint';
import { pageOf, pageQuery } from './parameters';

const badgeCountsSchema = z.object({
  messages: z.int(),
  notifications: z.int(),
  reports: z.int().describe('Open reports; 0 unless you are a moderator'),
});

export type BadgeCounts = z.infer<typeof badgeCountsSchema>;

export const notificationsApi = {
  listNotifications: {
    method: 'get',
    path: '/notifications',
    summary: 'List your notifications, newest first',
    access: 'account',
    query: pageQuery,
    response: pageOf(notificationSchema),
  },
  markNotificationsRead: {
    method: 'put',
    path: '/notifications/read',
    summary: 'Mark your notifications about one thing as read, or all of them',
    access: 'account',
    body: z.object({ refId: idSchema.optional() }),
  },
  getBadgeCounts: {
    method: 'get',
    path: '/me/badges',
    summary: 'Count your unread messages and notifications',
    access: 'account',
    response: badgeCountsSchema,
  },
} as const satisfies Api;
