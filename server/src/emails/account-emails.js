import { PRODUCT_NAME } from '../html/render-card.js';
import { createOpenAppAction } from './phrases.js';
import { renderEmail } from './render-email.js';

const SECURE_ACCOUNT_ADVICE =
  'If this wasn’t you, open the app and choose “Forgot your password?” A new password signs ' +
  'every other device out.';

function renderSecurityEmail({ heading, explanation, appUrl }) {
  return renderEmail({
    subject: `${PRODUCT_NAME}: ${heading}`,
    heading,
    paragraphs: [explanation, SECURE_ACCOUNT_ADVICE],
    action: createOpenAppAction(appUrl),
    footnote: 'If it was you, there is nothing to do.',
  });
}

export function renderNewDeviceEmail({ deviceName, appUrl }) {
  const device = deviceName ? `a new device, “${deviceName}”` : 'a new device';
  return renderSecurityEmail({
    heading: 'A new device signed in',
    explanation: `Your account was opened on ${device}. Settings lists all your devices.`,
    appUrl,
  });
}

export function renderPasswordChangedEmail({ appUrl }) {
  return renderSecurityEmail({
    heading: 'Your password was changed',
    explanation: 'Your account has a new password, and your other devices have been signed out.',
    appUrl,
  });
}

export function renderTwoStepEnabledEmail({ appUrl }) {
  return renderEmail({
    subject: `${PRODUCT_NAME}: Two-step verification is on`,
    heading: 'Two-step verification is on',
    paragraphs: [
      'Signing in now also takes a code from your authenticator app. Keep your recovery codes ' +
        'on paper, away from your phone: they are the only way in if you lose it.',
    ],
    action: createOpenAppAction(appUrl),
    footnote: 'If this wasn’t you, open Settings now and sign out the devices that you don’t know.',
  });
}

export function renderTwoStepDisabledEmail({ appUrl }) {
  return renderSecurityEmail({
    heading: 'Two-step verification is off',
    explanation: 'Signing in no longer takes a code from your authenticator app.',
    appUrl,
  });
}

export function renderEmailChangedEmail({ newEmail, appUrl }) {
  return renderEmail({
    subject: `${PRODUCT_NAME}: Your email was changed`,
    heading: 'Your email was changed',
    paragraphs: [
      `Your account now uses ${newEmail}. Nothing more will be sent to this address.`,
      'If this wasn’t you, open the app on a phone that is still signed in. In Settings, sign ' +
        'out the devices that you don’t know, then change the address back.',
    ],
    action: createOpenAppAction(appUrl),
    footnote: 'If it was you, there is nothing to do.',
  });
}

export function renderAccountDeletedEmail() {
  return renderEmail({
    subject: `${PRODUCT_NAME}: Your account was deleted`,
    heading: 'Your account was deleted',
    paragraphs: [
      'Your vault, with its documents and messages, is gone for good. The people you shared it ' +
        'with have been told.',
    ],
  });
}

export function renderVaultDeletedEmail({ label }) {
  return renderEmail({
    subject: `${label} deleted their vault`,
    heading: `${label} deleted their vault`,
    paragraphs: [
      `${label} closed their ${PRODUCT_NAME} account, so the vault that they shared with you no ` +
        'longer exists. You may want to ask where that information is kept now.',
    ],
    footnote: 'Your own account and vault have not changed.',
  });
}

export function renderGranteeDeletedEmail({ label, appUrl }) {
  return renderEmail({
    subject: `${label} no longer has access to your vault`,
    heading: `${label} closed their account`,
    paragraphs: [
      `${label} can no longer open your vault or receive your messages. Nothing in your vault ` +
        'was removed.',
      'If they were part of your emergency plan, you may want to choose someone else.',
    ],
    action: { label: 'Review who has access', url: appUrl },
  });
}

export function renderYearlyReviewEmail({ appUrl }) {
  return renderEmail({
    subject: 'Time for a yearly look at your vault',
    heading: 'Is everything still correct?',
    paragraphs: [
      'A year can bring a new bank, a new doctor or a new grandchild. Ten minutes now will keep ' +
        'your vault right for the people who may need it.',
      'Next steps, on the first screen, lists what you haven’t looked at for a year.',
    ],
    action: { label: 'Review my vault', url: appUrl },
    footnote: 'This reminder comes once a year. You can turn it off in Settings.',
  });
}
