import notifee, {
  AlarmType,
  AndroidImportance,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { displayName } from '../../app.json';
import type { Notice, PushService } from '../types/push.types';
import { checkPermission, requestPermission } from './permissions.service';

/** The library refuses a time that has passed by the moment it looks. */
const SHORTEST_DELAY_MS = 5000;

/** On Android only the channel can silence a notice that is no longer shown. */
const CHANNELS = {
  aloud: {
    id: 'activity',
    name: displayName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  },
  silent: {
    id: 'silent-activity',
    name: `${displayName} (silent)`,
    importance: AndroidImportance.LOW,
  },
};

const handlers = new Set<(link: string) => void>();
let waitingLink: string | undefined;

function hold(tapped: Notification | undefined) {
  const link = tapped?.data?.link;
  if (typeof link === 'string') {
    waitingLink = link;
  }
}

// iOS reports the tap that starts the app as an ordinary event.
const startingTapHeld =
  Platform.OS === 'android'
    ? notifee.getInitialNotification().then(tap => hold(tap?.notification))
    : Promise.resolve();

async function deliverTap() {
  // Android can report that tap both ways. Waiting here makes them one.
  await startingTapHeld;
  const link = waitingLink;
  if (link && handlers.size > 0) {
    waitingLink = undefined;
    handlers.forEach(handler => handler(link));
  }
}

async function onEvent({ type, detail }: Event) {
  if (type === EventType.PRESS) {
    hold(detail.notification);
    await deliverTap();
  }
}

notifee.onForegroundEvent(onEvent);
notifee.onBackgroundEvent(onEvent);

async function toNotification(notice: Notice): Promise<Notification> {
  const { id, title, body, link, silent = false } = notice;
  const channelId = await notifee.createChannel(
    silent ? CHANNELS.silent : CHANNELS.aloud,
  );
  return {
    id,
    title: asPlainText(title),
    body: asPlainText(body),
    data: { link },
    android: {
      channelId,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    },
    ios: silent
      ? {
          interruptionLevel: 'passive',
          foregroundPresentationOptions: { banner: false, sound: false },
        }
      : { sound: 'default' },
  };
}

/** Android reads a notification's words as HTML. */
function asPlainText(text: string): string {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;
}

export const push: PushService = {
  remindsWhenClosed: true,

  async register() {
    return (await requestPermission('notifications')) === 'granted';
  },

  onOpen(handler) {
    handlers.add(handler);
    void deliverTap();
    return () => {
      handlers.delete(handler);
    };
  },

  async show(notice) {
    if ((await checkPermission('notifications')) === 'granted') {
      await notifee.displayNotification(await toNotification(notice));
    }
  },

  async schedule(notice, delayMs) {
    await notifee.createTriggerNotification(await toNotification(notice), {
      type: TriggerType.TIMESTAMP,
      timestamp: Date.now() + Math.max(delayMs, SHORTEST_DELAY_MS),
      // Wakes a dozing phone, without the permission that exact alarms need.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  },

  scheduled: () => notifee.getTriggerNotificationIds(),
  cancel: id => notifee.cancelNotification(id),
  cancelAll: () => notifee.cancelAllNotifications(),
};
