import type { Opened, Reminder } from '../model/reminders';
import type { Notifications } from './notifications.types';

/** The clock is read again and again, since one long timer would stop while the computer sleeps. */
const LOOK_EVERY_MS = 5000;

const listeners = new Set<(opened: Opened) => void>();
let timer: ReturnType<typeof setInterval> | undefined;

function show(reminder: Reminder) {
  const notification = new Notification(reminder.title, { body: reminder.body, tag: reminder.id });
  notification.onclick = () => {
    window.focus();
    notification.close();
    listeners.forEach((listener) => listener(reminder));
  };
}

/** A browser notifies only while the app is open. Safari on an iPhone has no notifications in a tab at all. */
export const notifications: Notifications = {
  async permission() {
    const permission = window.Notification?.permission ?? 'denied';
    return permission === 'default' ? 'undetermined' : permission;
  },

  ask: async () => (await window.Notification?.requestPermission()) === 'granted',

  async schedule(reminders) {
    let pending = reminders;
    clearInterval(timer);
    timer = setInterval(() => {
      const due = pending.filter(({ at }) => at.getTime() <= Date.now());
      pending = pending.slice(due.length);
      due.slice(-1).forEach(show);
    }, LOOK_EVERY_MS);
  },

  onOpened(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
