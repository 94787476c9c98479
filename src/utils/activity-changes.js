import { maskAccountRef } from './account-numbers';
import { getEntryFieldLabel } from './entry-types';
import { formatFieldValue } from './field-values';

function getFieldLabel(t, field, entryType) {
  if (entryType) return getEntryFieldLabel(t, entryType, field);
  return t([`activity.fields.${field}`, `records.fields.${field}`]);
}

function formatChangedValue(t, field, value) {
  if (!value) return null;
  return field === 'accountRef' ? maskAccountRef(value) : formatFieldValue(t, field, value);
}

/** Words one changed field for the owner. `entryType` is undefined for other kinds of record. */
export function describeChange(t, { field, before, after }, entryType) {
  return {
    label: getFieldLabel(t, field, entryType),
    before: formatChangedValue(t, field, before),
    after: formatChangedValue(t, field, after),
  };
}
