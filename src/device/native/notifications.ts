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
import type { KeyValueStorage } from '../storage';
import { NOTIFICATION_ICON } from './logic/native-names';
import {
  createTapFilter,
  literalText,
  replaceable,
  schedulable,
} from './logic/reminders';
import { createRelay } from './logic/subscriptions';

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
  { id, at, title, body, shiftId }: LocalNotification,
  channelId: Channel,
): Notification {
  const text = literalText(body, Platform.OS);
  return {
    id,
    title: literalText(title, Platform.OS),
    body: text,
    data: { shiftId: shiftId ?? '', at },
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

function add(reminder: Reminder): Promise<string> {
  return notifee.createTriggerNotification(contentOf(reminder, 'reminders'), {
    type: TriggerType.TIMESTAMP,
    timestamp: reminder.at,
    // Without the permission, the library sets an inexact alarm instead.
    alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
  });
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
      taps.send({ id, shiftId: data.shiftId || null });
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
    schedule: (reminders, channelName) =>
      serially(async () => {
        await createChannel('reminders', channelName);
        const pending = await notifee.getTriggerNotifications();
        await notifee.cancelTriggerNotifications(
          replaceable(
            pending.map(each => each.notification),
            Date.now(),
          ),
        );
        await Promise.all(schedulable(reminders, Date.now()).map(add));
      }),
    show: (notification, channelName) =>
      serially(async () => {
        await createChannel('news', channelName);
        await notifee.displayNotification(contentOf(notification, 'news'));
      }),
    clear: () => serially(() => notifee.cancelAllNotifications()),
    arePunctual: async () =>
      Platform.OS === 'ios' ||
      (await notifee.getNotificationSettings()).android.alarm !==
        AndroidNotificationSetting.DISABLED,
    openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    onOpen: taps.subscribe,
  };
}
