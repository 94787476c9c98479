import { screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { getCallList } from '../../src/utils/contacts';
import { createContact, createEntry, createGrantee, createUser, devApi } from '../support/api';
import { fillField, press, renderApp, setConnected } from '../support/render-app';
import { buildEntry } from './content';
import { renderEntryDetail, setCachedEntries } from './support';

test('acceptance check 1: a new account has seven sections, 0% and the prompt', async () => {
  await renderApp({ user: await createUser() });

  expect(await screen.findByText('Your vault is empty — start with your profile.')).toBeVisible();
  expect(screen.getByText('0% complete')).toBeVisible();
  expect(screen.getAllByRole('button', { name: /, Not started$/ })).toHaveLength(7);
});

test('acceptance check 2: a bank entry is listed, masked and counted', async () => {
  await renderApp({ user: await createUser() });

  await press(/^Financial/);
  await press('Add');
  await fillField('Title', 'Checking');
  await fillField('Account number', '12345678');
  await press('Save');
  await press(/^Checking/);

  expect(await screen.findByRole('button', { name: 'Show Account number' })).toHaveTextContent(
    /••••5678/,
  );
  await press('Back');
  await press('Back');
  expect(await screen.findByText('14% complete')).toBeVisible();
});

test('acceptance check 8: a view-level grantee has no edit controls and cannot write', async () => {
  const owner = await createUser();
  const entry = await createEntry(owner);
  const grantee = await createGrantee(owner, { level: 'view' });
  await renderApp({ user: grantee, location: `/vault/${owner.vaultId}/sections/financial` });

  await screen.findByText('Checking');
  expect(screen.queryByRole('button', { name: /^Add/ })).toBeNull();
  await press(/^Checking/);
  await screen.findByRole('heading', { name: 'Checking' });
  expect(screen.queryByRole('button', { name: /Edit|Delete/ })).toBeNull();
  await expect(grantee.api.put(`/entries/${entry.id}`, entry)).rejects.toMatchObject({
    status: 403,
  });
});

test('a full-level grantee can edit but not delete', async () => {
  const owner = await createUser();
  const entry = await createEntry(owner);

  await renderEntryDetail(await createGrantee(owner, { level: 'full' }), entry);

  expect(await screen.findByRole('button', { name: 'Edit' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});

test('an account number can be copied only while it is shown', async () => {
  const owner = await createUser();
  const entry = await createEntry(owner, { accountRef: '12-3456 78' });
  const { adapters } = await renderEntryDetail(owner, entry);
  expect(screen.queryByRole('button', { name: /^Copy/ })).toBeNull();

  await press('Show Account number');
  await press('Copy Account number');

  expect(adapters.clipboard.copyText).toHaveBeenCalledWith('12-3456 78');
});

test('an account number is masked again after leaving the screen', async () => {
  const owner = await createUser();
  await renderEntryDetail(owner, await createEntry(owner, { accountRef: '12345678' }));
  await press('Show Account number');

  await press('Edit');
  await press('Cancel');

  expect(await screen.findByText('••••5678')).toBeVisible();
});

test('a phone number is shown as typed and dialed with its extension', async () => {
  const owner = await createUser();
  const entry = await createEntry(owner, { phone: '(555) 010-4477 ext. 12' });
  const { adapters } = await renderEntryDetail(owner, entry);

  await press('Call Checking');

  expect(screen.getByText('(555) 010-4477 ext. 12')).toBeVisible();
  expect(adapters.linking.openUrl).toHaveBeenCalledWith('tel:5550104477,12');
});

test('markup in a title is shown as typed', async () => {
  const owner = await createUser();

  await renderEntryDetail(owner, await createEntry(owner, { title: '<b>Pat</b>' }));
  await press('Delete');

  expect(screen.getByText('Delete “<b>Pat</b>”?')).toBeVisible();
});

test('a confirmed deletion removes the entry', async () => {
  const owner = await createUser();
  await renderEntryDetail(owner, await createEntry(owner));

  await press('Delete');
  await press('Delete');

  await screen.findByText('Deleted');
  expect(await owner.api.get(`/vaults/${owner.vaultId}/entries`)).toEqual([]);
});

test('opening a section and a record sends no request', async () => {
  const owner = await createUser();
  await createEntry(owner);
  const { adapters, runtime } = await renderApp({ user: owner });
  await screen.findByText('14% complete');
  await waitFor(() => expect(runtime.queryClient.isFetching()).toBe(0));
  const requestCount = adapters.httpAdapter.requests.length;

  await press(/^Financial/);
  await press(/^Checking/);

  await screen.findByRole('heading', { name: 'Checking' });
  expect(adapters.httpAdapter.requests).toHaveLength(requestCount);
});

test('a list holds all of 2,000 entries and mounts at most 30 rows at first', async () => {
  const owner = await createUser();
  const { runtime } = await renderApp({ user: owner });
  const entries = Array.from({ length: 2000 }, () => buildEntry({ vaultId: owner.vaultId }));
  await setCachedEntries(runtime, owner.vaultId, entries);

  await press('Financial, 2,000 items');

  expect((await screen.findAllByText('Checking')).length).toBeLessThanOrEqual(30);
  expect(screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(2000);
});

test('a damaged entry is explained and cannot be edited', async () => {
  const owner = await createUser();
  const entry = await createEntry(owner);
  const { runtime } = await renderEntryDetail(owner, entry);

  await setCachedEntries(runtime, owner.vaultId, [{ ...entry, title: '', isDamaged: true }]);

  expect(await screen.findByText(/Delete this record and enter it again/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});

test('search finds an entry offline', async () => {
  const owner = await createUser();
  await createEntry(owner, { institution: 'Crédit Agricole' });
  const { adapters } = await renderApp({ user: owner });
  await press('Search');
  await setConnected(adapters, false);

  await fillField('Search this vault', 'credit');
  await press(/^Checking/);

  expect(await screen.findByRole('heading', { name: 'Checking' })).toBeVisible();
});

test('the call order is saved', async () => {
  const owner = await createUser();
  for (const name of ['Ruth', 'Lena']) {
    await createContact(owner, { section: 'if_something_happens', kind: 'call_list', name });
  }
  await renderApp({ user: owner, location: `/vault/${owner.vaultId}/call-order` });

  await press('Move Lena up');
  await press('Save');

  await screen.findByText('Saved');
  const contacts = await owner.api.get(`/vaults/${owner.vaultId}/contacts`);
  expect(getCallList(contacts).map(({ name }) => name)).toEqual(['Lena', 'Ruth']);
});

test('"Still correct" removes a year-old record from Next steps', async () => {
  const owner = await createUser();
  await createEntry(owner);
  // A session ends after a year without use, so the owner makes a request halfway.
  for (const dayCount of [200, 200]) {
    await devApi.post('/dev/time-shift', { userId: owner.id, minutes: dayCount * 24 * 60 });
    await owner.api.get('/vaults');
  }
  await renderApp({ user: owner });

  await press('Still correct: Checking');

  await waitFor(() => expect(screen.queryByText(/^Last checked/)).toBeNull());
});

test('Home opens the emergency summary of a shared vault in one tap', async () => {
  const owner = await createUser();
  await createContact(owner, { section: 'if_something_happens', kind: 'call_list', name: 'Ruth' });
  await renderApp({ user: await createGrantee(owner) });

  await press(/Start here/);

  expect(await screen.findByText('Ruth')).toBeVisible();
});
