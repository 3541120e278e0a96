import { omit } from 'es-toolkit';
import type { AppNotification, NotificationType } from '#domain/notification';
import type { User } from '#domain/user';
import { push } from '../../services/push.service';
import type { Notice } from '../../types/push.types';
import { threadInView } from '../chat/threads';
import { t } from '../i18n/i18n';
import { currentUser } from '../session/session';
import { defineStored } from '../storage/stored-value';

/** After a long time away, older news waits in the list. */
const MAX_ALERTS_ON_RETURN = 5;

const SWITCHES = {
  new_post: 'notifyNewPosts',
  message: 'notifyMessages',
  address_shared: 'notifyMessages',
  sale_moved: 'notifySaleChanges',
  sale_day_cancelled: 'notifySaleChanges',
  sale_ended: 'notifySaleChanges',
  address_revealed: 'notifySaleChanges',
  content_hidden: 'pushEnabled',
} satisfies Record<NotificationType, keyof User>;

/** The version of each unread notification that this device has dealt with. */
const handled = defineStored<Record<string, string>>({
  name: 'handled-notifications',
  version: 1,
  scope: 'account',
  initial: {},
});

const versionOf = ({ createdAt, count }: AppNotification) =>
  `${createdAt} ${count}`;

export function toNotice(notification: AppNotification): Notice {
  const { id, type, refType, refId, actorName, title, count } = notification;
  const invitation = refType === 'thread' ? 'openThread' : 'openSeller';
  return {
    id,
    title: t(`chat.notifications.types.${type}`, { name: actorName, count }),
    body: title ?? t(`chat.notifications.${invitation}`),
    link: `/${refType}/${refId}`,
  };
}

function isWanted({ type, refId }: AppNotification): boolean {
  const user = currentUser();
  return (
    user !== null &&
    user.pushEnabled &&
    user[SWITCHES[type]] &&
    refId !== threadInView.get()
  );
}

/** Shows, once each, those that are unread and that the user wants. */
export function alertTo(notifications: AppNotification[]): void {
  const before = handled.get();
  const fresh = notifications.filter(
    news => !news.read && before[news.id] !== versionOf(news),
  );
  if (fresh.length === 0) {
    return;
  }
  const versions = fresh.map(news => [news.id, versionOf(news)]);
  void handled.set({ ...before, ...Object.fromEntries(versions) });

  for (const news of fresh.filter(isWanted).slice(0, MAX_ALERTS_ON_RETURN)) {
    const silent = news.type === 'new_post' && news.count > 1;
    void push.show({ ...toNotice(news), silent });
  }
}

/** Shows what was missed, and withdraws what has been read or has gone. */
export function matchAlertsTo(notifications: AppNotification[]): void {
  const unread = notifications.filter(notification => !notification.read);
  const spentIds = Object.keys(handled.get()).filter(
    id => !unread.some(notification => notification.id === id),
  );
  if (spentIds.length > 0) {
    spentIds.forEach(id => push.cancel(id));
    void handled.update(versions => omit(versions, spentIds));
  }
  alertTo(unread);
}
