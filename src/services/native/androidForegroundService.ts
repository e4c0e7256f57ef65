import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidVisibility,
  type Event,
  EventType,
} from '@notifee/react-native';
import {colors} from '../../theme';
import type {Device} from '../device';
import type {
  ForegroundService,
  NotificationAction,
  RunNotification,
} from '../foregroundService';
import type {Permissions} from '../permissions';
import {createSerialQueue} from '../serialQueue';

const CHANNEL_ID = 'run';
const NOTIFICATION_ID = 'run';
const ACTION_TITLES: Record<NotificationAction, string> = {
  pause: 'Pause',
  resume: 'Resume',
};

/** Starts the service, or updates its notification if it is running. */
async function displayNotification({
  title,
  body,
  action,
}: RunNotification): Promise<void> {
  await notifee.displayNotification({
    id: NOTIFICATION_ID,
    title,
    body,
    android: {
      channelId: CHANNEL_ID,
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
      ],
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      visibility: AndroidVisibility.PUBLIC,
      smallIcon: 'ic_notification',
      color: colors.primary,
      pressAction: {id: 'open', launchActivity: 'default'},
      actions: action
        ? [{title: ACTION_TITLES[action], pressAction: {id: action}}]
        : [],
    },
  });
}

/** Call at bundle load: notifee can run its handlers before React mounts. */
export function createAndroidForegroundService(
  device: Device,
  permissions: Permissions,
): ForegroundService {
  const actionListeners = new Set<(action: NotificationAction) => void>();
  const enqueueOperation = createSerialQueue();
  // While this is pending, JS timers run under a locked screen and
  // HeadlessTaskWakeLock.kt holds the wake lock.
  let serviceTask = Promise.resolve();
  /** Null unless the service is running. */
  let resolveServiceTask: (() => void) | null = null;

  async function startService(notification: RunNotification): Promise<void> {
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: 'Run in progress',
      importance: AndroidImportance.LOW,
      vibration: false,
      badge: false,
    });
    // Android would throw inside the service, which terminates the process.
    const access = await permissions.getLocationAccess();
    const isVisible = device.isAppVisible();
    if (access !== 'granted' || !isVisible) {
      throw new Error(
        `Cannot start the foreground service: access=${access}, isVisible=${isVisible}`,
      );
    }
    if (!resolveServiceTask) {
      serviceTask = new Promise(resolve => {
        resolveServiceTask = resolve;
      });
    }
    try {
      await displayNotification(notification);
    } catch (error) {
      await stopService();
      throw error;
    }
  }

  async function updateService(notification: RunNotification): Promise<void> {
    if (resolveServiceTask) {
      await displayNotification(notification);
    }
  }

  async function stopService(): Promise<void> {
    if (resolveServiceTask) {
      resolveServiceTask();
      resolveServiceTask = null;
      await notifee.stopForegroundService();
    }
  }

  async function handleEvent({type, detail}: Event): Promise<void> {
    const action = detail.pressAction?.id;
    if (
      type === EventType.ACTION_PRESS &&
      (action === 'pause' || action === 'resume')
    ) {
      actionListeners.forEach(listener => listener(action));
    }
  }

  notifee.registerForegroundService(() => serviceTask);
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    start: notification => enqueueOperation(() => startService(notification)),
    update: notification => enqueueOperation(() => updateService(notification)),
    stop: () => enqueueOperation(stopService),
    addActionListener(listener) {
      actionListeners.add(listener);
      return () => actionListeners.delete(listener);
    },
  };
}
