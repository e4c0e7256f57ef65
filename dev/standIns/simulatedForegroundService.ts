import type {
  ForegroundService,
  NotificationAction,
  RunNotification,
} from '../../src/services/foregroundService';
import {createListenerSet} from './listenerSet';

export interface SimulatedForegroundService extends ForegroundService {
  isRunning(): boolean;
  /** Presses the notification's button, and throws if it shows none. */
  pressAction(): void;
}

/** `onNotificationChange` receives null when the service stops. */
export function createSimulatedForegroundService(
  onNotificationChange: (notification: RunNotification | null) => void,
): SimulatedForegroundService {
  const actionListeners =
    createListenerSet<(action: NotificationAction) => void>();
  let currentNotification: RunNotification | null = null;

  function setNotification(notification: RunNotification | null): void {
    currentNotification = notification;
    onNotificationChange(notification);
  }

  return {
    start: async notification => setNotification(notification),
    async update(notification) {
      if (currentNotification !== null) {
        setNotification(notification);
      }
    },
    stop: async () => setNotification(null),
    addActionListener: actionListeners.addListener,
    isRunning: () => currentNotification !== null,
    pressAction() {
      const action = currentNotification?.action;
      if (!action) {
        throw new Error('No notification with an action is displayed');
      }
      actionListeners.getListeners().forEach(listener => listener(action));
    },
  };
}
