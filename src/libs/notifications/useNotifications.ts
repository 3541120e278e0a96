import { notificationsApi } from '#domain/api/notifications';
import type { AppNotification } from '#domain/notification';
import { callApi } from '../../services/api.service';
import {
  pagedQuery,
  refreshCalls,
  usePagedQuery,
} from '../queries/api-queries';
import { addToNewestFirst } from '../queries/newest-first';

const { getBadgeCounts, listNotifications } = notificationsApi;
const ALL = { query: {} };

export const useNotifications = () => usePagedQuery(listNotifications, ALL);

export function addNotification(notification: AppNotification): void {
  addToNewestFirst(pagedQuery(listNotifications, ALL).queryKey, notification);
  void refreshCalls(getBadgeCounts);
}

/** Those that open one thing, or else all of them. */
export async function markNotificationsRead(refId?: string): Promise<void> {
  await callApi(notificationsApi.markNotificationsRead, { body: { refId } });
  await refreshCalls(listNotifications, getBadgeCounts);
}
