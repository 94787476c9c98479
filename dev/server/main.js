import { parseArgs } from 'node:util';
import { createStorage } from '../../server/src/adapters/storage.js';
import { createKeyring } from '../../server/src/crypto/keyring.js';
import { users } from '../../server/src/db/schema/accounts.js';
import { runCommand } from '../../server/src/run-command.js';
import { createMemoryStorage } from '../../server/test/support/memory-storage.js';
import { preparePersistentDatabase, prepareTemporaryDatabase } from './database.js';
import { createSampleFamily } from './sample-family/create-sample-family.js';
import { getSampleEmail, GRANTEES, OWNER, SAMPLE_PASSWORD } from './sample-family/people.js';
import { loadPersistentSettings, loadTemporarySettings, PREVIEW_URL } from './settings.js';
import { startServer } from './start-server.js';

/** The listeners stay registered, so that a repeated signal cannot interrupt the clean-up. */
function waitForStopSignal() {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);
  });
}

function printAddresses({ publicUrl }) {
  const logins = [OWNER, ...GRANTEES].map(
    (person) => `  ${getSampleEmail(person).padEnd(24)}${person.role}`,
  );
  console.log(`
Family Legacy Vault
  App preview             ${PREVIEW_URL}
  API                     ${publicUrl}
  Mail outbox             ${publicUrl}/dev/mail
  Fault controls          ${publicUrl}/dev/controls

Test logins, all with the password ${SAMPLE_PASSWORD}
${logins.join('\n')}
`);
}

async function runPersistentServer() {
  const settings = loadPersistentSettings();
  const { currentKeyId } = createKeyring(settings);
  settings.databaseUrl = await preparePersistentDatabase(settings.databaseUrl, currentKeyId);
  const storage = await createStorage({ directory: settings.storageDirectory });
  const { app, stop } = await startServer(settings, storage);

  const stopSignal = waitForStopSignal();
  if ((await app.database.ownerDb.$count(users)) === 0) await createSampleFamily(app);
  printAddresses(settings);
  process.send?.({ port: app.server.address().port });
  await stopSignal;
  await stop();
}

async function runTemporaryServer() {
  const stopSignal = waitForStopSignal();
  const { databaseUrl, drop } = await prepareTemporaryDatabase();
  const settings = { ...loadTemporarySettings(), databaseUrl };
  const { stop } = await startServer(settings, createMemoryStorage());

  console.log(JSON.stringify({ url: settings.publicUrl }));
  await stopSignal;
  await stop();
  await drop();
}

const { values } = parseArgs({ options: { temporary: { type: 'boolean' } } });
await runCommand(values.temporary ? runTemporaryServer : runPersistentServer);
