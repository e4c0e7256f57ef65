import type {Clock} from '../services/clock';

export class TimeoutError extends Error {}

/** Rejects with a `TimeoutError` unless `promise` settles within `timeoutMs`. */
export function applyTimeout<Result>(
  promise: Promise<Result>,
  clock: Clock,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancelTimeout = clock.setTimeout(
      () => reject(new TimeoutError(`No result within ${timeoutMs} ms`)),
      timeoutMs,
    );
    promise.then(resolve, reject).finally(cancelTimeout);
  });
}
