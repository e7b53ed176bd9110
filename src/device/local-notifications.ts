import type { Subscribe } from './subscription';

export interface Reminder {
  id: string;
  /** Milliseconds since the epoch. */
  at: number;
  title: string;
  body: string;
  shiftId: string;
}

export interface LocalNotifications {
  /** Makes these the only reminders. `channelName` is what Android's settings call them. */
  schedule: (reminders: Reminder[], channelName: string) => Promise<void>;
  /** Cancels every reminder, and takes down those already shown. */
  clear: () => Promise<void>;
  /** False while Android may hold a reminder back, for want of the "Alarms and reminders" setting. */
  arePunctual: () => Promise<boolean>;
  openAlarmSettings: () => Promise<void>;
  /** The shift of a tapped reminder, including the one that launched the app. */
  onOpen: Subscribe<string>;
}
