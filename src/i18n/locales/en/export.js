export default {
  title: 'Save a copy',
  introduction: {
    owner: 'Keep a copy of your vault that opens without this app.',
    grantee: 'Keep a copy of what {{name}} shares with you. {{name}} can see that you saved one.',
  },
  offline: 'Saving a copy needs a connection.',
  formatHeading: 'What would you like?',
  formats: {
    pdf: {
      label: 'Binder to print',
      description: 'A PDF to hand to an attorney. It leaves out letters and voice messages.',
      action: 'Save the binder',
      fileName: '{{name}}’s vault binder',
    },
    zip: {
      label: 'Everything, in one ZIP file',
      description: 'The binder with every document, letter and recording.',
      action: 'Save the ZIP file',
      fileName: '{{name}}’s vault',
    },
    access_summary: {
      label: 'One page for the kitchen drawer',
      description: 'Says that this vault exists, who has access and how to get in.',
      action: 'Save the page',
      fileName: 'How to open {{name}}’s vault',
    },
  },
  revealAccountNumbers: 'Show full account numbers',
  revealAccountNumbersDescription: 'Otherwise the binder shows only the last digits.',
  privacy: {
    pdf: 'Anyone who has this file can read it. Keep it somewhere safe.',
    zip: 'Anyone who has this file can read all of it, including personal messages and full account numbers. Keep it somewhere safe.',
    access_summary: 'This page has nothing secret on it.',
  },
  folderHint: 'Next, your phone asks where to put it.',
  preparing: 'Preparing your copy…',
  progress: '{{size}} so far. Please keep the app open.',
  savedTitle: 'Your copy is saved',
  savedMessage: '“{{fileName}}” is in the folder you chose.',
};
