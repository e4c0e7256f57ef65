/**
 * 'denied' can be requested, and includes "never requested". 'blocked' can
 * only be changed in the system settings.
 */
export type LocationAccess =
  'granted' | 'denied' | 'blocked' | 'approximate' | 'locationOff';

export interface Permissions {
  /** Reads precise foreground access and shows no dialog. */
  getLocationAccess(): Promise<LocationAccess>;
  /** Requests precise foreground access, then notifications on Android. */
  requestLocationPermission(): Promise<LocationAccess>;
  hasBackgroundAccess(): Promise<boolean>;
  /** Requires foreground access. Resolves to whether access is granted. */
  requestBackgroundPermission(): Promise<boolean>;
  openAppSettings(): Promise<void>;
  /** Opens the settings page nearest to the system-wide location switch. */
  openLocationSettings(): Promise<void>;
}
