import { screen, waitFor } from '@testing-library/react-native';
import { createEntry, createGrantee, createUser, devApi } from '../support/api';
import { navigate, press, renderApp, setConnected } from '../support/render-app';

async function openGranteeEdit() {
  const owner = await createUser();
  const grantee = await createGrantee(owner, { level: 'full' });
  const entry = await createEntry(owner, { institution: 'Harbor' });
  const editedEntry = await grantee.api.put(`/entries/${entry.id}`, {
    ...entry,
    institution: 'Lakeside',
  });
  await renderApp({ user: owner, location: `/vault/${owner.vaultId}/activity` });
  await press(/Anna changed “Checking”/);
  return { owner, editedEntry };
}

async function openExport(user, vaultId = user.vaultId) {
  const app = await renderApp({ user, location: `/vault/${vaultId}/export` });
  await screen.findByRole('button', { name: 'Save the binder' });
  return app;
}

async function waitForSavedFile(adapters) {
  await screen.findByText('Your copy is saved');
  const [[fileName, content]] = adapters.files.savedFiles;
  return { fileName, signature: content.subarray(0, 4).toString() };
}

describe('Activity', () => {
  test('shows the values before and after a grantee’s edit', async () => {
    await openGranteeEdit();

    expect(screen.getByText('Harbor')).toBeOnTheScreen();
    expect(screen.getByText('Lakeside')).toBeOnTheScreen();
  });

  test('undo restores the record', async () => {
    const { owner, editedEntry } = await openGranteeEdit();

    await press('Undo this change');
    await press('Undo');
    await screen.findByText('You undid a change to “Checking”');
    await navigate(`/vault/${owner.vaultId}/entries/${editedEntry.id}`);

    expect(await screen.findByText('Harbor')).toBeOnTheScreen();
  });

  test('undo is refused once the record has changed again', async () => {
    const { owner, editedEntry } = await openGranteeEdit();
    await owner.api.put(`/entries/${editedEntry.id}`, { ...editedEntry, notes: 'Newer' });

    await press('Undo this change');
    await press('Undo');

    expect(await screen.findByText('Someone else changed this in the meantime.')).toBeOnTheScreen();
  });

  test('loads the page after the first 50 items', async () => {
    const owner = await createUser();
    await Promise.all(Array.from({ length: 51 }, () => createEntry(owner)));
    await renderApp({ user: owner, location: `/vault/${owner.vaultId}/activity` });

    await press('Show earlier activity');

    expect(await screen.findByText('Only you can see this list.')).toBeOnTheScreen();
  });
});

describe('export', () => {
  test.each([
    ['Binder to print', 'Save the binder', /^Margaret’s vault binder .+\.pdf$/, '%PDF'],
    [
      'Everything, in one ZIP file',
      'Save the ZIP file',
      /^Margaret’s vault .+\.zip$/,
      'PK\x03\x04',
    ],
    ['One page for the kitchen drawer', 'Save the page', /^How to open .+\.pdf$/, '%PDF'],
  ])('saves "%s"', async (option, action, expectedName, expectedSignature) => {
    const { adapters } = await openExport(await createUser());

    await press(option, 'radio');
    await press(action);

    expect(await waitForSavedFile(adapters)).toEqual({
      fileName: expect.stringMatching(expectedName),
      signature: expectedSignature,
    });
  });

  test('requests full account numbers only after the reader chooses them', async () => {
    const { adapters } = await openExport(await createUser());
    const downloadFile = jest.spyOn(adapters.files, 'downloadFile');

    await press('Save the binder');
    await press('Done');
    await press('Show full account numbers', 'switch');
    await press('Save the binder');

    await waitFor(() => expect(downloadFile).toHaveBeenCalledTimes(2));
    expect(downloadFile.mock.calls.map(([{ url }]) => url)).toEqual([
      expect.stringContaining('revealAccountNumbers=false'),
      expect.stringContaining('revealAccountNumbers=true'),
    ]);
  });

  test('does not offer the one-page summary to a grantee', async () => {
    const owner = await createUser();

    await openExport(await createGrantee(owner), owner.vaultId);

    expect(screen.getAllByRole('radio')).toHaveLength(2);
  });

  test('a failed export shows the cause and saves nothing', async () => {
    const owner = await createUser();
    const fault = { token: owner.token, method: 'GET', route: '/vaults/:id/export', status: 503 };
    await devApi.post('/dev/faults', fault);
    const { adapters } = await openExport(owner);

    await press('Save the binder');

    expect(await screen.findByText(/We can’t reach your vault/)).toBeOnTheScreen();
    expect(adapters.files.savedFiles.size).toBe(0);
  });

  test('offline, it fails before it asks for a directory', async () => {
    const { adapters } = await openExport(await createUser());
    const pickDirectory = jest.spyOn(adapters.files, 'pickDirectory');
    await setConnected(adapters, false);

    await press('Save the binder');

    expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
    expect(pickDirectory).not.toHaveBeenCalled();
  });
});
