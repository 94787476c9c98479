export default {
  title: 'Start here',
  ownerNote: 'This is what your family sees first. Each person sees only the parts you share.',
  callList: {
    heading: 'Call first',
    showMore: 'Show {{count}} more people',
  },
  medical: { heading: 'Medical' },
  identity: { heading: 'For forms and front desks' },
  documents: {
    heading: 'Key documents',
    openDirective_one: 'Open health care directive',
    openDirective_other: 'See health care directives',
    all: 'All documents',
    noDirective: 'No document here is marked as a health care directive.',
  },
  pets: { heading: 'Pets' },
  funeralWishes: { heading: 'Funeral wishes' },
  notShared: 'Not shared with you: {{parts}}.',
  parts: {
    profile: 'medical facts',
    documents: 'documents',
    if_something_happens: 'the call list',
  },
  askForAccess: 'Ask for emergency access',
  emptyTitle: 'Nothing here yet',
  emptyMessage: {
    owner: 'Add people to call, medical facts and your key documents, and they show here.',
    grantee: 'Who to call, medical facts and key documents show here once {{name}} shares them.',
  },
  checklist: {
    linkHeading: 'After a death',
    linkSubtitle: 'A short list, one step at a time',
    title: 'The first days',
    introductionTitle: 'One thing at a time',
    introduction: 'Very little of this is urgent, and you don’t have to do it alone.',
    progress: '{{tickedCount}} of {{taskCount}} done',
    storageNote: 'What you check off stays on this phone. No one else sees it.',
    open: 'Details for: {{task}}',
    groups: { immediate: 'Today', firstWeek: 'This week', later: 'When you’re ready' },
    tasks: {
      call_list: {
        title: 'Let the closest people know',
        description: 'Start here lists them in order. Ask one of them to call the rest.',
      },
      call_family: {
        title: 'Let the closest people know',
        description: 'Ask one of them to call the rest.',
      },
      pet: { title: 'Make sure {{name}} is cared for', description: 'Food, water and company.' },
      funeral_wishes: {
        title: 'Read the funeral wishes',
        description: 'Some things may already be chosen or paid for.',
      },
      funeral_home: {
        title: 'Call a funeral home',
        description: 'They’ll guide you. You don’t have to decide everything today.',
      },
      home: { title: 'Check on “{{name}}”', description: 'Lock up and bring in the mail.' },
      death_certificates: {
        title: 'Order death certificates',
        description: 'The funeral home can do this. Banks and insurers each ask for a copy.',
      },
      will: {
        title: 'Find the original will',
        description: 'A court usually asks for the signed paper.',
      },
      find_will: {
        title: 'Find out if there is a will',
        description: 'A court usually asks for the signed paper.',
      },
      executor: { title: 'Call {{name}}', description: 'The executor settles the estate.' },
      attorney: {
        title: 'Call {{name}}',
        description: 'The attorney can explain what comes next.',
      },
      keep_phone: {
        title: 'Keep their phone and email working',
        description: 'Sign-in codes and bills still arrive there.',
      },
      insurance: { title: 'Tell {{institution}}', description: 'Ask about a claim or a refund.' },
      pension: {
        title: 'Tell {{institution}}',
        description: 'Ask whether a survivor benefit is due.',
      },
      institution: {
        title: 'Tell {{institution}}',
        description: 'Ask what they need before you close or pay anything.',
      },
      subscription: {
        title: 'Keep or stop “{{name}}”',
        description: 'It is paid automatically.',
      },
    },
    unnamedInstitution: 'the company behind “{{name}}”',
  },
};
