import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import autocannon from 'autocannon';
import { MAX_FILE_BYTES } from '../../src/modules/files/multipart-upload.js';
import { createDeployment } from '../../test/support/deployment.js';
import { createPdfBytes } from '../../test/support/sample-files.js';
import { createDocument } from '../../test/support/uploads.js';

const ENTRY_COUNT = 12;
const ROUND_COUNT = 3;
const ROUND_SECONDS = 4;
const CONNECTION_COUNTS = [1, 10];

const deployment = await createDeployment();
const { baseUrl } = await deployment.startServer();
const owner = await deployment.signUp({ baseUrl });
const { token, vaultId } = owner;
const { storageKey } = await createDocument(owner, { content: createPdfBytes(MAX_FILE_BYTES) });

async function sampleLatencies(connections) {
  const latencies = [];
  const run = autocannon({
    url: `${baseUrl}/vaults/${vaultId}/entries?section=financial`,
    headers: { authorization: `Bearer ${token}` },
    connections,
    duration: ROUND_SECONDS,
  });
  run.on('response', (client, statusCode, byteCount, latencyMs) => latencies.push(latencyMs));
  assert.equal((await run).non2xx, 0);
  return latencies;
}

async function sampleLatenciesDuringTransfers(connections) {
  const worker = new Worker(new URL('transfer-worker.js', import.meta.url), {
    workerData: { baseUrl, token, vaultId, storageKey },
  });
  await once(worker, 'message');
  const latencies = await sampleLatencies(connections);
  worker.postMessage('stop');
  await once(worker, 'exit');
  return latencies;
}

function getP99(rounds) {
  const sorted = rounds.flat().sort((a, b) => a - b);
  return sorted[Math.floor(sorted.length * 0.99)];
}

async function compareLatencies(connections) {
  const idleRounds = [];
  const transferRounds = [];
  for (let round = 0; round < ROUND_COUNT; round += 1) {
    idleRounds.push(await sampleLatencies(connections));
    transferRounds.push(await sampleLatenciesDuringTransfers(connections));
  }
  const [idleMs, transferMs] = [idleRounds, transferRounds].map(getP99);
  return {
    connections,
    'p99 ms': idleMs.toFixed(1),
    'p99 ms during ten transfers': transferMs.toFixed(1),
    ratio: (transferMs / idleMs).toFixed(2),
  };
}

try {
  for (let index = 0; index < ENTRY_COUNT; index += 1) {
    const entry = { id: randomUUID(), section: 'financial', type: 'bank', title: 'Checking' };
    await owner.post(`/vaults/${vaultId}/entries`, entry);
  }
  // Warms up the JIT compiler and the connection pool.
  await sampleLatenciesDuringTransfers(Math.max(...CONNECTION_COUNTS));
  const results = [];
  for (const connections of CONNECTION_COUNTS) results.push(await compareLatencies(connections));
  console.table(results);
} finally {
  await deployment.remove();
}
