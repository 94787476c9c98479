import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import { MAX_FILE_BYTES } from '../../src/modules/files/multipart-upload.js';
import { createHeicBytes, createPdfBytes, createZipBytes } from '../support/sample-files.js';
import { startTestServer } from '../support/test-server.js';
import { createDocument, encodeDocumentUpload, uploadDocument } from '../support/uploads.js';

const server = await startTestServer();

async function assertRefusedWithoutStoring(sendUpload, expectedCode) {
  const keysBefore = await server.storage.listKeys();
  const response = await sendUpload();
  assert.equal(response.json().code, expectedCode);
  assert.deepEqual(await server.storage.listKeys(), keysBefore);
}

test('stores a file of exactly the size limit with the same bytes', async () => {
  const owner = await server.createUser();
  const content = createPdfBytes(MAX_FILE_BYTES);

  const document = await createDocument(owner, { content });

  assert.ok(content.equals((await owner.get(`/files/${document.storageKey}`)).rawPayload));
});

test('refuses one byte more than the size limit, every time', async () => {
  const owner = await server.createUser();
  const content = createPdfBytes(MAX_FILE_BYTES + 1);

  for (let attempt = 0; attempt < 5; attempt += 1) {
    await assertRefusedWithoutStoring(() => uploadDocument(owner, { content }), 'file_too_large');
  }
});

test('refuses an empty file', async () => {
  const owner = await server.createUser();

  await assertRefusedWithoutStoring(() => uploadDocument(owner, { content: '' }), 'file_empty');
});

test('refuses an Office archive that is named .pdf', async () => {
  const owner = await server.createUser();
  const fields = { fileName: 'Will.pdf', content: createZipBytes() };

  await assertRefusedWithoutStoring(() => uploadDocument(owner, fields), 'file_type_unsupported');
});

test('takes the type from the content, not from the name', async () => {
  const owner = await server.createUser();

  const document = await createDocument(owner, { fileName: 'ID.jpg', content: createHeicBytes() });

  assert.equal(document.mimeType, 'image/heic');
});

for (const fileName of ['Re\u0301sume\u0301.pdf', 'Завещание.pdf', 'SCAN.PDF', 'scan', 'a"b/c']) {
  test(`keeps the file name ${fileName}`, async () => {
    const owner = await server.createUser();

    assert.equal((await createDocument(owner, { fileName })).fileName, fileName);
  });
}

test('stores blank optional fields as null', async () => {
  const owner = await server.createUser();

  const document = await createDocument(owner, { signedOn: '', originalLocation: ' ' });

  assert.deepEqual([document.signedOn, document.originalLocation], [null, null]);
});

test('names the invalid field of an upload', async () => {
  const owner = await server.createUser();

  const response = await uploadDocument(owner, { signedOn: '2026-02-30' });

  assert.deepEqual(response.json().fields, { signedOn: 'format' });
});

test('refuses a JSON body', async () => {
  const owner = await server.createUser();

  assert.equal((await owner.post('/documents', { file: '' })).statusCode, 400);
});

for (const sizeBytes of [500, 500_000]) {
  test(`refuses a body that ends inside a file of ${sizeBytes} bytes`, async () => {
    const owner = await server.createUser();
    const content = createPdfBytes(sizeBytes);
    const { headers, payload } = await encodeDocumentUpload(owner.vaultId, { content });
    const request = { method: 'POST', url: '/documents', headers };

    await assertRefusedWithoutStoring(
      () => owner.request({ ...request, payload: payload.subarray(0, -200) }),
      'validation_failed',
    );
  });
}

test('answers concurrent retries of one id with one document and one object', async () => {
  const owner = await server.createUser();
  const keysBefore = await server.storage.listKeys();
  const id = randomUUID();

  const [first, ...retries] = await Promise.all([1, 2, 3].map(() => createDocument(owner, { id })));

  assert.deepEqual(retries, [first, first]);
  assert.deepEqual(await server.storage.listKeys(), [...keysBefore, first.storageKey]);
});

test('refuses the id of a document in another vault', async () => {
  const { id } = await createDocument(await server.createUser());
  const stranger = await server.createUser();

  await assertRefusedWithoutStoring(() => uploadDocument(stranger, { id }), 'write_forbidden');
});

test('refuses an upload that would take the vault past 5 GB', async () => {
  const owner = await server.createUser();
  await Promise.all([1, 2, 3].map(() => createDocument(owner)));
  const sizeBytes = Math.floor((5 * 1024 ** 3) / 3);
  await server.query('update documents set size_bytes = $1 where vault_id = $2', [
    sizeBytes,
    owner.vaultId,
  ]);

  await assertRefusedWithoutStoring(() => uploadDocument(owner), 'limit_exceeded');
});

test('refuses document 1,001', async () => {
  const owner = await server.createUser();
  await server.query(
    `insert into documents (id, vault_id, storage_key, mime_type, size_bytes, content)
     select gen_random_uuid(), $1, gen_random_uuid(), 'image/png', 1, '' from generate_series(1, 1000)`,
    [owner.vaultId],
  );

  await assertRefusedWithoutStoring(() => uploadDocument(owner), 'limit_exceeded');
});

test('writes no plaintext to storage', async () => {
  const owner = await server.createUser();

  const document = await createDocument(owner, { content: '%PDF-1.7 my last will' });

  const stored = await buffer(await server.storage.readObject(document.storageKey));
  assert.equal(stored.includes('my last will'), false);
});

test('answers 503 while storage is unavailable', async (context) => {
  const owner = await server.createUser();
  context.mock.method(server.storage, 'writeObject', () => Promise.reject(new Error('disk full')));

  await assertRefusedWithoutStoring(() => uploadDocument(owner), 'service_unavailable');
});
