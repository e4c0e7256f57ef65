import type {KeyValueStorage} from '../../src/services/storage';
import {type FakeProcess, runUnlessKilled} from './fakeProcess';

export interface FakeKeyValueStorage extends KeyValueStorage {
  readonly items: Map<string, string>;
  isWriteFailing: boolean;
}

export function createFakeKeyValueStorage(
  items = new Map<string, string>(),
  fakeProcess: FakeProcess = {isKilled: false},
): FakeKeyValueStorage {
  function applyWrite(write: () => void): Promise<void> {
    return runUnlessKilled(fakeProcess, () => {
      if (storage.isWriteFailing) {
        throw new Error('The key-value storage is full');
      }
      write();
    });
  }

  const storage: FakeKeyValueStorage = {
    items,
    isWriteFailing: false,
    getItem: async key => items.get(key) ?? null,
    setItem: (key, value) => applyWrite(() => items.set(key, value)),
    clear: () => applyWrite(() => items.clear()),
  };
  return storage;
}
