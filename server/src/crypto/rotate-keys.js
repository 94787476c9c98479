import { eq, ne } from 'drizzle-orm';
import { vaults } from '../db/schema/vaults.js';

const BATCH_SIZE = 500;

/**
 * Wraps every vault key with the keyring's current key. Rows and files are not rewritten, and each
 * vault is one statement, so this can run beside the server and resume after an interruption.
 * @returns {Promise<number>} The number of vault keys that were rewrapped.
 */
export async function rotateKeys(ownerDb, keyring) {
  let vaultCount = 0;
  for (;;) {
    const batch = await ownerDb
      .select()
      .from(vaults)
      .where(ne(vaults.wrappingKeyId, keyring.currentKeyId))
      .limit(BATCH_SIZE);
    if (batch.length === 0) return vaultCount;
    for (const vault of batch) {
      await ownerDb.update(vaults).set(keyring.rewrapKey(vault)).where(eq(vaults.id, vault.id));
    }
    vaultCount += batch.length;
  }
}
