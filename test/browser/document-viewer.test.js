import assert from 'node:assert/strict';
import { Buffer } from 'node:buffer';
import { after, afterEach, test } from 'node:test';
import { createUser } from '../support/api.js';
import {
  createDocument,
  createPdfBytes,
  getDocumentsPath,
  MEGABYTE,
} from '../support/documents.js';
import { chooseFile, getPageInkRatio } from './support/document-controls.js';
import {
  fillField,
  launchBrowser,
  openApp,
  press,
  waitForIdle,
  waitForText,
} from './support/index.js';
import {
  createBlackAndWhiteScanPdf,
  createPagePhoto,
  createTextPdf,
} from './support/pdf-fixtures.js';

const browser = await launchBrowser();
afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));
after(() => browser.close());

async function openViewer(bytes, onRequest = () => {}) {
  const user = await createUser();
  await createDocument(user, { bytes, category: 'other', fileName: 'Deed' });
  const page = await openApp(browser, { user, path: getDocumentsPath(user) });
  page.context().on('request', onRequest);
  await press(page, 'Deed');
  return page;
}

test('draws the last page of a long PDF, and holds canvases only near it', async () => {
  const page = await openViewer(await createTextPdf({ pageCount: 200 }));
  await waitForText(page, 'Page 1 of 200');

  assert.ok((await getPageInkRatio(page, 200)) > 0);

  await waitForText(page, 'Page 200 of 200');
  assert.ok((await page.locator('canvas').count()) <= 4);
});

test('draws a PDF of the size limit', async () => {
  const page = await openViewer(createPdfBytes(25 * MEGABYTE));

  assert.ok((await getPageInkRatio(page, 1)) > 0);
});

test('draws a black-and-white scan', async () => {
  const page = await openViewer(await createBlackAndWhiteScanPdf());

  const inkRatio = await getPageInkRatio(page, 1);

  assert.ok(Math.abs(inkRatio - 0.5) < 0.05, `inkRatio is ${inkRatio}`);
});

test('draws text in a WebView without the built-ins of iOS 17.4', async () => {
  const user = await createUser();
  await createDocument(user, { bytes: await createTextPdf(), category: 'other', fileName: 'Deed' });
  const page = await openApp(browser, { user, path: getDocumentsPath(user) });
  await page.evaluate(() => {
    delete Promise.withResolvers;
    delete ArrayBuffer.prototype.transferToFixedLength;
  });

  await press(page, 'Deed');

  assert.ok((await getPageInkRatio(page, 1)) > 0);
});

test('asks again after a wrong password, and opens with the right one', async () => {
  const page = await openViewer(await createTextPdf({ password: 'alder lane' }));
  await fillField(page, 'PDF password', 'elder lane');
  await press(page, 'Open');
  await waitForText(page, 'That password didn’t open it');

  await fillField(page, 'PDF password', 'alder lane');
  await press(page, 'Open');

  assert.ok((await getPageInkRatio(page, 1)) > 0);
});

test('sends no request outside the app, even when a link is tapped', async () => {
  const origins = new Set();
  const page = await openViewer(await createTextPdf(), (request) =>
    origins.add(new URL(request.url()).origin),
  );

  await page.locator('canvas').tap();
  await waitForIdle(page);

  assert.deepEqual(origins, new Set([process.env.TEST_API_URL, process.env.TEST_PREVIEW_URL]));
});

test('redraws the page at the larger size after zooming in', async () => {
  const page = await openViewer(await createTextPdf());
  const initialWidth = await page.locator('canvas').evaluate(({ width }) => width);

  await press(page, 'Make larger');

  await page.waitForFunction(
    (width) => document.querySelector('canvas').width > width * 1.4,
    initialWidth,
  );
});

test('zooms around the fingers of a pinch', async () => {
  const page = await openViewer(await createTextPdf());
  const { width } = await page.locator('canvas').boundingBox();
  const cdpSession = await page.context().newCDPSession(page);
  const touchAt = (type, positions) =>
    cdpSession.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: positions.map((x, id) => ({ x, y: 400, id })),
    });

  await touchAt('touchStart', [150, 250]);
  await touchAt('touchMove', [100, 300]);
  await touchAt('touchEnd', []);

  await page.waitForFunction(
    (minWidth) => document.querySelector('canvas').width > minWidth,
    width * 1.9,
  );
  assert.equal(
    await page
      .getByRole('document')
      .last()
      .evaluate(({ scrollLeft }) => scrollLeft),
    200,
  );
});

test("exposes a page's text to screen readers", async () => {
  const page = await openViewer(await createTextPdf());

  await page.locator('canvas', { hasText: 'Article 1' }).waitFor();
});

test('reports a damaged PDF', async () => {
  const page = await openViewer(Buffer.from('%PDF-1.7\nThe rest of this file is missing.'));

  await waitForText(page, 'This file can’t be shown');
});

test('shows a rotated photo upright', async () => {
  const page = await openViewer(await createPagePhoto());
  await waitForText(page, '100%');

  const { width, height } = await page.getByAltText('Deed').boundingBox();

  assert.equal((width / height).toFixed(2), '0.75');
});

test('turns rotated camera photos into upright PDF pages', async () => {
  const user = await createUser();
  const page = await openApp(browser, {
    user,
    path: getDocumentsPath(user, 'scan'),
    permissions: ['camera'],
  });
  const photo = { name: 'photo.jpg', buffer: await createPagePhoto() };
  await chooseFile(page, 'Take a photo', photo);
  await chooseFile(page, 'Add a page', photo);

  await waitForText(page, 'Page 2 of 2');
  await press(page, 'Continue');
  await press(page, 'Look at it first');

  assert.ok((await getPageInkRatio(page, 2)) > 0);
  const { width, height } = await page.locator('canvas').last().boundingBox();
  assert.equal((width / height).toFixed(2), '0.75');
});
