import { setTimeout } from 'node:timers/promises';
import underPressure from '@fastify/under-pressure';
import closeWithGrace from 'close-with-grace';
import { createSmtpMailer } from './adapters/smtp-mailer.js';
import { createStorage } from './adapters/storage.js';
import { buildApp } from './app.js';
import { createKeyring } from './crypto/keyring.js';
import { createDatabase } from './db/database.js';
import { checkDatabase } from './db/startup-checks.js';
import { startJobRunner } from './jobs/job-runner.js';
import { createLogger } from './logger.js';
import { runCommand } from './run-command.js';
import { loadSettings } from './settings.js';

const SHUTDOWN_TIMEOUT_MS = 25_000;
const POLL_INTERVAL_MS = 100;
const MAX_EVENT_LOOP_DELAY_MS = 1000;

function getStorageOptions({ storageDirectory, s3Endpoint, s3Bucket, s3AccessKey, s3SecretKey }) {
  if (storageDirectory) return { directory: storageDirectory };
  return {
    s3: { endpoint: s3Endpoint, bucket: s3Bucket, accessKey: s3AccessKey, secretKey: s3SecretKey },
  };
}

/** Compiling the route schemas blocks the event loop, which would count as overload. */
async function waitUntilReady(app) {
  await app.ready();
  do await setTimeout(POLL_INTERVAL_MS);
  while (app.isUnderPressure());
}

/** `app.close()` closes idle connections once, and would then wait for those that become idle. */
async function closeApp(app) {
  const timer = setInterval(() => app.server.closeIdleConnections(), POLL_INTERVAL_MS);
  await app.close();
  clearInterval(timer);
}

async function startServer() {
  const settings = loadSettings();
  const logger = createLogger({ level: settings.logLevel });
  const database = createDatabase(settings, logger);
  const keyring = createKeyring(settings);
  await checkDatabase(database, keyring);

  const mailer = createSmtpMailer({ smtpUrl: settings.smtpUrl, from: settings.mailFrom });
  const storage = await createStorage(getStorageOptions(settings));
  const dependencies = { settings, database, keyring, mailer, storage, logger };

  const app = buildApp(dependencies);
  app.register(underPressure, { maxEventLoopDelay: MAX_EVENT_LOOP_DELAY_MS });
  await waitUntilReady(app);
  const jobRunner = await startJobRunner({ pool: database.ownerPool, logger, dependencies });
  await app.listen({ host: settings.host, port: settings.port });

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err, signal }) => {
    if (err) logger.error({ err }, 'Shutting down after an unhandled error');
    else logger.info({ signal }, 'Shutting down');
    await Promise.all([closeApp(app), jobRunner.stop()]);
    mailer.close();
    await database.close();
  });
}

await runCommand(startServer);
