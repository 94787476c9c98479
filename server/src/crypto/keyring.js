import { createHmac, createSecretKey, generateKeySync } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { prepareStatement } from '../db/queries.js';
import { vaults } from '../db/schema/vaults.js';
import { ApiError } from '../errors.js';
import { decrypt, encrypt } from './cipher.js';

const CACHED_KEY_COUNT = 20_000;

const selectWrappedKey = prepareStatement('wrapped_key', (tx) =>
  tx
    .select({ id: vaults.id, wrappedKey: vaults.wrappedKey, wrappingKeyId: vaults.wrappingKeyId })
    .from(vaults)
    .where(eq(vaults.id, sql.placeholder('vaultId'))),
);

function loadWrappingKey(base64Key) {
  const key = createSecretKey(base64Key, 'base64');
  const id = createHmac('sha256', key).update('wrapping key id').digest('hex').slice(0, 16);
  return { id, key };
}

/** Holds the operator's keys, and wraps and unwraps each vault's own key with them. */
export function createKeyring({ encryptionKey, previousEncryptionKey }) {
  const wrappingKeys = [encryptionKey, previousEncryptionKey].filter(Boolean).map(loadWrappingKey);
  const [currentKey] = wrappingKeys;
  // A vault's key never changes (rotation only rewraps it), so entries need no invalidation.
  const vaultKeys = new LRUCache({ max: CACHED_KEY_COUNT });

  function wrapKey(vaultId, vaultKey) {
    const wrappedKey = encrypt(currentKey.key, vaultKey.export(), `vaults:${vaultId}`);
    return { wrappedKey, wrappingKeyId: currentKey.id };
  }

  function unwrapKey({ id, wrappedKey, wrappingKeyId }) {
    const wrappingKey = wrappingKeys.find((candidate) => candidate.id === wrappingKeyId);
    const keyBytes = wrappingKey && decrypt(wrappingKey.key, wrappedKey, `vaults:${id}`);
    if (!keyBytes) {
      throw new Error(`Cannot unwrap the key of vault ${id} with wrapping key ${wrappingKeyId}`);
    }
    return createSecretKey(keyBytes);
  }

  function createVaultKey(vaultId) {
    const vaultKey = generateKeySync('aes', { length: 256 });
    return { vaultKey, ...wrapKey(vaultId, vaultKey) };
  }

  /** Not an access check: a cached key is returned without a query. */
  async function getVaultKey(tx, vaultId) {
    const cachedKey = vaultKeys.get(vaultId);
    if (cachedKey) return cachedKey;
    const [vault] = await selectWrappedKey(tx, { vaultId });
    if (!vault) throw new ApiError('access_removed', `No access to vault ${vaultId}`);
    const vaultKey = unwrapKey(vault);
    vaultKeys.set(vaultId, vaultKey);
    return vaultKey;
  }

  return {
    currentKeyId: currentKey.id,
    keyIds: wrappingKeys.map(({ id }) => id),
    createVaultKey,
    getVaultKey,
    rewrapKey: (vault) => wrapKey(vault.id, unwrapKey(vault)),
  };
}
