import { sql } from 'drizzle-orm';
import { boolean, check, index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { SHARE_LEVELS, SHARE_STATUSES } from '../../constants.js';
import { bytea, checkOneOf, timestampNow, timestamptz } from '../columns.js';
import { users } from './accounts.js';
import { vaultIdColumn } from './vaults.js';

export const shares = pgTable(
  'shares',
  {
    id: uuid('id').primaryKey(),
    vaultId: vaultIdColumn(),
    inviteEmail: text('invite_email').notNull(),
    granteeId: uuid('grantee_id').references(() => users.id, { onDelete: 'set null' }),
    content: bytea('content').notNull(),
    level: text('level').notNull(),
    sections: text('sections').array().notNull().default([]),
    status: text('status').notNull().default('pending'),
    tokenHash: bytea('token_hash').notNull().unique(),
    expiresAt: timestamptz('expires_at').notNull(),
    isEmailSent: boolean('is_email_sent').notNull().default(false),
    remindedAt: timestamptz('reminded_at'),
    canRequestAccess: boolean('can_request_access').notNull().default(false),
    emergencySections: text('emergency_sections').array().notNull().default([]),
    inviteOnAccess: boolean('invite_on_access').notNull().default(false),
    createdAt: timestampNow('created_at'),
  },
  (table) => [
    unique().on(table.vaultId, table.inviteEmail),
    unique().on(table.granteeId, table.vaultId),
    unique().on(table.vaultId, table.id),
    index().on(table.inviteEmail),
    index()
      .on(table.expiresAt)
      .where(sql`${table.status} = 'pending' and ${table.remindedAt} is null`),
    checkOneOf('shares_level', table.level, SHARE_LEVELS),
    checkOneOf('shares_status', table.status, SHARE_STATUSES),
    check('shares_sections', sql`(${table.level} = 'limited') = (${table.sections} <> '{}')`),
    check('shares_grantee', sql`${table.status} <> 'accepted' or ${table.granteeId} is not null`),
  ],
).enableRLS();
