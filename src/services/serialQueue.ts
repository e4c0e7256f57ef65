export type EnqueueOperation = <Result>(
  operation: () => Promise<Result>,
) => Promise<Result>;

/** Each operation starts after the previous one has settled. */
export function createSerialQueue(): EnqueueOperation {
  let lastOperation: Promise<unknown> = Promise.resolve();
  return operation => {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => undefined);
    return result;
  };
}
