import type {Unsubscribe} from './subscription';

export type NotificationAction = 'pause' | 'resume';

export interface RunNotification {
  title: string;
  body: string;
  action: NotificationAction | null;
}

/**
 * Keeps the process, its timers and the CPU running under a locked screen.
 * Calls take effect in call order, so a caller need not await them.
 */
export interface ForegroundService {
  /** Requires a visible app and granted location access. */
  start(notification: RunNotification): Promise<void>;
  /** Has no effect unless the service is running. The caller throttles it. */
  update(notification: RunNotification): Promise<void>;
  stop(): Promise<void>;
  addActionListener(
    listener: (action: NotificationAction) => void,
  ): Unsubscribe;
}
