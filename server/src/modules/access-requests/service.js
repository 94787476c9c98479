import { eq, sql } from 'drizzle-orm';
import { callFunction } from '../../db/queries.js';
import { vaults } from '../../db/schema/vaults.js';
import { renderOwnerRequestEmail } from '../../emails/emergency-emails.js';
import { MailError } from '../../emails/mail-error.js';
import { ApiError } from '../../errors.js';
import { listShares } from '../shares/service.js';
import { requireVaultAccess } from '../vaults/access.js';

export async function updateEmergencyPlan(tx, vaultId, { waitingPeriodDays }) {
  const [plan] = await tx
    .update(vaults)
    .set({ waitingPeriodDays })
    .where(eq(vaults.id, vaultId))
    .returning({ waitingPeriodDays: vaults.waitingPeriodDays });
  if (!plan) throw new ApiError('write_forbidden', `The plan of vault ${vaultId} is not writable`);
  return plan;
}

export async function listAccessRequests(tx, keyring, vaultId) {
  const requests = await callFunction(tx, sql`list_access_requests(${vaultId})`);
  if (requests.length === 0) {
    await requireVaultAccess(tx, vaultId);
    return [];
  }
  // Only the owner can read shares, so only the owner sees the labels that they chose.
  const shares = await listShares(tx, keyring, vaultId);
  const labelByShareId = new Map(shares.map((share) => [share.id, share.label]));
  return requests.map((request) => ({
    ...request,
    requesterLabel: labelByShareId.get(request.requesterShareId) || request.requesterLabel,
  }));
}

async function getAccessRequest(tx, keyring, vaultId, id) {
  const requests = await listAccessRequests(tx, keyring, vaultId);
  return requests.find((request) => request.id === id);
}

async function mailOwner({ mailer, settings }, ownerEmail, details) {
  const email = renderOwnerRequestEmail({ ...details, appUrl: `${settings.publicUrl}/open/app` });
  try {
    await mailer.send({ to: ownerEmail, ...email });
  } catch (error) {
    if (!(error instanceof MailError)) throw error;
    // A mailbox that was closed after a death must not lock the family out.
    if (error.reason === 'recipient_rejected') return;
    throw new ApiError('service_unavailable', `The owner cannot be notified. ${error.message}`);
  }
}

/** Mails the owner before the commit: if that fails, the rollback means that no clock starts. */
export async function createAccessRequest(tx, dependencies, vaultId, reason) {
  await requireVaultAccess(tx, vaultId);
  const [{ requestId, ownerEmail, requesterEmail }] = await callFunction(
    tx,
    sql`create_access_request(${vaultId}, ${reason}), get_current_user_email() as requester_email`,
  );
  const request = await getAccessRequest(tx, dependencies.keyring, vaultId, requestId);
  const requester = { displayLabel: request.requesterLabel, email: requesterEmail };
  await mailOwner(dependencies, ownerEmail, { request, requester });
  return request;
}

/** @param {{id: string, action: 'approve' | 'deny' | 'confirm' | 'cancel'}} command */
export async function actOnAccessRequest(tx, keyring, { id, action, isRecentSignIn }) {
  const [{ vaultId }] = await callFunction(
    tx,
    sql`act_on_access_request(${id}, ${action}, ${isRecentSignIn}) as vault_id`,
  );
  return getAccessRequest(tx, keyring, vaultId, id);
}
