import { selectOfflineStatus } from '../../src/store/offline-files';
import { createGrantee, createUser } from '../support/api';
import { createDocument, createPdfBytes, PDF_TEXT } from '../support/documents';
import { refreshLists, startRuntime, waitUntil } from './start-runtime';

const getStatus = ({ offlineFiles }, document) =>
  selectOfflineStatus(offlineFiles.store.getState(), document);
const waitForStatus = (runtime, document, status) =>
  waitUntil(() => getStatus(runtime, document) === status);

async function shareDocument(fields) {
  const owner = await createUser();
  const [document, grantee] = await Promise.all([
    createDocument(owner, fields),
    createGrantee(owner),
  ]);
  return { owner, grantee, document, runtime: await startRuntime({ user: grantee }) };
}

async function shareSavedWill() {
  const shared = await shareDocument({ category: 'will' });
  await refreshLists(shared.runtime);
  await waitForStatus(shared.runtime, shared.document, 'saved');
  return shared;
}

test.each(['will', 'power_of_attorney', 'health_care_directive'])(
  'saves a shared %s without being asked',
  async (category) => {
    const { runtime, document } = await shareDocument({ category });

    await refreshLists(runtime);
    await waitForStatus(runtime, document, 'saved');

    const uri = await runtime.offlineFiles.decrypt(document);
    expect(runtime.files.temporaryFiles.get(uri).equals(createPdfBytes())).toBe(true);
  },
);

test('keeps only ciphertext on the phone', async () => {
  const { runtime } = await shareSavedWill();

  const [savedBytes] = runtime.files.persistentFiles.values();
  expect(savedBytes.includes(PDF_TEXT)).toBe(false);
  expect(runtime.files.temporaryFiles.size).toBe(0);
});

test('keeps a requested document of another category across a restart', async () => {
  const { runtime, document } = await shareDocument({ category: 'trust' });
  await refreshLists(runtime);
  expect(getStatus(runtime, document)).toBe('none');
  await runtime.offlineFiles.setRequested(document, true);
  await waitForStatus(runtime, document, 'saved');
  await runtime.terminate();

  const restarted = await startRuntime({ adapters: runtime.adapters });

  expect(getStatus(restarted, document)).toBe('saved');
});

test.each([
  ['the share is revoked', ({ owner, grantee }) => owner.api.delete(`/shares/${grantee.share.id}`)],
  [
    'the share is narrowed',
    ({ owner, grantee }) =>
      owner.api.put(`/shares/${grantee.share.id}`, { level: 'limited', sections: ['family'] }),
  ],
  [
    'the document is deleted',
    ({ owner, document }) => owner.api.delete(`/documents/${document.id}`),
  ],
  [
    'the document changes category',
    ({ owner, document }) =>
      owner.api.put(`/documents/${document.id}`, { ...document, category: 'other' }),
  ],
])('removes the copy when %s', async (_, changeVault) => {
  const shared = await shareSavedWill();
  await changeVault(shared);

  await refreshLists(shared.runtime);

  await waitUntil(() => shared.runtime.files.persistentFiles.size === 0);
  expect(await shared.runtime.offlineFiles.decrypt(shared.document)).toBeNull();
});

test('keeps the copy when the cached lists are lost', async () => {
  const { runtime, document } = await shareSavedWill();
  await runtime.accountStorage.removeMatching((key) => key.endsWith('/cache'));
  await runtime.terminate();

  const restarted = await startRuntime({ adapters: runtime.adapters });

  expect(await restarted.offlineFiles.decrypt(document)).not.toBeNull();
});

test('does not save a truncated download, and tries again at the next refresh', async () => {
  const { runtime, document } = await shareDocument({ category: 'will' });
  const downloadFile = jest.spyOn(runtime.files, 'downloadFile').mockImplementation(async () => ({
    status: 200,
    uri: runtime.files.addTemporaryFile(createPdfBytes().subarray(0, 100)),
  }));
  await refreshLists(runtime);
  await waitForStatus(runtime, document, 'failed');
  expect(runtime.files.persistentFiles.size).toBe(0);

  downloadFile.mockRestore();
  await refreshLists(runtime);

  await waitForStatus(runtime, document, 'saved');
});
