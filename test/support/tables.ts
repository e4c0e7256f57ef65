import type {FakeServices} from '../fakes/fakeServices';

/** Returns the rows of every table in the schema, by table name. */
export async function readAllTables({sqlDriver}: FakeServices) {
  const tables = await sqlDriver.queryRows<{name: string}>(
    "SELECT name FROM sqlite_master WHERE type = 'table' ORDER BY name",
  );
  const rowsByTable: Record<string, unknown[]> = {};
  for (const {name} of tables) {
    rowsByTable[name] = await sqlDriver.queryRows(`SELECT * FROM ${name}`);
  }
  return rowsByTable;
}
