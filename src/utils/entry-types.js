const ACCOUNT_FIELDS = ['institution', 'accountRef', 'phone', 'website', 'location'];
const INHERITED_ACCOUNT_FIELDS = [
  'institution',
  'accountRef',
  'beneficiary',
  'phone',
  'website',
  'location',
];

/** Every optional field of an entry except `notes`, in display order. */
export const ENTRY_FIELDS = INHERITED_ACCOUNT_FIELDS;

/**
 * Drives the editor, the detail screen and the suggestions. `other` belongs to every section.
 * `isNotesFirst` marks a type whose notes are its main content.
 * The words of each type are under `records.entryTypes`.
 */
export const ENTRY_TYPES = {
  bank: { section: 'financial', icon: 'business-outline', fields: INHERITED_ACCOUNT_FIELDS },
  insurance: { section: 'financial', icon: 'umbrella-outline', fields: INHERITED_ACCOUNT_FIELDS },
  credit_card: { section: 'financial', icon: 'card-outline', fields: ACCOUNT_FIELDS },
  retirement: { section: 'financial', icon: 'trending-up', fields: INHERITED_ACCOUNT_FIELDS },
  loan: { section: 'financial', icon: 'receipt-outline', fields: ACCOUNT_FIELDS },
  pension: { section: 'financial', icon: 'cash-outline', fields: INHERITED_ACCOUNT_FIELDS },
  subscription: {
    section: 'financial',
    icon: 'repeat-outline',
    fields: ['institution', 'accountRef', 'phone', 'website'],
  },
  investment: { section: 'financial', icon: 'pie-chart-outline', fields: INHERITED_ACCOUNT_FIELDS },
  home: {
    section: 'assets',
    icon: 'home-outline',
    fields: ['institution', 'beneficiary', 'location'],
  },
  vehicle: {
    section: 'assets',
    icon: 'car-outline',
    fields: ['institution', 'accountRef', 'beneficiary', 'location'],
  },
  safe_deposit: {
    section: 'assets',
    icon: 'lock-closed-outline',
    fields: ['institution', 'accountRef', 'phone', 'location'],
  },
  valuable: { section: 'assets', icon: 'diamond-outline', fields: ['beneficiary', 'location'] },
  pet: {
    section: 'family',
    icon: 'paw-outline',
    isNotesFirst: true,
    fields: ['institution', 'phone', 'beneficiary', 'accountRef', 'location'],
  },
  email_account: { section: 'digital', icon: 'mail-outline', fields: ['institution', 'website'] },
  social: {
    section: 'digital',
    icon: 'chatbubbles-outline',
    fields: ['institution', 'website', 'beneficiary'],
  },
  password_manager: {
    section: 'digital',
    icon: 'key-outline',
    fields: ['institution', 'location', 'website'],
  },
  device: {
    section: 'digital',
    icon: 'phone-portrait-outline',
    fields: ['institution', 'accountRef', 'location'],
  },
  funeral_wishes: {
    section: 'if_something_happens',
    icon: 'flower-outline',
    isNotesFirst: true,
    fields: ['institution', 'phone', 'location'],
  },
  other: { section: null, icon: 'bookmark-outline', fields: ACCOUNT_FIELDS },
};

export const ENTRY_SECTIONS = ['financial', 'assets', 'family', 'digital', 'if_something_happens'];

export function getEntryTypes(section) {
  return Object.keys(ENTRY_TYPES).filter((type) =>
    [section, null].includes(ENTRY_TYPES[type].section),
  );
}

/** Takes route parameters: an unknown `type` gives the first, an unknown `section` undefined. */
export function createBlankEntry({ id, section, type }) {
  if (!ENTRY_SECTIONS.includes(section)) return undefined;
  const types = getEntryTypes(section);
  return { id, section, type: types.includes(type) ? type : types[0] };
}

/** A damaged entry has no readable type. */
export function getEntryIcon(entry) {
  return (ENTRY_TYPES[entry.type] ?? ENTRY_TYPES.other).icon;
}

/** The type's fields, then any other that holds text, so that a change of type hides nothing. */
export function getEntryFields(entry) {
  const { fields } = ENTRY_TYPES[entry.type];
  return [...fields, ...ENTRY_FIELDS.filter((field) => entry[field] && !fields.includes(field))];
}

export function getEntryFieldLabel(t, type, field) {
  return t([`records.entryTypes.${type}.fields.${field}`, `records.fields.${field}`]);
}
