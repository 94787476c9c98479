import { formatLongDate } from './format';

/** Returns the text for a non-empty `value` of a profile, entry or contact field. */
export function formatFieldValue(t, field, value) {
  switch (field) {
    case 'type':
      return t(`records.entryTypes.${value}.name`);
    case 'kind':
      return t(`records.contactKinds.${value}`);
    case 'dateOfBirth':
      return formatLongDate(value);
    default:
      return value.trim();
  }
}
