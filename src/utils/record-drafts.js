import {
  getContactFormRoute,
  getEntryFormRoute,
  getProfileFormRoute,
  getRecordFormRoute,
} from './record-routes';

/** A saved record has one draft; new records have one per section, since they have no id yet. */
export function getDraftKey(vaultId, recordType, { id, section, version } = {}) {
  if (recordType === 'profile') return `vault/${vaultId}/profile/draft`;
  return `vault/${vaultId}/drafts/${recordType}/${version === undefined ? section : id}`;
}

/** Returns the record type that `storageKey` is a draft of, or undefined. */
export function getDraftRecordType(vaultId, storageKey) {
  if (storageKey === getDraftKey(vaultId, 'profile')) return 'profile';
  return ['entry', 'contact'].find((recordType) =>
    storageKey.startsWith(`vault/${vaultId}/drafts/${recordType}/`),
  );
}

/** Returns the form that restores the draft, or null if its record has been deleted. */
export function getDraftRoute(vaultId, { recordType, values }, { entries, contacts }) {
  if (recordType === 'profile') return getProfileFormRoute(vaultId);
  const isEntry = recordType === 'entry';
  if (values.version === undefined) {
    return (isEntry ? getEntryFormRoute : getContactFormRoute)(vaultId, values.section);
  }
  const isStored = (isEntry ? entries : contacts).some(({ id }) => id === values.id);
  return isStored ? getRecordFormRoute(vaultId, recordType, values.id) : null;
}
