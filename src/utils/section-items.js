import { getCallList } from './contacts';
import { sortByText } from './normalize-text';

/**
 * Returns the rows of a section's list: its contacts, then its entries. Each group has a heading
 * in a section that holds contacts. A contact of the call list has its `position`.
 */
export function getSectionItems(section, { entries, contacts }) {
  const isCallList = section === 'if_something_happens';
  const isInSection = (record) => record.section === section;
  const sectionContacts = isCallList
    ? getCallList(contacts)
    : sortByText(contacts.filter(isInSection), ({ name }) => name);
  const contactItems = sectionContacts.map((contact, index) => ({
    id: contact.id,
    contact,
    position: isCallList ? index + 1 : undefined,
  }));
  const entryItems = sortByText(entries.filter(isInSection), ({ title }) => title).map((entry) => ({
    id: entry.id,
    entry,
  }));

  if (contactItems.length === 0) return entryItems;
  return [
    { id: 'contacts', heading: 'contacts', canReorder: isCallList && contactItems.length > 1 },
    ...contactItems,
    ...(entryItems.length > 0 ? [{ id: 'entries', heading: 'entries' }, ...entryItems] : []),
  ];
}
