/** The words that the exports print, in the order of printing. */

export const PROFILE_FIELD_LABELS = {
  legalName: 'Legal name',
  dateOfBirth: 'Date of birth',
  idLocations: 'Where ID is kept',
  allergies: 'Allergies',
  medications: 'Medications',
  conditions: 'Conditions',
};

export const ENTRY_FIELD_LABELS = {
  institution: 'Company or person',
  accountRef: 'Account number',
  beneficiary: 'Named beneficiary',
  location: 'Where the papers are',
  phone: 'Phone',
  website: 'Website',
  notes: 'Notes',
};

/** Per entry type: its name, and the field labels that differ from ENTRY_FIELD_LABELS. */
export const ENTRY_TYPE_LABELS = {
  bank: { name: 'Bank account', institution: 'Bank' },
  insurance: {
    name: 'Insurance',
    institution: 'Insurance company',
    accountRef: 'Policy number',
    location: 'Where the policy is',
  },
  credit_card: {
    name: 'Credit card',
    institution: 'Issued by',
    accountRef: 'Card number',
    location: 'Where the card is',
  },
  retirement: { name: 'Retirement account', institution: 'Held at' },
  loan: { name: 'Mortgage or loan', institution: 'Lender', accountRef: 'Loan number' },
  pension: { name: 'Pension', institution: 'Paid by', accountRef: 'Member number' },
  subscription: {
    name: 'Automatic payment',
    institution: 'Paid to',
    accountRef: 'Customer number',
  },
  investment: { name: 'Investments', institution: 'Held at' },
  home: {
    name: 'Home or property',
    institution: 'Address',
    beneficiary: 'Who it should go to',
    location: 'Where the deed and keys are',
  },
  vehicle: {
    name: 'Vehicle',
    institution: 'Make, model and year',
    accountRef: 'VIN',
    beneficiary: 'Who it should go to',
    location: 'Where the title is',
  },
  safe_deposit: {
    name: 'Safe deposit box',
    institution: 'Bank and branch',
    accountRef: 'Box number',
    location: 'Where the key is',
  },
  valuable: { name: 'Valuable', beneficiary: 'Who it should go to', location: 'Where it is kept' },
  pet: {
    name: 'Pet',
    institution: 'Vet',
    phone: 'Vet’s phone',
    beneficiary: 'Who should take them in',
    accountRef: 'Microchip number',
    location: 'Where the food and records are',
    notes: 'Care instructions',
  },
  email_account: { name: 'Email account', institution: 'Email address' },
  social: {
    name: 'Social media',
    institution: 'Name there',
    beneficiary: 'Who should look after it',
  },
  password_manager: {
    name: 'Password manager',
    institution: 'Which app or notebook',
    location: 'Where to find it',
  },
  device: {
    name: 'Device',
    institution: 'Make and model',
    accountRef: 'Serial number',
    location: 'Where it is kept',
  },
  funeral_wishes: {
    name: 'Funeral wishes',
    institution: 'Funeral home',
    phone: 'Funeral home’s phone',
    location: 'Where any prepaid plan or plot deed is',
    notes: 'Wishes',
  },
  other: { name: 'Other', accountRef: 'Reference number', location: 'Where to find it' },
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
