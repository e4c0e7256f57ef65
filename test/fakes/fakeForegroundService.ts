import {
  createSimulatedForegroundService,
  type SimulatedForegroundService,
} from '../../dev/standIns/simulatedForegroundService';
import type {RunNotification} from '../../src/services/foregroundService';

export interface FakeForegroundService extends SimulatedForegroundService {
  /** Every notification that was displayed, oldest first. */
  readonly notifications: RunNotification[];
}

export function createFakeForegroundService(): FakeForegroundService {
  const notifications: RunNotification[] = [];
  const service = createSimulatedForegroundService(notification => {
    if (notification !== null) {
      notifications.push(notification);
    }
  });
  return {...service, notifications};
}
