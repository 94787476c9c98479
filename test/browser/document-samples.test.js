// Runs on the files that manifest.json in SAMPLE_DIRECTORY lists. Without the variable it is empty.
import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { createUser } from '../support/api.js';
import { downloadDocument, getDocumentsPath, listDocuments } from '../support/documents.js';
import { chooseFile, getImageInkRatio, getPageInkRatio } from './support/document-controls.js';
import { fillField, launchBrowser, openApp, press, waitForText } from './support/index.js';

const SAMPLE_DIRECTORY = process.env.SAMPLE_DIRECTORY;
// Both phone platforms decode HEIC, but Chromium does not.
const UNDECODABLE_TYPE = 'image/heic';

function readSamples() {
  const manifest = JSON.parse(fs.readFileSync(path.join(SAMPLE_DIRECTORY, 'manifest.json')));
  return manifest
    .filter(({ expectedMimeType }) => !expectedMimeType?.startsWith('audio/'))
    .map((sample) => ({
      ...sample,
      name: path.basename(sample.file),
      buffer: fs.readFileSync(path.join(SAMPLE_DIRECTORY, sample.file)),
    }));
}

async function pickSample(page, { name, buffer }) {
  await press(page, 'Upload');
  await chooseFile(page, 'In my files', { name, buffer });
}

async function assertPagesHaveInk(page, { password, pageCount: expectedPageCount }) {
  if (password) {
    await fillField(page, 'PDF password', password);
    await press(page, 'Open');
  }
  await waitForText(page, `Page 1 of ${expectedPageCount ?? ''}`);
  const pageCount = await page.getByRole('document').locator('section').count();
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
    const inkRatio = await getPageInkRatio(page, pageNumber);
    assert.ok(inkRatio > 0 && inkRatio < 1, `Page ${pageNumber} has inkRatio ${inkRatio}`);
  }
}

describe('sample documents', { skip: !SAMPLE_DIRECTORY }, () => {
  const samples = readSamples();
  let browser;
  let user;
  let page;

  before(async () => {
    [browser, user] = await Promise.all([launchBrowser(), createUser()]);
    page = await openApp(browser, { user, path: getDocumentsPath(user) });
  });
  after(() => browser.close());

  for (const sample of samples.filter(({ expectedAccepted }) => expectedAccepted)) {
    test(`uploads and opens ${sample.file}`, async () => {
      await pickSample(page, sample);
      await press(page, 'Other', 'radio');
      await press(page, 'Upload');
      await press(page, new RegExp(`^${sample.name} Other`));

      const document = (await listDocuments(user)).find(({ fileName }) => fileName === sample.name);
      const bytes = await downloadDocument(user, document);
      assert.equal(createHash('sha256').update(bytes).digest('hex'), sample.sha256);
      if ((document.previewMimeType ?? document.mimeType) === 'application/pdf') {
        await assertPagesHaveInk(page, sample);
      } else if (document.mimeType !== UNDECODABLE_TYPE) {
        await waitForText(page, '100%');
        assert.ok((await getImageInkRatio(page, sample.name)) > 0);
      }
      await press(page, 'Back');
    });
  }

  for (const sample of samples.filter(({ expectedAccepted }) => !expectedAccepted)) {
    test(`refuses ${sample.file}`, async () => {
      await pickSample(page, sample);

      await waitForText(page, 'isn’t a PDF or an image');
      await press(page, 'OK');
    });
  }
});
