import { formatDateTime } from './format';

function getViewerRole(request, vault) {
  if (vault.level === 'owner') return 'owner';
  return request.isRequester ? 'requester' : 'grantee';
}

/** `requesterLabel` is empty once the requester has deleted their account. */
function getRequesterName(t, request) {
  return request.requesterLabel || t('emergency.request.unknownRequester');
}

function isPast(timestamp) {
  return Date.parse(timestamp) <= Date.now();
}

export function formatRequestTitle(t, request, vault) {
  const stage = request.status === 'open' ? 'open' : request.reason;
  return t(`emergency.request.heading.${stage}.${getViewerRole(request, vault)}`, {
    name: getRequesterName(t, request),
    owner: vault.ownerLabel,
  });
}

/** Null for a waiting death request, whose title already states the reason. */
export function formatRequestReason(t, request) {
  if (request.reason === 'death' && request.status === 'waiting') return null;
  return t(`emergency.request.reason.${request.reason}`);
}

export function formatRequestTime(t, request, vault) {
  const values = {
    date: formatDateTime(t, request.opensAt),
    name: getRequesterName(t, request),
    owner: vault.ownerLabel,
  };
  if (request.status === 'open') {
    return t(`emergency.request.${request.isRequester ? 'openedByYou' : 'opened'}`, values);
  }
  return t(`emergency.request.${vault.level === 'owner' ? 'owner' : 'grantee'}Deadline`, values);
}

/** Tells the owner what `request` does to the messages that are marked for delivery on death. */
export function formatOwnerDelivery(t, request, messages) {
  const hasMarkedMessage = messages.some((message) => message.releaseOnDeath);
  if (request.reason !== 'death' || !hasMarkedMessage) return t('emergency.owner.messagesPrivate');
  return formatDelivery(t, request, 'owner');
}

export function formatGranteeDelivery(t, request) {
  return formatDelivery(t, request, 'grantee');
}

function formatDelivery(t, { confirmedAt, messagesOpenAt }, role) {
  if (isPast(messagesOpenAt)) return t(`emergency.${role}.messagesDelivered`);
  return t(`emergency.${role}.${confirmedAt ? 'messagesConfirmed' : 'messagesUnconfirmed'}`, {
    date: formatDateTime(t, messagesOpenAt),
  });
}
