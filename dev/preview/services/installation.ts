import {INITIAL_PERMISSION_STATE} from '../../standIns/simulatedPermissions';
import type {PreviewStore} from '../state/previewStore';
import {updateSettings} from '../state/settingsSlice';
import {deleteBrowserDatabase} from './browserSqlDriver';
import type {PreviewServices} from './previewServices';

/** Deletes the app's data and permissions. The store account then needs a restore. */
export async function reinstallApp(
  {billing, keyValueStorage}: PreviewServices,
  dispatch: PreviewStore['dispatch'],
): Promise<void> {
  await deleteBrowserDatabase();
  await keyValueStorage.clear();
  await billing.simulateReinstall();
  dispatch(updateSettings(INITIAL_PERMISSION_STATE));
  window.location.reload();
}

/** Deletes the app's data, the store account, the panel's settings and the simulated date. */
export async function resetPreview(): Promise<void> {
  await deleteBrowserDatabase();
  // Runs after the clock's own `pagehide` listener, which stores the simulated date.
  window.addEventListener('pagehide', () => localStorage.clear());
  window.location.reload();
}
