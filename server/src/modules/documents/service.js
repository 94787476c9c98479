import { randomUUID } from 'node:crypto';
import { desc, eq } from 'drizzle-orm';
import { documents } from '../../db/schema/files.js';
import { getPreviewMimeType } from '../files/preview.js';
import { createRecord, decryptRecords, updateRecord } from '../records/versioned-records.js';
import { requireSection } from '../vaults/access.js';

export const DOCUMENT_RECORD = {
  table: documents,
  emptyContent: { category: 'other', fileName: '', signedOn: null, originalLocation: null },
};

function pickContent({ category, fileName, signedOn, originalLocation }) {
  return { category, fileName, signedOn, originalLocation };
}

function toDocument(record) {
  return { ...record, status: 'stored', previewMimeType: getPreviewMimeType(record.mimeType) };
}

export async function listDocuments(tx, keyring, vaultId) {
  const rows = await tx
    .select()
    .from(documents)
    .where(eq(documents.vaultId, vaultId))
    .orderBy(desc(documents.createdAt), documents.id);
  if (rows.length === 0) await requireSection(tx, vaultId, 'documents');
  return (await decryptRecords(tx, keyring, DOCUMENT_RECORD, rows)).map(toDocument);
}

/** @param {{storageKey: string, mimeType: string, sizeBytes: number}} fileColumns */
export async function createDocument(tx, keyring, fields, fileColumns) {
  const { id = randomUUID(), vaultId } = fields;
  const values = { id, vaultId, ...fileColumns, content: pickContent(fields) };
  const { record } = await createRecord(tx, keyring, DOCUMENT_RECORD, values);
  return toDocument(record);
}

export async function updateDocument(tx, keyring, id, { version, ...fields }) {
  const values = { id, version, content: pickContent(fields) };
  return toDocument(await updateRecord(tx, keyring, DOCUMENT_RECORD, values));
}
