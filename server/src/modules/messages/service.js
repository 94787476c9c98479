import { randomUUID } from 'node:crypto';
import { desc, eq, getTableColumns, sql } from 'drizzle-orm';
import { messages } from '../../db/schema/messages.js';
import { ApiError } from '../../errors.js';
import {
  createRecord,
  decryptRecords,
  lockWritableRow,
  updateRecord,
} from '../records/versioned-records.js';
import { requireVaultAccess } from '../vaults/access.js';
import { notifyNewReaders, replaceRecipients } from './recipients.js';

export const MESSAGE_RECORD = { table: messages, emptyContent: { title: '', body: null } };

export const effectiveStatus = sql`get_message_status(
  ${messages.vaultId}, ${messages.status}, ${messages.releaseOnDeath}
)`;

const MESSAGE_COLUMNS = {
  ...getTableColumns(messages),
  status: effectiveStatus,
  recipientShareIds: sql`array(
    select share_id from message_recipients where message_id = messages.id order by share_id
  )`,
};

async function selectMessages(tx, keyring, condition) {
  const rows = await tx
    .select(MESSAGE_COLUMNS)
    .from(messages)
    .where(condition)
    .orderBy(desc(messages.createdAt));
  return decryptRecords(tx, keyring, MESSAGE_RECORD, rows);
}

async function getMessage(tx, keyring, id) {
  const [message] = await selectMessages(tx, keyring, eq(messages.id, id));
  return message;
}

export async function listMessages(tx, keyring, vaultId) {
  const records = await selectMessages(tx, keyring, eq(messages.vaultId, vaultId));
  if (records.length === 0) await requireVaultAccess(tx, vaultId);
  return records;
}

/** Always private. A voice message passes its file's columns among `fields`. */
export async function createMessage(tx, keyring, vaultId, fields) {
  const { id = randomUUID(), title, body = null, recipientShareIds = [], ...columns } = fields;
  const values = { ...columns, id, vaultId, content: { title, body } };
  const { record, isNew } = await createRecord(tx, keyring, MESSAGE_RECORD, values);
  if (isNew) await replaceRecipients(tx, record, recipientShareIds);
  return getMessage(tx, keyring, id);
}

async function writeStatus(tx, row, previousMessage, status) {
  // A message that a death request has released would otherwise stay visible.
  const isReleasedByDeath = row.status === 'private' && previousMessage.status === 'released';
  const releaseOnDeath = row.releaseOnDeath && !(isReleasedByDeath && status === 'private');
  await tx.update(messages).set({ status, releaseOnDeath }).where(eq(messages.id, row.id));
}

async function writeContent(tx, keyring, previousMessage, changes) {
  const { id, kind, title, body, releaseOnDeath, version } = { ...previousMessage, ...changes };
  const content = { title, body: kind === 'letter' ? body : null };
  await updateRecord(tx, keyring, MESSAGE_RECORD, { id, version, releaseOnDeath, content });
  if (changes.recipientShareIds) {
    await replaceRecipients(tx, previousMessage, changes.recipientShareIds);
  }
}

export async function updateMessage(tx, keyring, id, changes) {
  const row = await lockWritableRow(tx, messages, id);
  const previousMessage = await getMessage(tx, keyring, id);
  if (changes.version) await writeContent(tx, keyring, previousMessage, changes);
  else await writeStatus(tx, row, previousMessage, changes.status);

  const message = await getMessage(tx, keyring, id);
  if (message.status === 'released' && message.recipientShareIds.length === 0) {
    throw new ApiError('recipient_required', 'A released message needs at least one recipient');
  }
  await notifyNewReaders(tx, previousMessage, message);
  return message;
}
