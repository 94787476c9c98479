export function getEntryFormRoute(vaultId, section, type) {
  return `/vault/${vaultId}/entries/form?section=${section}${type ? `&type=${type}` : ''}`;
}

export function getContactFormRoute(vaultId, section, kind) {
  return `/vault/${vaultId}/contacts/form?section=${section}${kind ? `&kind=${kind}` : ''}`;
}

/** `focusedField` opens the form at that field. */
export function getProfileFormRoute(vaultId, focusedField) {
  return `/vault/${vaultId}/profile/form${focusedField ? `?focusedField=${focusedField}` : ''}`;
}

/** The form that edits a saved entry or contact. */
export function getRecordFormRoute(vaultId, recordType, recordId) {
  return `/vault/${vaultId}/${recordType === 'entry' ? 'entries' : 'contacts'}/form?id=${recordId}`;
}

/** `recordType` is entry, contact, profile, document or message. */
export function getRecordRoute(vaultId, recordType, recordId) {
  const paths = {
    entry: `entries/${recordId}`,
    contact: `contacts/${recordId}`,
    document: `documents/${recordId}`,
    message: `messages/${recordId}`,
    profile: 'profile',
  };
  return `/vault/${vaultId}/${paths[recordType]}`;
}
