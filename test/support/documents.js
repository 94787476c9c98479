import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import { markdown } from 'tinypdf';
import { createMultipartBody } from '../fakes/fake-transfers.js';

export const MEGABYTE = 1024 * 1024;
export const PDF_TEXT = 'I appoint my daughter as my agent';

/** A valid one-page PDF, padded with trailing white space to `sizeBytes`. */
export function createPdfBytes(sizeBytes) {
  const content = Buffer.from(markdown(PDF_TEXT));
  const bytes = Buffer.alloc(sizeBytes ?? content.length, ' ');
  content.copy(bytes);
  return bytes;
}

/** Uploads a document as `user`, and resolves with its record. */
export function createDocument(user, { bytes = createPdfBytes(), ...fields } = {}) {
  const defaults = {
    id: randomUUID(),
    vaultId: user.vaultId,
    category: 'will',
    fileName: 'Will.pdf',
  };
  const { body, headers } = createMultipartBody({ ...defaults, ...fields }, bytes);
  return user.api.post('/documents', body, { headers });
}

export function listDocuments(user) {
  return user.api.get(`/vaults/${user.vaultId}/documents`);
}

export async function downloadDocument(user, { storageKey }) {
  return Buffer.from(await user.api.get(`/files/${storageKey}`, { responseType: 'arraybuffer' }));
}

export function getDocumentsPath({ vaultId }, screen = '') {
  return `/vault/${vaultId}/documents${screen && `/${screen}`}`;
}
