import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

test('reports health without a session', async () => {
  const response = await server.anonymous.get('/health');

  assert.deepEqual(response.json(), { status: 'ok' });
});

test('forbids caching of a response', async () => {
  const response = await server.anonymous.get('/health');

  assert.equal(response.headers['cache-control'], 'no-store');
});

test('answers an unknown route with not_found', async () => {
  const response = await server.anonymous.get('/unknown');

  assert.equal(response.json().code, 'not_found');
});
