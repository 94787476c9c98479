import { randomUUID } from 'node:crypto';
import { ENTRY_TYPES_BY_SECTION } from '../../constants.js';
import { entries } from '../../db/schema/vaults.js';
import { createFieldError } from '../../errors.js';
import { prepareSectionList } from '../records/section-list.js';
import { createRecord, updateRecord } from '../records/versioned-records.js';

export const ENTRY_RECORD = {
  table: entries,
  emptyContent: {
    type: 'other',
    title: '',
    institution: null,
    accountRef: null,
    location: null,
    phone: null,
    website: null,
    beneficiary: null,
    notes: '',
  },
};

function checkEntryType({ section, type }) {
  if (!ENTRY_TYPES_BY_SECTION[section].includes(type)) {
    throw createFieldError('type', 'enum', `type ${type} does not belong in section ${section}`);
  }
}

export const listEntries = prepareSectionList(ENTRY_RECORD);

export async function createEntry(
  tx,
  keyring,
  vaultId,
  { id = randomUUID(), section, ...content },
) {
  checkEntryType({ section, type: content.type });
  const { record } = await createRecord(tx, keyring, ENTRY_RECORD, {
    id,
    vaultId,
    section,
    content,
  });
  return record;
}

export async function updateEntry(tx, keyring, id, { version, ...content }) {
  const entry = await updateRecord(tx, keyring, ENTRY_RECORD, { id, version, content });
  // Only the stored row knows the section. A failed check rolls the update back.
  checkEntryType(entry);
  return entry;
}
