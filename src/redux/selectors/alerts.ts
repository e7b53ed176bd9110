import type { InboxNotification } from '@callmark/contract';
import type { PermissionState } from '../../device/permissions';
import type { RootState } from '../store/store';

/** The notification that has just arrived, until it is dismissed. */
export const selectBanner = (state: RootState): InboxNotification | null =>
  state.banner?.notification ?? null;

export const selectOthersInBanner = (state: RootState): number =>
  state.banner?.others ?? 0;

export const selectNotificationPermission = (
  state: RootState,
): PermissionState | null => state.phone.notificationPermission;

export const selectShouldAskForNotifications = (state: RootState): boolean =>
  state.phone.notificationPermission === 'askable' &&
  !state.preferences.notificationsAsked;
