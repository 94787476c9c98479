import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { finished } from 'node:stream/promises';
import { parentPort, workerData } from 'node:worker_threads';
import { MAX_FILE_BYTES } from '../../src/modules/files/multipart-upload.js';
import { createPdfBytes } from '../../test/support/sample-files.js';
import { encodeDocumentUpload } from '../../test/support/uploads.js';

// Runs on its own thread, so that sending files does not delay the client that measures latency.

const TRANSFER_COUNT = 10;

const { baseUrl, token, vaultId, storageKey } = workerData;
const authorization = `Bearer ${token}`;
// The repeated id makes each upload a retry, which is encrypted and written, and then discarded.
const upload = await encodeDocumentUpload(vaultId, { content: createPdfBytes(MAX_FILE_BYTES) });

async function transferFile(isUpload) {
  const request = isUpload
    ? http.request(`${baseUrl}/documents`, {
        method: 'POST',
        headers: { ...upload.headers, authorization },
      })
    : http.request(`${baseUrl}/files/${storageKey}`, { headers: { authorization } });
  const [response] = await once(request.end(isUpload ? upload.payload : undefined), 'response');
  assert.ok(response.statusCode < 300, `Transfer failed with status ${response.statusCode}`);
  await finished(response.resume());
}

let isStopped = false;
parentPort.once('message', () => (isStopped = true));
parentPort.postMessage('started');
await Promise.all(
  Array.from({ length: TRANSFER_COUNT }, async (_, index) => {
    while (!isStopped) await transferFile(index % 2 === 0);
  }),
);
