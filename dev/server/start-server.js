import { createSmtpMailer } from '../../server/src/adapters/smtp-mailer.js';
import { buildApp } from '../../server/src/app.js';
import { createKeyring } from '../../server/src/crypto/keyring.js';
import { createDatabase } from '../../server/src/db/database.js';
import { migrateDatabase } from '../../server/src/db/migrate.js';
import { checkDatabase } from '../../server/src/db/startup-checks.js';
import { ConfigurationError } from '../../server/src/errors.js';
import { startJobRunner } from '../../server/src/jobs/job-runner.js';
import { createLogger } from '../../server/src/logger.js';
import { addDevTools } from './dev-tools.js';
import { startFakeSmtpServer } from './fake-smtp-server.js';
import { getPublicHostname } from './settings.js';

async function listen(app, { host, port }) {
  try {
    await app.listen({ host, port });
  } catch (error) {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new ConfigurationError(`Port ${port} is in use. Stop its process, or set PORT.`);
  }
}

/** Starts the real API and job runner, with a fake SMTP server and the development controls. */
export async function startServer(settings, storage) {
  // Standard output is reserved for the addresses, which other processes parse.
  const logger = createLogger({ level: settings.logLevel, stream: process.stderr });
  const database = createDatabase(settings, logger);
  const keyring = createKeyring(settings);
  await migrateDatabase(database);
  await checkDatabase(database, keyring);

  const smtpServer = await startFakeSmtpServer();
  const mailer = createSmtpMailer({ smtpUrl: smtpServer.url, from: settings.mailFrom });
  const dependencies = { settings, database, keyring, mailer, storage, logger };
  const app = buildApp({ ...dependencies, appLinkBase: settings.appLinkBase });
  addDevTools(app, smtpServer.state);

  await listen(app, settings);
  // With port 0, the address for links is known only now.
  settings.publicUrl = `http://${getPublicHostname(settings.host)}:${app.server.address().port}`;
  const jobRunner = await startJobRunner({ pool: database.ownerPool, logger, dependencies });

  async function stop() {
    // A request that a fault delays would otherwise hold the server open.
    app.server.closeAllConnections();
    await Promise.all([app.close(), jobRunner.stop()]);
    mailer.close();
    await Promise.all([smtpServer.close(), database.close()]);
  }

  return { app, stop };
}
