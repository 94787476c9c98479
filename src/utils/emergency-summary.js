import { getCallList } from './contacts';
import { sortDocuments } from './documents';
import { getFilledProfileFields, IDENTITY_FIELDS, MEDICAL_FIELDS } from './profile';

/** The sections from which the summary is built. */
const SOURCE_SECTIONS = ['profile', 'documents', 'if_something_happens'];
// In order of urgency: a hospital asks for the first two.
const KEY_CATEGORIES = ['health_care_directive', 'power_of_attorney', 'will', 'trust'];

function getProfileFacts(profile, fields) {
  return getFilledProfileFields(profile, fields).map((field) => ({
    field,
    value: profile[field],
  }));
}

/** The same person is often both an emergency contact and on the call list. */
function getContactIdentity({ name, phone }) {
  return `${name.toLowerCase()}/${phone?.replace(/\D/g, '') ?? ''}`;
}

/** The owner's call list in its order, then any emergency contact or doctor who is not on it. */
export function getContactsToCall(contacts) {
  const candidates = [
    ...getCallList(contacts),
    ...contacts.filter(({ kind }) => kind === 'emergency'),
    ...contacts.filter(({ kind }) => kind === 'doctor'),
  ];
  const contactsByIdentity = new Map();
  for (const contact of candidates.filter(({ isDamaged }) => !isDamaged)) {
    const identity = getContactIdentity(contact);
    if (!contactsByIdentity.has(identity)) contactsByIdentity.set(identity, contact);
  }
  return [...contactsByIdentity.values()];
}

export function isDirective(document) {
  return document.category === 'health_care_directive';
}

export function getKeyDocuments(documents) {
  const sortedDocuments = sortDocuments(documents);
  return KEY_CATEGORIES.flatMap((category) =>
    sortedDocuments.filter((document) => document.category === category),
  );
}

/** Every value of the result is a list, which is empty when the reader may not see its source. */
export function buildEmergencySummary({ profile, entries, contacts, documents }) {
  const intactEntries = entries.filter(({ isDamaged }) => !isDamaged);
  return {
    contactsToCall: getContactsToCall(contacts),
    medicalFacts: getProfileFacts(profile, MEDICAL_FIELDS),
    keyDocuments: getKeyDocuments(documents),
    identityFacts: getProfileFacts(profile, IDENTITY_FIELDS),
    pets: intactEntries.filter(({ type }) => type === 'pet'),
    funeralWishes: intactEntries.filter(({ type }) => type === 'funeral_wishes'),
  };
}

export function getUnsharedSourceSections(vault) {
  return SOURCE_SECTIONS.filter((section) => !vault.sections.includes(section));
}
