export const DOCUMENTS = [
  {
    fileName: 'Last will 2024.pdf',
    category: 'will',
    signedOn: '2024-05-14',
    originalLocation: 'Safe in the study',
    title: 'Last Will and Testament',
    articles: [
      'I, Margaret Ellen Whitfield, of 14 Alder Lane, Bayview, being of sound mind, declare ' +
        'this to be my will, and revoke every will that I have made before.',
      'I name my daughter, Anna Whitfield, as executor. If she cannot serve, I name my son, ' +
        'David Whitfield.',
      "I give my mother's pearls to Anna, and my late husband's watch to my grandson, Sam.",
      'I give the rest of my estate to the Whitfield Family Trust, to be shared equally ' +
        'between my children.',
      'I ask my sister, Ruth Okafor, to care for any pet that I own at my death.',
    ],
  },
  {
    fileName: 'Health care directive.pdf',
    category: 'health_care_directive',
    signedOn: '2024-05-14',
    originalLocation: 'With Dr. Marsh, and a copy on the refrigerator',
    title: 'Advance Health Care Directive',
    articles: [
      'If I cannot speak for myself, I appoint my daughter, Anna Whitfield, to make health ' +
        'care decisions for me.',
      'If I am not expected to recover, I do not want my life prolonged by machines. I want ' +
        'to be kept comfortable, at home if that is possible.',
      'I am allergic to penicillin.',
    ],
  },
  {
    fileName: 'Power of attorney.pdf',
    category: 'power_of_attorney',
    signedOn: '2024-05-14',
    originalLocation: 'Office of Thomas Reyes',
    title: 'Durable Power of Attorney',
    articles: [
      'I appoint Anna Whitfield as my agent for banking, property, insurance and taxes.',
      'This power continues if I become incapacitated, and ends at my death.',
    ],
  },
  {
    fileName: 'Family trust.pdf',
    category: 'trust',
    signedOn: '2020-02-03',
    originalLocation: 'Safe deposit box at Harbor Credit Union',
    title: 'The Whitfield Family Trust',
    articles: [
      'Margaret Ellen Whitfield is the grantor and first trustee of this revocable trust.',
      'Anna Whitfield and David Whitfield succeed her as trustees, acting together.',
    ],
  },
];
