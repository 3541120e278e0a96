import type { Notice, PushService } from '../types/push.types';
import { checkPermission, requestPermission } from './permissions.service';

/** A longer timer overflows and fires at once. */
const LONGEST_DELAY_MS = 2 ** 31 - 1;

const handlers = new Set<(link: string) => void>();
const shown = new Map<string, Notification>();
const timers = new Map<string, number>();

function display({ id, title, body, link, silent }: Notice) {
  // Without `renotify`, a thread's second message would replace its first unseen.
  const options = { body, silent, tag: id, renotify: !silent };
  const notification = new Notification(title, options);
  notification.onclick = () => {
    window.focus();
    notification.close();
    handlers.forEach(handler => handler(link));
  };
  shown.set(id, notification);
}

function withdraw(id: string) {
  shown.get(id)?.close();
  shown.delete(id);
  window.clearTimeout(timers.get(id));
  timers.delete(id);
}

export const push: PushService = {
  remindsWhenClosed: false,

  async register() {
    return (await requestPermission('notifications')) === 'granted';
  },

  onOpen(handler) {
    handlers.add(handler);
    return () => {
      handlers.delete(handler);
    };
  },

  async show(notice) {
    if ((await checkPermission('notifications')) !== 'granted') {
      return;
    }
    try {
      display(notice);
    } catch {
      // Chrome on Android lets only a service worker notify. The Inbox has it.
    }
  },

  async schedule(notice, delayMs) {
    withdraw(notice.id);
    if (delayMs > LONGEST_DELAY_MS) {
      return;
    }
    const timer = window.setTimeout(() => {
      timers.delete(notice.id);
      void push.show(notice);
    }, delayMs);
    timers.set(notice.id, timer);
  },

  scheduled: async () => [...timers.keys()],
  cancel: async id => withdraw(id),
  cancelAll: async () => [...shown.keys(), ...timers.keys()].forEach(withdraw),
};
