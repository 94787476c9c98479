import { Buffer } from 'node:buffer';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakeAdapters } from '../fakes';
import { createUser } from '../support/api';
import {
  createPdfBytes,
  downloadDocument,
  getDocumentsPath,
  listDocuments,
  MEGABYTE,
} from '../support/documents';
import { fillField, press, renderApp, setConnected } from '../support/render-app';

const WILL = { name: 'Last will.pdf', bytes: createPdfBytes() };
const HEIC_BYTES = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'.padEnd(64, '\0'), 'latin1');
// A start-of-image marker and the frame header of a 1 by 1 pixel image.
const JPEG_BYTES = Buffer.from('ffd8ffc0000b080001000101011100ffd9', 'hex');

async function openDocuments(adapters) {
  const user = await createUser();
  const app = await renderApp({ user, adapters, location: getDocumentsPath(user) });
  return { user, ...app, ...app.adapters };
}

async function chooseSource(source) {
  await press('Upload a document');
  await press(source);
}

async function pickFile({ pickers }, file) {
  pickers.queueFile(file);
  await chooseSource('In my files');
}

async function submitForm() {
  await screen.findByRole('heading', { name: 'New document' });
  await press('Upload');
}

test('acceptance check 3: a 2 MB will goes from uploading to stored, and opens after a restart', async () => {
  const app = await openDocuments();
  const resumeUpload = app.files.pauseNextUpload();
  await pickFile(app, { name: 'scan.pdf', bytes: createPdfBytes(2 * MEGABYTE) });
  await press('Will', 'radio');
  await submitForm();
  expect(await screen.findByText('Uploading · 1 MB of 2 MB')).toBeOnTheScreen();

  resumeUpload();
  expect(await screen.findByText('Will · 2 MB')).toBeOnTheScreen();

  await app.terminate();
  await renderApp({ adapters: app.adapters, location: getDocumentsPath(app.user) });
  await press(/^scan\.pdf/);
  expect(await screen.findByText(`PDF of ${2 * MEGABYTE} bytes`)).toBeOnTheScreen();
});

test('acceptance check 4: a 30 MB file is refused with a size message, and nothing is stored', async () => {
  const app = await openDocuments();

  await pickFile(app, { name: 'scan.pdf', bytes: createPdfBytes(30 * MEGABYTE) });

  expect(await screen.findByText(/larger than 25 MB/)).toBeOnTheScreen();
  expect(await listDocuments(app.user)).toEqual([]);
  expect(app.files.temporaryFiles.size + app.files.persistentFiles.size).toBe(0);
});

test.each([
  ['a Word file named .pdf', 'PK\x03\x04word/document.xml', /isn’t a PDF or an image/],
  ['an empty file', '', /This file is empty/],
])('refuses %s with the cause', async (_, bytes, expectedMessage) => {
  await pickFile(await openDocuments(), { name: 'will.pdf', bytes });

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('gives a HEIC photo named .jpg to the image viewer as HEIC', async () => {
  const app = await openDocuments();
  await pickFile(app, { name: 'Passport.jpg', bytes: HEIC_BYTES });
  await press('Other', 'radio');
  await submitForm();
  await screen.findByText(/^Other · /);

  await press(/^Passport\.jpg/);

  expect(await screen.findByLabelText('Passport.jpg')).toBeOnTheScreen();
  expect([...app.files.temporaryFiles.keys()]).toEqual([expect.stringMatching(/\.heic$/)]);
});

test('waits for a connection, and uploads when it returns', async () => {
  const app = await openDocuments();
  await pickFile(app, WILL);
  await setConnected(app.adapters, false);
  await submitForm();
  expect(await screen.findByText('Waiting for connection')).toBeOnTheScreen();

  await setConnected(app.adapters, true);

  expect(await screen.findByText('“Last will.pdf” is now in the vault')).toBeOnTheScreen();
});

test('offers Retry for a failed upload', async () => {
  const app = await openDocuments();
  app.files.failNextUpload('halfway');
  await pickFile(app, WILL);
  await submitForm();
  await screen.findByText('The upload didn’t finish');

  await press('Retry Last will.pdf');

  expect(await screen.findByText(/^Will · /)).toBeOnTheScreen();
});

test('leaves nothing of a cancelled upload', async () => {
  const app = await openDocuments();
  app.files.pauseNextUpload();
  await pickFile(app, WILL);
  await submitForm();

  await press('Cancel the upload of Last will.pdf');
  await press('Cancel upload');

  await screen.findByText('No documents yet');
  await waitFor(() =>
    expect(app.files.temporaryFiles.size + app.files.persistentFiles.size).toBe(0),
  );
  expect(await listDocuments(app.user)).toEqual([]);
});

test('keeps a picked file while the app is locked', async () => {
  const adapters = createFakeAdapters();
  adapters.biometrics.isEnrolled = true;
  const app = await openDocuments(adapters);
  await pickFile(app, WILL);
  await fillField('Name', 'My will');
  adapters.biometrics.shouldSucceed = false;
  await act(async () => adapters.appState.setState('background'));
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 6 * 60_000);
  await act(async () => adapters.appState.setState('active'));
  clock.mockRestore();

  adapters.biometrics.shouldSucceed = true;
  await press('Unlock');
  await submitForm();

  await screen.findByText(/^Will · /);
  expect(await listDocuments(app.user)).toMatchObject([{ fileName: 'My will' }]);
});

test('joins the reviewed camera pages into one PDF, named after its category', async () => {
  const app = await openDocuments();
  await chooseSource('On paper');
  for (const label of ['Take a photo', 'Add a page', 'Add a page']) {
    app.pickers.queueFile({ bytes: JPEG_BYTES });
    await press(label);
  }
  await press('Remove page 3');
  await press('Remove');
  await press('Continue');
  await press('Trust', 'radio');
  await submitForm();
  await screen.findByText(/^Trust · /);

  const [document] = await listDocuments(app.user);
  expect(document).toMatchObject({ fileName: 'Trust', mimeType: 'application/pdf' });
  expect((await downloadDocument(app.user, document)).toString()).toContain('/Count 2');
  expect(app.files.temporaryFiles.size).toBe(0);
});

test('restores photographed pages after the app is terminated', async () => {
  const app = await openDocuments();
  await chooseSource('On paper');
  app.pickers.queueFile({ bytes: JPEG_BYTES });
  await press('Take a photo');
  await screen.findByRole('button', { name: 'Continue', disabled: false });
  await app.terminate();

  await renderApp({ adapters: app.adapters, location: getDocumentsPath(app.user, 'scan') });

  expect(await screen.findByText('Page 1 of 1')).toBeOnTheScreen();
});

test('offers the system settings when the camera is denied', async () => {
  const app = await openDocuments();
  app.pickers.isCameraAllowed = false;
  await chooseSource('On paper');

  await press('Take a photo');
  await press('Open settings');

  expect(app.linking.openSettings).toHaveBeenCalled();
});
