import { getEntryFieldLabel, getEntryFields, getEntryIcon } from './entry-types';

export function describeEntry(t, entry) {
  return {
    name: entry.title,
    typeName: t(`records.entryTypes.${entry.type}.name`),
    icon: getEntryIcon(entry),
    calleeName: entry.institution ?? entry.title,
    fields: getEntryFields(entry),
    getFieldLabel: (field) => getEntryFieldLabel(t, entry.type, field),
  };
}

export function describeContact(t, contact) {
  return {
    name: contact.name,
    typeName: t(`records.contactKinds.${contact.kind}`),
    icon: 'person-outline',
    calleeName: contact.name,
    fields: ['relation', 'phone', 'email'],
    getFieldLabel: (field) => t(`records.fields.${field}`),
  };
}
