export type PermissionName = 'location' | 'camera' | 'notifications';

/** `blocked` can be undone only in the system's settings. */
export type PermissionState = 'granted' | 'askable' | 'blocked';

export interface Permissions {
  /** On Android this says `askable` for a blocked permission; only `request` can tell. */
  check: (name: PermissionName) => Promise<PermissionState>;
  request: (name: PermissionName) => Promise<PermissionState>;
  openSettings: () => Promise<void>;
}
