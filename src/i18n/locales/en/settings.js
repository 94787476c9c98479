export default {
  title: 'Settings',
  on: 'On',
  off: 'Off',
  groups: {
    account: 'Your account',
    security: 'Security',
    vault: 'Your vault',
    appearance: 'Appearance',
  },
  name: { title: 'Your name' },
  email: {
    title: 'Email',
    formTitle: 'Change email',
    message: 'You sign in with {{email}} now. We’ll send a code to the new email to confirm it.',
    label: 'New email',
    unchanged: 'That’s the email you use now.',
    changed: 'Your email was changed',
  },
  password: {
    change: 'Change password',
    set: 'Set a password',
    message: 'We’ll email you a code to confirm it. Your other phones will then be signed out.',
    changed: 'Your password was changed',
  },
  twoStep: {
    title: 'Two-step verification',
    offTitle: 'A second lock on your vault',
    offMessage:
      'Signing in will also take a code from an authenticator app on your phone. Someone who has your password or your email still can’t get in.',
    start: 'Set it up',
    addStep: '1. Add your vault to an authenticator app',
    addMessage:
      'Passwords on iPhone works, and so do Google Authenticator and Microsoft Authenticator.',
    openAuthenticator: 'Open my authenticator app',
    noAuthenticator: 'No authenticator app opened. Install one, or type the key below into it.',
    key: 'Or type this key into it',
    copyKey: 'Copy the key',
    codeStep: '2. Enter the code that it shows',
    codeHint: 'The 6 digits change every 30 seconds.',
    turnOn: 'Turn on',
    recoveryTitle: 'Write these down',
    recoveryMessage:
      'If you lose your phone, these recovery codes are the only way in. Each works once. Keep them on paper, with your important papers.',
    copyCodes: 'Copy the codes',
    recoveryDone: 'I’ve written them down',
    onTitle: 'Two-step verification is on',
    onMessage: 'Signing in takes a code from your authenticator app, or a recovery code.',
    turnOff: 'Turn off',
    turnOffTitle: 'Turn off two-step verification?',
    turnOffMessage: 'Your password or your email alone will be enough to open your vault.',
  },
  devices: {
    title: 'Signed-in devices',
    subtitle: 'See them, or sign one out',
    message: 'Lost a phone? Sign it out here. What’s saved on it is erased as soon as it connects.',
    current: 'This phone',
    unnamed: 'Unnamed device',
    lastUsed: 'Last used {{dateTime}}',
    signOutLabel: 'Sign out {{name}}',
    signOutTitle: 'Sign out {{name}}?',
    signOutMessage: 'It will need to sign in again to open your vault.',
    signedOut: 'That device was signed out',
  },
  appLock: {
    title: 'Lock the app',
    description: 'After 5 minutes away, ask for your face, fingerprint or phone passcode.',
    unavailable: 'Set a passcode in your phone’s settings to use this.',
    disablePrompt: 'Turn off the app lock',
  },
  reviewReminder: {
    title: 'Yearly reminder',
    description: 'One email a year, to check that everything is still correct.',
  },
  export: { title: 'Print or export', subtitle: 'A binder, or a copy of everything' },
  activity: { title: 'Activity', subtitle: 'Who did what in your vault' },
  theme: { system: 'Same as my phone', light: 'Light', dark: 'Dark' },
  privacy: {
    title: 'How your vault is protected',
    topics: {
      access: {
        title: 'You decide who sees what',
        message:
          'No one you know can open your vault until you invite them, and then only the parts that you choose.',
      },
      encryption: {
        title: 'It’s stored encrypted',
        message:
          'What you type and every file is encrypted on the server, and so is the copy on this phone.',
      },
      operator: {
        title: 'The service holds the key',
        message:
          'This is not end-to-end encryption: the people who run the service could read your vault. That’s also why a forgotten password loses nothing. Never write passwords here.',
      },
      offline: {
        title: 'Copies on other phones',
        message:
          'What you share is saved on that person’s phone, so that it opens with no signal. When you remove their access, it’s erased the next time their phone connects. A file that they exported stays with them.',
      },
    },
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message_zero:
      'Everything saved on this phone will be removed from it. Your vault stays as it is.',
    message_one:
      '1 file hasn’t finished uploading. If you sign out now, it won’t reach your vault.',
    message_other:
      '{{count}} files haven’t finished uploading. If you sign out now, they won’t reach your vault.',
  },
  deleteAccount: {
    title: 'Delete account',
    warningTitle: 'This can’t be undone',
    warning:
      'Your vault, documents, letters and voice messages will be gone for good. The people you share with will lose access, and we’ll tell them.',
    exportFirst: 'Save a copy first',
    confirmationWord: 'DELETE',
    confirmationLabel: 'Type {{word}} to confirm',
    confirmationMismatch: 'Type the word {{word}}.',
    submit: 'Delete my account',
    deleted: 'Your account was deleted',
    blocked:
      'Your vault was opened after a report of your death. Close that request on My Vault first.',
  },
};
