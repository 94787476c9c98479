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

export function hasAllSections(share) {
  return share.level === 'full' || share.level === 'view';
}

/** Whether the share's level covers `section`, whatever the share's status. */
export function isSectionGranted(share, section) {
  return hasAllSections(share) || (share.level === 'limited' && share.sections.includes(section));
}

export function canReadSection(share, section, accessRequests = []) {
  if (!isShareReachable(share)) return false;
  const isAccessOpen = accessRequests.some((request) => request.status === 'open');
  return (
    isSectionGranted(share, section) || (isAccessOpen && share.emergencySections.includes(section))
  );
}

export function canEditSections(share, accessRequests = []) {
  const isDeathRequestOpen = accessRequests.some(
    (request) => request.status === 'open' && request.reason === 'death',
  );
  return isShareReachable(share) && share.level === 'full' && !isDeathRequestOpen;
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
