import { createStore } from 'zustand';
import { downloadFile } from '../services/file-transfers';
import { ApiError } from '../utils/api-error';
import { getViewableFile, isAlwaysOffline } from '../utils/documents';
import { getFileExtension } from '../utils/file-types';
import { createEncryptedFiles } from './encrypted-files';
import { subscribeToQueryData } from './query-client';
import { queryKeys } from './query-keys';
import { createSerialRunner } from './serial-runner';

const STORAGE_KEY = 'offline-files';
const INITIAL_STATE = { savedNames: [], requestedNames: [], failedNames: [] };

/** The name holds both ids, so that the directory listing is the index of the saved files. */
function getFileName({ vaultId, id }) {
  return `${vaultId}.${id}`;
}

/** @returns {'saved' | 'failed' | 'pending' | 'none'} */
export function selectOfflineStatus(state, document) {
  const name = getFileName(document);
  if (!isAlwaysOffline(document) && !state.requestedNames.includes(name)) return 'none';
  if (state.savedNames.includes(name)) return 'saved';
  return state.failedNames.includes(name) ? 'failed' : 'pending';
}

/**
 * Keeps encrypted copies of documents on the phone, following the cached lists. A copy never
 * expires: only a list from the server that no longer holds its document removes it.
 */
export function createOfflineFiles(dependencies) {
  const { adapters, queryClient, sessionStore, accountStorage } = dependencies;
  const { files, crashReporter } = adapters;
  const store = createStore(() => INITIAL_STATE);
  const savedFiles = createEncryptedFiles(dependencies, 'offline.');
  let runners = [];
  let subscriptions = [];

  const getStatus = (document) => selectOfflineStatus(store.getState(), document);
  const getDocuments = (vaultId) => queryClient.getQueryData(queryKeys.documents(vaultId));
  const requestSync = () => runners.forEach((runner) => runner.request());

  function setMembership(listName, name, isMember) {
    const otherNames = store.getState()[listName].filter((item) => item !== name);
    store.setState({ [listName]: isMember ? [...otherNames, name] : otherNames });
  }

  function getReadableVaultIds() {
    return queryClient
      .getQueryData(queryKeys.vaults)
      ?.filter(({ status, sections }) => status === 'active' && sections.includes('documents'))
      .map(({ id }) => id);
  }

  /** A list that is not cached proves nothing, so it keeps the copy. */
  function isObsolete(name) {
    const [vaultId, documentId] = name.split('.');
    if (getReadableVaultIds()?.includes(vaultId) === false) return true;
    const documents = getDocuments(vaultId);
    if (!documents) return false;
    const document = documents.find(({ id }) => id === documentId);
    return !document || getStatus(document) === 'none';
  }

  async function removeFile(name) {
    setMembership('savedNames', name, false);
    await savedFiles.remove(name);
  }

  async function removeObsoleteFiles() {
    await Promise.all(store.getState().savedNames.filter(isObsolete).map(removeFile));
  }

  async function saveDocument(document, signal) {
    const name = getFileName(document);
    const uri = await downloadFile(dependencies, { ...getViewableFile(document), signal });
    try {
      if (!document.previewMimeType && (await files.getSize(uri)) !== document.sizeBytes) {
        throw new ApiError('file_damaged');
      }
      await savedFiles.write(name, uri);
    } finally {
      await files.deleteFile(uri);
    }
    if (signal.aborted) return;
    setMembership('savedNames', name, true);
    // Access may have ended during the download.
    await removeObsoleteFiles();
  }

  /** Smallest first, so that a short spell of signal saves the most documents. */
  function findPendingDocument() {
    return (getReadableVaultIds() ?? [])
      .flatMap((vaultId) => getDocuments(vaultId) ?? [])
      .filter((document) => getStatus(document) === 'pending')
      .sort((first, second) => first.sizeBytes - second.sizeBytes)[0];
  }

  async function savePendingDocuments(signal) {
    if (!sessionStore.getState().token) return;
    store.setState({ failedNames: [] });
    for (let item = findPendingDocument(); item && !signal.aborted; item = findPendingDocument()) {
      const name = getFileName(item);
      await saveDocument(item, signal).catch((error) => {
        if (!(error instanceof ApiError)) crashReporter.captureError(error);
        setMembership('failedNames', name, true);
      });
    }
  }

  async function restoreState() {
    const requestedNames = (await accountStorage.read(STORAGE_KEY)) ?? [];
    store.setState({ ...INITIAL_STATE, requestedNames, savedNames: await savedFiles.listNames() });
  }

  return {
    store,
    retry: requestSync,

    /** Call once the account's storage is open and its cached lists are restored. */
    async start() {
      await restoreState().catch(crashReporter.captureError);
      // Removal has its own runner, so that a revocation never waits for a download.
      runners = [removeObsoleteFiles, savePendingDocuments].map((task) =>
        createSerialRunner(task, crashReporter.captureError),
      );
      subscriptions = [
        sessionStore.subscribe(requestSync),
        subscribeToQueryData(queryClient, ({ queryKey }) => {
          if (queryKey[0] === 'vaults' || queryKey[2] === 'documents') requestSync();
        }),
      ];
      requestSync();
    },

    /** Resolves when nothing more is written, after which the account's files can be erased. */
    async stop() {
      subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
      const lastRuns = runners.map((runner) => runner.stop());
      runners = [];
      store.setState(INITIAL_STATE);
      await Promise.all(lastRuns);
    },

    async setRequested(document, isRequested) {
      setMembership('requestedNames', getFileName(document), isRequested);
      requestSync();
      await accountStorage.write(STORAGE_KEY, store.getState().requestedNames);
    },

    /** Resolves with the URI of a decrypted temporary copy, or with null if there is no copy. */
    async decrypt(document) {
      if (getStatus(document) !== 'saved') return null;
      const name = getFileName(document);
      try {
        return await savedFiles.decrypt(name, getFileExtension(getViewableFile(document).mimeType));
      } catch (error) {
        // The cause may be temporary, such as a full disk, so the copy stays.
        crashReporter.captureError(error);
        return null;
      }
    },
  };
}
