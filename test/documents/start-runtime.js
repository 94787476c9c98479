import { randomUUID } from 'node:crypto';
import { listDocuments } from '../../src/services/documents';
import { listVaults } from '../../src/services/vaults';
import { createRuntime } from '../../src/store/create-runtime';
import { queryKeys } from '../../src/store/query-keys';
import { createFakeAdapters } from '../fakes';
import { API_URL } from '../support/api';
import { createPdfBytes } from '../support/documents';

const POLL_INTERVAL_MS = 10;
const WAIT_TIMEOUT_MS = 30_000;
const stopFunctions = [];

afterEach(() => stopFunctions.splice(0).forEach((stop) => stop()));

export async function waitUntil(isSatisfied) {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  while (!(await isSatisfied())) {
    if (Date.now() > deadline) throw new Error(`Condition ${isSatisfied} was never satisfied`);
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}

/** Starts the app's state without screens, and signs `user` in if one is given. */
export async function startRuntime({ user, adapters = createFakeAdapters() }) {
  const runtime = createRuntime({ adapters, apiUrl: API_URL });
  const stop = runtime.start();
  stopFunctions.push(stop);
  await waitUntil(() => runtime.sessionStore.getState().isReady);
  if (user) await runtime.sessionStore.getState().signIn(user);

  async function terminate() {
    await runtime.accountStorage.listKeys();
    stop();
  }

  return { ...runtime, files: adapters.files, terminate };
}

/** Fetches the vault list and each readable document list, as returning to the app does. */
export async function refreshLists({ apiClient, queryClient }) {
  const vaults = await listVaults(apiClient);
  queryClient.setQueryData(queryKeys.vaults, vaults);
  for (const { id } of vaults.filter(({ sections }) => sections.includes('documents'))) {
    queryClient.setQueryData(queryKeys.documents(id), await listDocuments(apiClient, id));
  }
}

export async function enqueueDocument(runtime, { bytes = createPdfBytes(), ...fields } = {}) {
  const { vaultId } = runtime.sessionStore.getState().user;
  const defaults = { id: randomUUID(), vaultId, category: 'other', fileName: 'Deed.pdf' };
  await runtime.uploadQueue.enqueue({
    kind: 'document',
    uri: runtime.files.addTemporaryFile(bytes),
    fields: { ...defaults, ...fields },
  });
}
