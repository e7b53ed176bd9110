import type { LocalNotifications } from '../../../src/device/local-notifications';
import { changeWorld, readWorld, watchWorld } from '../world';

export const reminders: LocalNotifications = {
  schedule: async scheduled => changeWorld({ reminders: scheduled }),
  clear: async () => changeWorld({ reminders: [] }),
  arePunctual: async () => readWorld().exactAlarms,
  async openAlarmSettings() {
    changeWorld({ exactAlarms: true, lifecycle: 'background' });
    changeWorld({ lifecycle: 'foreground' });
  },
  onOpen(listener) {
    const take = (shiftId: string | null): void => {
      if (shiftId) {
        changeWorld({ tappedReminder: null });
        listener(shiftId);
      }
    };
    take(readWorld().tappedReminder);
    return watchWorld('tappedReminder', take);
  },
};
