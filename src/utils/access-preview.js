import {
  getDeathMessages,
  getFurtherSections,
  getRequesters,
  hasEmergencyRights,
} from './emergency-plan';
import { formatSections, formatTitles } from './share-text';
import { getMessagesForShare, isShareReachable } from './shares';

function describeMessages(t, key, messages) {
  if (messages.length === 0) return null;
  return t(key, { count: messages.length, titles: formatTitles(t, messages) });
}

function describeAcceptance(t, share) {
  if (isShareReachable(share)) return null;
  return t(`emergency.preview.${share.inviteOnAccess ? 'invitedOnAccess' : 'needsAcceptance'}`);
}

function describeToday(t, share, messages) {
  const releasedMessages = messages.filter((message) => message.status === 'released');
  return [
    !isShareReachable(share) && t('emergency.preview.notAccepted'),
    t(`emergency.preview.${share.level}`, { sections: formatSections(t, share.sections) }),
    describeMessages(t, 'emergency.preview.releasedMessages', releasedMessages),
  ];
}

function describeEmergency(t, share) {
  const furtherSections = getFurtherSections(share);
  return [
    furtherSections.length > 0
      ? t('emergency.preview.furtherSections', { sections: formatSections(t, furtherSections) })
      : t('emergency.preview.unchanged'),
    share.canRequestAccess && t('emergency.preview.canRequest'),
    hasEmergencyRights(share) && describeAcceptance(t, share),
  ];
}

function describeDeath(t, share, messages) {
  const deathMessages = getDeathMessages(messages);
  return [
    t(share.level === 'full' ? 'emergency.preview.editingEnds' : 'emergency.preview.asEmergency'),
    describeMessages(t, 'emergency.preview.deathMessages', deathMessages),
    deathMessages.length > 0 && describeAcceptance(t, share),
  ];
}

/**
 * Describes what the grantee of `share` can read at each stage. `share` may hold unsaved changes,
 * so it takes precedence over its row in `shares`.
 * @returns {{today: string[], emergency: string[], death: string[]}} Sentences for the owner.
 */
export function getAccessPreview(t, { share, shares, messages }) {
  const addressedMessages = getMessagesForShare(messages, share);
  const otherShares = shares.filter(({ id }) => id !== share.id);
  const hasRequester = getRequesters([share, ...otherShares]).length > 0;
  const noRequester = [t('emergency.preview.noRequester')];
  return {
    today: describeToday(t, share, addressedMessages).filter(Boolean),
    emergency: hasRequester ? describeEmergency(t, share).filter(Boolean) : noRequester,
    death: hasRequester ? describeDeath(t, share, addressedMessages).filter(Boolean) : noRequester,
  };
}
