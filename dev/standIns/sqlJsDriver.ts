import initSqlJs, {type Database} from 'sql.js';
import type {
  SqlDriver,
  SqlStatement,
  SqlValue,
} from '../../src/services/storage';

export function queryRows<Row>(
  database: Database,
  sql: string,
  parameters: SqlValue[] = [],
): Row[] {
  const statement = database.prepare(sql);
  try {
    statement.bind(parameters);
    const rows: Row[] = [];
    while (statement.step()) {
      rows.push(statement.getAsObject() as Row);
    }
    return rows;
  } finally {
    statement.free();
  }
}

export function executeTransaction(
  database: Database,
  statements: SqlStatement[],
): void {
  database.run('BEGIN');
  try {
    for (const [sql, parameters] of statements) {
      database.run(sql, parameters);
    }
    database.run('COMMIT');
  } catch (error) {
    database.run('ROLLBACK');
    throw error;
  }
}

/** `contents` is a database file. Without it the database is empty. */
export async function createMemoryDatabase(
  contents?: Uint8Array,
): Promise<Database> {
  const sqlJs = await initSqlJs();
  return new sqlJs.Database(contents);
}

/** All connections of one driver share one database and its PRAGMAs. */
export function createSqlJsDriver(
  databasePromise: Promise<Database> = createMemoryDatabase(),
): SqlDriver {
  return {
    async openConnection() {
      const database = await databasePromise;
      return {
        query: async (sql, parameters) => queryRows(database, sql, parameters),
        executeBatch: async statements =>
          executeTransaction(database, statements),
      };
    },
  };
}
