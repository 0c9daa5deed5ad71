import type { Opened, Reminder } from '../model/reminders';

export interface Notifications {
  permission(): Promise<'granted' | 'denied' | 'undetermined'>;
  /** Gives whether it was granted. */
  ask(): Promise<boolean>;
  /** Replaces all that are pending. */
  schedule(reminders: Reminder[]): Promise<void>;
  /** Hears of each tap once, the one that launched the app included. Gives the way to stop. */
  onOpened(listener: (opened: Opened) => void): () => void;
}
