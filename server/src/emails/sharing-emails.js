import { formatSectionList } from '../section-labels.js';
import { createOpenAppAction, formatDeadline, formatName, formatNameWithEmail } from './phrases.js';
import { renderEmail } from './render-email.js';

function describeLevel({ level, sections }) {
  return {
    full: 'You will be able to read every section, and help by adding and editing.',
    view: 'You will be able to read every section.',
    limited: `You will be able to read: ${formatSectionList(sections)}.`,
    messages_only: 'You will receive any personal messages that are released to you.',
  }[level];
}

export function renderInvitationEmail({ share, owner, url, isRenewal }) {
  const introduction = isRenewal
    ? `${formatNameWithEmail(owner)} asked us to invite you if their family ever needed their vault. It has now been opened for the people they chose.`
    : `${formatNameWithEmail(owner)} keeps what their family would need to know in Family Legacy Vault, and has chosen you as a trusted person.`;
  return renderEmail({
    subject: `${formatName(owner)} invited you to their vault`,
    heading: `${formatName(owner)} invited you`,
    paragraphs: [
      introduction,
      describeLevel(share),
      `Open the invitation on your phone, then sign in or create an account with ${share.inviteEmail}. It works for 14 days.`,
    ],
    action: { label: 'Open the invitation', url },
    footnote: 'If you don’t know this person, you can ignore this email.',
  });
}

export function renderInvitationReminderEmail({ recipient, owner, appUrl }) {
  return renderEmail({
    subject: `Your invitation from ${formatName(owner)} expires soon`,
    heading: 'An invitation is waiting',
    paragraphs: [
      `${formatNameWithEmail(owner)} invited you to their vault. You can accept until ${formatDeadline(recipient.share.expiresAt)}.`,
      `Sign in or create an account with ${recipient.email}. The invitation is waiting under Shared With Me.`,
    ],
    action: createOpenAppAction(appUrl),
    footnote: 'This is the only reminder we’ll send.',
  });
}

export function renderShareAcceptedEmail({ invitee, appUrl }) {
  return renderEmail({
    subject: `${formatName(invitee)} accepted your invitation`,
    heading: `${formatName(invitee)} accepted`,
    paragraphs: [
      `${formatNameWithEmail(invitee)} can now see what you chose to share with them.`,
      'You can change or end their access at any time under Sharing.',
    ],
    action: createOpenAppAction(appUrl),
  });
}

export function renderShareDeclinedEmail({ invitee, appUrl }) {
  return renderEmail({
    subject: `${formatName(invitee)} declined your invitation`,
    heading: `${formatName(invitee)} declined`,
    paragraphs: [
      `${formatNameWithEmail(invitee)} declined your invitation and can’t see anything in your vault.`,
      'If that was a mistake, you can invite them again under Sharing.',
    ],
    action: createOpenAppAction(appUrl),
  });
}

export function renderMessageReleasedEmail({ owner, appUrl }) {
  return renderEmail({
    subject: `A message from ${formatName(owner)} is waiting for you`,
    heading: 'A message for you',
    paragraphs: [
      `There is a personal message for you from ${formatName(owner)}.`,
      'Open it whenever you’re ready. You’ll find it under Shared With Me.',
    ],
    action: createOpenAppAction(appUrl),
    footnote: 'To keep it private, the message itself is never sent by email.',
  });
}
