const FINANCIAL_ENTRIES = [
  {
    type: 'bank',
    title: 'Checking',
    institution: 'Harbor Credit Union',
    accountRef: '12345678',
    phone: '(555) 010-4477',
    location: 'Study, gray filing cabinet, top drawer',
    notes: 'The mortgage and the electric bill are paid from here on the 1st.',
  },
  {
    type: 'insurance',
    title: 'Life insurance',
    institution: 'Northfield Mutual',
    accountRef: 'NM-7730-0412',
    phone: '(555) 010-9046',
    website: 'northfield.example.test',
    beneficiary: 'Anna and David, in equal shares',
    location: 'Safe in the study',
    notes: 'Paid up. They will ask for a certified death certificate.',
  },
  {
    type: 'credit_card',
    title: 'Everyday card',
    institution: 'Harbor Credit Union',
    accountRef: '4000 0012 3456 9921',
    phone: '(555) 010-4477',
    notes: 'Paid in full from Checking every month.',
  },
  {
    type: 'retirement',
    title: 'Retirement account',
    institution: 'Lakeside Funds',
    accountRef: '88-2045 7730',
    phone: '(555) 010-1265',
    beneficiary: 'Anna and David, in equal shares',
    notes: 'The yearly withdrawal goes out in November.',
  },
  {
    type: 'pension',
    title: 'Teachers’ pension',
    institution: 'State Teachers Retirement System',
    accountRef: 'TR-5519 3084',
    phone: '(555) 010-6800',
    notes: 'Tell them promptly, or they will want the extra payments back.',
  },
  {
    type: 'subscription',
    title: 'Electric bill',
    institution: 'Bayview Power & Light',
    accountRef: '6021-884-17',
    phone: '(555) 010-2900',
    notes: 'Keep the power on through the winter, or the pipes will freeze.',
  },
];

const ASSET_ENTRIES = [
  {
    type: 'home',
    title: 'House on Alder Lane',
    location: 'The deed is in the safe deposit box',
    notes: 'The water shuts off behind the furnace. Joan next door has a spare key.',
  },
  {
    type: 'vehicle',
    title: 'Green station wagon',
    accountRef: '4S4BSANC5K3204816',
    location: 'Study, gray filing cabinet, under Car',
    notes: 'The second key hangs inside the pantry door.',
  },
  {
    type: 'safe_deposit',
    title: 'Safe deposit box',
    institution: 'Harbor Credit Union, Main Street',
    accountRef: '2214',
    location: 'The key is in my sewing box',
    notes: 'The deed, the savings bonds and Robert’s watch. Anna is on the signature card.',
  },
  {
    type: 'valuable',
    title: 'Mother’s pearls',
    location: 'The blue box, top shelf of my closet',
    beneficiary: 'Anna',
  },
];

const FAMILY_ENTRIES = [
  {
    type: 'pet',
    title: 'Biscuit',
    institution: 'Cedar Street Animal Clinic',
    phone: '(555) 010-3148',
    notes:
      'A beagle, 9 years old. One cup of food morning and evening, with a thyroid pill at ' +
      'breakfast. Afraid of thunder. Ruth has promised to take him.',
  },
];

const DIGITAL_ENTRIES = [
  {
    type: 'email_account',
    title: 'Personal email',
    institution: 'margaret@example.test',
    notes: 'Every bill and statement comes here. Keep it open for a year.',
  },
  {
    type: 'social',
    title: 'Family photo albums',
    website: 'photos.example.test',
    notes: 'Download the albums for everyone, then close the account.',
  },
  {
    type: 'password_manager',
    title: 'Password manager',
    location: 'The recovery sheet is in a sealed envelope in the safe',
    notes: 'It is on my phone and on the laptop in the study.',
  },
];

const FINAL_WISH_ENTRIES = [
  {
    type: 'funeral_wishes',
    title: 'A small service by the water',
    institution: 'Linden & Sons Funeral Home',
    phone: '(555) 010-7015',
    location: 'The prepaid plan is in the safe',
    notes:
      'Cremation, and my ashes beside Robert’s. Nobody is to wear black. Instead of flowers, ' +
      'give to the school library.',
  },
];

export const ENTRIES = Object.entries({
  financial: FINANCIAL_ENTRIES,
  assets: ASSET_ENTRIES,
  family: FAMILY_ENTRIES,
  digital: DIGITAL_ENTRIES,
  if_something_happens: FINAL_WISH_ENTRIES,
}).flatMap(([section, entries]) => entries.map((entry) => ({ section, ...entry })));

/** Anna's change to the first entry, which gives the owner something to undo in Activity. */
export const GRANTEE_EDIT = {
  notes:
    'The mortgage and the electric bill are paid from here on the 1st. Keep it open until both ' +
    'are moved.',
};
