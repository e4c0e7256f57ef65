import type {Clock} from '../../../src/services/clock';
import type {LocationSource} from '../../../src/services/location';
import type {RunTarget} from '../../simulation/paceScript';
import type {PreviewStore} from '../state/previewStore';
import {seekTrack} from '../state/trackSlice';
import {createRunnerPlayer} from './runnerPlayer';
import {playTrackSecond} from './trackPlayer';

const WEAK_ACCURACY_M = 45;

/** Each watch restarts the pace script or the track file. */
export function createPreviewLocation(
  store: PreviewStore,
  clock: Clock,
  getRunTarget: () => RunTarget | null,
): LocationSource {
  return {
    watchLocation(listener) {
      const runnerPlayer = createRunnerPlayer(store);
      let wasAvailable = true;
      store.dispatch(seekTrack({playedCount: 0, elapsedMs: 0}));

      return clock.setInterval(() => {
        const {track, settings} = store.getState();
        const nowMs = clock.getMonotonicMs();
        const target = getRunTarget();
        // The runner keeps moving while no point reaches the app.
        const points = track
          ? playTrackSecond(store, track, {isRunLive: target !== null, nowMs})
          : [runnerPlayer.playSecond(target, nowMs)];

        const isAvailable = settings.locationAccess === 'granted';
        if (wasAvailable && !isAvailable) {
          listener.onUnavailable();
        }
        wasAvailable = isAvailable;
        if (!isAvailable || settings.gpsSignal === 'lost') {
          return;
        }
        for (const point of points) {
          listener.onPoint(
            settings.gpsSignal === 'weak'
              ? {...point, accuracyM: WEAK_ACCURACY_M}
              : point,
          );
        }
      }, 1000);
    },
  };
}
