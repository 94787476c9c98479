/** The kinds that each section offers; the first is the default. */
export const CONTACT_KINDS_BY_SECTION = {
  profile: ['emergency', 'doctor', 'other'],
  family: ['spouse', 'child', 'beneficiary', 'other'],
  if_something_happens: ['call_list', 'executor', 'attorney', 'doctor', 'advisor', 'other'],
};

const KINDS_IMPLIED_BY_RELATION = ['emergency', 'spouse', 'child', 'call_list', 'other'];

/**
 * Takes route parameters: an unknown `section` gives undefined, and an unknown `kind` the first,
 * skipping `spouse` once `contacts` has one.
 */
export function createBlankContact({ id, section, kind }, contacts = []) {
  const kinds = CONTACT_KINDS_BY_SECTION[section];
  if (!kinds) return undefined;
  const hasSpouse = contacts.some((contact) => contact.kind === 'spouse');
  const defaultKind = kinds.find((candidate) => candidate !== 'spouse' || !hasSpouse);
  return { id, section, kind: kinds.includes(kind) ? kind : defaultKind };
}

function compareCallOrder(first, second) {
  const firstOrder = first.callOrder ?? Number.MAX_SAFE_INTEGER;
  const secondOrder = second.callOrder ?? Number.MAX_SAFE_INTEGER;
  return firstOrder - secondOrder || Date.parse(first.createdAt) - Date.parse(second.createdAt);
}

/** The contacts of If Something Happens, in the order in which to call them. */
export function getCallList(contacts) {
  return contacts
    .filter(({ section }) => section === 'if_something_happens')
    .sort(compareCallOrder);
}

/** Returns the contacts with the order of `contactIds`; those that it omits come last. */
export function applyCallOrder(contacts, contactIds) {
  const indexById = new Map(contactIds.map((id, index) => [id, index]));
  return contacts.map((contact) => ({ ...contact, callOrder: indexById.get(contact.id) }));
}

/** Returns a copy of `items` in which the item at `index` has moved by `offset`. */
export function moveItem(items, index, offset) {
  const movedItems = [...items];
  movedItems.splice(index + offset, 0, ...movedItems.splice(index, 1));
  return movedItems;
}

/** "Sister · Executor"; a kind that adds nothing to the relation is left out. */
export function getContactRoleText(t, { kind, relation }) {
  const kindName = t(`records.contactKinds.${kind}`);
  if (!relation) return kindName;
  const isKindImplied =
    KINDS_IMPLIED_BY_RELATION.includes(kind) ||
    relation.toLowerCase().includes(kindName.toLowerCase());
  return isKindImplied ? relation : `${relation} · ${kindName}`;
}

/** One contact per person who is in another section and not yet in `section`. */
export function getCopyableContacts(contacts, section) {
  const seenNames = new Set(
    contacts.filter((contact) => contact.section === section).map(({ name }) => name),
  );
  return contacts.filter(({ name, isDamaged }) => {
    const isNew = !isDamaged && !seenNames.has(name);
    seenNames.add(name);
    return isNew;
  });
}
