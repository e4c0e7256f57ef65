import type {LocationPoint} from '../../../src/domain/location';
import type {PreviewStore} from '../state/previewStore';
import {seekTrack, type TrackPlayback} from '../state/trackSlice';

/**
 * Returns the points of the track's next second. The runner stands at the first
 * point until the run is live, and at the last point after the track ends.
 */
export function playTrackSecond(
  store: PreviewStore,
  track: TrackPlayback,
  {isRunLive, nowMs}: {isRunLive: boolean; nowMs: number},
): LocationPoint[] {
  const {points} = track;
  if (!isRunLive || track.playedCount === points.length) {
    const endpoint = isRunLive ? points.slice(-1) : points.slice(0, 1);
    return endpoint.map(point => ({...point, timestampMs: nowMs, speedMps: 0}));
  }

  const elapsedMs = track.elapsedMs + 1000;
  let playedCount = track.playedCount;
  while ((points[playedCount]?.timestampMs ?? Infinity) <= elapsedMs) {
    playedCount++;
  }
  store.dispatch(seekTrack({playedCount, elapsedMs}));
  return points.slice(track.playedCount, playedCount).map(point => ({
    ...point,
    timestampMs: nowMs - elapsedMs + point.timestampMs,
  }));
}
