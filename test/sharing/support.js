import { randomUUID } from 'node:crypto';
import { createEmail, devApi } from '../support/api.js';

const MINUTES_PER_DAY = 24 * 60;

/** Creates a pending share, whose invitation is mailed to `inviteEmail`. */
export function createInvitation(owner, { label = 'Sam', ...fields } = {}) {
  const share = { inviteEmail: createEmail(label), label, level: 'view', sections: [] };
  return owner.api.post('/shares', { ...share, ...fields });
}

export function createLetter(owner, share, fields = {}) {
  return owner.api.post(`/vaults/${owner.vaultId}/messages`, {
    id: randomUUID(),
    title: 'Thank you',
    body: 'For everything.',
    recipientShareIds: [share.id],
    ...fields,
  });
}

export function createAccessRequest(grantee, reason = 'emergency') {
  return grantee.api.post(`/vaults/${grantee.share.vaultId}/access-requests`, { reason });
}

/** Ages the owner's invitations, access requests and sessions. */
export function advanceDays(owner, dayCount) {
  return devApi.post('/dev/time-shift', { userId: owner.id, minutes: dayCount * MINUTES_PER_DAY });
}
