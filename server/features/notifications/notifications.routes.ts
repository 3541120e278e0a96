import type { notificationsApi } from '#domain/api/notifications';
import { countUnreadMessages } from '../messaging/threads.store';
import type { Routes } from '../route';
import { countOpenReports } from '../safety/reports.store';
import { markNotificationsRead } from './notifications.service';
import {
  countUnreadNotifications,
  listNotifications,
} from './notifications.store';

export const notificationsRoutes: Routes<typeof notificationsApi> = {
  listNotifications: ({ context, viewer, query }) =>
    listNotifications(context.db, viewer, query),

  markNotificationsRead: ({ context, viewer, body }) =>
    markNotificationsRead(context, viewer.id, body.refId),

  async getBadgeCounts({ context: { db }, viewer }) {
    const [messages, notifications, reports] = await Promise.all([
      countUnreadMessages(db, viewer.id),
      countUnreadNotifications(db, viewer),
      viewer.role === 'admin' ? countOpenReports(db) : 0,
    ]);
    return { messages, notifications, reports };
  },
};
