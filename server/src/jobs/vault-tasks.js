import { and, eq, inArray, sql } from 'drizzle-orm';
import { shares } from '../db/schema/shares.js';
import {
  issueInvitation,
  markInvitationSent,
  REISSUABLE_STATUSES,
  sendInvitation,
} from '../modules/shares/invitation-delivery.js';
import { findVaultOwner } from '../modules/vaults/vault-lifecycle.js';
import { ignoreRejectedRecipient } from './mail-failures.js';
import { sendNotice } from './send-notice.js';

async function announceAccessRequests({ database }) {
  await database.ownerDb.execute(sql`select announce_access_requests()`);
}

/** One statement marks the share and queues its mail, so each invitee is reminded once. */
async function remindInvitees({ database }) {
  await database.ownerDb.execute(sql`
    with expiring_shares as (
      update shares set reminded_at = now()
      where status = 'pending' and reminded_at is null
        and expires_at between now() and now() + interval '3 days'
      returning id, vault_id
    )
    select enqueue_notice('invitation_reminder', vault_id, id, null) from expiring_shares
  `);
}

/** Invites again someone who never accepted, because access has opened and the owner chose so. */
async function renewInvitation(dependencies, { shareId }) {
  const db = dependencies.database.ownerDb;
  const { token, columns } = issueInvitation();
  const [share] = await db
    .update(shares)
    .set(columns)
    .where(
      and(
        eq(shares.id, shareId),
        eq(shares.inviteOnAccess, true),
        inArray(shares.status, REISSUABLE_STATUSES),
        sql`is_access_open(${shares.vaultId})`,
      ),
    )
    .returning();
  if (!share) return;

  const owner = await findVaultOwner(db, share.vaultId);
  const delivery = sendInvitation(dependencies, { share, owner, token, isRenewal: true }).then(() =>
    markInvitationSent(db, token),
  );
  await ignoreRejectedRecipient(dependencies.logger, delivery);
}

export const VAULT_TASKS = [
  { name: 'send_notice', run: sendNotice },
  { name: 'renew_invitation', run: renewInvitation },
  { name: 'announce_access_requests', schedule: '* * * * *', run: announceAccessRequests },
  { name: 'remind_invitees', schedule: '20 * * * *', run: remindInvitees },
];
