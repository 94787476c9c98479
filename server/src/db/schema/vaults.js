import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { CONTACT_SECTIONS, ENTRY_SECTIONS, WAITING_PERIODS_DAYS } from '../../constants.js';
import { bytea, checkOneOf, timestampNow, versionedContentColumns } from '../columns.js';
import { users } from './accounts.js';

export const vaults = pgTable(
  'vaults',
  {
    id: uuid('id').primaryKey(),
    ownerId: uuid('owner_id')
      .notNull()
      .unique()
      .references(() => users.id, { onDelete: 'cascade' }),
    wrappedKey: bytea('wrapped_key').notNull(),
    wrappingKeyId: text('wrapping_key_id').notNull(),
    waitingPeriodDays: integer('waiting_period_days').notNull().default(7),
    createdAt: timestampNow('created_at'),
  },
  (table) => [checkOneOf('vaults_waiting_period', table.waitingPeriodDays, WAITING_PERIODS_DAYS)],
).enableRLS();

export function vaultIdColumn() {
  return uuid('vault_id')
    .notNull()
    .references(() => vaults.id, { onDelete: 'cascade' });
}

/** `id` equals `vault_id`, which lets a profile be updated and undone like any other record. */
export const profiles = pgTable('profiles', {
  id: uuid('id').primaryKey(),
  vaultId: vaultIdColumn().unique(),
  ...versionedContentColumns(),
}).enableRLS();

export const entries = pgTable(
  'entries',
  {
    id: uuid('id').primaryKey(),
    vaultId: vaultIdColumn(),
    section: text('section').notNull(),
    ...versionedContentColumns(),
  },
  (table) => [
    index().on(table.vaultId, table.section),
    checkOneOf('entries_section', table.section, ENTRY_SECTIONS),
  ],
).enableRLS();

export const contacts = pgTable(
  'contacts',
  {
    id: uuid('id').primaryKey(),
    vaultId: vaultIdColumn(),
    section: text('section').notNull(),
    callOrder: integer('call_order'),
    ...versionedContentColumns(),
  },
  (table) => [
    index().on(table.vaultId, table.section),
    checkOneOf('contacts_section', table.section, CONTACT_SECTIONS),
  ],
).enableRLS();
