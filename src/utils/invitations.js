/** A truncated link fails validation; an unknown or replaced token is not found. */
const INVALID_LINK_CODES = ['validation_failed', 'not_found'];

/**
 * Selects the view of the invitation screen from the result of the preview request.
 * @returns {'loading'|'invalid'|'acceptable'|'signed_out'|'wrong_account'|'expired'|'accepted'
 *   |'declined'|'revoked'}
 */
export function getInvitationState({ data: invitation, error }, user) {
  if (INVALID_LINK_CODES.includes(error?.code)) return 'invalid';
  if (!invitation) return 'loading';
  if (invitation.status !== 'pending') return invitation.status;
  if (!user) return 'signed_out';
  return user.email === invitation.inviteEmail ? 'acceptable' : 'wrong_account';
}
