import { CONTACT_KINDS_BY_SECTION } from './contacts';
import { getEntryTypes } from './entry-types';

/** Returns the contact kinds and entry types that `section` offers and does not hold yet. */
export function getSuggestions(section, { entries, contacts }) {
  const isInSection = (record) => record.section === section;
  const usedKinds = new Set(contacts.filter(isInSection).map(({ kind }) => kind));
  const usedTypes = new Set(entries.filter(isInSection).map(({ type }) => type));
  return {
    contactKinds: (CONTACT_KINDS_BY_SECTION[section] ?? []).filter(
      (kind) => kind !== 'other' && !usedKinds.has(kind),
    ),
    entryTypes: getEntryTypes(section).filter((type) => type !== 'other' && !usedTypes.has(type)),
  };
}
