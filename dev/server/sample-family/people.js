export const SAMPLE_PASSWORD = 'family-vault';

export const OWNER = { name: 'margaret', displayLabel: 'Margaret', role: 'Owner of the vault' };

export const GRANTEES = [
  {
    name: 'anna',
    displayLabel: 'Anna',
    role: 'Daughter, full access, may ask for emergency access',
    share: { level: 'full', sections: [] },
    emergencyRights: { canRequestAccess: true, emergencySections: [] },
    acceptsInvitation: true,
  },
  {
    name: 'david',
    displayLabel: 'David',
    role: 'Son, view only',
    share: { level: 'view', sections: [] },
    acceptsInvitation: true,
  },
  {
    name: 'sam',
    displayLabel: 'Sam',
    role: 'Grandson, invited to Family and Assets, has not answered',
    share: { level: 'limited', sections: ['assets', 'family'] },
    acceptsInvitation: false,
  },
  {
    name: 'attorney',
    displayLabel: 'Thomas Reyes',
    role: 'Attorney, Documents only, and Financial in an emergency',
    share: { level: 'limited', sections: ['documents'] },
    emergencyRights: { canRequestAccess: false, emergencySections: ['financial'] },
    acceptsInvitation: true,
  },
];

/** `emailSuffix` keeps the addresses of several copies of the family apart. */
export function getSampleEmail({ name }, emailSuffix = '') {
  return `${name}${emailSuffix}@example.test`;
}
