import { isAccessOpen, isDeathRequestOpen } from './access-requests';

export const SHARE_LEVELS = ['full', 'view', 'limited', 'messages_only'];

/** An active share is one that the owner has not revoked and the grantee has not ended. */
export function isShareActive(share) {
  return share.status === 'pending' || share.status === 'accepted';
}

/** Only an accepted share has a grantee account that can receive content. */
export function isShareReachable(share) {
  return share.status === 'accepted';
}

/**
 * Refines `share.status` with the two ways in which a pending invitation cannot be accepted.
 * @returns {'accepted'|'pending'|'expired'|'email_failed'|'declined'|'revoked'|'left'}
 */
export function getShareStatus(share) {
  if (share.status !== 'pending') return share.status;
  if (share.isExpired) return 'expired';
  return share.emailStatus === 'failed' ? 'email_failed' : 'pending';
}

/** Whether the share's level covers `section`, whatever the share's status. */
export function isSectionGranted(share, section) {
  if (share.level === 'limited') return share.sections.includes(section);
  return share.level === 'full' || share.level === 'view';
}

function canReadSection(share, section, accessRequests) {
  const isOpenedByRequest =
    isAccessOpen(accessRequests) && share.emergencySections.includes(section);
  return isShareReachable(share) && (isSectionGranted(share, section) || isOpenedByRequest);
}

function canEditSections(share, accessRequests) {
  return share.level === 'full' && !isDeathRequestOpen(accessRequests);
}

/** Splits the shares that can read `section` now into editors and viewers. */
export function getSectionAudience(shares, section, accessRequests = []) {
  const readers = shares.filter((share) => canReadSection(share, section, accessRequests));
  return {
    editors: readers.filter((share) => canEditSections(share, accessRequests)),
    viewers: readers.filter((share) => !canEditSections(share, accessRequests)),
  };
}

export function getMessagesForShare(messages, share) {
  return messages.filter((message) => message.recipientShareIds.includes(share.id));
}
