import { randomUUID } from 'node:crypto';
import { createApiClient } from '../../src/services/api-client';
import { createEntry, updateEntry } from '../../src/services/entries';
import { saveRecord } from '../../src/services/save-record';
import { createFakeAdapters } from '../fakes';
import { API_URL, createUser, devApi } from '../support/api';

function createClient({ token }, options) {
  const { httpAdapter } = createFakeAdapters();
  const onFailure = jest.fn();
  const defaults = { apiUrl: API_URL, getToken: () => token, isConnected: () => true };
  const apiClient = createApiClient({ ...defaults, httpAdapter, onFailure, ...options });
  return { apiClient, httpAdapter, onFailure };
}

test('sends nothing while offline', async () => {
  const { apiClient, httpAdapter } = createClient({}, { isConnected: () => false });

  await expect(apiClient.get('/vaults')).rejects.toMatchObject({ code: 'offline' });
  expect(httpAdapter.requests).toEqual([]);
});

test('allows a call 15 seconds', () => {
  expect(createClient({}).apiClient.defaults.timeout).toBe(15_000);
});

test('rejects a call that exceeds its timeout with the code timeout', async () => {
  const user = await createUser();
  await devApi.post('/dev/faults', { route: '/vaults', token: user.token, delayMs: 60_000 });

  const call = createClient(user).apiClient.get('/vaults', { timeout: 50 });

  await expect(call).rejects.toMatchObject({ code: 'timeout' });
});

test('reports a failed call by its route template', async () => {
  const { apiClient, onFailure } = createClient(await createUser());

  await expect(apiClient.get(`/vaults/${randomUUID()}/entries`)).rejects.toThrow();

  expect(onFailure.mock.lastCall[0]).toMatchObject({ method: 'GET', route: '/vaults/:id/entries' });
});

test('saves text that was edited between a lost response and the repeated create', async () => {
  const user = await createUser();
  const { apiClient } = createClient(user);
  const entry = { id: randomUUID(), section: 'financial', type: 'bank', title: 'Checking' };
  await createEntry(apiClient, user.vaultId, entry);

  await saveRecord(
    { ...entry, title: 'Savings' },
    {
      create: (record) => createEntry(apiClient, user.vaultId, record),
      update: (record) => updateEntry(apiClient, record),
    },
  );

  expect(await user.api.get(`/vaults/${user.vaultId}/entries`)).toMatchObject([
    { title: 'Savings' },
  ]);
});
