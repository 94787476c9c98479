/** The words that the exports print, in the order of printing. */

export const SECTION_LABELS = {
  profile: 'Profile',
  financial: 'Financial',
  documents: 'Documents',
  assets: 'Assets',
  family: 'Family',
  digital: 'Digital Life',
  if_something_happens: 'If Something Happens',
};

export const PROFILE_FIELD_LABELS = {
  legalName: 'Legal name',
  dateOfBirth: 'Date of birth',
  idLocations: 'Where ID is kept',
  allergies: 'Allergies',
  medications: 'Medications',
  conditions: 'Conditions',
};

export const ENTRY_FIELD_LABELS = {
  institution: 'Institution',
  accountRef: 'Account number',
  beneficiary: 'Beneficiary',
  location: 'Where to find it',
  phone: 'Phone',
  website: 'Website',
  notes: 'Notes',
};

/** Per entry type: its name, and the field labels that differ from ENTRY_FIELD_LABELS. */
export const ENTRY_TYPE_LABELS = {
  bank: { name: 'Bank account', institution: 'Bank' },
  insurance: { name: 'Insurance', institution: 'Insurer', accountRef: 'Policy number' },
  credit_card: { name: 'Credit card', institution: 'Issuer', accountRef: 'Card number' },
  retirement: { name: 'Retirement account', institution: 'Provider' },
  loan: { name: 'Loan or mortgage', institution: 'Lender', accountRef: 'Loan number' },
  investment: { name: 'Investment', institution: 'Firm' },
  pension: { name: 'Pension', institution: 'Provider', accountRef: 'Member number' },
  subscription: { name: 'Automatic payment', institution: 'Company' },
  home: { name: 'Home or property' },
  vehicle: { name: 'Vehicle', accountRef: 'VIN', location: 'Where the title is' },
  safe_deposit: { name: 'Safe deposit box', institution: 'Bank', accountRef: 'Box number' },
  valuable: { name: 'Valuable', accountRef: 'Serial number' },
  pet: { name: 'Pet', institution: 'Vet', notes: 'Care instructions' },
  email_account: { name: 'Email account', institution: 'Provider' },
  social: { name: 'Social media', institution: 'Service' },
  password_manager: { name: 'Password manager', institution: 'Service' },
  device: { name: 'Device', accountRef: 'Serial number' },
  funeral_wishes: { name: 'Funeral wishes', institution: 'Funeral home', notes: 'Wishes' },
  other: { name: 'Other' },
};

export const CONTACT_FIELD_LABELS = {
  relation: 'Relation',
  phone: 'Phone',
  email: 'Email',
  notes: 'Notes',
};

export const CONTACT_KIND_LABELS = {
  emergency: 'Emergency contact',
  spouse: 'Spouse or partner',
  child: 'Child',
  beneficiary: 'Beneficiary',
  call_list: 'Person to call',
  attorney: 'Attorney',
  executor: 'Executor',
  doctor: 'Doctor',
  advisor: 'Advisor',
  other: 'Contact',
};

export const DOCUMENT_CATEGORY_LABELS = {
  will: 'Will',
  power_of_attorney: 'Power of attorney',
  health_care_directive: 'Health care directive',
  trust: 'Trust',
  other: 'Other document',
};

export const ACCESS_LEVEL_LABELS = {
  full: 'Can read and edit every section',
  view: 'Can read every section',
  messages_only: 'Receives messages only',
};
