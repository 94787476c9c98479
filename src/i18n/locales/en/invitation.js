export default {
  title: 'Invitation',
  heading: '{{name}} invited you to their vault',
  introduction: 'It holds what the family would need if something happened to {{name}}.',
  level: {
    full: 'You can read, add to and change every section.',
    view: 'You can read every section.',
    limited: 'You can read {{sections}}.',
    messages_only: 'You will get the letters and voice messages that {{name}} releases to you.',
  },
  sentTo: 'Sent to {{email}}',
  validUntil: 'Accept by {{date}}',
  accept: 'Accept',
  decline: 'Decline',
  accepted: 'Invitation accepted',
  signedOut: {
    notice: 'To accept, sign in or create an account with this email address.',
    signUp: 'Create account',
  },
  wrongAccount: {
    title: 'This invitation is for another address',
    message: 'To accept it, sign in with the address that {{name}} wrote to.',
    inviteEmail: 'It was sent to',
    email: 'You are signed in as',
    action: 'Switch account',
    dismiss: 'Stay signed in',
  },
  confirmDecline: {
    title: 'Decline {{name}}’s invitation?',
    message: 'We’ll let {{name}} know. You would need a new invitation to see the vault.',
    cancel: 'Go back',
  },
  outcome: {
    expired: {
      title: 'Invitation expired',
      message: 'Invitations last 14 days. Ask {{name}} to send you a new one.',
    },
    revoked: {
      title: 'Invitation withdrawn',
      message: '{{name}} took this invitation back, so it no longer opens the vault.',
    },
    declined: {
      title: 'Invitation declined',
      message: 'If you change your mind, ask {{name}} to invite you again.',
    },
    accepted: {
      title: 'Already accepted',
      message: '{{name}}’s vault is in Shared With Me, in the account that accepted.',
    },
    invalid: {
      title: 'This link no longer works',
      message:
        'A newer invitation may have replaced it. Use the latest email, or look in Shared With Me.',
    },
  },
  openShared: 'Go to Shared With Me',
  signIn: 'Sign in',
};
