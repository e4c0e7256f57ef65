import type {LocationPoint} from '../domain/location';
import type {Unsubscribe} from '../services/subscription';
import {updateLocationAccess} from '../store/locationAccessSlice';
import {refreshLocationAccess} from '../store/locationAccessThunks';
import {
  advanceClock,
  pauseRun,
  recordLocation,
  resumeRun,
} from '../store/runSlice';
import {selectIsTracking} from '../store/selectors';
import {observeStore} from './observeStore';
import type {PreRunTask} from './preRunTask';
import {createRunNotification} from './runNotification';
import type {TaskContext} from './taskContext';

const TICK_INTERVAL_MS = 1000;
const NOTIFICATION_INTERVAL_MS = 5000;

/**
 * Holds the location watch, the timers and the foreground service exactly
 * while `selectIsTracking` is true, so every way to end a run releases them.
 */
export function startTrackingTask(
  {store, clock, location, foregroundService}: TaskContext,
  preRunTask: PreRunTask,
): void {
  const {dispatch, getState} = store;
  let subscriptions: Unsubscribe[] = [];

  function handlePoint(point: LocationPoint): void {
    if (getState().preRun) {
      preRunTask.handlePoint(point);
    }
    // Not an `else`: the point that ends the countdown is the run's first point.
    if (getState().run) {
      dispatch(recordLocation(point));
    }
  }

  function handleTick(): void {
    if (getState().preRun) {
      preRunTask.handleTick();
    } else {
      dispatch(advanceClock(clock.getMonotonicMs()));
    }
  }

  async function handleUnavailable(): Promise<void> {
    if ((await dispatch(refreshLocationAccess())) === 'granted') {
      dispatch(updateLocationAccess({foreground: 'locationOff'}));
    }
    preRunTask.handleAccessLost();
  }

  function handleServiceError(): void {
    dispatch(updateLocationAccess({canTrackInBackground: false}));
  }

  function updateNotification(): void {
    if (selectIsTracking(getState())) {
      foregroundService
        .update(createRunNotification(getState()))
        .catch(handleServiceError);
    }
  }

  function startTracking(): void {
    foregroundService
      .start(createRunNotification(getState()))
      .catch(handleServiceError);
    subscriptions = [
      location.watchLocation({
        onPoint: handlePoint,
        onUnavailable: handleUnavailable,
      }),
      clock.setInterval(handleTick, TICK_INTERVAL_MS),
      clock.setInterval(updateNotification, NOTIFICATION_INTERVAL_MS),
      foregroundService.addActionListener(action => {
        const nowMs = clock.getMonotonicMs();
        dispatch(action === 'pause' ? pauseRun(nowMs) : resumeRun(nowMs));
      }),
    ];
  }

  function stopTracking(): void {
    subscriptions.forEach(unsubscribe => unsubscribe());
    void foregroundService.stop();
  }

  observeStore(store, selectIsTracking, isTracking =>
    isTracking ? startTracking() : stopTracking(),
  );
  observeStore(store, state => state.run?.run.status, updateNotification);
}
