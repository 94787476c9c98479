export default {
  productName: 'Family Legacy Vault',
  tagline: 'Everything your family would need, in one private place.',
  continue: 'Continue',
  email: {
    label: 'Email',
    required: 'Enter your email.',
    invalid: 'That doesn’t look like an email. It should look like name@example.com.',
  },
  password: {
    label: 'Password',
    newLabel: 'New password',
    required: 'Enter your password.',
    requiredNew: 'Choose a password.',
    hint: 'At least {{count}} characters. A few words are easiest to remember.',
    tooShort: 'Use at least {{count}} characters.',
  },
  displayLabel: {
    label: 'Your name',
    hint: 'What your family sees, such as Margaret or Mom.',
    required: 'Enter your name.',
  },
  signIn: {
    submit: 'Sign in',
    emailLink: 'Email me a link instead',
    forgotPassword: 'Forgot your password?',
    newHere: 'New here?',
  },
  signUp: {
    title: 'Create your vault',
    title_invitee: 'Create your account',
    submit: 'Create my vault',
    submit_invitee: 'Create my account',
    emailHint: 'If someone invited you, use the email that they wrote to.',
    privacy: 'Your vault starts out private. You decide who sees what.',
    privacy_invitee: 'Your invitation opens as soon as you’ve confirmed your email.',
  },
  forgotPassword: {
    title: 'Forgot your password?',
    message:
      'Choose a new password, and we’ll email you a code to confirm it. Everything in your vault stays as it is.',
  },
  code: {
    title: 'Check your email',
    message: 'We wrote to {{email}}. Enter the code from that email.',
    label: 'Code',
    hint: 'It works for 15 minutes. Not there? Look in your junk folder.',
    invalid: 'Enter all {{count}} digits of the code.',
    request: 'Email me a code',
    resend: 'Send a new code',
    resent: 'A new code is on its way',
  },
  otherDevice: {
    title: 'This link is for another phone',
    message:
      'A code works only on the phone that asked for it. Type it there, or ask for a new one here.',
    action: 'Go to sign in',
  },
  twoStep: {
    label: 'Authenticator code',
    hint: 'The 6 digits from your authenticator app, or one of your recovery codes.',
  },
  welcome: { title: 'Welcome', message: 'One question before you begin: what should we call you?' },
  reauthentication: {
    title: 'Confirm that it’s you',
    message: 'This protects your vault if someone else has your phone.',
    submit: 'Confirm',
    useCode: 'Email me a code instead',
  },
  lock: {
    title: 'Your vault is locked',
    message: 'Unlock it the same way you unlock your phone.',
    unlock: 'Unlock',
    prompt: 'Unlock Family Legacy Vault',
  },
  recovery: {
    title: 'Something went wrong',
    message: 'Your vault is safe, and nothing that you saved was lost.',
  },
};
