import { eq } from 'drizzle-orm';
import { profiles } from '../../db/schema/vaults.js';
import { decryptRecords, updateRecord } from '../records/versioned-records.js';
import { requireSection } from '../vaults/access.js';

export const PROFILE_RECORD = {
  table: profiles,
  emptyContent: {
    legalName: '',
    dateOfBirth: null,
    idLocations: '',
    allergies: '',
    medications: '',
    conditions: '',
  },
};

export async function getProfile(tx, keyring, vaultId) {
  const rows = await tx.select().from(profiles).where(eq(profiles.vaultId, vaultId));
  if (rows.length === 0) await requireSection(tx, vaultId, 'profile');
  const [profile] = await decryptRecords(tx, keyring, PROFILE_RECORD, rows);
  return profile;
}

export function updateProfile(tx, keyring, vaultId, { version, ...content }) {
  return updateRecord(tx, keyring, PROFILE_RECORD, { id: vaultId, version, content });
}
