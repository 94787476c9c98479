import { recordActivity } from '../activity/record-activity.js';
import { listContacts } from '../contacts/service.js';
import { listDocuments } from '../documents/service.js';
import { listEntries } from '../entries/service.js';
import { listMessages } from '../messages/service.js';
import { getProfile } from '../profile/service.js';
import { listShares } from '../shares/service.js';
import { requireOwner, requireVaultAccess } from '../vaults/access.js';

/** Reads everything that row security lets the caller see, and records the export. */
export async function readVaultSnapshot(tx, keyring, vaultId) {
  const vault = await requireVaultAccess(tx, vaultId);
  await recordActivity(tx, { vaultId, action: 'exported', recordType: 'vault' });
  return {
    vault,
    exportedAt: new Date(),
    vaultKey: await keyring.getVaultKey(tx, vaultId),
    profile: vault.sections.includes('profile') ? await getProfile(tx, keyring, vaultId) : null,
    entries: await listEntries(tx, keyring, vaultId),
    contacts: await listContacts(tx, keyring, vaultId),
    documents: vault.sections.includes('documents')
      ? await listDocuments(tx, keyring, vaultId)
      : [],
    messages: await listMessages(tx, keyring, vaultId),
    shares: await listShares(tx, keyring, vaultId),
  };
}

export async function readAccessSummary(tx, keyring, vaultId) {
  const { ownerLabel, waitingPeriodDays } = await requireOwner(tx, vaultId);
  const shares = await listShares(tx, keyring, vaultId);
  return { ownerLabel, waitingPeriodDays, shares, exportedAt: new Date() };
}
