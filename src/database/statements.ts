import type {SqlStatement, SqlValue} from '../services/storage';

/** An object whose keys are column names. */
type Columns<Row> = {[Column in keyof Row]: SqlValue};

/**
 * Never pass 'REPLACE' for a parent table: replacing a row deletes its child
 * rows. 'IGNORE' makes a repeated write of the same row harmless.
 */
export function buildInsert<Row extends Columns<Row>>(
  table: string,
  row: Row,
  onConflict: 'ABORT' | 'IGNORE' | 'REPLACE' = 'ABORT',
): SqlStatement {
  const columns = Object.keys(row).map(column => `"${column}"`);
  const placeholders = columns.map(() => '?');
  return [
    `INSERT OR ${onConflict} INTO ${table} (${columns.join(', ')}) VALUES (${placeholders.join(', ')})`,
    Object.values(row),
  ];
}

function listEqualities(row: object): string[] {
  return Object.keys(row).map(column => `"${column}" = ?`);
}

/** Applies `changes` to the rows whose columns equal those of `filter`. */
export function buildUpdate<Row extends Columns<Row>>(
  table: string,
  filter: Record<string, string>,
  changes: Row,
): SqlStatement {
  const assignments = listEqualities(changes).join(', ');
  const condition = listEqualities(filter).join(' AND ');
  return [
    `UPDATE ${table} SET ${assignments} WHERE ${condition}`,
    [...Object.values<SqlValue>(changes), ...Object.values(filter)],
  ];
}
