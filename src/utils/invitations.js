/**
 * Selects the view of the invitation screen.
 * @param {import('../services/api-types').Invitation} invitation
 * @param {{email: string}|null} user
 * @returns {'acceptable'|'signed_out'|'wrong_account'|'expired'|'accepted'|'declined'|'revoked'}
 */
export function getInvitationState(invitation, user) {
  if (invitation.status !== 'pending') return invitation.status;
  if (!user) return 'signed_out';
  return user.email === invitation.inviteEmail ? 'acceptable' : 'wrong_account';
}
