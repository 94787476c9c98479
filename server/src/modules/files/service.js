import { eq } from 'drizzle-orm';
import { documents } from '../../db/schema/files.js';
import { messages } from '../../db/schema/messages.js';
import { ApiError } from '../../errors.js';
import { recordActivity } from '../activity/record-activity.js';

const TABLE_BY_RECORD_TYPE = { document: documents, message: messages };

/** A file has no access rule of its own: row security on its record decides. */
async function findFileRecord(tx, storageKey) {
  for (const [recordType, table] of Object.entries(TABLE_BY_RECORD_TYPE)) {
    const { id, vaultId, mimeType, sizeBytes } = table;
    const [row] = await tx
      .select({ id, vaultId, mimeType, sizeBytes })
      .from(table)
      .where(eq(table.storageKey, storageKey));
    if (row) return { ...row, recordType };
  }
  return null;
}

/** Checks access, records the download, and returns what `fileStore.openFile` needs. */
export async function authorizeDownload(tx, keyring, storageKey) {
  const record = await findFileRecord(tx, storageKey);
  if (!record) throw new ApiError('not_found', `No readable file has storageKey ${storageKey}`);
  const { id, vaultId, recordType, mimeType, sizeBytes } = record;
  await recordActivity(tx, { vaultId, action: 'downloaded', recordType, recordId: id });
  return { storageKey, vaultKey: await keyring.getVaultKey(tx, vaultId), mimeType, sizeBytes };
}

export async function deleteFileRecord(tx, storageKey) {
  for (const table of Object.values(TABLE_BY_RECORD_TYPE)) {
    const { rowCount } = await tx.delete(table).where(eq(table.storageKey, storageKey));
    if (rowCount > 0) return;
  }
  throw new ApiError('write_forbidden', `No deletable file has storageKey ${storageKey}`);
}
