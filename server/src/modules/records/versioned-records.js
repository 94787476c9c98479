import { and, eq, getTableName, sql } from 'drizzle-orm';
import { decryptContent, encryptContent } from '../../crypto/content.js';
import { ApiError } from '../../errors.js';
import { requireVaultAccess } from '../vaults/access.js';

// Profiles, entries, contacts, documents and messages share these operations. A `recordType` is
// `{table, emptyContent}`, where `emptyContent` stands in for content that fails authentication.

function createWriteError(table, id) {
  return new ApiError('write_forbidden', `Row ${id} of ${getTableName(table)} is not writable`);
}

/** Merges a row's plain columns with its decrypted content. */
function decryptRecord(vaultKey, { table, emptyContent }, { content, ...columns }) {
  const fields = decryptContent(vaultKey, getTableName(table), columns.id, content);
  return Object.assign(columns, fields ?? { ...emptyContent, isDamaged: true });
}

/** All `rows` belong to one vault. */
export async function decryptRecords(tx, keyring, recordType, rows) {
  if (rows.length === 0) return [];
  const vaultKey = await keyring.getVaultKey(tx, rows[0].vaultId);
  return rows.map((row) => decryptRecord(vaultKey, recordType, row));
}

/**
 * Idempotent: a repeated `id` returns the stored record, with `isNew` false.
 * @param {{id: string, vaultId: string, content: object}} values Other keys are plain columns.
 */
export async function createRecord(tx, keyring, recordType, values) {
  const { table } = recordType;
  const { id, vaultId } = values;
  await requireVaultAccess(tx, vaultId);
  const vaultKey = await keyring.getVaultKey(tx, vaultId);
  const content = encryptContent(vaultKey, getTableName(table), id, values.content);
  const [newRow] = await tx
    .insert(table)
    .values({ ...values, content })
    .onConflictDoNothing({ target: table.id })
    .returning();
  if (newRow) return { record: decryptRecord(vaultKey, recordType, newRow), isNew: true };

  const [storedRow] = await tx
    .select()
    .from(table)
    .where(and(eq(table.id, id), eq(table.vaultId, vaultId)));
  if (!storedRow) throw createWriteError(table, id);
  return { record: decryptRecord(vaultKey, recordType, storedRow), isNew: false };
}

/** FOR UPDATE applies the update policy, so a row that is only readable is refused too. */
export async function lockWritableRow(tx, table, id) {
  const [row] = await tx.select().from(table).where(eq(table.id, id)).for('update');
  if (!row) throw createWriteError(table, id);
  return row;
}

/** Writes the next version of a locked row. `values.content` is already encrypted. */
export async function writeNextVersion(tx, table, row, values) {
  const [updatedRow] = await tx
    .update(table)
    .set({ ...values, version: row.version + 1, updatedAt: sql`now()` })
    .where(eq(table.id, row.id))
    .returning();
  // Access can be revoked between the lock and the update.
  if (!updatedRow) throw createWriteError(table, row.id);
  return updatedRow;
}

/** @param {{id: string, version: number, content: object}} values Other keys are plain columns. */
export async function updateRecord(tx, keyring, recordType, { id, version, ...values }) {
  const { table } = recordType;
  const row = await lockWritableRow(tx, table, id);
  if (row.version !== version) {
    throw new ApiError('version_conflict', `Expected version ${version}, found ${row.version}`);
  }
  const vaultKey = await keyring.getVaultKey(tx, row.vaultId);
  const content = encryptContent(vaultKey, getTableName(table), id, values.content);
  const updatedRow = await writeNextVersion(tx, table, row, { ...values, content });
  return decryptRecord(vaultKey, recordType, updatedRow);
}

/** Confirms that a record is still correct: `updatedAt` changes and `version` does not. */
export async function reviewRecord(tx, keyring, recordType, id) {
  const { table } = recordType;
  const rows = await tx
    .update(table)
    .set({ updatedAt: sql`now()` })
    .where(eq(table.id, id))
    .returning();
  if (rows.length === 0) throw createWriteError(table, id);
  const [record] = await decryptRecords(tx, keyring, recordType, rows);
  return record;
}

export async function deleteRecord(tx, { table }, id) {
  const { rowCount } = await tx.delete(table).where(eq(table.id, id));
  if (rowCount === 0) throw createWriteError(table, id);
}
