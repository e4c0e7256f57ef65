import {injectSqlFaults, type SqlFaults} from '../../dev/standIns/sqlFaults';
import {
  createMemoryDatabase,
  createSqlJsDriver,
  queryRows,
} from '../../dev/standIns/sqlJsDriver';
import type {
  SqlDriver,
  SqlStatement,
  SqlValue,
} from '../../src/services/storage';
import {type FakeProcess, runUnlessKilled} from './fakeProcess';

export interface FakeSqlDriver extends SqlDriver, SqlFaults {
  isReadFailing: boolean;
  /** Every statement sent through a connection, failed ones included. */
  readonly statements: SqlStatement[];
  /** For setup and assertions: bypasses the faults and `statements`. */
  queryRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  /** Like `queryRows`, for several statements, such as a SQL dump. */
  executeScript(sql: string): Promise<void>;
}

export function createFakeSqlDriver(
  databasePromise = createMemoryDatabase(),
  fakeProcess: FakeProcess = {isKilled: false},
): FakeSqlDriver {
  const faultyDriver = injectSqlFaults(
    createSqlJsDriver(databasePromise),
    () => driver,
  );

  const driver: FakeSqlDriver = {
    isOpenFailing: false,
    isReadFailing: false,
    isWriteFailing: false,
    statements: [],
    async openConnection() {
      const connection = await faultyDriver.openConnection();
      return {
        async query(sql, parameters = []) {
          driver.statements.push([sql, parameters]);
          if (driver.isReadFailing) {
            throw new Error('disk I/O error');
          }
          return runUnlessKilled(fakeProcess, () =>
            connection.query(sql, parameters),
          );
        },
        executeBatch(statements) {
          statements.forEach(statement => driver.statements.push(statement));
          return runUnlessKilled(fakeProcess, () =>
            connection.executeBatch(statements),
          );
        },
      };
    },
    queryRows: async (sql, parameters) =>
      queryRows(await databasePromise, sql, parameters),
    async executeScript(sql) {
      (await databasePromise).exec(sql);
    },
  };
  return driver;
}
