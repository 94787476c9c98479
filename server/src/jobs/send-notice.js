import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { accessRequests } from '../db/schema/access-requests.js';
import { users } from '../db/schema/accounts.js';
import { messageRecipients, messages } from '../db/schema/messages.js';
import { shares } from '../db/schema/shares.js';
import * as emergencyEmails from '../emails/emergency-emails.js';
import * as sharingEmails from '../emails/sharing-emails.js';
import { effectiveStatus } from '../modules/messages/service.js';
import { decryptRecords } from '../modules/records/versioned-records.js';
import { SHARE_RECORD } from '../modules/shares/service.js';
import { findVaultOwner } from '../modules/vaults/vault-lifecycle.js';
import { ignoreRejectedRecipient } from './mail-failures.js';

async function loadInvitee({ database, keyring }, shareId) {
  const db = database.ownerDb;
  const rows = await db.select().from(shares).where(eq(shares.id, shareId));
  const [share] = await decryptRecords(db, keyring, SHARE_RECORD, rows);
  return { invitee: { displayLabel: share.label, email: share.inviteEmail } };
}

async function loadRequest({ database }, requestId) {
  const [subject] = await database.ownerDb
    .select({
      request: {
        ...getTableColumns(accessRequests),
        status: sql`get_request_status(access_requests)`,
        messagesOpenAt: sql`get_messages_open_at(access_requests)`.mapWith(accessRequests.opensAt),
      },
      requester: users,
    })
    .from(accessRequests)
    .leftJoin(users, eq(users.id, accessRequests.requesterId))
    .where(eq(accessRequests.id, requestId));
  return subject;
}

/** `isCurrent` drops a notice that stopped being true while it was queued. */
const NOTICES = {
  share_accepted: { loadSubject: loadInvitee, render: sharingEmails.renderShareAcceptedEmail },
  share_declined: { loadSubject: loadInvitee, render: sharingEmails.renderShareDeclinedEmail },
  invitation_reminder: {
    shareStatus: 'pending',
    render: sharingEmails.renderInvitationReminderEmail,
  },
  message_released: {
    isCurrent: ({ recipient }) => recipient.hasReleasedMessage,
    render: sharingEmails.renderMessageReleasedEmail,
  },
  access_requested: { loadSubject: loadRequest, render: emergencyEmails.renderGranteeRequestEmail },
  access_reminder: {
    loadSubject: loadRequest,
    isCurrent: ({ request }) => request.status === 'waiting',
    render: emergencyEmails.renderRequestReminderEmail,
  },
  access_confirmed: {
    loadSubject: loadRequest,
    isCurrent: ({ request }) => ['waiting', 'open'].includes(request.status),
    render: emergencyEmails.renderRequestConfirmedEmail,
  },
  access_opened: {
    loadSubject: loadRequest,
    isCurrent: ({ request }) => request.status === 'open',
    render: emergencyEmails.renderAccessOpenedEmail,
  },
  access_denied: { render: emergencyEmails.renderRequestDeniedEmail },
  access_cancelled: { render: emergencyEmails.renderRequestCancelledEmail },
  access_closed: { render: emergencyEmails.renderAccessClosedEmail },
};

/** An accepted share is mailed at the account's current address, not at the invited one. */
async function findShareRecipient(db, shareId, shareStatus) {
  const [row] = await db
    .select({ share: shares, granteeEmail: users.email })
    .from(shares)
    .leftJoin(users, eq(users.id, shares.granteeId))
    .where(and(eq(shares.id, shareId), eq(shares.status, shareStatus)));
  if (!row) return null;

  const releasedMessages = await db
    .select({ id: messages.id })
    .from(messageRecipients)
    .innerJoin(messages, eq(messages.id, messageRecipients.messageId))
    .where(and(eq(messageRecipients.shareId, shareId), eq(effectiveStatus, 'released')))
    .limit(1);
  return {
    share: row.share,
    email: row.granteeEmail ?? row.share.inviteEmail,
    hasReleasedMessage: releasedMessages.length > 0,
  };
}

/** Sends one mail that the SQL function `enqueue_notice` queued. */
export async function sendNotice(dependencies, { kind, vaultId, recipientShareId, subjectId }) {
  const { database, mailer, settings, logger } = dependencies;
  const { shareStatus = 'accepted', loadSubject, isCurrent, render } = NOTICES[kind];

  const owner = await findVaultOwner(database.ownerDb, vaultId);
  const recipient = recipientShareId
    ? await findShareRecipient(database.ownerDb, recipientShareId, shareStatus)
    : owner;
  if (!recipient) return;

  const subject = await loadSubject?.(dependencies, subjectId);
  const details = { ...subject, owner, recipient, appUrl: `${settings.publicUrl}/open/app` };
  if (isCurrent && !isCurrent(details)) return;
  await ignoreRejectedRecipient(logger, mailer.send({ to: recipient.email, ...render(details) }));
}
