import { endpoints } from '@callmark/contract';
import type { PermissionState } from '../../device/permissions';
import { phoneRead } from '../../redux/reducers/phone';
import { preferencesChanged } from '../../redux/reducers/preferences';
import { coalesce } from '../../utils/concurrency';
import type { Context } from '../context';

/** The one permission behind both pushes and reminders. */
export interface Alerts {
  /** Shows the system's prompt. Call it only after a screen has said why. */
  allow: () => Promise<PermissionState>;
  /** "Not now": the app stops asking. */
  decline: () => void;
}

interface AlertService extends Alerts {
  readPermission: () => Promise<void>;
  /** Tells the server this session's push token, unless it already knows. */
  register: () => Promise<void>;
  /** A push token ends with its session. */
  forgetRegistration: () => void;
}

export function createAlerts({
  device,
  store,
  api,
  report,
}: Context): AlertService {
  let registered: string | null = null;

  const register = coalesce(async () => {
    const token = await device.push?.getToken();
    if (token && token !== registered) {
      const body = { token, platform: device.settings.platform };
      await api.call(endpoints.registerDeviceToken, { body });
      registered = token;
    }
  });

  function stopAsking(): void {
    store.dispatch(preferencesChanged({ notificationsAsked: true }));
  }

  return {
    register,
    decline: stopAsking,

    async allow() {
      stopAsking();
      const permission = await device.permissions.request('notifications');
      store.dispatch(phoneRead({ notificationPermission: permission }));
      if (
        permission === 'granted' &&
        (await device.push?.requestPermission())
      ) {
        register().catch(report);
      }
      return permission;
    },

    async readPermission() {
      const permission = await device.permissions.check('notifications');
      store.dispatch(phoneRead({ notificationPermission: permission }));
    },

    forgetRegistration() {
      registered = null;
    },
  };
}
