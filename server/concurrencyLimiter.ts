import {HttpError} from './httpError';

type ConcurrencyLimiter = <Result>(
  task: () => Promise<Result>,
) => Promise<Result>;

/** A task over `maxTaskCount` is rejected with 503, not queued. */
export function createConcurrencyLimiter(
  maxTaskCount: number,
): ConcurrencyLimiter {
  let taskCount = 0;
  return async task => {
    if (taskCount >= maxTaskCount) {
      throw new HttpError(503, `Concurrency limit of ${maxTaskCount} reached`);
    }
    taskCount += 1;
    try {
      return await task();
    } finally {
      taskCount -= 1;
    }
  };
}
