import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { createMp4Bytes, createPdfBytes } from './sample-files.js';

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

function getCreatedRecord(response) {
  assert.equal(response.statusCode, 201, response.body);
  return response.json();
}

export async function createDocument(user, fields) {
  return getCreatedRecord(await uploadDocument(user, fields));
}

export async function createRecording(user, fields) {
  return getCreatedRecord(await uploadRecording(user, fields));
}
