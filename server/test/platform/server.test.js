import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { describe, test } from 'node:test';
import { sql } from 'drizzle-orm';
import { createKeyring } from '../../src/crypto/keyring.js';
import { createDatabase } from '../../src/db/database.js';
import { checkDatabase } from '../../src/db/startup-checks.js';
import { loadSettings } from '../../src/settings.js';
import { createTemporaryDatabase } from '../support/temporary-database.js';
import { startTestServer, TEST_ENVIRONMENT } from '../support/test-server.js';
import { assertError, getBody } from '../support/vault-fixtures.js';
import { waitUntil } from '../support/wait-until.js';

const server = await startTestServer();

function postRawEntry(owner, payload) {
  const headers = { 'content-type': 'application/json' };
  return owner.request({
    method: 'POST',
    url: `/vaults/${owner.vaultId}/entries`,
    headers,
    payload,
  });
}

async function terminateBlockedConnection() {
  const { rowCount } = await server.query(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'
  `);
  return rowCount > 0;
}

describe('requests', () => {
  test('reports health without a session', async () => {
    assert.deepEqual(getBody(await server.anonymous.get('/health')), { status: 'ok' });
  });

  test('forbids caching of a response', async () => {
    assert.equal((await server.anonymous.get('/vaults')).headers['cache-control'], 'no-store');
  });

  test('answers an unknown route with not_found', async () => {
    assertError(await server.anonymous.get('/unknown'), 404, 'not_found');
  });

  test('refuses a request without a token', async () => {
    assertError(await server.anonymous.get('/vaults'), 401, 'session_invalid');
  });

  test('refuses a malformed id', async () => {
    assertError(await (await server.createUser()).get('/vaults/1'), 400, 'validation_failed');
  });

  test('neither echoes nor logs a malformed body', async () => {
    const response = await postRawEntry(await server.createUser(), '{"title": Zanzibar}');

    assertError(response, 400, 'validation_failed');
    assert.doesNotMatch(response.body + server.logLines.join(''), /Zanzibar/);
  });

  test('logs a failed query without its parameters', async () => {
    const error = await server.database.ownerDb
      .execute(sql`select missing_function(${'Zanzibar'})`)
      .catch((queryError) => queryError);

    server.logger.error({ err: error }, 'Request failed');

    assert.match(server.logLines.at(-1), /missing_function/);
    assert.doesNotMatch(server.logLines.at(-1), /Zanzibar/);
  });

  test('answers 503 when its database connection is lost, and then recovers', async () => {
    const owner = await server.createUser();

    const response = await server.database.ownerDb.transaction(async (tx) => {
      await tx.execute(sql`lock table entries`);
      const blockedRequest = owner.get(`/vaults/${owner.vaultId}/entries`);
      await waitUntil(terminateBlockedConnection);
      return blockedRequest;
    });

    assertError(response, 503, 'service_unavailable');
    assert.equal((await owner.get('/vaults')).statusCode, 200);
  });
});

describe('settings', () => {
  for (const [variables, expectedMessage] of [
    [{ ENCRYPTION_KEY: '' }, /ENCRYPTION_KEY is not set/],
    [{ ENCRYPTION_KEY: 'c2hvcnQ=' }, /ENCRYPTION_KEY must be 32 bytes/],
    [{ PUBLIC_URL: 'http://vault.example.test' }, /PUBLIC_URL must be https/],
    [{ STORAGE_DIRECTORY: '', S3_BUCKET: 'vault' }, /Set either STORAGE_DIRECTORY or all of/],
    [{ PORT: 'http' }, /PORT must be integer/],
  ]) {
    test(`refuses ${JSON.stringify(variables)}`, () => {
      assert.throws(() => loadSettings({ ...TEST_ENVIRONMENT, ...variables }), expectedMessage);
    });
  }

  test('accepts plain HTTP on loopback', () => {
    const settings = loadSettings({ ...TEST_ENVIRONMENT, PUBLIC_URL: 'http://localhost:3000/' });

    assert.equal(settings.publicUrl, 'http://localhost:3000');
  });
});

describe('start-up checks', () => {
  test('pass on a migrated database', async () => {
    await server.createUser();

    await assert.doesNotReject(checkDatabase(server.database, server.keyring));
  });

  test('refuse a wrong ENCRYPTION_KEY', async () => {
    await server.createUser();
    const keyring = createKeyring({ encryptionKey: randomBytes(32).toString('base64') });

    await assert.rejects(checkDatabase(server.database, keyring), /ENCRYPTION_KEY is not the key/);
  });

  test('refuse a table without row security', async (context) => {
    await server.query('create table unprotected ()');
    context.after(() => server.query('drop table unprotected'));

    await assert.rejects(
      checkDatabase(server.database, server.keyring),
      /not active on: unprotected/,
    );
  });

  test('refuse a database that is not migrated', async (context) => {
    const { databaseUrl, drop } = await createTemporaryDatabase();
    const database = createDatabase({ databaseUrl });
    context.after(() => database.close().then(drop));

    await assert.rejects(checkDatabase(database, server.keyring), /npm run db:migrate/);
  });
});
