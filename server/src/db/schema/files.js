import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestampNow, versionedContentColumns } from '../columns.js';
import { vaultIdColumn } from './vaults.js';

export const documents = pgTable(
  'documents',
  {
    id: uuid('id').primaryKey(),
    vaultId: vaultIdColumn(),
    storageKey: uuid('storage_key').notNull().unique(),
    mimeType: text('mime_type').notNull(),
    sizeBytes: integer('size_bytes').notNull(),
    ...versionedContentColumns(),
  },
  (table) => [index().on(table.vaultId)],
).enableRLS();

export const fileDeletions = pgTable('file_deletions', {
  storageKey: uuid('storage_key').primaryKey(),
  dueAt: timestampNow('due_at'),
}).enableRLS();
