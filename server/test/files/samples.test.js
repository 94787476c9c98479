import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { startTestServer } from '../support/test-server.js';
import { uploadDocument, uploadRecording } from '../support/uploads.js';

// SAMPLE_DIRECTORY holds real files and a manifest.json:
// [{file, sha256, expectedAccepted, expectedMimeType}], with `file` relative to the directory.
const { SAMPLE_DIRECTORY } = process.env;

const readSample = (file) => readFile(path.join(SAMPLE_DIRECTORY, file));

async function checkAcceptedSample(owner, { file, sha256, expectedMimeType }) {
  const upload = expectedMimeType.startsWith('audio/') ? uploadRecording : uploadDocument;
  const record = (await upload(owner, { content: await readSample(file) })).json();
  assert.equal(record.mimeType, expectedMimeType);

  const download = await owner.get(`/files/${record.storageKey}`);
  assert.equal(createHash('sha256').update(download.rawPayload).digest('hex'), sha256);

  if (!record.previewMimeType) return;
  const preview = await owner.get(`/files/${record.storageKey}?variant=preview`);
  assert.equal(preview.headers['content-type'], record.previewMimeType);
}

async function checkRefusedSample(owner, { file }) {
  for (const upload of [uploadDocument, uploadRecording]) {
    const response = await upload(owner, { content: await readSample(file) });
    assert.equal(response.json().code, 'file_type_unsupported');
  }
}

if (SAMPLE_DIRECTORY) {
  const server = await startTestServer();
  for (const sample of JSON.parse(await readSample('manifest.json'))) {
    const checkSample = sample.expectedAccepted ? checkAcceptedSample : checkRefusedSample;
    test(`${sample.expectedAccepted ? 'stores' : 'refuses'} ${sample.file}`, async () =>
      checkSample(await server.createUser(), sample));
  }
} else {
  test.skip('SAMPLE_DIRECTORY is not set');
}
