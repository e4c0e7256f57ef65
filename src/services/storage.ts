export type SqlValue = string | number | null;
export type SqlStatement = [sql: string, parameters: SqlValue[]];

export interface SqlConnection {
  /** Runs one statement outside a transaction: SELECT, PRAGMA or VACUUM. */
  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  /** Runs `statements` in one transaction, and rolls it back on an error. */
  executeBatch(statements: SqlStatement[]): Promise<void>;
}

export interface SqlDriver {
  /** Can be called again after a failure. Never deletes the database file. */
  openConnection(): Promise<SqlConnection>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  clear(): Promise<void>;
}
