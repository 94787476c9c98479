import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { signUp } from './http-client.js';
import { runScript, startServerProcess } from './server-process.js';
import { startSmtpReceiver } from './smtp-receiver.js';
import { createTemporaryDatabase } from './temporary-database.js';
import { createTemporaryBucket } from './temporary-storage.js';
import { TEST_ENVIRONMENT } from './test-server.js';

async function createS3Environment() {
  const { endpoint, bucket, accessKey, secretKey } = await createTemporaryBucket();
  return {
    STORAGE_DIRECTORY: '',
    S3_ENDPOINT: endpoint,
    S3_BUCKET: bucket,
    S3_ACCESS_KEY: accessKey,
    S3_SECRET_KEY: secretKey,
  };
}

/**
 * A migrated database, a file store and an SMTP server, on which server processes can be started.
 * @param {{useS3?: boolean, database?: {databaseUrl: string, drop: () => Promise<void>}}} [options]
 */
export async function createDeployment({ useS3 = false, database } = {}) {
  const { databaseUrl, drop } = database ?? (await createTemporaryDatabase());
  const directory = await mkdtemp(path.join(tmpdir(), 'vault-deployment-'));
  const smtpReceiver = await startSmtpReceiver();
  const environment = {
    ...TEST_ENVIRONMENT,
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtpReceiver.smtpUrl,
    STORAGE_DIRECTORY: path.join(directory, 'files'),
    ...(useS3 && (await createS3Environment())),
  };
  const servers = [];
  await runScript('scripts/migrate.js', environment);

  async function stopServers() {
    await Promise.all(servers.splice(0).map((server) => server.stop('SIGKILL')));
  }

  return {
    environment,
    directory,
    smtpReceiver,
    stopServers,
    signUp: (server) => signUp(server, smtpReceiver),
    async startServer(overrides, nodeArguments) {
      const server = await startServerProcess({ ...environment, ...overrides }, nodeArguments);
      servers.push(server);
      return server;
    },
    async remove() {
      await stopServers();
      await smtpReceiver.stop();
      await drop();
      await rm(directory, { recursive: true, force: true });
    },
  };
}
