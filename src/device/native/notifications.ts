import pLimit from 'p-limit';
import { Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from 'react-native-notify-kit';
import { PALETTES } from '../../themes/palettes';
import type { LocalNotifications, Reminder } from '../local-notifications';
import type { KeyValueStorage } from '../storage';
import { NOTIFICATION_ICON } from './logic/native-names';
import { createTapFilter, literalText, schedulable } from './logic/reminders';
import { createRelay } from './logic/subscriptions';

const CHANNEL = 'reminders';

function add({ id, at, title, body, shiftId }: Reminder): Promise<string> {
  return notifee.createTriggerNotification(
    {
      id,
      title: literalText(title, Platform.OS),
      body: literalText(body, Platform.OS),
      data: { shiftId, at },
      android: {
        channelId: CHANNEL,
        category: AndroidCategory.REMINDER,
        smallIcon: NOTIFICATION_ICON,
        color: PALETTES.light.accent,
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: at,
      // Without the permission, the library sets an inexact alarm instead.
      alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
    },
  );
}

/** Call this as the bundle loads: a tap can arrive before anything is drawn. */
export function createNotifications(
  storage: KeyValueStorage,
): LocalNotifications {
  const serially = pLimit(1);
  const taps = createRelay();
  const isNewTap = createTapFilter(storage);

  async function opened({ id, data }: Notification = {}): Promise<void> {
    if (
      typeof data?.shiftId === 'string' &&
      (await isNewTap(`${id} ${data.at}`))
    ) {
      taps.send(data.shiftId);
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
        await notifee.createChannel({
          id: CHANNEL,
          name: channelName,
          importance: AndroidImportance.HIGH,
          sound: 'default',
        });
        await notifee.cancelTriggerNotifications();
        await Promise.all(schedulable(reminders, Date.now()).map(add));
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
