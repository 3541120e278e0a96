import { emit, eventSource, isAndroid } from './bridge';

const PRESS = 1;
const shown = new Map();
const scheduled = new Map();
let startingTap = null;

const tapOn = notification => ({
  notification,
  pressAction: { id: 'default' },
});
const announce = detail =>
  emit('app.notifee.notification-event', { type: PRESS, detail });

export const notifications = {
  shown: () => [...shown.values()],
  /** Each is a `notification` and its `trigger`. */
  scheduled: () => [...scheduled.values()],
  tap(notification) {
    shown.delete(notification.id);
    announce(tapOn(notification));
  },
  /** The next launch is caused by a tap on this notification. */
  tapWhileClosed(notification) {
    shown.delete(notification.id);
    startingTap = tapOn(notification);
  },
  reset() {
    shown.clear();
    scheduled.clear();
    startingTap = null;
  },
};

function takeStartingTap() {
  const tap = startingTap;
  startingTap = null;
  return tap;
}

export const NotifeeApiModule = {
  ...eventSource,
  ANDROID_API_LEVEL: 36,
  // iOS keeps the tap until there is a listener, then sends it as an event.
  addListener() {
    if (startingTap && !isAndroid()) {
      setImmediate(announce, takeStartingTap());
    }
  },
  getInitialNotification: async () => takeStartingTap(),
  async createChannel() {},
  async displayNotification(notification) {
    shown.set(notification.id, notification);
  },
  async createTriggerNotification(notification, trigger) {
    scheduled.set(notification.id, { notification, trigger });
  },
  getTriggerNotificationIds: async () => [...scheduled.keys()],
  async cancelNotification(id) {
    shown.delete(id);
    scheduled.delete(id);
  },
  async cancelAllNotificationsWithIds(ids) {
    ids.forEach(NotifeeApiModule.cancelNotification);
  },
  cancelAllNotifications: async () => notifications.reset(),
};
