import { eq, sql } from 'drizzle-orm';
import { hasSqlState, SQLSTATE } from '../../db/database-errors.js';
import { callFunction } from '../../db/queries.js';
import { messageRecipients } from '../../db/schema/messages.js';
import { createFieldError } from '../../errors.js';

export async function replaceRecipients(tx, { id: messageId, vaultId }, shareIds) {
  await tx.delete(messageRecipients).where(eq(messageRecipients.messageId, messageId));
  if (shareIds.length === 0) return;
  try {
    await tx
      .insert(messageRecipients)
      .values(shareIds.map((shareId) => ({ vaultId, messageId, shareId })))
      .onConflictDoNothing();
  } catch (error) {
    if (!hasSqlState(error, SQLSTATE.foreignKeyViolation)) throw error;
    throw createFieldError('recipientShareIds', 'enum', `A share is not in vault ${vaultId}`);
  }
}

function getReaderShareIds({ status, recipientShareIds }) {
  return status === 'released' ? recipientShareIds : [];
}

/** Queues a mail for each recipient who can read `message` and could not read `previousMessage`. */
export async function notifyNewReaders(tx, previousMessage, message) {
  const previousShareIds = getReaderShareIds(previousMessage);
  const shareIds = getReaderShareIds(message).filter((id) => !previousShareIds.includes(id));
  if (shareIds.length === 0) return;
  await callFunction(tx, sql`enqueue_release_notices(${message.id}, ${sql.param(shareIds)})`);
}
