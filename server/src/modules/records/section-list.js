import { and, eq, getTableName, sql } from 'drizzle-orm';
import { prepareStatement } from '../../db/queries.js';
import { requireListAccess } from '../vaults/access.js';
import { decryptRecords } from './versioned-records.js';

/**
 * Builds the list function of a table that has a `section` column. These are the most frequent
 * requests, so their statements are prepared, and rows that come back need no further query.
 * @returns {(tx: object, keyring: object, vaultId: string, section?: string) => Promise<object[]>}
 */
export function prepareSectionList(recordType) {
  const { table } = recordType;
  const isInVault = eq(table.vaultId, sql.placeholder('vaultId'));
  const isInSection = and(isInVault, eq(table.section, sql.placeholder('section')));

  function prepareSelect(scope, condition) {
    return prepareStatement(`${getTableName(table)}_by_${scope}`, (tx) =>
      tx.select().from(table).where(condition).orderBy(table.createdAt),
    );
  }
  const selectByVault = prepareSelect('vault', isInVault);
  const selectBySection = prepareSelect('section', isInSection);

  return async function listRecords(tx, keyring, vaultId, section) {
    const rows = await (section ? selectBySection : selectByVault)(tx, { vaultId, section });
    if (rows.length === 0) await requireListAccess(tx, vaultId, section);
    return decryptRecords(tx, keyring, recordType, rows);
  };
}
