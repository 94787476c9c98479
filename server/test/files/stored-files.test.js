import assert from 'node:assert/strict';
import { Readable } from 'node:stream';
import { test } from 'node:test';
import { runJobs } from '../support/run-jobs.js';
import { createMp4Bytes, createPdfBytes, createTiffBytes } from '../support/sample-files.js';
import { startTestServer } from '../support/test-server.js';
import { createDocument, createRecording, uploadRecording } from '../support/uploads.js';
import { assertError, createGrantee, getBody } from '../support/vault-fixtures.js';

const server = await startTestServer();

async function isStored({ storageKey }) {
  return (await server.storage.listKeys()).includes(storageKey);
}

test('updates the details of a document', async () => {
  const owner = await server.createUser();
  const document = await createDocument(owner);
  const details = { fileName: 'Trust.pdf', signedOn: '2019-03-09', originalLocation: 'Fire safe' };

  await owner.put(`/documents/${document.id}`, { ...document, ...details });

  const [stored] = getBody(await owner.get(`/vaults/${owner.vaultId}/documents`));
  assert.deepEqual(stored, { ...document, ...details, version: 2, updatedAt: stored.updatedAt });
});

test('tells the owner who downloaded a document', async () => {
  const owner = await server.createUser();
  const grantee = await createGrantee(server, owner, { label: 'Kim' });
  const document = await createDocument(owner);

  await grantee.get(`/files/${document.storageKey}`);

  const [{ action, actorLabel, recordId }] = getBody(
    await owner.get(`/vaults/${owner.vaultId}/activity`),
  );
  assert.deepEqual([action, actorLabel, recordId], ['downloaded', 'Kim', document.id]);
});

test('serves a TIFF as a PDF for viewing', async () => {
  const owner = await server.createUser();
  const document = await createDocument(owner, { content: await createTiffBytes(['red', 'blue']) });

  const response = await owner.get(`/files/${document.storageKey}?variant=preview`);

  assert.equal(response.headers['content-type'], document.previewMimeType);
  assert.match(response.body, /^%PDF-/);
});

test('reports a TIFF that cannot be decoded as damaged', async () => {
  const owner = await server.createUser();
  const document = await createDocument(owner, { content: 'II*\0 not an image' });

  assertError(
    await owner.get(`/files/${document.storageKey}?variant=preview`),
    422,
    'file_damaged',
  );
});

test('reports a file that was replaced by another file of the vault as damaged', async () => {
  const owner = await server.createUser();
  const [will, trust] = [await createDocument(owner), await createDocument(owner)];
  const trustObject = Readable.from(await server.storage.readObject(trust.storageKey));
  await server.storage.writeObject(will.storageKey, trustObject);

  assertError(await owner.get(`/files/${will.storageKey}`), 422, 'file_damaged');
});

test('serves a recording to its recipient only while it is released', async () => {
  const owner = await server.createUser();
  const recipient = await createGrantee(server, owner, { level: 'full' });
  const message = await createRecording(owner, { recipientShareIds: [recipient.share.id] });
  const getStatus = async () => (await recipient.get(`/files/${message.storageKey}`)).statusCode;

  const statusCodes = [await getStatus()];
  for (const status of ['released', 'private']) {
    await owner.put(`/messages/${message.id}`, { status });
    statusCodes.push(await getStatus());
  }

  assert.deepEqual(statusCodes, [404, 200, 404]);
});

test('answers a retried recording with the stored message', async () => {
  const owner = await server.createUser();
  const message = await createRecording(owner, { releaseOnDeath: true });

  assert.deepEqual(await createRecording(owner, { id: message.id }), message);
});

const NON_AUDIO_FILES = { video: createMp4Bytes(['soun', 'vide']), PDF: createPdfBytes() };

for (const [kind, content] of Object.entries(NON_AUDIO_FILES)) {
  test(`refuses a ${kind} as a recording, and stores nothing`, async () => {
    const owner = await server.createUser();
    const keysBefore = await server.storage.listKeys();

    assertError(await uploadRecording(owner, { content }), 415, 'file_type_unsupported');
    assert.deepEqual(await server.storage.listKeys(), keysBefore);
  });
}

const DELETIONS = {
  'DELETE /documents/:id': [createDocument, ({ id }) => `/documents/${id}`],
  'DELETE /messages/:id': [createRecording, ({ id }) => `/messages/${id}`],
  'DELETE /files/:storageKey': [createRecording, ({ storageKey }) => `/files/${storageKey}`],
  'DELETE /me': [createDocument, () => '/me'],
};

for (const [route, [createRecord, getUrl]] of Object.entries(DELETIONS)) {
  test(`${route} removes the stored file`, async () => {
    const owner = await server.createUser();
    const record = await createRecord(owner);

    await owner.delete(getUrl(record));

    assert.equal(await isStored(record), false);
  });
}

test('DELETE /files/:storageKey removes the record of the file', async () => {
  const owner = await server.createUser();

  await owner.delete(`/files/${(await createDocument(owner)).storageKey}`);

  assert.deepEqual(getBody(await owner.get(`/vaults/${owner.vaultId}/documents`)), []);
});

test('the clean-up job finishes a deletion that stopped after its commit', async (context) => {
  const owner = await server.createUser();
  const document = await createDocument(owner);
  const failDeletion = () => Promise.reject(new Error('interrupted'));
  context.mock.method(server.storage, 'deleteObject', failDeletion, { times: 1 });
  await owner.delete(`/documents/${document.id}`);
  assert.equal(await isStored(document), true);

  await runJobs(server, 'delete_queued_files');

  assert.equal(await isStored(document), false);
});

test('deletes other queued files while one cannot be deleted', async (context) => {
  const owner = await server.createUser();
  const [locked, other] = [await createDocument(owner), await createDocument(owner)];
  const { deleteObject } = server.storage;
  context.mock.method(server.storage, 'deleteObject', (key) =>
    key === locked.storageKey ? Promise.reject(new Error('locked')) : deleteObject(key),
  );

  await owner.delete('/me');

  assert.deepEqual([await isStored(locked), await isStored(other)], [true, false]);
});
