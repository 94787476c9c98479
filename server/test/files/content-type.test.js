import assert from 'node:assert/strict';
import { Readable } from 'node:stream';
import { test } from 'node:test';

import {
  detectDocumentType,
  detectRecordingType,
  isAudioOnly,
} from '../../src/modules/files/content-type.js';
import {
  createImageBytes,
  createMp4Bytes,
  createPdfBytes,
  createZipBytes,
} from '../support/sample-files.js';

const createByteStream = (content) => Readable.from(content, { objectMode: false });

for (const format of ['jpeg', 'png', 'gif', 'webp', 'avif', 'tiff']) {
  test(`detects a ${format} image`, async () => {
    assert.equal(await detectDocumentType(await createImageBytes(format)), `image/${format}`);
  });
}

test('detects a PDF whose signature starts at offset 1,024', async () => {
  const content = Buffer.concat([Buffer.alloc(1024, '\n'), createPdfBytes()]);

  assert.equal(await detectDocumentType(content), 'application/pdf');
});

test('detects a TIFF whose directory lies beyond the header', async () => {
  const header = Buffer.concat([Buffer.from('49492a0000001000', 'hex'), Buffer.alloc(5000)]);

  assert.equal(await detectDocumentType(header), 'image/tiff');
});

const unsupportedDocuments = {
  'an archive that contains a PDF': Buffer.concat([createZipBytes(), createPdfBytes()]),
  'text that starts with "BM"': Buffer.from('BMW service history, 2019 to 2026'),
  'an SVG image': Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"></svg>'),
  'a recording': createMp4Bytes(),
};

for (const [description, content] of Object.entries(unsupportedDocuments)) {
  test(`finds no document type for ${description}`, async () => {
    assert.equal(await detectDocumentType(content), null);
  });
}

test('reports an MP4 container as audio/mp4', async () => {
  assert.equal(await detectRecordingType(createMp4Bytes()), 'audio/mp4');
});

test('accepts an MP4 with only a sound track as audio', async () => {
  assert.equal(await isAudioOnly(createByteStream(createMp4Bytes(['soun'])), 'audio/mp4'), true);
});

test('rejects an MP4 with a video track as audio', async () => {
  const source = createByteStream(createMp4Bytes(['soun', 'vide']));

  assert.equal(await isAudioOnly(source, 'audio/mp4'), false);
});
