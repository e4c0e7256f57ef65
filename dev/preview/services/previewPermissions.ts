import type {Permissions} from '../../../src/services/permissions';
import {createSimulatedPermissions} from '../../standIns/simulatedPermissions';
import type {PreviewStore} from '../state/previewStore';
import {type Settings, updateSettings} from '../state/settingsSlice';

/** The panel stands in for the system settings. A control's ID is its setting's name. */
async function focusAccessControl(): Promise<void> {
  document.getElementById('locationAccess' satisfies keyof Settings)?.focus();
}

export function createPreviewPermissions(store: PreviewStore): Permissions {
  return {
    ...createSimulatedPermissions(
      () => store.getState().settings,
      changes => store.dispatch(updateSettings(changes)),
    ),
    openAppSettings: focusAccessControl,
    openLocationSettings: focusAccessControl,
  };
}
