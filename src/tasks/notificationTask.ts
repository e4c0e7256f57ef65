import {shallowEqual} from 'react-redux';
import type {NotificationAction} from '../services/foregroundService';
import type {Unsubscribe} from '../services/subscription';
import {updateLocationAccess} from '../store/locationAccessSlice';
import {pauseRun, resumeRun} from '../store/runSlice';
import {selectIsTracking} from '../store/selectors';
import type {RootState} from '../store/store';
import {observeStore} from './observeStore';
import {createRunNotification} from './runNotification';
import type {TaskContext} from './taskContext';

const NOTIFICATION_INTERVAL_MS = 5000;

const selectStatus = ({run, preRun}: RootState) =>
  run?.run.status ?? preRun?.status;

/** Runs the foreground service and its notification, until the result is called. */
export function startNotificationTask({
  store,
  clock,
  device,
  foregroundService,
}: TaskContext): Unsubscribe {
  const {dispatch, getState} = store;
  let displayedNotification = createRunNotification(getState());
  let hasStartFailed = false;

  function startService(): void {
    hasStartFailed = false;
    foregroundService.start(displayedNotification).catch(() => {
      hasStartFailed = true;
      dispatch(updateLocationAccess({canTrackInBackground: false}));
    });
  }

  function updateNotification(): void {
    const notification = createRunNotification(getState());
    if (
      selectIsTracking(getState()) &&
      !shallowEqual(notification, displayedNotification)
    ) {
      displayedNotification = notification;
      // After a failure the service keeps running, with the previous text.
      foregroundService.update(notification).catch(() => undefined);
    }
  }

  function handleAction(action: NotificationAction): void {
    const nowMs = clock.getMonotonicMs();
    dispatch(action === 'pause' ? pauseRun(nowMs) : resumeRun(nowMs));
  }

  startService();
  const subscriptions = [
    clock.setInterval(updateNotification, NOTIFICATION_INTERVAL_MS),
    observeStore(store, selectStatus, updateNotification),
    foregroundService.addActionListener(handleAction),
    // The service can start only while the app is visible.
    device.addForegroundListener(() => hasStartFailed && startService()),
  ];

  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    void foregroundService.stop();
  };
}
