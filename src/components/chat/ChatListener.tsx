import { useEffect } from 'react';
import { messagingApi } from '#domain/api/messaging';
import { notificationsApi } from '#domain/api/notifications';
import { safetyApi } from '#domain/api/safety';
import type { AppNotification } from '#domain/notification';
import type { User } from '#domain/user';
import { addToThread } from '../../libs/chat/messages';
import { useFrame } from '../../libs/hooks/useFrame';
import { alertTo, matchAlertsTo } from '../../libs/notifications/alerts';
import {
  addNotification,
  useNotifications,
} from '../../libs/notifications/useNotifications';
import { useOpenNotice } from '../../libs/notifications/useOpenNotice';
import { refreshCalls } from '../../libs/queries/api-queries';
import { useUser } from '../../libs/session/session';
import { push } from '../../services/push.service';

const { getBadgeCounts, listNotifications } = notificationsApi;

/** Hears of messages and notifications on any screen. Needs navigation ready. */
export function ChatListener() {
  const user = useUser();
  const openNotice = useOpenNotice();
  useEffect(() => push.onOpen(openNotice), [openNotice]);
  return user && <AccountListener key={user.id} user={user} />;
}

function receive({ notification }: { notification: AppNotification }) {
  addNotification(notification);
  alertTo([notification]);
}

function AccountListener({ user: { pushEnabled } }: { user: User }) {
  useFrame('message:new', ({ message }) => addToThread(message));
  useFrame('notification:new', receive);
  useFrame('notification:updated', receive);
  useFrame('notifications:read', () =>
    refreshCalls(getBadgeCounts, listNotifications, messagingApi.listThreads),
  );
  useFrame('reports:changed', () =>
    refreshCalls(getBadgeCounts, safetyApi.listReports),
  );

  useEffect(() => {
    if (pushEnabled) {
      void push.register();
    }
  }, [pushEnabled]);

  // The list is fetched again on opening and on each reconnection.
  const { data: notifications, isFetchedAfterMount } = useNotifications();
  useEffect(() => {
    if (notifications && isFetchedAfterMount) {
      matchAlertsTo(notifications);
    }
  }, [notifications, isFetchedAfterMount]);

  return null;
}
