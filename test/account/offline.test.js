import { once } from 'node:events';
import { createServer } from 'node:http';
import { screen, waitFor } from '@testing-library/react-native';
import { createFakeAdapters } from '../fakes';
import { createContact, createEntry, createGrantee, createUser } from '../support/api';
import { fillField, press, renderApp, returnToForeground } from '../support/render-app';

const VAULT_TEXTS = ['Harbor Credit Union', '12345678', 'Ruth Okafor', 'Margaret'];
// Android's AsyncStorage limits.
const MAX_VALUE_BYTES = 2 * 1024 * 1024;
const MAX_TOTAL_BYTES = 6 * 1024 * 1024;

async function createFilledOwner() {
  const owner = await createUser('Margaret');
  await createEntry(owner, { institution: 'Harbor Credit Union', accountRef: '12345678' });
  await createContact(owner, { name: 'Ruth Okafor' });
  return owner;
}

const getFinancialPath = ({ vaultId }) => `/vault/${vaultId}/sections/financial`;
const getAccountKeys = ({ keyValueStorage }) =>
  [...keyValueStorage.items.keys()].filter((key) => key.startsWith('account/'));

async function waitForCachedEntries(adapters, { vaultId }) {
  const key = `account/vault/${vaultId}/entries/cache`;
  await waitFor(() => expect(getAccountKeys(adapters)).toContain(key));
}

/** Returns a device on which `user` has opened only Home, with a connection. */
async function createSyncedDevice(user, owner = user) {
  const { adapters, runtime, terminate } = await renderApp({ user });
  await waitForCachedEntries(adapters, owner);
  await waitFor(() => expect(runtime.queryClient.isFetching()).toBe(0));
  await terminate();
  return adapters;
}

describe('cached content', () => {
  test('opens a section of a shared vault that was never visited, with the banner', async () => {
    const owner = await createFilledOwner();
    const adapters = await createSyncedDevice(await createGrantee(owner), owner);
    adapters.network.setConnected(false);

    await renderApp({ adapters, location: getFinancialPath(owner) });

    expect(screen.getByText('Checking')).toBeOnTheScreen();
    expect(screen.getByText(/^Offline · Saved on this phone/)).toBeOnTheScreen();
  });

  test('holds no vault text in AsyncStorage', async () => {
    const adapters = await createSyncedDevice(await createFilledOwner());

    const storedText = [...adapters.keyValueStorage.items]
      .map(([key, value]) => `${key} ${value} ${Buffer.from(value, 'base64')}`)
      .join();

    expect(VAULT_TEXTS.filter((text) => storedText.includes(text))).toEqual([]);
  });

  test('fits Android’s AsyncStorage for a vault of 600 records', async () => {
    const owner = await createUser();
    const notes = 'Statements come by mail. '.repeat(40);
    for (let index = 0; index < 600; index += 20) {
      await Promise.all(Array.from({ length: 20 }, () => createEntry(owner, { notes })));
    }

    const { keyValueStorage } = await createSyncedDevice(owner);

    const sizes = [...keyValueStorage.items.values()].map((value) => value.length);
    expect(Math.max(...sizes)).toBeLessThan(MAX_VALUE_BYTES);
    expect(sizes.reduce((total, size) => total + size)).toBeLessThan(MAX_TOTAL_BYTES);
  });

  test('removes a grantee’s drafts when the share is narrowed', async () => {
    const owner = await createFilledOwner();
    const grantee = await createGrantee(owner, { level: 'full' });
    const { adapters, runtime } = await renderApp({ user: grantee });
    await waitForCachedEntries(adapters, owner);
    await waitFor(() => expect(runtime.queryClient.isFetching()).toBe(0));
    const draftKey = `vault/${owner.vaultId}/drafts/entry/financial`;
    await runtime.accountStorage.write(draftKey, { title: 'Checking' });

    await owner.api.put(`/shares/${grantee.share.id}`, { level: 'limited', sections: ['family'] });
    await returnToForeground(adapters);

    await waitFor(() => expect(getAccountKeys(adapters)).not.toContain(`account/${draftKey}`));
  });

  test('removes the draft of a deleted entry', async () => {
    const owner = await createUser();
    const { id } = await createEntry(owner);
    const location = `/vault/${owner.vaultId}/entries/${id}`;
    const { runtime } = await renderApp({ user: owner, location });
    const draftKey = `vault/${owner.vaultId}/drafts/entry/${id}`;
    await runtime.accountStorage.write(draftKey, { id, title: 'Checking' });

    await press('Delete');
    await screen.findByText('Delete “Checking”?');
    await press('Delete');
    await screen.findByText('Deleted');

    expect(await runtime.accountStorage.read(draftKey)).toBeNull();
  });

  test('shows a list although every cache write fails', async () => {
    const owner = await createFilledOwner();
    const adapters = createFakeAdapters();
    adapters.crypto.encryptText = () => Promise.reject(new Error('Disk full'));

    await renderApp({ user: owner, adapters, location: getFinancialPath(owner) });

    expect(await screen.findByText('Checking')).toBeOnTheScreen();
  });
});

describe('starting against a broken connection', () => {
  let server;

  afterEach(() => {
    server.closeAllConnections();
    server.close();
  });

  async function restartAgainst(handleRequest) {
    const owner = await createFilledOwner();
    const adapters = await createSyncedDevice(owner);
    server = createServer(handleRequest).listen(0, '127.0.0.1');
    await once(server, 'listening');
    const apiUrl = `http://127.0.0.1:${server.address().port}`;
    await renderApp({ adapters, apiUrl, location: getFinancialPath(owner) });
  }

  test('shows cached content while the server hangs', async () => {
    await restartAgainst(() => {});

    expect(screen.getByText('Checking')).toBeOnTheScreen();
  });

  test.each([200, 401, 502])(
    'stays signed in when an HTML page answers with %i',
    async (status) => {
      await restartAgainst((_, response) =>
        response.writeHead(status, { 'Content-Type': 'text/html' }).end('<h1>Guest Wi-Fi</h1>'),
      );

      expect(await screen.findByText('Offline')).toBeOnTheScreen();
      expect(screen.getByText('Checking')).toBeOnTheScreen();
    },
  );
});

describe('the end of a session', () => {
  const endSession = {
    'signing out': async () => {
      await press('Sign out');
      await screen.findByText('Sign out?');
      await press('Sign out');
    },
    'a revoked session': async (owner, adapters) => {
      await owner.api.post('/auth/logout', {});
      await returnToForeground(adapters);
    },
    'deleting the account': async () => {
      await press('Delete account');
      await fillField('Type DELETE to confirm', 'DELETE');
      await press('Delete my account');
    },
  };

  test.each(Object.keys(endSession))('%s clears storage, files and keys', async (cause) => {
    const owner = await createFilledOwner();
    const { adapters, runtime } = await renderApp({ user: owner, location: '/settings' });
    await waitForCachedEntries(adapters, owner);
    await waitFor(() => expect(runtime.queryClient.isFetching()).toBe(0));
    adapters.files.addTemporaryFile(Buffer.from('decrypted copy'), 'pdf');

    await endSession[cause](owner, adapters);

    await screen.findByRole('button', { name: 'Sign in' });
    await waitFor(() => expect(adapters.files.temporaryFiles.size).toBe(0));
    expect(getAccountKeys(adapters)).toEqual([]);
    expect(adapters.secureStorage.items.size).toBe(0);
  });
});
