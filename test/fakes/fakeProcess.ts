export interface FakeProcess {
  isKilled: boolean;
}

/** A killed process sees neither a result nor an error, so this never settles in one. */
export async function runUnlessKilled<Result>(
  {isKilled}: FakeProcess,
  operation: () => Result | Promise<Result>,
): Promise<Result> {
  return isKilled ? new Promise(() => {}) : operation();
}
