import {type Entitlement, NO_ENTITLEMENT} from '../domain/entitlement';
import type {Database} from './database';
import {buildInsert} from './statements';

export async function loadEntitlement(
  database: Database,
): Promise<Entitlement> {
  const [row] = await database.query<{
    premium: number;
    expiresAt: number | null;
  }>('SELECT premium, expiresAt FROM entitlement');
  return row
    ? {premium: row.premium === 1, expiresAt: row.expiresAt}
    : NO_ENTITLEMENT;
}

export function writeEntitlement(
  database: Database,
  {premium, expiresAt}: Entitlement,
  checkedAt: number,
): Promise<void> {
  const row = {id: 1, premium: Number(premium), expiresAt, checkedAt};
  return database.executeBatch([buildInsert('entitlement', row, 'REPLACE')]);
}
