import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createContact, createEntry, createGrantee, createUser } from '../support/api';
import { fillField, navigate, press, renderApp, setConnected } from '../support/render-app';
import { buildEntry } from './content';
import { setCachedEntries } from './support';

async function renderForm(user, path, vaultId = user.vaultId) {
  const app = await renderApp({ user });
  await navigate(`/vault/${vaultId}/${path}`);
  await screen.findByRole('button', { name: 'Save' });
  return app;
}

function renderNewEntryForm(user) {
  return renderForm(user, 'entries/form?section=financial');
}

async function saveForm(buttonName = 'Save') {
  await press(buttonName);
  await screen.findByText('Saved');
}

function listEntries(owner) {
  return owner.api.get(`/vaults/${owner.vaultId}/entries`);
}

test('a blank title is refused', async () => {
  await renderNewEntryForm(await createUser());

  await fillField('Title', '  ');
  await press('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Give this entry a title\./);
});

test('the fields follow the type', async () => {
  await renderForm(await createUser(), 'entries/form?section=assets');

  await press('Vehicle', 'radio');

  expect(screen.getByLabelText('VIN')).toBeVisible();
});

test('notes of exactly 5,000 accented characters are saved', async () => {
  const owner = await createUser();
  await renderNewEntryForm(owner);

  await fillField('Title', 'Checking');
  await fillField('Notes', 'é'.repeat(5000));
  await saveForm();

  expect(await listEntries(owner)).toMatchObject([{ notes: 'é'.repeat(5000) }]);
});

test('notes of 5,001 characters are refused and kept', async () => {
  await renderNewEntryForm(await createUser());

  await fillField('Notes', 'é'.repeat(5001));
  await press('Save');

  expect(
    await screen.findByText('This is 1 character too long. The limit is 5,000.'),
  ).toBeVisible();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('é'.repeat(5001));
});

test('typing re-renders no other field', async () => {
  await renderNewEntryForm(await createUser());
  const { onBlur } = screen.getByLabelText('Title').props;

  await fillField('Notes', 'P');
  await fillField('Notes', 'Pa');

  // Input creates this handler in each render.
  expect(screen.getByLabelText('Title').props.onBlur).toBe(onBlur);
});

test('going back with changes asks first and can keep them', async () => {
  await renderNewEntryForm(await createUser());
  await fillField('Title', 'Checking');

  await act(async () => router.back());
  await press('Keep editing');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Checking');
});

test('a save is blocked offline and the text is kept', async () => {
  const { adapters } = await renderNewEntryForm(await createUser());
  await fillField('Title', 'Checking');
  await setConnected(adapters, false);

  await press('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/No connection/);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Checking');
});

describe('a draft', () => {
  const notes = 'Pay the gardener. '.repeat(170);

  async function typeDraft(owner) {
    const app = await renderNewEntryForm(owner);
    await fillField('Notes', notes);
    await act(async () => app.adapters.appState.setState('background'));
    await act(async () => app.adapters.appState.setState('active'));
    return app;
  }

  test('is offered on Home and restored after the app is terminated', async () => {
    const owner = await createUser();
    const { adapters, terminate } = await typeDraft(owner);
    await terminate();

    await renderApp({ adapters });
    await press(/Finish what you were typing/);

    await screen.findByText(/We kept what you were typing/);
    expect(screen.getByLabelText('Notes').props.value).toBe(notes);
  });

  test('is not readable in storage', async () => {
    const { adapters, terminate } = await typeDraft(await createUser());
    await terminate();

    const storedText = JSON.stringify([...adapters.keyValueStorage.items]);
    expect(storedText).toContain('drafts/entry/financial');
    expect(storedText).not.toContain('gardener');
  });

  test('is erased by Discard', async () => {
    const { runtime } = await typeDraft(await createUser());

    await press('Cancel');
    await press('Discard');

    await screen.findByText('0% complete');
    expect((await runtime.accountStorage.listKeys()).join()).not.toContain('drafts');
  });
});

test('the second of two saves shows the conflict and keeps both changes', async () => {
  const owner = await createUser();
  const entry = await createEntry(owner);
  const grantee = await createGrantee(owner, { level: 'full' });
  await renderForm(grantee, `entries/form?id=${entry.id}`, owner.vaultId);
  await fillField('Notes', 'Typed by Anna');
  await owner.api.put(`/entries/${entry.id}`, { ...entry, phone: '555-010-4477' });

  await press('Save');
  expect(await screen.findByRole('radio', { name: 'Notes: Your version' })).toBeChecked();
  await saveForm('Save these choices');

  expect(await listEntries(owner)).toMatchObject([
    { notes: 'Typed by Anna', phone: '555-010-4477' },
  ]);
});

test('typed text stays when the entry was deleted in the meantime', async () => {
  const owner = await createUser();
  const entry = await createEntry(owner);
  const { runtime } = await renderForm(owner, `entries/form?id=${entry.id}`);
  await fillField('Notes', 'Still here');
  await owner.api.delete(`/entries/${entry.id}`);

  await press('Save');

  await screen.findByText(/It may have been deleted/);
  await waitFor(() => expect(runtime.queryClient.isFetching()).toBe(0));
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Still here');
});

test('a full vault says so before anything is typed', async () => {
  const owner = await createUser();
  const { runtime } = await renderNewEntryForm(owner);

  await setCachedEntries(
    runtime,
    owner.vaultId,
    Array.from({ length: 2000 }, () => buildEntry()),
  );

  expect(await screen.findByRole('alert')).toHaveTextContent(/it holds 2,000 entries/);
});

test('a person from another section is added without typing', async () => {
  const owner = await createUser();
  await createContact(owner, { name: 'Anna', phone: '+44 20 7946 0000' });
  await renderForm(owner, 'contacts/form?section=profile');

  await press('Anna');
  await saveForm();

  const contacts = await owner.api.get(`/vaults/${owner.vaultId}/contacts?section=profile`);
  expect(contacts).toMatchObject([{ kind: 'emergency', name: 'Anna', phone: '+44 20 7946 0000' }]);
});

test('a date of birth is saved as the chosen day', async () => {
  const owner = await createUser();
  await renderForm(owner, 'profile/form');

  await press('Date of birth');
  await fillField('Date picker', '1954-03-09');
  await saveForm();

  expect((await owner.api.get(`/vaults/${owner.vaultId}/profile`)).dateOfBirth).toBe('1954-03-09');
});
