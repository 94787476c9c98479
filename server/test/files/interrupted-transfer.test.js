import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { Readable } from 'node:stream';
import { buffer, json } from 'node:stream/consumers';
import { finished } from 'node:stream/promises';
import { after, test } from 'node:test';
import { createStorage } from '../../src/adapters/storage.js';
import { createPdfBytes } from '../support/sample-files.js';
import { createTemporaryDirectory } from '../support/temporary-storage.js';
import { startTestServer } from '../support/test-server.js';
import { createDocument, encodeDocumentUpload } from '../support/uploads.js';
import { waitUntil } from '../support/wait-until.js';

const storage = await createStorage({ directory: await createTemporaryDirectory({ after }) });
// With one connection, a transfer that held it would block every other request.
const server = await startTestServer({ storage, settings: { databasePoolSize: 1 } });
const baseUrl = await server.app.listen({ host: '127.0.0.1', port: 0 });

function openRequest(user, method, path, headers) {
  const authorization = `Bearer ${user.token}`;
  return http.request(baseUrl + path, {
    method,
    headers: { authorization, ...headers },
    agent: false,
  });
}

/** Sends the first half of an upload, and returns once the server has started to store it. */
async function startUpload(owner, content = createPdfBytes(1_000_000)) {
  const body = await encodeDocumentUpload(owner.vaultId, { content });
  const keysBefore = await storage.listKeys();
  const request = openRequest(owner, 'POST', '/documents', body.headers);
  request.write(body.payload.subarray(0, content.length / 2));
  const storageKey = await waitUntil(async () =>
    (await storage.listKeys()).find((key) => !keysBefore.includes(key)),
  );

  async function complete() {
    request.end(body.payload.subarray(content.length / 2));
    const [response] = await once(request, 'response');
    return json(response);
  }
  async function abort() {
    await once(request.destroy(), 'error');
  }
  return { body, storageKey, complete, abort };
}

async function isStored(storageKey) {
  return (await storage.listKeys()).includes(storageKey);
}

test('holds no database connection during an upload', async () => {
  const owner = await server.createUser();
  const upload = await startUpload(owner);

  const response = await owner.get(`/vaults/${owner.vaultId}/documents`);

  await upload.complete();
  assert.equal(response.statusCode, 200);
});

test('holds no database connection during a download', async () => {
  const owner = await server.createUser();
  const document = await createDocument(owner, { content: createPdfBytes(20_000_000) });
  const request = openRequest(owner, 'GET', `/files/${document.storageKey}`).end();
  await once(request, 'response');

  const response = await owner.get(`/vaults/${owner.vaultId}/documents`);

  request.destroy();
  assert.equal(response.statusCode, 200);
});

test('removes the partial object when the connection drops', async () => {
  const upload = await startUpload(await server.createUser());

  await upload.abort();

  await assert.doesNotReject(waitUntil(async () => !(await isStored(upload.storageKey))));
});

test('stores one intact document when a dropped upload is retried', async () => {
  const owner = await server.createUser();
  const content = createPdfBytes(1_000_000);
  const upload = await startUpload(owner, content);
  await upload.abort();

  await owner.request({ method: 'POST', url: '/documents', ...upload.body });

  const documents = (await owner.get(`/vaults/${owner.vaultId}/documents`)).json();
  assert.equal(documents.length, 1);
  assert.ok(content.equals((await owner.get(`/files/${documents[0].storageKey}`)).rawPayload));
});

test('leaves an upload in progress alone when the clean-up runs', async () => {
  const upload = await startUpload(await server.createUser());

  await server.app.fileStore.deleteQueuedFiles();

  await upload.complete();
  assert.equal(await isStored(upload.storageKey), true);
});

test('refuses an upload whose object the clean-up has deleted', async () => {
  const upload = await startUpload(await server.createUser());
  await server.query('update file_deletions set due_at = now() where storage_key = $1', [
    upload.storageKey,
  ]);
  await server.app.fileStore.deleteQueuedFiles();

  assert.equal((await upload.complete()).code, 'service_unavailable');
});

test('delivers 413 to a client that sends 30 MB before it reads', async () => {
  const owner = await server.createUser();
  const content = createPdfBytes(30 * 1024 ** 2);
  const { headers, payload } = await encodeDocumentUpload(owner.vaultId, { content });
  const request = openRequest(owner, 'POST', '/documents', headers);

  const [[response]] = await Promise.all([
    once(request, 'response'),
    finished(request.end(payload)),
  ]);

  assert.equal(response.resume().statusCode, 413);
});

test('aborts a download at a changed byte, after sending only authentic bytes', async () => {
  const owner = await server.createUser();
  const content = createPdfBytes(1_000_000);
  const { storageKey } = await createDocument(owner, { content });
  const stored = await buffer(await storage.readObject(storageKey));
  stored[900_000] ^= 1;
  await storage.writeObject(storageKey, Readable.from(stored));

  const [response] = await once(
    openRequest(owner, 'GET', `/files/${storageKey}`).end(),
    'response',
  );
  const chunks = [];

  await assert.rejects(finished(response.on('data', (chunk) => chunks.push(chunk))), /aborted/);
  const received = Buffer.concat(chunks);
  assert.ok(received.equals(content.subarray(0, received.length)));
});
