import {createListenerSet} from '../../dev/standIns/listenerSet';
import type {LocationPoint} from '../../src/domain/location';
import type {
  LocationListener,
  LocationSource,
} from '../../src/services/location';

export interface FakeLocation extends LocationSource {
  emitPoint(point: LocationPoint): void;
  reportUnavailable(): void;
  getWatchCount(): number;
}

export function createFakeLocation(): FakeLocation {
  const {addListener, getListeners} = createListenerSet<{
    listener: LocationListener;
  }>();
  return {
    // Each watch gets its own entry, so one listener that watches twice counts twice.
    watchLocation: listener => addListener({listener}),
    emitPoint(point) {
      getListeners().forEach(({listener}) => listener.onPoint(point));
    },
    reportUnavailable() {
      getListeners().forEach(({listener}) => listener.onUnavailable());
    },
    getWatchCount: () => getListeners().length,
  };
}
