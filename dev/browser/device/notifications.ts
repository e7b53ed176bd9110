import type {
  LocalNotifications,
  Tapped,
} from '../../../src/device/local-notifications';
import type { Slot } from '../../../src/device/slots';
import { changeWorld, readWorld, watchWorld } from '../world';

function without<Each extends Tapped>(slot: Slot, all: Each[]): Each[] {
  return all.filter(each => each.slot !== slot);
}

export const notifications: LocalNotifications = {
  schedule: async (slot, scheduled) =>
    changeWorld({
      reminders: [
        ...without(slot, readWorld().reminders),
        ...scheduled.map(each => ({ ...each, slot })),
      ],
    }),
  async show(slot, shown) {
    const others = readWorld().news.filter(({ id }) => id !== shown.id);
    changeWorld({ news: [{ ...shown, slot }, ...others] });
  },
  async clear(slot) {
    const { reminders, news } = readWorld();
    changeWorld({
      reminders: without(slot, reminders),
      news: without(slot, news),
    });
  },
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
