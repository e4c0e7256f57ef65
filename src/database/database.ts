import type {
  SqlConnection,
  SqlDriver,
  SqlStatement,
  SqlValue,
} from '../services/storage';
import {MIGRATIONS} from './migrations';

/** A connection whose schema is current. */
export type Database = SqlConnection;

/** Deleting these cascades to every other table. */
const PARENT_TABLES = ['plans', 'activities', 'entitlement'];

async function migrateSchema(connection: SqlConnection): Promise<void> {
  const [row] = await connection.query<{user_version: number}>(
    'PRAGMA user_version',
  );
  if (!row || row.user_version > MIGRATIONS.length) {
    throw new Error(
      `Unsupported user_version ${row?.user_version}; expected 0 to ${MIGRATIONS.length}`,
    );
  }
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index >= row.user_version) {
      const sqlTexts = [...migration, `PRAGMA user_version = ${index + 1}`];
      await connection.executeBatch(sqlTexts.map(sql => [sql, []]));
    }
  }
}

async function openDatabase(driver: SqlDriver): Promise<Database> {
  const connection = await driver.openConnection();
  await connection.query('PRAGMA foreign_keys = ON');
  await migrateSchema(connection);
  return connection;
}

/** Opens and migrates at the first statement, and again after a failed open. */
export function createDatabase(driver: SqlDriver): Database {
  let connection: Promise<Database> | null = null;

  function getConnection(): Promise<Database> {
    connection ??= openDatabase(driver).catch((error: unknown) => {
      connection = null;
      throw error;
    });
    return connection;
  }

  return {
    query: async <Row>(sql: string, parameters?: SqlValue[]) =>
      (await getConnection()).query<Row>(sql, parameters),
    executeBatch: async statements =>
      (await getConnection()).executeBatch(statements),
  };
}

/** Empties every table and leaves no deleted row in the database's files. */
export async function eraseDatabase(database: Database): Promise<void> {
  await database.query('PRAGMA secure_delete = ON');
  await database.executeBatch(
    PARENT_TABLES.map((table): SqlStatement => [`DELETE FROM ${table}`, []]),
  );
  await database.query('VACUUM');
  await database.query('PRAGMA wal_checkpoint(TRUNCATE)');
}
