import { act, screen, waitFor } from '@testing-library/react-native';
import { createGrantee, createUser, devApi, PASSWORD } from '../support/api';
import {
  createDocument,
  createPdfBytes,
  getDocumentsPath,
  listDocuments,
} from '../support/documents';
import { fillField, navigate, press, renderApp, setConnected } from '../support/render-app';
import { enqueueDocument } from './start-runtime';

const PDF_CONTENT = `PDF of ${createPdfBytes().length} bytes`;
const DEED = { category: 'other', fileName: 'Deed.pdf', originalLocation: 'Safe in the study' };

async function openAsOwner(fields, getScreen = ({ id }) => id) {
  const owner = await createUser();
  const document = await createDocument(owner, fields);
  const app = await renderApp({
    user: owner,
    location: getDocumentsPath(owner, getScreen(document)),
  });
  return { owner, document, ...app, files: app.adapters.files };
}

async function openAsGrantee(fields, share) {
  const owner = await createUser();
  const [, grantee] = await Promise.all([
    createDocument(owner, fields),
    createGrantee(owner, share),
  ]);
  const app = await renderApp({ user: grantee, location: getDocumentsPath(owner) });
  return { owner, ...app, files: app.adapters.files };
}

test("opens a parent's health care directive offline after a restart", async () => {
  const app = await openAsGrantee({ category: 'health_care_directive', fileName: 'Directive.pdf' });
  await screen.findByText('Saved on this phone');
  await app.terminate();
  app.adapters.network.setConnected(false);

  await renderApp({ adapters: app.adapters, location: getDocumentsPath(app.owner) });
  await press(/^Directive\.pdf/);

  expect(await screen.findByText(PDF_CONTENT)).toBeOnTheScreen();
});

test('names the paper original while offline, and opens the file when the connection returns', async () => {
  const app = await openAsGrantee(DEED);
  await screen.findByText('Deed.pdf');
  await setConnected(app.adapters, false);
  await press(/^Deed\.pdf/);
  await screen.findByText('Not on this phone');
  expect(screen.getByText('Safe in the study')).toBeOnTheScreen();

  await setConnected(app.adapters, true);

  expect(await screen.findByText(PDF_CONTENT)).toBeOnTheScreen();
});

test('keeps another document on the phone on request', async () => {
  const app = await openAsOwner(DEED);
  await press('Keep on this phone', 'switch');
  await screen.findByText('It opens without a connection.');
  await setConnected(app.adapters, false);

  await press('Open');

  expect(await screen.findByText(PDF_CONTENT)).toBeOnTheScreen();
});

test('deletes the decrypted copy when the viewer closes', async () => {
  const { files } = await openAsGrantee(DEED);
  await press(/^Deed\.pdf/);
  await screen.findByText(PDF_CONTENT);

  await press('Back');

  await waitFor(() => expect(files.temporaryFiles.size).toBe(0));
});

test('says so when the server finds the stored file damaged', async () => {
  const { owner } = await openAsOwner(DEED);
  const fault = { method: 'GET', route: '/files/:storageKey', status: 422, code: 'file_damaged' };
  await devApi.post('/dev/faults', { ...fault, token: owner.token });

  await press('Open');

  expect(await screen.findByText('This file is damaged and can’t be opened.')).toBeOnTheScreen();
});

test('lets a person limited to Documents save a copy', async () => {
  const { files } = await openAsGrantee(DEED, { level: 'limited', sections: ['documents'] });
  await press(/^Deed\.pdf/);

  await press('Save a copy');

  await screen.findByText('Saved as “Deed.pdf”');
  expect(files.savedFiles.get('Deed.pdf').equals(createPdfBytes())).toBe(true);
});

test.each([
  ['view', []],
  ['full', ['Upload', 'Edit']],
])('shows a person with %s access only the controls %j', async (level, expectedNames) => {
  await openAsGrantee(DEED, { level });
  const getShownNames = () =>
    ['Upload', 'Edit', 'Delete'].filter((name) => screen.queryByRole('button', { name }));
  await screen.findByText('Deed.pdf');
  const listNames = getShownNames();

  await press(/^Deed\.pdf/);
  await press('Details');
  await screen.findByText('Added');

  expect([...listNames, ...getShownNames()]).toEqual(expectedNames);
});

test('saves a new name and the date signed', async () => {
  const { owner } = await openAsOwner(DEED);
  await press('Edit');
  await fillField('Name', 'House deed');
  await press(/^Date signed/);
  await fillField('Date picker', '1988-06-01');

  await press('Save');

  await screen.findByRole('heading', { name: 'House deed' });
  expect(await listDocuments(owner)).toMatchObject([
    { ...DEED, fileName: 'House deed', signedOn: '1988-06-01' },
  ]);
});

test('shows the newer version after a conflict, and keeps the typed text', async () => {
  const { owner, document } = await openAsOwner(DEED);
  await press('Edit');
  await fillField('Name', 'House deed');
  await owner.api.put(`/documents/${document.id}`, { ...document, fileName: 'Cabin deed' });
  await press('Save');
  await screen.findByText('Cabin deed');

  await press(/^Save/);

  expect(await screen.findByRole('heading', { name: 'House deed' })).toBeOnTheScreen();
});

test('deletes a document after confirmation', async () => {
  const { owner } = await openAsOwner(DEED);
  await press('Delete');
  await screen.findByText('Delete “Deed.pdf”?');

  await press('Delete');

  await screen.findByText('No documents yet');
  expect(await listDocuments(owner)).toEqual([]);
});

test('warns about a queued upload at sign-out, and leaves the next account nothing', async () => {
  const { owner, files, runtime, adapters } = await openAsOwner({}, ({ id }) => `viewer?id=${id}`);
  await screen.findByText(PDF_CONTENT);
  await setConnected(adapters, false);
  await act(() => enqueueDocument({ ...runtime, files }));
  await navigate('/settings');
  await press('Sign out');
  await screen.findByText(/upload/);
  await press(/^Sign out/);

  const nextUser = await createUser('Ruth');
  await setConnected(adapters, true);
  await fillField('Email', nextUser.email);
  await fillField('Password', PASSWORD);
  await press('Sign in');
  await press(/^Documents/);

  await screen.findByText('No documents yet');
  expect(files.temporaryFiles.size + files.persistentFiles.size).toBe(0);
  expect([...adapters.keyValueStorage.items.keys()].join()).not.toContain(owner.vaultId);
  expect(await listDocuments(owner)).toHaveLength(1);
});
