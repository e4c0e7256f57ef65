import {createMemoryDatabase, queryRows} from '../../dev/standIns/sqlJsDriver';
import {createDatabase, eraseDatabase} from '../../src/database/database';
import {MIGRATIONS} from '../../src/database/migrations';

const INSERT_SQL = 'INSERT INTO samples VALUES (?)';
let nativeModule;
let sqliteDriver;

/** Follows the native protocol: every statement runs and has its own result. */
function createNativeModule(database) {
  function executeStatement({sql, params}) {
    try {
      const rows = queryRows(database, sql, params);
      // Android omits `rows` when there are none.
      return {type: 'success', result: rows.length > 0 ? {rows} : {}};
    } catch ({message}) {
      return {type: 'error', result: {message}};
    }
  }

  return {
    open: jest.fn((_, onSuccess) => setImmediate(onSuccess)),
    backgroundExecuteSqlBatch: ({executes}, onSuccess) =>
      setImmediate(onSuccess, executes.map(executeStatement)),
  };
}

function failNextOpen() {
  nativeModule.open.mockImplementationOnce((_options, _onSuccess, onError) =>
    setImmediate(onError, 'Unable to open DB'),
  );
}

async function openWithSampleTable() {
  const connection = await sqliteDriver.openConnection();
  await connection.executeBatch([['CREATE TABLE samples (value UNIQUE)', []]]);
  return connection;
}

beforeEach(async () => {
  // The library keeps its open databases in module state.
  jest.resetModules();
  nativeModule = createNativeModule(await createMemoryDatabase());
  require('react-native').NativeModules.SQLite = nativeModule;
  ({sqliteDriver} = require('../../src/services/native/sqliteDriver'));
});

test('opens the database in the directory that iCloud backup excludes', async () => {
  await sqliteDriver.openConnection();
  expect(nativeModule.open.mock.lastCall[0].dblocation).toBe('nosync');
});

test('opens the database after a failed open', async () => {
  failNextOpen();
  await expect(sqliteDriver.openConnection()).rejects.toThrow(
    'Could not open database',
  );
  const connection = await sqliteDriver.openConnection();
  expect(await connection.query('SELECT 1 AS value')).toEqual([{value: 1}]);
});

test.each([1_799_364_000_123, 51.50735123456789, null, '', "🏃 100%'); --"])(
  'reads back the value %p',
  async value => {
    const connection = await openWithSampleTable();
    await connection.executeBatch([[INSERT_SQL, [value]]]);
    expect(await connection.query('SELECT value FROM samples')).toEqual([
      {value},
    ]);
  },
);

test('returns an empty array when no row matches', async () => {
  const connection = await openWithSampleTable();
  expect(
    await connection.query('SELECT value FROM samples WHERE value = ?', [
      'absent',
    ]),
  ).toEqual([]);
});

test('rejects a failed query with an Error', async () => {
  const connection = await sqliteDriver.openConnection();
  await expect(connection.query('SELECT * FROM absent')).rejects.toStrictEqual(
    new Error('no such table: absent'),
  );
});

test('rolls back a batch in which a statement fails', async () => {
  const connection = await openWithSampleTable();
  const statements = [1, 1, 2].map(value => [INSERT_SQL, [value]]);
  await expect(connection.executeBatch(statements)).rejects.toThrow(
    'UNIQUE constraint failed',
  );
  expect(await connection.query('SELECT value FROM samples')).toEqual([]);
});

test('applies the migrations and their user_version', async () => {
  expect(
    await createDatabase(sqliteDriver).query('PRAGMA user_version'),
  ).toEqual([{user_version: MIGRATIONS.length}]);
});

test('runs PRAGMA foreign_keys outside a transaction, where it takes effect', async () => {
  expect(
    await createDatabase(sqliteDriver).query('PRAGMA foreign_keys'),
  ).toEqual([{foreign_keys: 1}]);
});

test('runs VACUUM and the other statements of eraseDatabase', async () => {
  await expect(
    eraseDatabase(createDatabase(sqliteDriver)),
  ).resolves.toBeUndefined();
});
