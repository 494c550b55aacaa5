// What the person has allowed the app to use.

export type Permission = 'bluetooth' | 'location' | 'notifications';

/** `denied` can be asked for again; `blocked` changes only in Settings. */
export type PermissionState = 'granted' | 'denied' | 'blocked';

export interface Permissions {
  check: (permission: Permission) => Promise<PermissionState>;
  request: (permission: Permission) => Promise<PermissionState>;
  openSettings: () => Promise<void>;
}
