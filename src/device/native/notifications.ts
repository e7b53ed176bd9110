import pLimit from 'p-limit';
import { Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from 'react-native-notify-kit';
import { PALETTES } from '../../themes/palettes';
import type {
  LocalNotification,
  LocalNotifications,
  Reminder,
  Tapped,
} from '../local-notifications';
import type { Slot } from '../slots';
import type { KeyValueStorage } from '../storage';
import { createRelay } from '../subscription';
import { NOTIFICATION_ICON } from './logic/native-names';
import {
  createTapFilter,
  literalText,
  replaceable,
  schedulable,
  slotOf,
} from './logic/reminders';

const CATEGORIES = {
  reminders: AndroidCategory.REMINDER,
  news: AndroidCategory.EVENT,
};
type Channel = keyof typeof CATEGORIES;

function createChannel(id: Channel, name: string): Promise<string> {
  const importance = AndroidImportance.HIGH;
  return notifee.createChannel({ id, name, importance, sound: 'default' });
}

function contentOf(
  slot: Slot,
  { id, at, title, body, shiftId }: LocalNotification,
  channelId: Channel,
): Notification {
  const text = literalText(body, Platform.OS);
  return {
    id,
    title: literalText(title, Platform.OS),
    body: text,
    data: { shiftId: shiftId ?? '', at, slot },
    android: {
      channelId,
      category: CATEGORIES[channelId],
      smallIcon: NOTIFICATION_ICON,
      color: PALETTES.light.accent,
      style: { type: AndroidStyle.BIGTEXT, text },
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

function add(slot: Slot, reminder: Reminder): Promise<string> {
  return notifee.createTriggerNotification(
    contentOf(slot, reminder, 'reminders'),
    {
      type: TriggerType.TIMESTAMP,
      timestamp: reminder.at,
      // Without the permission, the library sets an inexact alarm instead.
      alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
    },
  );
}

function ownOf(
  slot: Slot,
  all: { notification: Notification }[],
): Notification[] {
  return all
    .map(each => each.notification)
    .filter(each => slotOf(each) === slot);
}

/** Call this as the bundle loads: a tap can arrive before anything is drawn. */
export function createNotifications(
  storage: KeyValueStorage,
): LocalNotifications {
  const serially = pLimit(1);
  const taps = createRelay<Tapped>();
  const isNewTap = createTapFilter(storage);

  async function opened({ id, data }: Notification = {}): Promise<void> {
    if (
      id &&
      typeof data?.shiftId === 'string' &&
      (await isNewTap(`${id} ${data.at}`))
    ) {
      taps.send({ id, shiftId: data.shiftId || null, slot: slotOf({ data }) });
    }
  }

  async function onEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      await opened(detail.notification);
    }
  }

  notifee.onBackgroundEvent(onEvent);
  notifee.onForegroundEvent(onEvent);
  void notifee.getInitialNotification().then(tap => opened(tap?.notification));

  return {
    schedule: (slot, reminders, channelName) =>
      serially(async () => {
        await createChannel('reminders', channelName);
        const pending = await notifee.getTriggerNotifications();
        await notifee.cancelTriggerNotifications(
          replaceable(ownOf(slot, pending), Date.now()),
        );
        await Promise.all(
          schedulable(reminders, Date.now()).map(each => add(slot, each)),
        );
      }),
    show: (slot, notification, channelName) =>
      serially(async () => {
        await createChannel('news', channelName);
        await notifee.displayNotification(
          contentOf(slot, notification, 'news'),
        );
      }),
    clear: slot =>
      serially(async () => {
        const own = ownOf(slot, [
          ...(await notifee.getTriggerNotifications()),
          ...(await notifee.getDisplayedNotifications()),
        ]);
        await notifee.cancelAllNotifications(own.flatMap(({ id }) => id ?? []));
      }),
    arePunctual: async () =>
      Platform.OS === 'ios' ||
      (await notifee.getNotificationSettings()).android.alarm !==
        AndroidNotificationSetting.DISABLED,
    openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    onOpen: taps.subscribe,
  };
}
