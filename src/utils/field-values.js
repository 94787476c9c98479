import { getCategoryLabel } from './documents';
import { formatLongDate } from './format';

/** Returns the text for a non-empty `value` of a profile, entry, contact or document field. */
export function formatFieldValue(t, field, value) {
  switch (field) {
    case 'type':
      return t(`records.entryTypes.${value}.name`);
    case 'kind':
      return t(`records.contactKinds.${value}`);
    case 'category':
      return getCategoryLabel(t, value);
    case 'dateOfBirth':
    case 'signedOn':
      return formatLongDate(value);
    default:
      return value.trim();
  }
}
