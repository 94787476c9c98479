import { randomUUID } from 'node:crypto';
import { createMp4Bytes, createPdfBytes } from './sample-files.js';
import { getBody } from './vault-fixtures.js';

/** Encodes `fields`, then `content` as the part named `file`. */
export async function encodeMultipart(fields, content) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value === undefined) continue;
    form.append(name, typeof value === 'string' ? value : JSON.stringify(value));
  }
  form.append('file', new Blob([content]), 'upload');
  const encoded = new Response(form);
  return {
    headers: { 'content-type': encoded.headers.get('content-type') },
    payload: Buffer.from(await encoded.arrayBuffer()),
  };
}

export function encodeDocumentUpload(vaultId, { content = createPdfBytes(), ...fields } = {}) {
  const defaults = { id: randomUUID(), vaultId, category: 'will', fileName: 'Will.pdf' };
  return encodeMultipart({ ...defaults, ...fields }, content);
}

/** `fields` override the defaults; `content` is the file. Returns the response. */
export async function uploadDocument(user, fields) {
  const body = await encodeDocumentUpload(user.vaultId, fields);
  return user.request({ method: 'POST', url: '/documents', ...body });
}

/** `fields` override the defaults; `content` is the file. Returns the response. */
export async function uploadRecording(user, { content = createMp4Bytes(), ...fields } = {}) {
  const defaults = { id: randomUUID(), vaultId: user.vaultId, title: 'For you', durationSec: 20 };
  const body = await encodeMultipart({ ...defaults, recipientShareIds: [], ...fields }, content);
  return user.request({ method: 'POST', url: '/recordings', ...body });
}

export async function createDocument(user, fields) {
  return getBody(await uploadDocument(user, fields), 201);
}

export async function createRecording(user, fields) {
  return getBody(await uploadRecording(user, fields), 201);
}
