import {createSerialQueue} from '../services/serialQueue';
import type {KeyValueStorage} from '../services/storage';

/**
 * AsyncStorage runs each call in its own coroutine or task, so overlapping
 * writes can commit in either order. This applies them in call order.
 */
export function createOrderedStorage(
  storage: KeyValueStorage,
): KeyValueStorage {
  const enqueueOperation = createSerialQueue();
  return {
    getItem: key => enqueueOperation(() => storage.getItem(key)),
    setItem: (key, value) =>
      enqueueOperation(() => storage.setItem(key, value)),
    clear: () => enqueueOperation(() => storage.clear()),
  };
}
