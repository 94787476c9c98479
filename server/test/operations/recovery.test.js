import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { cp } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { createDeployment } from '../support/deployment.js';
import { connectUser } from '../support/http-client.js';
import { createPdfBytes } from '../support/sample-files.js';
import { runScript } from '../support/server-process.js';
import { createTemporaryDatabase } from '../support/temporary-database.js';
import { createDocument } from '../support/uploads.js';

const runProgram = promisify(execFile);
const generateKey = () => randomBytes(32).toString('base64');

function hasCompatiblePgDump(databaseUrl) {
  return runProgram('pg_dump', ['--schema-only', '--table=vaults', databaseUrl]).then(
    () => true,
    (error) => {
      if (error.code === 'ENOENT' || error.stderr.includes('version mismatch')) return false;
      throw error;
    },
  );
}

async function createDeploymentWithDocument(context) {
  const deployment = await createDeployment();
  context.after(() => deployment.remove());
  const owner = await deployment.signUp(await deployment.startServer());
  const content = createPdfBytes();
  const document = await createDocument(owner, { content });

  async function assertDocumentIsServedBy(server) {
    const client = connectUser(owner, server);
    assert.deepEqual((await client.get(`/vaults/${owner.vaultId}/documents`)).json(), [document]);
    assert.deepEqual((await client.get(`/files/${document.storageKey}`)).rawPayload, content);
  }
  return { deployment, assertDocumentIsServedBy };
}

test('serves records and files with only the new key after a rotation', async (context) => {
  const { deployment, assertDocumentIsServedBy } = await createDeploymentWithDocument(context);
  const { environment } = deployment;
  const newKey = generateKey();

  await runScript('scripts/rotate-keys.js', {
    ...environment,
    ENCRYPTION_KEY: newKey,
    PREVIOUS_ENCRYPTION_KEY: environment.ENCRYPTION_KEY,
  });

  await assertDocumentIsServedBy(await deployment.startServer({ ENCRYPTION_KEY: newKey }));
});

test('refuses a rotation from a key that did not encrypt the vaults', async (context) => {
  const { deployment } = await createDeploymentWithDocument(context);

  const rotation = runScript('scripts/rotate-keys.js', {
    ...deployment.environment,
    ENCRYPTION_KEY: generateKey(),
    PREVIOUS_ENCRYPTION_KEY: generateKey(),
  });

  await assert.rejects(rotation, /is not the key that encrypted 1 vault/);
});

test('serves records and files from a backup restored into an empty database', async (context) => {
  const { deployment, assertDocumentIsServedBy } = await createDeploymentWithDocument(context);
  const { DATABASE_URL, STORAGE_DIRECTORY } = deployment.environment;
  if (!(await hasCompatiblePgDump(DATABASE_URL))) {
    return context.skip('PATH has no pg_dump that is as new as the PostgreSQL server');
  }
  const dumpPath = path.join(deployment.directory, 'database.dump');
  const restoredDirectory = path.join(deployment.directory, 'restored-files');
  const { databaseUrl, drop } = await createTemporaryDatabase();
  context.after(drop);

  await runProgram('pg_dump', ['--format=custom', `--file=${dumpPath}`, DATABASE_URL]);
  await cp(STORAGE_DIRECTORY, restoredDirectory, { recursive: true });
  const restoreOptions = ['--no-owner', '--single-transaction', `--dbname=${databaseUrl}`];
  await runProgram('pg_restore', [...restoreOptions, dumpPath]);

  const overrides = { DATABASE_URL: databaseUrl, STORAGE_DIRECTORY: restoredDirectory };
  await assertDocumentIsServedBy(await deployment.startServer(overrides));
});
