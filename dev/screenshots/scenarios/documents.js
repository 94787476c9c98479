import { Buffer } from 'node:buffer';
import { chooseFile } from '../../../test/browser/support/document-controls.js';
import {
  fillField,
  goToPath,
  press,
  setOffline,
  waitForText,
} from '../../../test/browser/support/index.js';
import { createPagePhoto, createTextPdf } from '../../../test/browser/support/pdf-fixtures.js';
import { createGrantee, createUser, devApi } from '../../../test/support/api.js';
import {
  createDocument,
  createPdfBytes,
  getDocumentsPath,
  MEGABYTE,
} from '../../../test/support/documents.js';
import { DOCUMENTS } from '../../server/sample-family/documents.js';
import { renderPdf } from '../../server/sample-family/render-pdf.js';

const LONG_NAME =
  'Amended and restated deed for the lake cabin, with the survey and both easements.jpg';

async function createOwnerWithDocuments() {
  const owner = await createUser();
  for (const { title, articles, ...fields } of DOCUMENTS) {
    await createDocument(owner, { ...fields, bytes: renderPdf({ title, articles, ...fields }) });
  }
  return owner;
}

function addFault(user, method, route, fault) {
  return devApi.post('/dev/faults', { token: user.token, method, route, ...fault });
}

async function pickPdf(page, name, sizeBytes = 2.1 * MEGABYTE) {
  await press(page, 'Upload');
  await chooseFile(page, 'In my files', { name, buffer: createPdfBytes(Math.round(sizeBytes)) });
}

async function submitForm(page) {
  await waitForText(page, 'New document');
  await press(page, 'Upload');
}

