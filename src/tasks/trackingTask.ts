import type {LocationPoint} from '../domain/location';
import type {Unsubscribe} from '../services/subscription';
import {updateLocationAccess} from '../store/locationAccessSlice';
import {reportLocationUnavailable} from '../store/locationAccessThunks';
import {advanceClock, recordLocation} from '../store/runSlice';
import {selectIsTracking} from '../store/selectors';
import {startNotificationTask} from './notificationTask';
import {observeStore} from './observeStore';
import type {PreRunTask} from './preRunTask';
import type {TaskContext} from './taskContext';

const TICK_INTERVAL_MS = 1000;

/**
 * Holds the location watch, the timers and the foreground service exactly
 * while `selectIsTracking` is true, so every way to end a run releases them.
 */
export function startTrackingTask(
  context: TaskContext,
  preRunTask: PreRunTask,
): void {
  const {store, clock, location} = context;
  const {dispatch, getState} = store;
  let subscriptions: Unsubscribe[] = [];

  function handlePoint(point: LocationPoint): void {
    if (getState().locationAccess.foreground === 'locationOff') {
      dispatch(updateLocationAccess({foreground: 'granted'}));
    }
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
    await dispatch(reportLocationUnavailable());
    preRunTask.handleAccessLost();
  }

  function startTracking(): void {
    subscriptions = [
      clock.setInterval(handleTick, TICK_INTERVAL_MS),
      startNotificationTask(context),
      location.watchLocation({
        onPoint: handlePoint,
        onUnavailable: handleUnavailable,
      }),
    ];
  }

  function stopTracking(): void {
    subscriptions.forEach(unsubscribe => unsubscribe());
  }

  observeStore(store, selectIsTracking, isTracking =>
    isTracking ? startTracking() : stopTracking(),
  );
}
