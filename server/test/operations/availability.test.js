import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import http from 'node:http';
import { after, afterEach, test } from 'node:test';
import pg from 'pg';
import { createDatabase } from '../../src/db/database.js';
import { createDeployment } from '../support/deployment.js';
import { createPdfBytes } from '../support/sample-files.js';
import { createTemporaryDatabase } from '../support/temporary-database.js';
import { encodeDocumentUpload } from '../support/uploads.js';
import { waitUntil } from '../support/wait-until.js';

const database = await createTemporaryDatabase();
const deployment = await createDeployment({ database });
afterEach(() => deployment.stopServers());
after(() => deployment.remove());

test('finishes an upload in progress, then exits with 0, on SIGTERM', async () => {
  const server = await deployment.startServer();
  const owner = await deployment.signUp(server);
  const content = createPdfBytes(1_000_000);
  const { headers, payload } = await encodeDocumentUpload(owner.vaultId, { content });
  const request = http.request(`${server.baseUrl}/documents`, {
    method: 'POST',
    // Like a reverse proxy, this agent never closes an idle connection itself.
    agent: new http.Agent({ keepAlive: true }),
    headers: { ...headers, authorization: `Bearer ${owner.token}` },
  });
  request.write(payload.subarray(0, 500_000));
  await waitUntil(async () => (await readdir(deployment.environment.STORAGE_DIRECTORY)).length > 0);

  const exit = server.stop('SIGTERM');
  await waitUntil(() => server.getOutput().includes('Shutting down'));
  const [response] = await once(request.end(payload.subarray(500_000)), 'response');

  assert.equal(response.resume().statusCode, 201);
  assert.equal(await exit, 0);
});

test('answers 503 while every database connection is busy, and then recovers', async () => {
  const server = await deployment.startServer({ DATABASE_POOL_SIZE: '2' });
  const owner = await deployment.signUp(server);
  const lockHolder = new pg.Client(deployment.environment.DATABASE_URL);
  await lockHolder.connect();
  await lockHolder.query('begin; lock table documents');
  const listDocuments = () => owner.get(`/vaults/${owner.vaultId}/documents`);

  const requests = Array.from({ length: 50 }, listDocuments);
  const firstResponse = await Promise.race(requests);
  await lockHolder.end();
  await Promise.all(requests);

  assert.equal(firstResponse.statusCode, 503);
  assert.equal((await listDocuments()).statusCode, 200);
});

test('runs jobs again after a database outage that began during a job', async (context) => {
  const server = await deployment.startServer();
  const connectionString = deployment.environment.DATABASE_URL;
  const { ownerPool, close } = createDatabase({ databaseUrl: connectionString });
  context.after(close);
  const addCleanUpJob = () =>
    ownerPool.query(`select graphile_worker.add_job('delete_queued_files')`);
  const hasRows = async (query) => (await ownerPool.query(query)).rowCount > 0;
  const lockHolder = await ownerPool.connect();
  await lockHolder.query('begin; lock table file_deletions');
  await addCleanUpJob();
  await waitUntil(() =>
    hasRows(`select from graphile_worker.jobs
             where task_identifier = 'delete_queued_files' and locked_at is not null`),
  );

  await database.setAvailable(false);
  lockHolder.release(true);
  await waitUntil(() => /Job runner stopped|Shutting down/.test(server.getOutput()));
  await database.setAvailable(true);

  assert.doesNotMatch(server.getOutput(), /Shutting down/);
  await ownerPool.query('insert into file_deletions (storage_key) values (gen_random_uuid())');
  await addCleanUpJob();
  await waitUntil(async () => !(await hasRows('select from file_deletions')));
});
