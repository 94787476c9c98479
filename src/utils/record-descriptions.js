import { ENTRY_TYPES, getEntryFieldLabel, getEntryFields, getEntryIcon } from './entry-types';

function describeEntry(t, entry) {
  return {
    name: entry.title,
    typeName: t(`records.entryTypes.${entry.type}.name`),
    icon: getEntryIcon(entry),
    calleeName: entry.institution ?? entry.title,
    fields: getEntryFields(entry),
    isNotesFirst: ENTRY_TYPES[entry.type].isNotesFirst,
    getFieldLabel: (field) => getEntryFieldLabel(t, entry.type, field),
  };
}

function describeContact(t, contact) {
  return {
    name: contact.name,
    typeName: t(`records.contactKinds.${contact.kind}`),
    icon: 'person-outline',
    calleeName: contact.name,
    fields: ['relation', 'phone', 'email'],
    getFieldLabel: (field) => t(`records.fields.${field}`),
  };
}

/** Returns what the detail screen needs. `calleeName` is whom the record's phone reaches. */
export function describeRecord(t, recordType, record) {
  return recordType === 'entry' ? describeEntry(t, record) : describeContact(t, record);
}
