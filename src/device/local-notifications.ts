import type { Slot } from './slots';
import type { Subscribe } from './subscription';

export interface LocalNotification {
  id: string;
  /** Milliseconds since the epoch. */
  at: number;
  title: string;
  body: string;
  /** The shift that a tap opens, or null for the inbox. */
  shiftId: string | null;
}

export interface Reminder extends LocalNotification {
  shiftId: string;
}

export interface Tapped extends Pick<LocalNotification, 'id' | 'shiftId'> {
  slot: Slot;
}

/** Each notification belongs to one slot's agency. */
export interface LocalNotifications {
  /** Makes these the slot's only reminders. `channelName` is what Android's settings call them. */
  schedule: (
    slot: Slot,
    reminders: Reminder[],
    channelName: string,
  ) => Promise<void>;
  /** Shows one now, in place of any with the same id. */
  show: (
    slot: Slot,
    notification: LocalNotification,
    channelName: string,
  ) => Promise<void>;
  /** Cancels the slot's reminders, and takes down all that it shows. */
  clear: (slot: Slot) => Promise<void>;
  /** False while Android may hold a reminder back, for want of the "Alarms and reminders" setting. */
  arePunctual: () => Promise<boolean>;
  openAlarmSettings: () => Promise<void>;
  /** Each tapped notification, including the one that launched the app. */
  onOpen: Subscribe<Tapped>;
}
