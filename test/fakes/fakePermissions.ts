import {
  createSimulatedPermissions,
  INITIAL_PERMISSION_STATE,
  type PermissionState,
} from '../../dev/standIns/simulatedPermissions';
import type {Permissions} from '../../src/services/permissions';

export interface FakePermissions extends Permissions {
  /** Assign to its fields to change the access or the next result. */
  readonly state: PermissionState;
  /** The method name of each request and settings link. Reads are omitted. */
  readonly calls: (keyof Permissions)[];
}

export function createFakePermissions(
  initialState: Partial<PermissionState> = {},
): FakePermissions {
  const state = {...INITIAL_PERMISSION_STATE, ...initialState};
  const calls: FakePermissions['calls'] = [];
  const permissions = createSimulatedPermissions(
    () => state,
    changes => Object.assign(state, changes),
  );
  return {
    ...permissions,
    state,
    calls,
    requestLocationPermission() {
      calls.push('requestLocationPermission');
      return permissions.requestLocationPermission();
    },
    requestBackgroundPermission() {
      calls.push('requestBackgroundPermission');
      return permissions.requestBackgroundPermission();
    },
    async openAppSettings() {
      calls.push('openAppSettings');
    },
    async openLocationSettings() {
      calls.push('openLocationSettings');
    },
  };
}
