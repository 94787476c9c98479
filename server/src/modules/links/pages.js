import { PRODUCT_NAME, renderCard } from '../../html/render-card.js';

const OPEN_APP_LABEL = 'Open the app';

export function renderVerifyPage({ appUrl, code }) {
  return renderCard({
    heading: 'Continue in the app',
    paragraphs: ['Open the app on the phone where you asked for this code, or type it in there.'],
    code,
    action: { label: OPEN_APP_LABEL, url: appUrl },
    footnote: 'The code works once, for 15 minutes. Never give it to anyone else.',
  });
}

export function renderInvitationPage({ appUrl }) {
  return renderCard({
    heading: 'You have an invitation',
    paragraphs: ['Open the app on your phone to see who invited you, and to accept or decline.'],
    action: { label: OPEN_APP_LABEL, url: appUrl },
    footnote:
      `No app yet? Install ${PRODUCT_NAME} and sign up with the address that this invitation ` +
      'was sent to. It will be waiting under Shared With Me.',
  });
}

export function renderAppPage({ appUrl }) {
  return renderCard({
    heading: 'Continue in the app',
    paragraphs: ['Vaults open only in the app on your phone.'],
    action: { label: OPEN_APP_LABEL, url: appUrl },
    footnote: `On a computer? Pick up your phone and open ${PRODUCT_NAME} there.`,
  });
}

export function renderIncompleteLinkPage({ appUrl }) {
  return renderCard({
    heading: 'This link is incomplete',
    paragraphs: [
      'Part of it was lost on the way here. Go back to the email and tap its button again, or ' +
        'carry on in the app.',
    ],
    action: { label: OPEN_APP_LABEL, url: appUrl },
  });
}
