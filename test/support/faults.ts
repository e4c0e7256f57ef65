import type {FakeServices} from '../fakes/fakeServices';

/**
 * Call before the launch. Each transaction then commits `writeDelayMs` after
 * its call, once that field of the result is set.
 */
export function simulateSlowDisk({sqlDriver, clock}: FakeServices) {
  const disk = {writeDelayMs: 0};
  const {openConnection} = sqlDriver;
  sqlDriver.openConnection = async () => {
    const connection = await openConnection();
    return {
      ...connection,
      async executeBatch(statements) {
        if (disk.writeDelayMs > 0) {
          await new Promise<void>(resolve =>
            clock.setTimeout(resolve, disk.writeDelayMs),
          );
        }
        await connection.executeBatch(statements);
      },
    };
  };
  return disk;
}

/** Makes the next call of `methodName` wait, and returns the function that resolves it. */
export function deferNextCall(service: object, methodName: string) {
  let resolveCall;
  const result = new Promise(resolve => {
    resolveCall = resolve;
  });
  jest.spyOn(service, methodName).mockReturnValueOnce(result);
  return resolveCall;
}
