import { createGrantee, createUser } from '../support/api';
import {
  createPdfBytes,
  downloadDocument,
  listDocuments,
  MEGABYTE,
  PDF_TEXT,
} from '../support/documents';
import { enqueueDocument, refreshLists, startRuntime, waitUntil } from './start-runtime';

const getUploads = (runtime) => runtime.uploadQueue.store.getState().uploads;
const waitForStatus = (runtime, status) =>
  waitUntil(() => getUploads(runtime)[0]?.status === status);
const waitForEmptyQueue = (runtime) =>
  waitUntil(() => getUploads(runtime).length === 0 && runtime.files.persistentFiles.size === 0);

async function startAsOwner({ isConnected = true } = {}) {
  const user = await createUser();
  const runtime = await startRuntime({ user });
  runtime.adapters.network.setConnected(isConnected);
  return { user, runtime };
}

test('stores a file of exactly the size limit unchanged', async () => {
  const { user, runtime } = await startAsOwner();
  const bytes = createPdfBytes(25 * MEGABYTE);

  await enqueueDocument(runtime, { bytes });
  await waitForEmptyQueue(runtime);

  const [document] = await listDocuments(user);
  expect((await downloadDocument(user, document)).equals(bytes)).toBe(true);
});

test.each(['Re\u0301sume\u0301.pdf', 'Завещание.pdf', 'SCAN.PDF', 'deed', 'The "new" will; 50%'])(
  'keeps the name %s intact',
  async (fileName) => {
    const { user, runtime } = await startAsOwner();

    await enqueueDocument(runtime, { fileName });
    await waitForEmptyQueue(runtime);

    expect(await listDocuments(user)).toMatchObject([{ fileName, mimeType: 'application/pdf' }]);
  },
);

test.each(['halfway', 'before_response'])(
  'stores one intact document on retry after the connection drops %s',
  async (fault) => {
    const { user, runtime } = await startAsOwner();
    const bytes = createPdfBytes(MEGABYTE);
    runtime.files.failNextUpload(fault);
    await enqueueDocument(runtime, { bytes });
    await waitForStatus(runtime, 'failed');

    runtime.uploadQueue.retry(getUploads(runtime)[0].id);
    await waitForEmptyQueue(runtime);

    const documents = await listDocuments(user);
    expect(documents).toHaveLength(1);
    expect((await downloadDocument(user, documents[0])).equals(bytes)).toBe(true);
  },
);

test('drops a failed upload whose record appears in the list', async () => {
  const { runtime } = await startAsOwner();
  runtime.files.failNextUpload('before_response');
  await enqueueDocument(runtime);
  await waitForStatus(runtime, 'failed');

  await refreshLists(runtime);

  expect(getUploads(runtime)).toEqual([]);
});

test('keeps only ciphertext of a queued file', async () => {
  const { runtime } = await startAsOwner({ isConnected: false });

  await enqueueDocument(runtime);

  const [queuedBytes] = runtime.files.persistentFiles.values();
  expect(queuedBytes.includes(PDF_TEXT)).toBe(false);
  expect(runtime.files.temporaryFiles.size).toBe(0);
});

test('resumes an upload that a restart interrupted', async () => {
  const { user, runtime } = await startAsOwner();
  runtime.files.pauseNextUpload();
  await enqueueDocument(runtime);
  await waitUntil(() => getUploads(runtime)[0].progress > 0);
  await runtime.terminate();

  await waitForEmptyQueue(await startRuntime({ adapters: runtime.adapters }));

  expect(await listDocuments(user)).toHaveLength(1);
});

test('returns an upload to the queue when the network goes away', async () => {
  const { runtime } = await startAsOwner();
  runtime.files.pauseNextUpload();
  await enqueueDocument(runtime);
  await waitUntil(() => getUploads(runtime)[0].progress > 0);

  runtime.adapters.network.setConnected(false);
  await waitForStatus(runtime, 'queued');

  expect(runtime.files.temporaryFiles.size).toBe(0);
});

test('continues with the next upload after a refusal', async () => {
  const { user, runtime } = await startAsOwner();

  await enqueueDocument(runtime, { bytes: 'plain text' });
  await enqueueDocument(runtime);
  await waitUntil(() => getUploads(runtime).length === 1);

  expect(getUploads(runtime)).toMatchObject([{ errorCode: 'file_type_unsupported' }]);
  expect(await listDocuments(user)).toHaveLength(1);
});

test('keeps the picked file when the queue cannot be stored', async () => {
  const { runtime } = await startAsOwner({ isConnected: false });
  jest.spyOn(runtime.adapters.keyValueStorage, 'setItem').mockRejectedValue(new Error('Disk full'));

  await expect(enqueueDocument(runtime)).rejects.toThrow();

  expect(runtime.files.temporaryFiles.size).toBe(1);
  expect(getUploads(runtime)).toEqual([]);
});

test('drops an upload to a vault whose share is revoked', async () => {
  const owner = await createUser();
  const grantee = await createGrantee(owner, { level: 'full' });
  const runtime = await startRuntime({ user: grantee });
  await owner.api.delete(`/shares/${grantee.share.id}`);
  await enqueueDocument(runtime, { vaultId: owner.vaultId });
  await waitForStatus(runtime, 'failed');

  await refreshLists(runtime);
  await waitForEmptyQueue(runtime);

  expect(await listDocuments(owner)).toEqual([]);
});
