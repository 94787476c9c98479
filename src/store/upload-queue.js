import { createStore } from 'zustand';
import { uploadFile } from '../services/file-transfers';
import { isConnectionError } from '../utils/api-error';
import { upsertCachedRecord } from './cache-updates';
import { createEncryptedFiles } from './encrypted-files';
import { subscribeToQueryData } from './query-client';
import { queryKeys } from './query-keys';
import { createSerialRunner } from './serial-runner';

const STORAGE_KEY = 'uploads';
const UPLOAD_KINDS = {
  document: { path: '/documents', getQueryKey: queryKeys.documents },
  recording: { path: '/recordings', getQueryKey: queryKeys.messages },
};
const QUEUED = { status: 'queued', errorCode: null, progress: 0 };

function getListKey({ kind, fields }) {
  return UPLOAD_KINDS[kind].getQueryKey(fields.vaultId);
}

/**
 * Uploads documents and recordings one at a time. An upload is `{ id, kind, fields, sizeBytes,
 * status: 'queued' | 'uploading' | 'failed', errorCode, progress }` until its record is stored.
 * Every attempt sends the same `fields.id`, for which the server stores one record.
 */
export function createUploadQueue(dependencies) {
  const { adapters, queryClient, sessionStore, accountStorage } = dependencies;
  const { files, crashReporter } = adapters;
  const store = createStore(() => ({ uploads: [] }));
  const queuedFiles = createEncryptedFiles(dependencies, 'upload.');
  let runner = null;
  let subscriptions = [];
  let activeTransfer = null;
  let isConnected = false;

  const getUploads = () => store.getState().uploads;
  const persistUploads = () => accountStorage.write(STORAGE_KEY, getUploads());

  function updateUpload(id, changes) {
    const uploads = getUploads().map((item) => (item.id === id ? { ...item, ...changes } : item));
    store.setState({ uploads });
  }

  async function removeUpload(id) {
    if (activeTransfer?.id === id) activeTransfer.controller.abort();
    store.setState({ uploads: getUploads().filter((upload) => upload.id !== id) });
    await persistUploads();
    await queuedFiles.remove(id).catch(crashReporter.captureError);
  }

  async function transferFile({ id, kind, fields }, signal) {
    const uri = await queuedFiles.decrypt(id, 'bin');
    try {
      return await uploadFile(dependencies, {
        path: UPLOAD_KINDS[kind].path,
        uri,
        fields,
        signal,
        onProgress: ({ loadedBytes, totalBytes }) =>
          updateUpload(id, { progress: totalBytes ? loadedBytes / totalBytes : 0 }),
      });
    } finally {
      await files.deleteFile(uri);
    }
  }

  async function sendUpload(upload, stopSignal) {
    const controller = new AbortController();
    activeTransfer = { id: upload.id, controller };
    updateUpload(upload.id, { status: 'uploading' });
    try {
      const record = await transferFile(upload, controller.signal);
      if (stopSignal.aborted) return;
      await upsertCachedRecord(queryClient, getListKey(upload), record);
      await removeUpload(upload.id);
    } catch (error) {
      if (stopSignal.aborted) return;
      const failure = { status: 'failed', errorCode: error.code ?? 'unexpected' };
      updateUpload(upload.id, controller.signal.aborted ? QUEUED : failure);
      await persistUploads();
      // The vault list tells a revoked session or share from any other refusal.
      if (error.status) queryClient.invalidateQueries({ queryKey: queryKeys.vaults });
    } finally {
      activeTransfer = null;
    }
  }

  async function sendNextUpload(stopSignal) {
    const upload = getUploads().find(({ status }) => status === 'queued');
    if (!upload || !isConnected || !sessionStore.getState().token) return;
    await sendUpload(upload, stopSignal);
    runner?.request();
  }

  function retry(id) {
    updateUpload(id, QUEUED);
    runner.request();
  }

  function resumeUploads() {
    getUploads()
      .filter(({ errorCode }) => isConnectionError({ code: errorCode }))
      .forEach(({ id }) => updateUpload(id, QUEUED));
    runner.request();
  }

  function handleConnectionChange(value) {
    isConnected = value;
    if (!isConnected) activeTransfer?.controller.abort();
    resumeUploads();
  }

  /** Stored although its response was lost, or addressed to a vault that is no longer shared. */
  function isObsolete(upload) {
    const vaults = queryClient.getQueryData(queryKeys.vaults);
    const vault = vaults?.find(({ id }) => id === upload.fields.vaultId);
    const isStored = queryClient
      .getQueryData(getListKey(upload))
      ?.some(({ id }) => id === upload.id);
    return isStored || (vaults && !vault?.sections.includes('documents'));
  }

  function removeObsoleteUploads() {
    for (const { id } of getUploads().filter(isObsolete)) removeUpload(id);
  }

  async function restoreUploads() {
    const storedUploads = (await accountStorage.read(STORAGE_KEY)) ?? [];
    const uploads = storedUploads.map((upload) =>
      upload.status === 'failed' ? upload : { ...upload, ...QUEUED },
    );
    store.setState({ uploads });
    const names = await queuedFiles.listNames();
    const orphanNames = names.filter((name) => !uploads.some(({ id }) => id === name));
    await Promise.all(orphanNames.map(queuedFiles.remove));
  }

  return {
    store,
    retry,

    /** Call once the account's storage is open and its cached lists are restored. */
    async start() {
      await restoreUploads().catch(crashReporter.captureError);
      runner = createSerialRunner(sendNextUpload, crashReporter.captureError);
      subscriptions = [
        subscribeToQueryData(queryClient, removeObsoleteUploads),
        sessionStore.subscribe(runner.request),
        adapters.network.subscribe(handleConnectionChange),
        adapters.appState.subscribe((state) => state === 'active' && resumeUploads()),
      ];
    },

    /** Resolves when nothing more is written, after which the account's files can be erased. */
    async stop() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      const lastRun = runner?.stop();
      activeTransfer?.controller.abort();
      subscriptions = [];
      runner = null;
      store.setState({ uploads: [] });
      await lastRun;
    },

    /** Encrypts and deletes the file at `uri`. After a rejection that file is still in place. */
    async enqueue({ kind, uri, fields }) {
      const { id } = fields;
      const upload = { id, kind, fields, sizeBytes: await files.getSize(uri), ...QUEUED };
      await queuedFiles.write(id, uri);
      if (!runner) throw new Error(`The queue stopped before upload ${id} was added`);
      store.setState({ uploads: [...getUploads().filter((item) => item.id !== id), upload] });
      if (!(await persistUploads())) {
        await removeUpload(id);
        throw new Error(`Upload ${id} could not be written to the account's storage`);
      }
      runner?.request();
      await files.deleteFile(uri).catch(crashReporter.captureError);
    },

    async cancel(upload) {
      await removeUpload(upload.id);
      // The server may have stored the file before the transfer was aborted.
      if (isConnected) queryClient.invalidateQueries({ queryKey: getListKey(upload) });
    },
  };
}
