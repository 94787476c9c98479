import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import http from 'node:http';
import { MAX_FILE_BYTES } from '../src/modules/files/multipart-upload.js';
import { createDeployment } from '../test/support/deployment.js';
import { connectUser } from '../test/support/http-client.js';
import { createPdfBytes } from '../test/support/sample-files.js';
import { createDocument } from '../test/support/uploads.js';

const MEGABYTE = 1024 ** 2;
const MAX_ADDED_MEGABYTES = 150;
const TRANSFER_COUNT = 10;
const GIGABYTE_FILE_COUNT = 41;

const deployment = await createDeployment({ useS3: Boolean(process.env.S3_ENDPOINT) });
const owner = await deployment.signUp(await deployment.startServer());
const content = createPdfBytes(MAX_FILE_BYTES);

async function readMegabytes(pid, field) {
  const status = await readFile(`/proc/${pid}/status`, 'utf8');
  return Number(status.match(new RegExp(`${field}:\\s+(\\d+) kB`))[1]) / 1024;
}

/** Peak resident memory of a new process during `runLoad`, minus its resident memory before. */
async function measureAddedMegabytes(runLoad) {
  await deployment.stopServers();
  const server = await deployment.startServer();
  const client = connectUser(owner, server);
  await client.get(`/vaults/${owner.vaultId}/documents`);
  const baseline = await readMegabytes(server.pid, 'VmRSS');
  await runLoad(client, server);
  return Math.round((await readMegabytes(server.pid, 'VmHWM')) - baseline);
}

function uploadConcurrently(client) {
  return Promise.all(
    Array.from({ length: TRANSFER_COUNT }, () => createDocument(client, { content })),
  );
}

async function fillVault(client) {
  for (let count = TRANSFER_COUNT; count < GIGABYTE_FILE_COUNT; count += 1) {
    await createDocument(client, { content });
  }
}

async function downloadExport(client, server) {
  const url = `${server.baseUrl}/vaults/${client.vaultId}/export?format=zip`;
  const headers = { authorization: `Bearer ${client.token}` };
  const [response] = await once(http.get(url, { headers }), 'response');
  const sizeBytes = await response.reduce((sum, chunk) => sum + chunk.length, 0);
  assert.ok(sizeBytes > 1024 * MEGABYTE, `The export has only ${sizeBytes} bytes`);
}

try {
  const uploadMegabytes = await measureAddedMegabytes(uploadConcurrently);
  await fillVault(connectUser(owner, await deployment.startServer()));
  const exportMegabytes = await measureAddedMegabytes(downloadExport);
  console.table({
    'ten 25 MB uploads': { addedMegabytes: uploadMegabytes },
    '1 GB export': { addedMegabytes: exportMegabytes },
  });
  assert.ok(Math.max(uploadMegabytes, exportMegabytes) < MAX_ADDED_MEGABYTES);
} finally {
  await deployment.remove();
}
