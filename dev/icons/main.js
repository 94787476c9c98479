// Draws the app icon, the Android adaptive icon layers and the splash image into assets/.
import path from 'node:path';
import { launchBrowser } from '../../test/browser/support/launch-browser.js';

const OUTPUT_DIRECTORY = 'assets';

// All shapes use a 1024 by 1024 view box.
const SHIELD_PATH =
  'M512 196c-78 52-158 80-232 90q-22 3-22 26v170c0 168 96 284 240 354q14 7 28 0' +
  'c144-70 240-186 240-354V312q0-23-22-26c-74-10-154-38-232-90z';
const HEART_PATH =
  'M512 668c-84-56-146-114-146-188c0-48 36-82 80-82c28 0 52 14 66 38' +
  'c14-24 38-38 66-38c44 0 80 34 80 82c0 74-62 132-146 188z';
const BACKGROUND = `
  <linearGradient id="gradient" x2="0" y2="1">
    <stop stop-color="#874669"/><stop offset="1" stop-color="#4A2A3D"/>
  </linearGradient>
  <rect width="1024" height="1024" fill="url(#gradient)"/>`;
const EMBLEM = `<path d="${SHIELD_PATH}" fill="#FFFFFF"/><path d="${HEART_PATH}" fill="#874669"/>`;
const MONOCHROME_EMBLEM = `<path d="${SHIELD_PATH}${HEART_PATH}" fill-rule="evenodd"/>`;

// Android guarantees only the central 61% of an adaptive icon layer to be visible.
const ADAPTIVE_ICON_SCALE = 0.72;

function scaleShape(shape, factor) {
  return `<g transform="translate(512 512) scale(${factor}) translate(-512 -512)">${shape}</g>`;
}

const IMAGES = [
  { name: 'icon', size: 1024, shape: BACKGROUND + EMBLEM },
  { name: 'adaptive-icon-background', size: 432, shape: BACKGROUND },
  { name: 'adaptive-icon-foreground', size: 432, shape: scaleShape(EMBLEM, ADAPTIVE_ICON_SCALE) },
  {
    name: 'adaptive-icon-monochrome',
    size: 432,
    shape: scaleShape(MONOCHROME_EMBLEM, ADAPTIVE_ICON_SCALE),
  },
  {
    name: 'splash-icon',
    size: 640,
    shape: `<circle cx="512" cy="512" r="512" fill="#874669"/>${scaleShape(EMBLEM, 0.9)}`,
  },
];

async function drawImages() {
  const browser = await launchBrowser();
  const page = await browser.newPage();
  for (const { name, size, shape } of IMAGES) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
      `<body style="margin:0"><svg viewBox="0 0 1024 1024" display="block">${shape}</svg></body>`,
    );
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
}

await drawImages();
