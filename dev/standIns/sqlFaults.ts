import type {SqlDriver} from '../../src/services/storage';

export interface SqlFaults {
  isOpenFailing: boolean;
  isWriteFailing: boolean;
}

export function injectSqlFaults(
  driver: SqlDriver,
  getFaults: () => SqlFaults,
): SqlDriver {
  return {
    async openConnection() {
      if (getFaults().isOpenFailing) {
        throw new Error('unable to open database file');
      }
      const connection = await driver.openConnection();
      return {
        ...connection,
        async executeBatch(statements) {
          if (getFaults().isWriteFailing) {
            throw new Error('database or disk is full');
          }
          await connection.executeBatch(statements);
        },
      };
    },
  };
}
