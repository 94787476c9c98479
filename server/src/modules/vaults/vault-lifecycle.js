import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { encryptContent } from '../../crypto/content.js';
import { callFunction } from '../../db/queries.js';
import { users } from '../../db/schema/accounts.js';
import { profiles, vaults } from '../../db/schema/vaults.js';
import { PROFILE_RECORD } from '../profile/service.js';

/**
 * Creates a new user's vault, with its key and an empty profile.
 * @param {object} ownerTx A transaction of the owning role.
 * @returns {Promise<string>} The vault id.
 */
export async function createVault(ownerTx, keyring, userId) {
  const id = randomUUID();
  const { vaultKey, wrappedKey, wrappingKeyId } = keyring.createVaultKey(id);
  await ownerTx.insert(vaults).values({ id, ownerId: userId, wrappedKey, wrappingKeyId });
  const content = encryptContent(vaultKey, 'profiles', id, PROFILE_RECORD.emptyContent);
  await ownerTx.insert(profiles).values({ id, vaultId: id, content });
  return id;
}

export async function isDeathRequestOpen(ownerDb, vaultId) {
  const [result] = await callFunction(ownerDb, sql`is_death_request_open(${vaultId})`);
  return result.isDeathRequestOpen;
}

export async function findVaultOwner(ownerDb, vaultId) {
  const [owner] = await ownerDb
    .select({ email: users.email, displayLabel: users.displayLabel })
    .from(vaults)
    .innerJoin(users, eq(users.id, vaults.ownerId))
    .where(eq(vaults.id, vaultId));
  return owner;
}
