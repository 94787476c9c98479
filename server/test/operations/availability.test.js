import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import http from 'node:http';
import { after, test } from 'node:test';
import pg from 'pg';
import { createDeployment } from '../support/deployment.js';
import { createPdfBytes } from '../support/sample-files.js';
import { encodeDocumentUpload } from '../support/uploads.js';
import { waitUntil } from '../support/wait-until.js';

const deployment = await createDeployment();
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
