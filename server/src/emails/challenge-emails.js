import { PRODUCT_NAME } from '../html/render-card.js';
import { createOpenAppAction } from './phrases.js';
import { renderEmail } from './render-email.js';

// Anyone can cause these mails for any address, so they quote nothing that the requester typed.
const CODE_TEXTS = {
  signup: {
    subject: `Confirm your email for ${PRODUCT_NAME}`,
    heading: 'Confirm your email',
    instruction: 'Type this code in the app to finish creating your vault.',
  },
  email_link: {
    subject: `Your ${PRODUCT_NAME} sign-in code`,
    heading: 'Your sign-in code',
    instruction: 'Type this code in the app to sign in.',
  },
  password_reset: {
    subject: `Reset your ${PRODUCT_NAME} password`,
    heading: 'Reset your password',
    instruction: 'Type this code in the app to start using the new password that you chose.',
  },
  password_change: {
    subject: `Confirm your new ${PRODUCT_NAME} password`,
    heading: 'Confirm your new password',
    instruction: 'Type this code in the app to start using the new password that you chose.',
  },
  email_change: {
    subject: `Confirm your new email for ${PRODUCT_NAME}`,
    heading: 'Confirm your new email',
    instruction: 'Type this code in the app to move your account to this address.',
  },
};

const DECOY_TEXTS = {
  signup: {
    heading: 'You already have an account',
    explanation:
      'Someone, probably you, tried to create a vault with this address. It already has one, so ' +
      'sign in instead. If you don’t remember the password, choose “Forgot your password?”',
  },
  email_change: {
    heading: 'This address already has an account',
    explanation:
      'Someone, probably you, tried to move an account to this address. An address can belong ' +
      'to only one account, so nothing has changed.',
  },
  password_reset: {
    heading: 'This address has no account',
    explanation:
      'Someone, probably you, asked to reset the password for this address, but no account uses ' +
      'it. You may have signed up with another one.',
  },
};

export function renderCodeEmail({ purpose, code, publicUrl }) {
  const { subject, heading, instruction } = CODE_TEXTS[purpose];
  return renderEmail({
    subject,
    heading,
    paragraphs: [instruction],
    code,
    action: { label: 'Continue in the app', url: `${publicUrl}/open/verify?code=${code}` },
    footnote:
      'The code works once, for 15 minutes, on the phone that asked for it. Never give it to ' +
      'anyone. If you didn’t ask for it, you can ignore this email.',
  });
}

export function renderDecoyEmail({ purpose, appUrl }) {
  const { heading, explanation } = DECOY_TEXTS[purpose];
  return renderEmail({
    subject: `${heading} with ${PRODUCT_NAME}`,
    heading,
    paragraphs: [explanation],
    action: createOpenAppAction(appUrl),
    footnote: 'If this wasn’t you, you can ignore this email.',
  });
}
