import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { bytea, timestampNow, timestamptz } from '../columns.js';

// The application role has no grant on any of these tables.

export const users = pgTable('users', {
  id: uuid('id').primaryKey().defaultRandom(),
  email: text('email').notNull().unique(),
  displayLabel: text('display_label').notNull().default(''),
  reviewReminderEnabled: boolean('review_reminder_enabled').notNull().default(true),
  reviewRemindedAt: timestampNow('review_reminded_at'),
  createdAt: timestampNow('created_at'),
}).enableRLS();

function userIdColumn() {
  return uuid('user_id').references(() => users.id, { onDelete: 'cascade' });
}

export const credentials = pgTable('credentials', {
  userId: userIdColumn().primaryKey(),
  passwordHash: text('password_hash'),
  totpSecret: bytea('totp_secret'),
  totpEnabledAt: timestamptz('totp_enabled_at'),
  totpLastStep: integer('totp_last_step'),
}).enableRLS();

export const recoveryCodes = pgTable(
  'recovery_codes',
  {
    userId: userIdColumn().notNull(),
    codeHash: bytea('code_hash').notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.codeHash] })],
).enableRLS();

export const sessions = pgTable(
  'sessions',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    userId: userIdColumn().notNull(),
    tokenHash: bytea('token_hash').notNull().unique(),
    deviceName: text('device_name').notNull(),
    createdAt: timestampNow('created_at'),
    lastUsedAt: timestampNow('last_used_at'),
    authenticatedAt: timestampNow('authenticated_at'),
  },
  (table) => [index().on(table.userId)],
).enableRLS();

export const challenges = pgTable(
  'challenges',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    purpose: text('purpose').notNull(),
    email: text('email').notNull(),
    userId: userIdColumn(),
    codeHash: bytea('code_hash'),
    passwordHash: text('password_hash'),
    displayLabel: text('display_label'),
    attemptCount: integer('attempt_count').notNull().default(0),
    expiresAt: timestamptz('expires_at').notNull(),
    createdAt: timestampNow('created_at'),
  },
  (table) => [index().on(table.email), index().on(table.userId)],
).enableRLS();

export const rateLimits = pgTable('rate_limits', {
  key: text('key').primaryKey(),
  hitCount: integer('hit_count').notNull(),
  expiresAt: timestamptz('expires_at').notNull(),
}).enableRLS();
