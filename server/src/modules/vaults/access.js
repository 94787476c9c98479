import { sql } from 'drizzle-orm';
import { callFunction } from '../../db/queries.js';
import { ApiError } from '../../errors.js';

// Row policies decide what a query returns. A refused read is merely empty, so these functions ask
// the database for the caller's access in order to choose the error code.

/** @returns {Promise<object>} The vault as the caller sees it. */
export async function requireVaultAccess(tx, vaultId) {
  const [vault] = await callFunction(tx, sql`list_vaults() where id = ${vaultId}`);
  if (vault?.status !== 'active') {
    throw new ApiError('access_removed', `No access to vault ${vaultId}`);
  }
  return vault;
}

export async function requireSection(tx, vaultId, section) {
  const vault = await requireVaultAccess(tx, vaultId);
  if (!vault.sections.includes(section)) {
    throw new ApiError('section_forbidden', `No access to section ${section} of vault ${vaultId}`);
  }
  return vault;
}

export async function requireOwner(tx, vaultId) {
  const vault = await requireVaultAccess(tx, vaultId);
  if (vault.level !== 'owner') {
    throw new ApiError('section_forbidden', `Only the owner of vault ${vaultId} may read this`);
  }
  return vault;
}

/** Throws if an empty list is a refusal. `section` is optional. */
export function requireListAccess(tx, vaultId, section) {
  return section ? requireSection(tx, vaultId, section) : requireVaultAccess(tx, vaultId);
}
