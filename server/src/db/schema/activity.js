import { bigint, boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { ACTIVITY_ACTIONS, RECORD_TYPES } from '../../constants.js';
import { bytea, checkOneOf, timestampNow } from '../columns.js';
import { vaultIdColumn } from './vaults.js';

/** A trigger sets the actor columns from the session. No actor means a scheduled event. */
export const activity = pgTable(
  'activity',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    sequenceNumber: bigint('sequence_number', { mode: 'number' }).generatedAlwaysAsIdentity(),
    vaultId: vaultIdColumn(),
    action: text('action').notNull(),
    recordType: text('record_type').notNull(),
    recordId: uuid('record_id'),
    isOwner: boolean('is_owner').notNull().default(false),
    actorShareId: uuid('actor_share_id'),
    createdAt: timestampNow('created_at'),
  },
  (table) => [
    index().on(table.vaultId, table.sequenceNumber),
    checkOneOf('activity_action', table.action, ACTIVITY_ACTIONS),
    checkOneOf('activity_record_type', table.recordType, RECORD_TYPES),
  ],
).enableRLS();

/** A record's encrypted `content` before and after a grantee's edit. */
export const revisions = pgTable(
  'revisions',
  {
    activityId: uuid('activity_id')
      .primaryKey()
      .references(() => activity.id, { onDelete: 'cascade' }),
    vaultId: uuid('vault_id').notNull(),
    recordId: uuid('record_id').notNull(),
    previousContent: bytea('previous_content').notNull(),
    nextContent: bytea('next_content').notNull(),
  },
  (table) => [index().on(table.recordId)],
).enableRLS();
