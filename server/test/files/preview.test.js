import assert from 'node:assert/strict';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';

import sharp from 'sharp';

import { createPreviewStream } from '../../src/modules/files/preview.js';
import { createRedBmpBytes, createTiffBytes } from '../support/sample-files.js';

async function getDominantChannel(jpeg) {
  const { channels } = await sharp(jpeg).stats();
  const means = channels.map((channel) => channel.mean);
  return ['red', 'green', 'blue'][means.indexOf(Math.max(...means))];
}

function extractJpegImages(pdf) {
  const matches = pdf.toString('latin1').matchAll(/stream\n(\xff\xd8.*?)\nendstream/gs);
  return [...matches].map((match) => Buffer.from(match[1], 'latin1'));
}

test('converts every page of a TIFF, in order', async () => {
  const pageColors = ['red', 'green', 'blue'];

  const pdf = await buffer(
    await createPreviewStream(await createTiffBytes(pageColors), 'image/tiff'),
  );

  assert.deepEqual(await Promise.all(extractJpegImages(pdf).map(getDominantChannel)), pageColors);
});

test('converts a BMP to a JPEG of the same color', async () => {
  const jpeg = await buffer(await createPreviewStream(createRedBmpBytes(), 'image/bmp'));

  const { dominant } = await sharp(jpeg).stats();
  assert.deepEqual(dominant, { r: 248, g: 8, b: 8 });
});

test('rejects a BMP whose header declares too many pixels', async () => {
  const content = createRedBmpBytes();
  content.writeUInt32LE(30_000, 18);
  content.writeUInt32LE(30_000, 22);

  await assert.rejects(createPreviewStream(content, 'image/bmp'), /pixelCount/);
});
