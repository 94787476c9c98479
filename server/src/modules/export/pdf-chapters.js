import { SECTION_LABELS } from '../../section-labels.js';
import { formatDate, maskAccountRef } from './formatting.js';
import {
  CONTACT_FIELD_LABELS,
  CONTACT_KIND_LABELS,
  DOCUMENT_CATEGORY_LABELS,
  ENTRY_FIELD_LABELS,
  ENTRY_TYPE_LABELS,
  PROFILE_FIELD_LABELS,
} from './labels.js';

/**
 * @typedef {{title: string, caption: string, rows: {label: string, value: string}[]}} Block
 * @typedef {{title: string, introduction?: string, blocks: Block[]}} Chapter
 */

const DAMAGED_BLOCK = {
  title: 'A record that could not be read',
  caption: 'Damaged',
  rows: [
    { label: 'What to do', value: 'Ask whoever runs the server to restore it from a backup.' },
  ],
};

function toRows(labels, values) {
  return Object.entries(labels)
    .map(([field, label]) => ({ label, value: values[field]?.trim() }))
    .filter((row) => row.value);
}

function toBlocks(records, toBlock) {
  return records.map((record, index) =>
    record.isDamaged ? DAMAGED_BLOCK : toBlock(record, index),
  );
}

function sortByLabelOrder(records, field, labels) {
  const order = Object.keys(labels);
  return records.toSorted((a, b) => order.indexOf(a[field]) - order.indexOf(b[field]));
}

function toProfileBlock(profile) {
  const dateOfBirth = profile.dateOfBirth && formatDate(profile.dateOfBirth);
  const rows = toRows(PROFILE_FIELD_LABELS, { ...profile, dateOfBirth });
  return rows.length > 0 && { title: 'Personal and medical details', caption: '', rows };
}

function toContactBlock(contact) {
  const rows = toRows(CONTACT_FIELD_LABELS, contact);
  return { title: contact.name, caption: CONTACT_KIND_LABELS[contact.kind], rows };
}

function toEntryBlock(entry, { revealAccountNumbers, timeZone }) {
  const { name, ...fieldLabels } = ENTRY_TYPE_LABELS[entry.type];
  const accountRef =
    entry.accountRef && !revealAccountNumbers ? maskAccountRef(entry.accountRef) : entry.accountRef;
  const rows = toRows(
    { ...ENTRY_FIELD_LABELS, ...fieldLabels, updatedOn: 'Last checked' },
    { ...entry, accountRef, updatedOn: formatDate(entry.updatedAt, timeZone) },
  );
  return { title: entry.title, caption: name, rows };
}

function toDocumentBlock(document, { timeZone }) {
  const rows = toRows(
    { originalLocation: 'Paper original', signedOn: 'Signed', addedOn: 'Copy added' },
    {
      originalLocation: document.originalLocation ?? 'Location not recorded',
      signedOn: document.signedOn && formatDate(document.signedOn),
      addedOn: formatDate(document.createdAt, timeZone),
    },
  );
  return { title: document.fileName, caption: DOCUMENT_CATEGORY_LABELS[document.category], rows };
}

function compareCallOrder(a, b) {
  const getRank = (contact) => contact.callOrder ?? Number.MAX_SAFE_INTEGER;
  return getRank(a) - getRank(b) || new Date(a.createdAt) - new Date(b.createdAt);
}

function buildCallChapter({ contacts }) {
  const callList = contacts
    .filter((contact) => contact.section === 'if_something_happens')
    .sort(compareCallOrder);
  const emergencyContacts = contacts.filter((contact) => contact.section === 'profile');
  const toNumberedBlock = (contact, index) => ({
    ...toContactBlock(contact),
    title: `${index + 1}. ${contact.name}`,
  });
  return {
    title: 'Who to call',
    introduction: callList.length > 1 ? 'Call the numbered people in this order.' : undefined,
    blocks: [
      ...toBlocks(callList, toNumberedBlock),
      ...toBlocks(emergencyContacts, toContactBlock),
    ],
  };
}

function buildDocumentChapter({ documents }, options) {
  const sorted = sortByLabelOrder(documents, 'category', DOCUMENT_CATEGORY_LABELS);
  return {
    title: 'Documents',
    introduction: 'The vault holds a copy of each. A court or bank may ask for the paper original.',
    blocks: toBlocks(sorted, (document) => toDocumentBlock(document, options)),
  };
}

function buildSectionChapter(section, { profile, contacts, entries }, options) {
  const isInSection = (record) => record.section === section;
  const sectionEntries = sortByLabelOrder(entries.filter(isInSection), 'type', ENTRY_TYPE_LABELS);
  // The contacts of the other sections are printed under "Who to call".
  const sectionContacts = section === 'family' ? contacts.filter(isInSection) : [];
  return {
    title: SECTION_LABELS[section],
    blocks: [
      ...(section === 'profile' ? toBlocks([profile], toProfileBlock).filter(Boolean) : []),
      ...toBlocks(sortByLabelOrder(sectionContacts, 'kind', CONTACT_KIND_LABELS), toContactBlock),
      ...toBlocks(sectionEntries, (entry) => toEntryBlock(entry, options)),
    ],
  };
}

/** @returns {Chapter[]} the call list, each readable section, then the documents */
export function buildChapters(snapshot, options) {
  const { sections } = snapshot.vault;
  const callChapter = buildCallChapter(snapshot);
  return [
    ...(callChapter.blocks.length > 0 ? [callChapter] : []),
    ...Object.keys(SECTION_LABELS)
      .filter((section) => section !== 'documents' && sections.includes(section))
      .map((section) => buildSectionChapter(section, snapshot, options)),
    ...(sections.includes('documents') ? [buildDocumentChapter(snapshot, options)] : []),
  ];
}
