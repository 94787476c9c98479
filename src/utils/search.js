import { ENTRY_FIELDS, getEntryIcon } from './entry-types';
import { formatFieldValue } from './field-values';
import { normalizeText, sortByText } from './normalize-text';
import { getFilledProfileFields } from './profile';
import { SECTION_APPEARANCE } from './sections';

const EXCERPT_LEADING_WORD_COUNT = 3;
const EXCERPT_WORD_COUNT = 12;
const VISIBLE_ENTRY_FIELDS = [...ENTRY_FIELDS.filter((field) => field !== 'accountRef'), 'notes'];

function removeSeparators(number) {
  return number?.replace(/[\s().-]/g, '');
}

/** `details` can appear in an excerpt; `keywords` are searched but never shown. */
function describeRecords(t, { profile, entries, contacts, documents, messages }) {
  return [
    ...getFilledProfileFields(profile).map((field) => ({
      id: field,
      recordType: 'profile',
      section: 'profile',
      title: t(`records.fields.${field}`),
      details: [formatFieldValue(t, field, profile[field])],
      keywords: [t(`records.profile.keywords.${field}`)],
    })),
    ...entries.map((entry) => ({
      id: entry.id,
      recordType: 'entry',
      section: entry.section,
      icon: getEntryIcon(entry),
      title: entry.title,
      details: VISIBLE_ENTRY_FIELDS.map((field) => entry[field]),
      keywords: [entry.accountRef, ...[entry.accountRef, entry.phone].map(removeSeparators)],
      typeKey: `records.entryTypes.${entry.type}.name`,
    })),
    ...contacts.map((contact) => ({
      id: contact.id,
      recordType: 'contact',
      section: contact.section,
      icon: 'person-outline',
      title: contact.name,
      details: [contact.relation, contact.phone, contact.email, contact.notes],
      keywords: [removeSeparators(contact.phone)],
      typeKey: `records.contactKinds.${contact.kind}`,
    })),
    ...documents.map((document) => ({
      id: document.id,
      recordType: 'document',
      section: 'documents',
      title: document.fileName,
      details: [document.originalLocation],
      typeKey: `documents.categories.${document.category}`,
    })),
    ...messages.map((message) => ({
      id: message.id,
      recordType: 'message',
      icon: message.kind === 'voice' ? 'mic-outline' : 'mail-outline',
      title: message.title,
      details: [message.body],
      typeKey: `records.search.messageKinds.${message.kind}`,
    })),
  ];
}

/** Normalizes all text once, so that a keystroke only compares strings. */
export function createSearchIndex(t, content) {
  const typeNames = new Map();
  const readableItems = describeRecords(t, content).filter(({ title }) => title);
  return sortByText(readableItems, ({ title }) => title).map(
    ({ typeKey, keywords = [], ...item }) => {
      if (typeKey && !typeNames.has(typeKey)) {
        typeNames.set(typeKey, t(typeKey));
      }
      const typeName = typeNames.get(typeKey);
      return {
        ...SECTION_APPEARANCE[item.section],
        ...item,
        typeName,
        normalizedTitle: normalizeText(item.title),
        normalizedText: normalizeText(
          [item.title, typeName, ...item.details, ...keywords].join('\n'),
        ),
      };
    },
  );
}

export function getSearchTerms(queryText) {
  return normalizeText(queryText).split(/\s+/).filter(Boolean);
}

/** Returns the items that contain every term, those that have them all in the title first. */
export function searchIndex(index, terms) {
  if (terms.length === 0) return [];
  const containsTerms = (text) => terms.every((term) => text.includes(term));
  const matches = index.filter(({ normalizedText }) => containsTerms(normalizedText));
  return [
    ...matches.filter(({ normalizedTitle }) => containsTerms(normalizedTitle)),
    ...matches.filter(({ normalizedTitle }) => !containsTerms(normalizedTitle)),
  ];
}

/** Returns the words around the first match in the item's details, or else their beginning. */
export function getExcerpt({ details }, terms) {
  const containsTerm = (text) => terms.some((term) => normalizeText(text).includes(term));
  const filledDetails = details.filter(Boolean);
  const words = (filledDetails.find(containsTerm) ?? filledDetails[0] ?? '').trim().split(/\s+/);
  const isShort = words.length <= EXCERPT_WORD_COUNT;
  const matchIndex = isShort ? 0 : words.findIndex(containsTerm);
  const startIndex = Math.max(0, matchIndex - EXCERPT_LEADING_WORD_COUNT);
  const endIndex = startIndex + EXCERPT_WORD_COUNT;
  const excerpt = words.slice(startIndex, endIndex).join(' ');
  return `${startIndex > 0 ? '…' : ''}${excerpt}${endIndex < words.length ? '…' : ''}`;
}
