import { useEffect, useState } from 'react';
import type { PermissionName, PermissionState } from '../device/permissions';
import { useServices } from './useServices';

export interface Permission {
  name: PermissionName;
  /** Null until the phone has answered. */
  status: 'granted' | 'unasked' | 'denied' | null;
  /** Shows the system's prompt. `PermissionSheet` calls it, having said why. */
  request: () => Promise<void>;
}

/** With location switched off nobody has refused, so the app goes on and finds that it is off. */
function mayGoOn(state: PermissionState): boolean {
  return state === 'granted' || state === 'switched_off';
}

/** Follows a permission, also when it changes in the system's settings. */
export function usePermission(name: PermissionName): Permission {
  const { device, alerts } = useServices();
  const [status, setStatus] = useState<Permission['status']>(null);

  useEffect(() => {
    async function read(): Promise<void> {
      const state = await device.permissions.check(name);
      // Android calls a refused permission askable, so a refusal is remembered.
      setStatus(before => {
        if (mayGoOn(state)) {
          return 'granted';
        }
        return state === 'blocked' || before === 'denied'
          ? 'denied'
          : 'unasked';
      });
    }
    function follow(): void {
      read().catch(device.crashReports.report);
    }
    follow();
    return device.lifecycle.onChange(follow);
  }, [device, name]);

  return {
    name,
    status,
    async request() {
      const state = await (name === 'notifications'
        ? alerts.allow()
        : device.permissions.request(name));
      setStatus(mayGoOn(state) ? 'granted' : 'denied');
    },
  };
}
