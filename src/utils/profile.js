export const IDENTITY_FIELDS = ['legalName', 'dateOfBirth', 'idLocations'];
export const MEDICAL_FIELDS = ['allergies', 'medications', 'conditions'];
export const PROFILE_FIELDS = [...IDENTITY_FIELDS, ...MEDICAL_FIELDS];

/** `profile` is null when the section is not shared. */
export function getFilledProfileFields(profile, fields = PROFILE_FIELDS) {
  return fields.filter((field) => profile?.[field]?.trim());
}
