import type {LocationPoint} from '../domain/location';
import type {Unsubscribe} from './subscription';

export interface LocationListener {
  onPoint(point: LocationPoint): void;
  /** Location is switched off or not permitted. The watch stays active. */
  onUnavailable(): void;
}

export interface LocationSource {
  /** Delivers about one point a second. Keep at most one watch active. */
  watchLocation(listener: LocationListener): Unsubscribe;
}
