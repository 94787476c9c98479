import { getMessagesForShare, isSectionGranted, isShareActive, isShareReachable } from './shares';

export const WAITING_PERIOD_DAYS = [1, 3, 7, 14, 30];

/** The emergency sections that add to what the share's level already grants. */
export function getFurtherSections(share) {
  return share.emergencySections.filter((section) => !isSectionGranted(share, section));
}

export function getRequesters(shares) {
  return shares.filter((share) => isShareActive(share) && share.canRequestAccess);
}

/** The messages that only a death request releases. */
export function getDeathMessages(messages) {
  return messages.filter((message) => message.releaseOnDeath && message.status === 'private');
}

export function hasEmergencyRights(share) {
  return share.canRequestAccess || getFurtherSections(share).length > 0;
}

export function isShareInPlan(share, messages) {
  const hasDeathMessage = getMessagesForShare(getDeathMessages(messages), share).length > 0;
  return share.status !== 'revoked' && (hasEmergencyRights(share) || hasDeathMessage);
}

/**
 * Finds what would keep the plan from working.
 * @returns {{isRequesterMissing: boolean, unacceptedShares: object[]}}
 */
export function getPlanStatus(shares, messages) {
  const plannedShares = shares.filter((share) => isShareInPlan(share, messages));
  return {
    isRequesterMissing: plannedShares.length > 0 && getRequesters(shares).length === 0,
    unacceptedShares: plannedShares.filter((share) => !isShareReachable(share)),
  };
}
