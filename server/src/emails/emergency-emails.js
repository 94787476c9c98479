import { formatSectionList } from '../section-labels.js';
import { createOpenAppAction, formatDeadline, formatName, formatNameWithEmail } from './phrases.js';
import { renderEmail } from './render-email.js';

const HOW_TO_STOP = 'If you don’t want this, open the app and stop the request. It takes one tap.';

function renderNotice(appUrl, subject, paragraphs) {
  return renderEmail({
    subject,
    heading: subject,
    paragraphs: paragraphs.filter(Boolean),
    action: createOpenAppAction(appUrl),
  });
}

function formatRequester(requester) {
  return requester ? formatName(requester) : 'A trusted person';
}

function describeOpeningToOwner({ reason, opensAt }) {
  const opening = `Unless you stop it, the sections in your emergency plan open on ${formatDeadline(opensAt)}.`;
  if (reason === 'emergency') return opening;
  return `${opening} Messages you marked for after your death follow once a second trusted person confirms it, or 30 days later.`;
}

export function renderOwnerRequestEmail({ request, requester, appUrl }) {
  const reason = request.reason === 'death' ? 'reporting that you have died' : 'for an emergency';
  return renderNotice(appUrl, `${formatName(requester)} asked for access to your vault`, [
    `${formatNameWithEmail(requester)} asked for access to your vault, ${reason}.`,
    describeOpeningToOwner(request),
    HOW_TO_STOP,
  ]);
}

export function renderRequestReminderEmail({ request, requester, appUrl }) {
  return renderNotice(appUrl, 'Your vault opens soon unless you stop it', [
    `${formatRequester(requester)} asked for access to your vault, and the waiting period is nearly over.`,
    describeOpeningToOwner(request),
    HOW_TO_STOP,
  ]);
}

export function renderRequestConfirmedEmail({ request, appUrl }) {
  return renderNotice(appUrl, 'A second person confirmed the request for your vault', [
    'A second trusted person has confirmed the report that you have died.',
    `Messages you marked for after your death are released on ${formatDeadline(request.messagesOpenAt)}.`,
    'If this is a mistake, open the app now and stop the request.',
  ]);
}

export function renderGranteeRequestEmail({ request, requester, owner, appUrl }) {
  const isDeath = request.reason === 'death';
  const ownerName = formatName(owner);
  return renderNotice(appUrl, `Access to ${ownerName}’s vault was requested`, [
    isDeath
      ? `We’re sorry to bring this news by email. ${formatRequester(requester)} has reported that ${ownerName} has died, and asked for access to their vault.`
      : `${formatRequester(requester)} asked for access to ${ownerName}’s vault because of an emergency.`,
    `Unless ${ownerName} stops the request, the sections they chose for each person open on ${formatDeadline(request.opensAt)}.`,
    isDeath && 'If you know this to be true, you can confirm it in the app.',
    `If you think this is a mistake, please contact ${ownerName}.`,
  ]);
}

export function renderAccessOpenedEmail({ recipient, owner, appUrl }) {
  if (!recipient.share) {
    return renderNotice(appUrl, 'Emergency access to your vault is open', [
      'Your trusted people can now read the sections you chose for them in your emergency plan.',
      'You can close it at any time in the app, and everything returns to how it was.',
    ]);
  }
  const { emergencySections } = recipient.share;
  return renderNotice(appUrl, `Emergency access to ${formatName(owner)}’s vault is open`, [
    emergencySections.length > 0
      ? `${formatName(owner)} chose these sections for you: ${formatSectionList(emergencySections)}. You can read them now, under Shared With Me.`
      : `The people in ${formatName(owner)}’s emergency plan can now read the sections chosen for them. The sections you can see haven’t changed.`,
    recipient.hasReleasedMessage &&
      'There is also a personal message for you. Open it whenever you’re ready.',
  ]);
}

export function renderRequestDeniedEmail({ owner, appUrl }) {
  return renderNotice(appUrl, `${formatName(owner)} stopped the request for their vault`, [
    'Nothing was opened, and what you can see hasn’t changed.',
    'The person who asked can ask again in 7 days.',
  ]);
}

export function renderRequestCancelledEmail({ recipient, owner, appUrl }) {
  const vault = recipient.share ? `${formatName(owner)}’s vault` : 'your vault';
  return renderNotice(appUrl, `The request for ${vault} was cancelled`, [
    'Nothing was opened, and there is nothing you need to do.',
  ]);
}

export function renderAccessClosedEmail({ owner, appUrl }) {
  return renderNotice(appUrl, `${formatName(owner)} closed emergency access to their vault`, [
    `${formatName(owner)} signed in and closed the request. What it opened is private again.`,
  ]);
}
