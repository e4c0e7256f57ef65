import type {Services} from '../../../src/services/services';
import {createSummaryClient} from '../../../src/services/summaryClient';
import type {RunTarget} from '../../simulation/paceScript';
import {createFakeBilling, type FakeBilling} from '../../standIns/fakeBilling';
import {
  createSimulatedDevice,
  type SimulatedDevice,
} from '../../standIns/simulatedDevice';
import {
  createSimulatedForegroundService,
  type SimulatedForegroundService,
} from '../../standIns/simulatedForegroundService';
import {injectSqlFaults} from '../../standIns/sqlFaults';
import CssGradientView from '../frame/CssGradientView';
import {logCue, updateOutput} from '../state/outputSlice';
import type {PreviewStore} from '../state/previewStore';
import {createBrowserSpeech} from './browserSpeech';
import {browserSqlDriver} from './browserSqlDriver';
import {createBrowserStorage} from './browserStorage';
import {startPreviewClock} from './previewClock';
import {createPreviewDialogs} from './previewDialogs';
import {createPreviewLocation} from './previewLocation';
import {createPreviewPermissions} from './previewPermissions';

export interface PreviewServices extends Services {
  billing: FakeBilling;
  device: SimulatedDevice;
  foregroundService: SimulatedForegroundService;
}

/** `getRunTarget` is first called from a timer, after this function returns. */
export function createPreviewServices(
  store: PreviewStore,
  getRunTarget: () => RunTarget | null,
): PreviewServices {
  const getSettings = () => store.getState().settings;
  const clock = startPreviewClock(() =>
    getRunTarget() ? getSettings().timeScale : 1,
  );

  const billing = createFakeBilling({
    clock,
    storage: createBrowserStorage('store.'),
  });
  function applyBillingMode(): void {
    billing.mode = getSettings().billingMode;
  }
  applyBillingMode();
  store.subscribe(applyBillingMode);

  return {
    billing,
    clock,
    device: createSimulatedDevice(navigator.language),
    dialogs: createPreviewDialogs(store),
    foregroundService: createSimulatedForegroundService(notification =>
      store.dispatch(updateOutput({notification})),
    ),
    keyValueStorage: createBrowserStorage('app.'),
    location: createPreviewLocation(store, clock, getRunTarget),
    permissions: createPreviewPermissions(store),
    speech: createBrowserSpeech(store, clock),
    sqlDriver: injectSqlFaults(browserSqlDriver, getSettings),
    summaryClient: {
      requestSummary(body, receipt) {
        const {summaryNetwork} = getSettings();
        const baseUrl =
          summaryNetwork === 'online' ? '/' : `/faults/${summaryNetwork}`;
        return createSummaryClient(baseUrl).requestSummary(body, receipt);
      },
    },
    vibrator: {
      vibrate(pulseCount) {
        store.dispatch(
          logCue({
            wallMs: clock.getWallMs(),
            text: `Vibration × ${pulseCount}`,
          }),
        );
      },
    },
    GradientView: CssGradientView,
  };
}
