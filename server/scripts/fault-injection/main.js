import assert from 'node:assert/strict';
import { randomInt } from 'node:crypto';
import { readdir, rename, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import pg from 'pg';
import { createDeployment } from '../../test/support/deployment.js';
import { findFreePort } from '../../test/support/server-process.js';
import { waitUntil } from '../../test/support/wait-until.js';
import { createPostgresCluster } from './postgres-cluster.js';
import { Workload } from './workload.js';

const FAULT_COUNT = 50;
const OWNER_COUNT = 4;
const OUTAGE_MS = 400;
const MAX_FAULT_INTERVAL_MS = 400;
const TIMEOUT_MS = 290_000;

const cluster = await createPostgresCluster();
const deployment = await createDeployment({ database: cluster });
const { smtpReceiver, environment } = deployment;
const serverOverrides = { PORT: String(await findFreePort()) };
let server = await deployment.startServer(serverOverrides);

async function interruptService({ stop, start }) {
  await stop();
  await setTimeout(OUTAGE_MS);
  await start();
}

const storageVolume = {
  stop: () => rename(environment.STORAGE_DIRECTORY, `${environment.STORAGE_DIRECTORY}-offline`),
  start: () => rename(`${environment.STORAGE_DIRECTORY}-offline`, environment.STORAGE_DIRECTORY),
};

const FAULTS = Object.entries({
  'server SIGKILL': async () => {
    await server.stop('SIGKILL');
    server = await deployment.startServer(serverOverrides);
  },
  'PostgreSQL immediate restart': () => interruptService(cluster),
  'storage outage': () => interruptService(storageVolume),
  'SMTP outage': () => interruptService(smtpReceiver),
});

async function injectFaults(workloads) {
  for (let index = 0; index < FAULT_COUNT; index += 1) {
    const [name, injectFault] = FAULTS[index % FAULTS.length];
    await setTimeout(randomInt(MAX_FAULT_INTERVAL_MS));
    await injectFault();
    const countsAfterFault = workloads.map((workload) => workload.acknowledgedCount);
    await waitUntil(() => {
      assert.ok(server.isRunning(), `The server exited after: ${name}`);
      return workloads.every((workload, i) => workload.acknowledgedCount > countsAfterFault[i] + 1);
    });
    console.log(`${index + 1}/${FAULT_COUNT} recovered from ${name}`);
  }
  workloads.forEach((workload) => workload.stop());
}

/** Ends the reservations of interrupted uploads early, and has the server's job runner clean up. */
async function runCleanUpJob() {
  const client = new pg.Client(cluster.databaseUrl);
  await client.connect();
  await client.query('update file_deletions set due_at = now()');
  await client.query(`select graphile_worker.add_job('delete_queued_files')`);
  await waitUntil(async () => (await client.query('select from file_deletions')).rowCount === 0);
  await client.end();
}

async function runScenario() {
  const owners = Array.from({ length: OWNER_COUNT }, () => deployment.signUp(server));
  const workloads = (await Promise.all(owners)).map((owner) => new Workload(owner));
  await Promise.all([injectFaults(workloads), ...workloads.map((workload) => workload.run())]);

  const objectCount = (await readdir(environment.STORAGE_DIRECTORY)).length;
  await runCleanUpJob();
  const storageKeys = (await Promise.all(workloads.map((workload) => workload.verify()))).flat();
  assert.deepEqual((await readdir(environment.STORAGE_DIRECTORY)).sort(), storageKeys.sort());

  const sumOf = (field) => workloads.reduce((sum, workload) => sum + workload[field], 0);
  console.table({
    faults: FAULT_COUNT,
    'acknowledged writes, all read back': sumOf('acknowledgedCount'),
    'retried requests': sumOf('retryCount'),
    'files with a matching SHA-256': storageKeys.length,
    'orphans removed by the clean-up job': objectCount - storageKeys.length,
    seconds: Math.round(process.uptime()),
  });
}

async function failAfterTimeout() {
  await setTimeout(TIMEOUT_MS);
  throw new Error(`The scenario did not finish within ${TIMEOUT_MS} ms`);
}

try {
  await Promise.race([runScenario(), failAfterTimeout()]);
} catch (error) {
  const logPath = path.join(tmpdir(), `vault-fault-injection-${process.pid}.log`);
  await writeFile(logPath, server.getOutput());
  console.error(error, `\nThe server's log is in ${logPath}`);
  process.exitCode = 1;
}
await deployment.remove();
// After a failure, the workloads are still retrying.
process.exit();
