export type PermissionName = 'location' | 'camera' | 'notifications';

/**
 * `blocked` can be undone only in the system's settings. `switched_off` is an
 * iPhone with Location Services off, which hides what the person chose for the app.
 */
export type PermissionState =
  'granted' | 'askable' | 'blocked' | 'switched_off';

export interface Permissions {
  /** On Android this says `askable` for a blocked permission; only `request` can tell. */
  check: (name: PermissionName) => Promise<PermissionState>;
  request: (name: PermissionName) => Promise<PermissionState>;
  openSettings: () => Promise<void>;
}
