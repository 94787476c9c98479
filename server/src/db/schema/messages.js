import {
  boolean,
  foreignKey,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { MESSAGE_KINDS, MESSAGE_STATUSES } from '../../constants.js';
import { checkOneOf, versionedContentColumns } from '../columns.js';
import { shares } from './shares.js';
import { vaultIdColumn } from './vaults.js';

export const messages = pgTable(
  'messages',
  {
    id: uuid('id').primaryKey(),
    vaultId: vaultIdColumn(),
    kind: text('kind').notNull(),
    status: text('status').notNull().default('private'),
    releaseOnDeath: boolean('release_on_death').notNull().default(false),
    storageKey: uuid('storage_key').unique(),
    mimeType: text('mime_type'),
    sizeBytes: integer('size_bytes'),
    durationSec: integer('duration_sec'),
    ...versionedContentColumns(),
  },
  (table) => [
    unique().on(table.vaultId, table.id),
    checkOneOf('messages_kind', table.kind, MESSAGE_KINDS),
    checkOneOf('messages_status', table.status, MESSAGE_STATUSES),
  ],
).enableRLS();

/** Both foreign keys include `vault_id`, so a message cannot be addressed across vaults. */
export const messageRecipients = pgTable(
  'message_recipients',
  {
    vaultId: uuid('vault_id').notNull(),
    messageId: uuid('message_id').notNull(),
    shareId: uuid('share_id').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.messageId, table.shareId] }),
    index().on(table.shareId),
    foreignKey({
      name: 'message_recipients_message_fk',
      columns: [table.vaultId, table.messageId],
      foreignColumns: [messages.vaultId, messages.id],
    }).onDelete('cascade'),
    foreignKey({
      name: 'message_recipients_share_fk',
      columns: [table.vaultId, table.shareId],
      foreignColumns: [shares.vaultId, shares.id],
    }).onDelete('cascade'),
  ],
).enableRLS();
