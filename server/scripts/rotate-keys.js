import { createKeyring } from '../src/crypto/keyring.js';
import { rotateKeys } from '../src/crypto/rotate-keys.js';
import { createDatabase } from '../src/db/database.js';
import { checkDatabase } from '../src/db/startup-checks.js';
import { ConfigurationError } from '../src/errors.js';
import { runCommand } from '../src/run-command.js';
import { loadSettings } from '../src/settings.js';

await runCommand(async () => {
  const settings = loadSettings();
  if (!settings.previousEncryptionKey) {
    throw new ConfigurationError(
      'Set ENCRYPTION_KEY to the new key and PREVIOUS_ENCRYPTION_KEY to the key that it replaces.',
    );
  }
  const database = createDatabase(settings);
  const keyring = createKeyring(settings);
  await checkDatabase(database, keyring);
  const vaultCount = await rotateKeys(database.ownerDb, keyring);
  await database.close();
  console.log(`Rewrapped ${vaultCount} vault key(s). PREVIOUS_ENCRYPTION_KEY can be unset.`);
});