export const scenarios = {
  async 'first upload'({ openApp, capture }) {
    const user = await createUser();
    const page = await openApp({ user, path: getDocumentsPath(user) });
    await capture(page, 'Documents, empty');
    await press(page, 'Upload');
    await capture(page, 'Upload source');
    await chooseFile(page, 'In my files', { name: 'Letter.pdf', buffer: Buffer.from('PK') });
    await waitForText(page, 'This file can’t be added');
    await capture(page, 'Refused file');
    await press(page, 'OK');
    await pickPdf(page, 'House deed.pdf');
    await submitForm(page);
    await capture(page, 'New document, error');
    await press(page, 'Other', 'radio');
    await addFault(user, 'POST', '/documents', { status: 422, code: 'limit_exceeded' });
    await submitForm(page);
    await waitForText(page, 'The upload didn’t finish');
    await devApi.delete('/dev/faults', { params: { token: user.token } });
    const cdpSession = await page.context().newCDPSession(page);
    await cdpSession.send('Network.enable');
    await cdpSession.send('Network.emulateNetworkConditions', {
      offline: false,
      latency: 0,
      downloadThroughput: -1,
      uploadThroughput: MEGABYTE / 4,
    });
    await pickPdf(page, 'Family trust.pdf', 12 * MEGABYTE);
    await submitForm(page);
    await pickPdf(page, 'Power of attorney.pdf');
    await submitForm(page);
    await waitForText(page, /Uploading · [\d.]+ MB/);
    await capture(page, 'Uploads');
    await setOffline(page, true);
    await capture(page, 'Uploads, offline');
    await press(page, 'Cancel the upload of House deed.pdf');
    await capture(page, 'Cancel upload');
    await press(page, 'Keep it');
    await pickPdf(page, 'Last will.pdf');
    await waitForText(page, 'New document');
    await capture(page, 'New document, offline');
  },

  async scan({ openApp, capture }) {
    const user = await createUser();
    const page = await openApp({
      user,
      path: getDocumentsPath(user, 'scan'),
      permissions: ['camera'],
    });
    const photo = { name: 'photo.jpg', buffer: await createPagePhoto() };
    await capture(page, 'Scan, empty');
    await chooseFile(page, 'Take a photo', photo);
    await chooseFile(page, 'Add a page', photo);
    await waitForText(page, 'Page 2 of 2');
    await capture(page, 'Scan, two pages');
    await page.context().clearPermissions();
    await page.context().grantPermissions([]);
    await press(page, 'Add a page');
    await waitForText(page, 'Allow the camera');
    await capture(page, 'Scan, camera denied');
    await press(page, 'Cancel');
    await press(page, 'Continue');
    await press(page, 'Look at it first');
    await page.locator('canvas').first().waitFor();
    await capture(page, 'Scan, preview');
  },

  async owner({ openApp, capture }) {
    const user = await createOwnerWithDocuments();
    await createGrantee(user, { level: 'full' });
    await createDocument(user, {
      category: 'other',
      fileName: LONG_NAME,
      bytes: await createPagePhoto(),
    });
    const page = await openApp({ user, path: getDocumentsPath(user) });
    await capture(page, 'Documents');
    await press(page, 'Last will 2024.pdf');
    await page.locator('canvas').first().waitFor();
    await capture(page, 'Viewer');
    await press(page, 'Make larger');
    await press(page, 'Make larger');
    await capture(page, 'Viewer, zoomed');
    await press(page, 'Details');
    await capture(page, 'Document');
    await press(page, 'Edit');
    await capture(page, 'Edit document');
    await goToPath(page, getDocumentsPath(user));
    await press(page, LONG_NAME);
    await waitForText(page, '100%');
    await capture(page, 'Viewer, photo');
    await press(page, 'Make larger');
    await press(page, 'Make larger');
    await capture(page, 'Viewer, photo zoomed');
    await press(page, 'Details');
    await capture(page, 'Document, long name');
    await press(page, 'Delete');
    await capture(page, 'Delete document');
  },

  async attorney({ openApp, capture }) {
    const owner = await createOwnerWithDocuments();
    const user = await createGrantee(owner, {
      label: 'Thomas',
      level: 'limited',
      sections: ['documents'],
    });
    const page = await openApp({ user, path: getDocumentsPath(owner) });
    await capture(page, 'Documents, read-only');
    await press(page, 'Power of attorney.pdf');
    await press(page, 'Details');
    await capture(page, 'Document, read-only');
    await setOffline(page, true);
    await goToPath(page, getDocumentsPath(owner));
    await capture(page, 'Documents, offline');
    await press(page, 'Family trust.pdf');
    await capture(page, 'Viewer, not on this phone');
  },

  async 'viewer problems'({ openApp, capture }) {
    const user = await createUser();
    const addDocument = (fileName, bytes) =>
      createDocument(user, { category: 'other', fileName, bytes });
    await addDocument('Tax return.pdf', await createTextPdf({ password: 'secret' }));
    await addDocument('Old scan.pdf', Buffer.from('%PDF-1.7\n'));
    const page = await openApp({ user, path: getDocumentsPath(user) });
    await press(page, 'Tax return.pdf');
    await fillField(page, 'PDF password', 'guess');
    await press(page, 'Open');
    await waitForText(page, 'That password didn’t open it');
    await capture(page, 'Viewer, wrong password');
    await press(page, 'Cancel');
    await press(page, 'Old scan.pdf');
    await waitForText(page, 'This file can’t be shown');
    await capture(page, 'Viewer, damaged file');
    await press(page, 'Back');
    await addFault(user, 'GET', '/files/:storageKey', { delayMs: 9000, status: 503 });
    await press(page, 'Old scan.pdf');
    await capture(page, 'Viewer, loading');
    await waitForText(page, 'This didn’t open');
    await capture(page, 'Viewer, error');
    await goToPath(page, getDocumentsPath(user, 'deleted'));
    await capture(page, 'Document, missing');
  },

  async 'list problems'({ openApp, capture }) {
    const user = await createUser();
    await addFault(user, 'GET', `/vaults/${user.vaultId}/documents`, {
      delayMs: 12_000,
      status: 503,
    });
    const page = await openApp({ user, path: getDocumentsPath(user) });
    await capture(page, 'Documents, loading');
    await waitForText(page, 'This didn’t load');
    await capture(page, 'Documents, error');
  },
};
