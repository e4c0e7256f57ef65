import {type DBSchema, deleteDB, type IDBPDatabase, openDB} from 'idb';
import initSqlJs, {type Database} from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type {SqlDriver, SqlStatement} from '../../../src/services/storage';
import {executeTransaction, queryRows} from '../../standIns/sqlJsDriver';

const STORAGE_NAME = 'evenstride-preview';
const SNAPSHOT_KEY = 'latest';

interface StorageSchema extends DBSchema {
  snapshots: {key: string; value: Uint8Array};
  journal: {
    key: number;
    value: {statements: SqlStatement[]; hasForeignKeys: boolean};
  };
}

async function openStorage(): Promise<IDBPDatabase<StorageSchema>> {
  const storage = await openDB<StorageSchema>(STORAGE_NAME, 1, {
    upgrade(newStorage) {
      newStorage.createObjectStore('snapshots');
      newStorage.createObjectStore('journal', {autoIncrement: true});
    },
  });
  // An open connection would block `deleteBrowserDatabase`.
  storage.addEventListener('versionchange', () => storage.close());
  return storage;
}

/** Replays the journal on the snapshot, and replaces both with a new snapshot. */
async function restoreDatabase(
  storage: IDBPDatabase<StorageSchema>,
): Promise<Database> {
  const sqlJs = await initSqlJs({locateFile: () => wasmUrl});
  const transaction = storage.transaction(
    ['snapshots', 'journal'],
    'readwrite',
  );
  const snapshots = transaction.objectStore('snapshots');
  const journal = transaction.objectStore('journal');

  const database = new sqlJs.Database(await snapshots.get(SNAPSHOT_KEY));
  const entries = await journal.getAll();
  for (const {statements, hasForeignKeys} of entries) {
    database.run(`PRAGMA foreign_keys = ${hasForeignKeys}`);
    executeTransaction(database, statements);
  }
  // A new connection on a phone starts with foreign keys off.
  database.run('PRAGMA foreign_keys = OFF');
  if (entries.length > 0) {
    await snapshots.put(database.export(), SNAPSHOT_KEY);
    await journal.clear();
  }
  await transaction.done;
  return database;
}

/**
 * Runs SQL in memory and appends each batch to a journal in IndexedDB before it
 * resolves, so the cost of a write does not depend on the size of the database.
 */
export const browserSqlDriver: SqlDriver = {
  async openConnection() {
    const storage = await openStorage();
    const database = await restoreDatabase(storage);
    return {
      query: async (sql, parameters) => queryRows(database, sql, parameters),
      async executeBatch(statements) {
        executeTransaction(database, statements);
        const [pragma] = queryRows<{foreign_keys: number}>(
          database,
          'PRAGMA foreign_keys',
        );
        const transaction = storage.transaction('journal', 'readwrite');
        const request = transaction.store.add({
          statements,
          hasForeignKeys: pragma?.foreign_keys === 1,
        });
        // An explicit commit completes even if the page unloads first.
        transaction.commit();
        await Promise.all([request, transaction.done]);
      },
    };
  },
};

export function deleteBrowserDatabase(): Promise<void> {
  return deleteDB(STORAGE_NAME);
}
