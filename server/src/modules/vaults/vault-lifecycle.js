import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { encryptContent } from '../../crypto/content.js';
import { callFunction } from '../../db/queries.js';
import { profiles, vaults } from '../../db/schema/vaults.js';

export const EMPTY_PROFILE = {
  legalName: '',
  dateOfBirth: null,
  idLocations: '',
  allergies: '',
  medications: '',
  conditions: '',
};

/**
 * Creates a new user's vault, with its key and an empty profile.
 * @param {object} ownerTx A transaction of the owning role.
 * @returns {Promise<string>} The vault id.
 */
export async function createVault(ownerTx, keyring, userId) {
  const id = randomUUID();
  const { vaultKey, wrappedKey, wrappingKeyId } = keyring.createVaultKey(id);
  await ownerTx.insert(vaults).values({ id, ownerId: userId, wrappedKey, wrappingKeyId });
  const content = encryptContent(vaultKey, 'profiles', id, EMPTY_PROFILE);
  await ownerTx.insert(profiles).values({ id, vaultId: id, content });
  return id;
}

export async function isDeathRequestOpen(ownerDb, vaultId) {
  const [result] = await callFunction(ownerDb, sql`is_death_request_open(${vaultId})`);
  return result.isDeathRequestOpen;
}
