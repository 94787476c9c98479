import { eq, sql } from 'drizzle-orm';
import { generateToken, hashToken } from '../../crypto/tokens.js';
import { shares } from '../../db/schema/shares.js';
import { renderInvitationEmail } from '../../emails/sharing-emails.js';

/** The statuses of a share whose invitation was neither accepted nor withdrawn. */
export const REISSUABLE_STATUSES = ['pending', 'declined'];

/** @returns A new token, and the share columns that make it the only valid one for 14 days. */
export function issueInvitation() {
  const token = generateToken();
  const columns = {
    status: 'pending',
    tokenHash: hashToken(token),
    expiresAt: sql`now() + interval '336 hours'`,
    isEmailSent: false,
    remindedAt: null,
  };
  return { token, columns };
}

/** @throws {import('../../emails/mail-error.js').MailError} */
export async function sendInvitation({ mailer, settings }, { share, owner, token, isRenewal }) {
  const url = `${settings.publicUrl}/open/invitation?token=${token}`;
  const email = renderInvitationEmail({ share, owner, url, isRenewal });
  await mailer.send({ to: share.inviteEmail, ...email });
}

/** Matches by token, so that a slow mail cannot mark a newer invitation as sent. */
export async function markInvitationSent(tx, token) {
  await tx
    .update(shares)
    .set({ isEmailSent: true })
    .where(eq(shares.tokenHash, hashToken(token)));
}
