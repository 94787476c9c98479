import { sql } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { ACCESS_REQUEST_REASONS } from '../../constants.js';
import { checkOneOf, timestampNow, timestamptz } from '../columns.js';
import { users } from './accounts.js';
import { shares } from './shares.js';
import { vaultIdColumn } from './vaults.js';

export const accessRequests = pgTable(
  'access_requests',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    vaultId: vaultIdColumn(),
    reason: text('reason').notNull(),
    // An active request is waiting before `opens_at` and open from then on, without any write.
    status: text('status').notNull().default('active'),
    requesterId: uuid('requester_id').references(() => users.id, { onDelete: 'set null' }),
    requesterShareId: uuid('requester_share_id')
      .notNull()
      .references(() => shares.id, { onDelete: 'cascade' }),
    confirmerShareId: uuid('confirmer_share_id').references(() => shares.id, {
      onDelete: 'cascade',
    }),
    createdAt: timestampNow('created_at'),
    opensAt: timestamptz('opens_at').notNull(),
    confirmedAt: timestamptz('confirmed_at'),
    endedAt: timestamptz('ended_at'),
    remindedAt: timestamptz('reminded_at'),
    openingAnnouncedAt: timestamptz('opening_announced_at'),
    messagesAnnouncedAt: timestamptz('messages_announced_at'),
  },
  (table) => [
    uniqueIndex('access_requests_active_index')
      .on(table.vaultId, table.reason)
      .where(sql`${table.status} = 'active'`),
    index().on(table.vaultId),
    index().on(table.requesterId),
    index().on(table.requesterShareId),
    index().on(table.confirmerShareId),
    checkOneOf('access_requests_reason', table.reason, ACCESS_REQUEST_REASONS),
    checkOneOf('access_requests_status', table.status, ['active', 'denied', 'cancelled', 'closed']),
  ],
).enableRLS();
