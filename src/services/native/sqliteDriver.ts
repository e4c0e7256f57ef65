import SQLite, {
  type ResultSet,
  type SQLError,
} from 'react-native-sqlite-storage';
import type {
  SqlConnection,
  SqlDriver,
  SqlStatement,
  SqlValue,
} from '../storage';

// The published types omit `sqlBatch` and misdeclare the callbacks of `executeSql`.
declare module 'react-native-sqlite-storage' {
  interface SQLiteDatabase {
    executeSql(
      sql: string,
      parameters: SqlValue[],
      onSuccess: (result: ResultSet) => void,
      onError: (error: SQLError) => void,
    ): void;
    sqlBatch(
      statements: SqlStatement[],
      onSuccess: () => void,
      onError: (error: SQLError) => void,
    ): void;
  }
}

const DATABASE_NAME = 'evenstride.db';

/** Replaces the library's promise mode, in which a failed open resolves. */
function callWithPromise<Result>(
  call: (
    onSuccess: (result: Result) => void,
    onError: (error: SQLError) => void,
  ) => void,
): Promise<Result> {
  return new Promise((resolve, reject) =>
    call(resolve, ({message}) => reject(new Error(message))),
  );
}

function createConnection(database: SQLite.SQLiteDatabase): SqlConnection {
  return {
    async query(sql, parameters = []) {
      const {rows} = await callWithPromise<ResultSet>((onSuccess, onError) =>
        database.executeSql(sql, parameters, onSuccess, onError),
      );
      return rows.raw();
    },
    executeBatch: statements =>
      callWithPromise<void>((onSuccess, onError) =>
        database.sqlBatch(statements, onSuccess, onError),
      ),
  };
}

export const sqliteDriver: SqlDriver = {
  async openConnection() {
    const database = await callWithPromise<SQLite.SQLiteDatabase>(
      (onSuccess, onError) =>
        // iCloud backup excludes the 'default' location.
        SQLite.openDatabase(
          {name: DATABASE_NAME, location: 'default'},
          onSuccess,
          onError,
        ),
    );
    return createConnection(database);
  },
};
