import {createSqlJsDriver} from '../../dev/standIns/sqlJsDriver';

const INSERT_SQL = 'INSERT INTO runs VALUES (?, ?)';

async function openConnectionWithTable() {
  const connection = await createSqlJsDriver().openConnection();
  await connection.executeBatch([
    ['CREATE TABLE runs (name TEXT UNIQUE, startedAtMs INTEGER)', []],
  ]);
  return connection;
}

it('reads back text, null and integers above 32 bits', async () => {
  const connection = await openConnectionWithTable();
  await connection.executeBatch([
    [INSERT_SQL, ["Ann's 🏃", 1_767_261_600_000]],
    [INSERT_SQL, ['Easy', null]],
  ]);
  expect(await connection.query('SELECT * FROM runs')).toEqual([
    {name: "Ann's 🏃", startedAtMs: 1_767_261_600_000},
    {name: 'Easy', startedAtMs: null},
  ]);
});

it('rolls back a batch when one statement fails', async () => {
  const connection = await openConnectionWithTable();
  const batch = connection.executeBatch([
    [INSERT_SQL, ['Easy', 1]],
    [INSERT_SQL, ['Easy', 2]],
  ]);
  await expect(batch).rejects.toThrow('UNIQUE');
  expect(await connection.query('SELECT * FROM runs')).toEqual([]);
});
