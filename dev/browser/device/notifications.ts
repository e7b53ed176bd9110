import type {
  LocalNotifications,
  Tapped,
} from '../../../src/device/local-notifications';
import { changeWorld, readWorld, watchWorld } from '../world';

export const notifications: LocalNotifications = {
  schedule: async scheduled => changeWorld({ reminders: scheduled }),
  async show(shown) {
    const others = readWorld().news.filter(({ id }) => id !== shown.id);
    changeWorld({ news: [shown, ...others] });
  },
  clear: async () => changeWorld({ reminders: [], news: [] }),
  arePunctual: async () => readWorld().exactAlarms,
  async openAlarmSettings() {
    changeWorld({ exactAlarms: true, lifecycle: 'background' });
    changeWorld({ lifecycle: 'foreground' });
  },
  onOpen(listener) {
    const take = (tapped: Tapped | null): void => {
      if (tapped) {
        changeWorld({ tapped: null });
        listener(tapped);
      }
    };
    take(readWorld().tapped);
    return watchWorld('tapped', take);
  },
};
