import { maskAccountRef } from './account-numbers';
import { getCategoryLabel } from './documents';
import { getEntryFieldLabel } from './entry-types';
import { formatLongDate } from './format';

function getFieldLabel(t, field, entryType) {
  if (entryType) return getEntryFieldLabel(t, entryType, field);
  return t([`activity.fields.${field}`, `records.fields.${field}`]);
}

function formatFieldValue(t, field, value) {
  if (!value) return null;
  const formatters = {
    accountRef: () => maskAccountRef(value),
    type: () => t(`records.entryTypes.${value}.name`),
    kind: () => t(`records.contactKinds.${value}`),
    category: () => getCategoryLabel(t, value),
    dateOfBirth: () => formatLongDate(value),
    signedOn: () => formatLongDate(value),
  };
  return formatters[field]?.() ?? value;
}

/** Words one changed field for the owner. `entryType` is undefined for other kinds of record. */
export function describeChange(t, { field, before, after }, entryType) {
  return {
    label: getFieldLabel(t, field, entryType),
    before: formatFieldValue(t, field, before),
    after: formatFieldValue(t, field, after),
  };
}
