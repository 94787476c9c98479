import { randomUUID } from 'node:crypto';
import { and, eq, sql } from 'drizzle-orm';
import { contacts } from '../../db/schema/vaults.js';
import { ApiError } from '../../errors.js';
import { prepareSectionList } from '../records/section-list.js';
import { createRecord, updateRecord } from '../records/versioned-records.js';
import { requireVaultAccess } from '../vaults/access.js';

export const CONTACT_RECORD = {
  table: contacts,
  emptyContent: { kind: 'other', name: '', relation: '', phone: null, email: null, notes: '' },
};

export const listContacts = prepareSectionList(CONTACT_RECORD);

export async function createContact(tx, keyring, vaultId, fields) {
  const { id = randomUUID(), section, ...content } = fields;
  const values = { id, vaultId, section, content };
  const { record } = await createRecord(tx, keyring, CONTACT_RECORD, values);
  return record;
}

export function updateContact(tx, keyring, id, { version, ...content }) {
  return updateRecord(tx, keyring, CONTACT_RECORD, { id, version, content });
}

/** Numbers the call list from 0. A contact that `contactIds` omits gets null and sorts last. */
export async function setCallOrder(tx, keyring, vaultId, contactIds) {
  const { rowCount } = await tx
    .update(contacts)
    .set({ callOrder: sql`array_position(${sql.param(contactIds)}::uuid[], ${contacts.id}) - 1` })
    .where(and(eq(contacts.vaultId, vaultId), eq(contacts.section, 'if_something_happens')));
  if (rowCount === 0 && !(await requireVaultAccess(tx, vaultId)).canEdit) {
    throw new ApiError('write_forbidden', `The call order of vault ${vaultId} is not writable`);
  }
  return listContacts(tx, keyring, vaultId);
}
