export type PermissionName =
  'contacts' | 'microphone' | 'location' | 'notifications';

/** `denied` can still be requested; `blocked` can only be changed in Settings. */
export type PermissionState = 'granted' | 'limited' | 'denied' | 'blocked';

export interface Permissions {
  checkPermission(name: PermissionName): Promise<PermissionState>;
  requestPermission(name: PermissionName): Promise<PermissionState>;
  openSettings(): Promise<void>;
}
