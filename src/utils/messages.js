import { getRequesters } from './emergency-plan';
import { formatDuration, formatLongDate, joinDetails } from './format';
import { getRecordRoute } from './record-routes';
import { formatLabels } from './share-text';
import { getShareStatus, isShareActive, isShareReachable } from './shares';

export const MESSAGE_ICONS = { letter: 'mail-outline', voice: 'mic-outline' };

const EDITOR_ROUTES = { letter: 'form', voice: 'recorder' };

export function getMessageRoute(message) {
  return getRecordRoute(message.vaultId, 'message', message.id);
}

export function getEditMessageRoute(message) {
  return `/vault/${message.vaultId}/messages/form?id=${message.id}`;
}

export function getNewMessageRoute(vaultId, kind) {
  return `/vault/${vaultId}/messages/${EDITOR_ROUTES[kind]}`;
}

/** `name` is the id of a saved message, or the kind of a new one. */
export function getMessageDraftKey(vaultId, name) {
  return `vault/${vaultId}/drafts/message-${name}`;
}

export function getMessageTitle(t, message) {
  return message.isDamaged ? t('messages.damagedTitle') : message.title;
}

export function sortNewestFirst(messages) {
  return [...messages].sort((first, second) => second.createdAt.localeCompare(first.createdAt));
}

export function getRecipients({ recipientShareIds }, shares) {
  return shares.filter((share) => recipientShareIds.includes(share.id));
}

/** An ended share is offered only while it is a recipient, so that it can be removed. */
export function getRecipientOptions(shares, recipientShareIds) {
  return shares
    .filter((share) => isShareActive(share) || recipientShareIds.includes(share.id))
    .map((share) => ({ value: share.id, label: share.label }));
}

/**
 * Lists the reasons for which a message would not reach the people it is meant for.
 * @returns {{ reason: string, share?: object }[]} `reason` is a key of `messages.warnings`.
 */
export function getDeliveryWarnings(message, shares) {
  const recipients = getRecipients(message, shares);
  const warnings = recipients
    .filter((share) => !isShareReachable(share))
    .map((share) => ({ reason: getShareStatus(share), share }));
  if (!message.releaseOnDeath || message.status === 'released') return warnings;

  if (recipients.length === 0) return [{ reason: 'no_recipient' }];
  if (getRequesters(shares).length === 0) {
    warnings.push({ reason: 'no_requester' });
  }
  return warnings;
}

/** "Letter to Anna" or "2:14 · To Anna and David", as the owner's list shows it. */
export function formatMessageSummary(t, message, recipients) {
  const names = formatLabels(t, recipients);
  const deliveryText = message.releaseOnDeath && t('messages.list.releaseOnDeath');
  if (message.kind === 'letter' && names) {
    return joinDetails([t('messages.list.letterTo', { names }), deliveryText]);
  }
  return joinDetails([
    message.kind === 'voice' ? formatDuration(message.durationSec) : t('messages.kind.letter'),
    names ? t('messages.list.to', { names }) : t('messages.list.noRecipient'),
    deliveryText,
  ]);
}

/** "From Margaret · Written January 8, 2027" */
export function formatMessageByline(t, message, ownerLabel) {
  return joinDetails([
    t('messages.detail.from', { name: ownerLabel }),
    t(`messages.detail.date.${message.kind}`, { date: formatLongDate(message.createdAt) }),
  ]);
}

/** The source from which `saveFile` makes a lasting copy of the message. */
export function getMessageFileSource(t, message, ownerLabel) {
  if (message.kind === 'voice') {
    const path = `/files/${message.storageKey}`;
    return { path, fileName: message.title, mimeType: message.mimeType };
  }
  const text = `${message.title}\n${formatMessageByline(t, message, ownerLabel)}\n\n${message.body}\n`;
  return { text, fileName: message.title, mimeType: 'text/plain' };
}
