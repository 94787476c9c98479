import { inArray } from 'drizzle-orm';
import { check, customType, integer, timestamp } from 'drizzle-orm/pg-core';

export const bytea = customType({ dataType: () => 'bytea' });

export function timestamptz(name) {
  return timestamp(name, { withTimezone: true });
}

export function timestampNow(name) {
  return timestamptz(name).notNull().defaultNow();
}

/** The columns of every record that a person edits. `content` is encrypted. */
export function versionedContentColumns() {
  return {
    content: bytea('content').notNull(),
    version: integer('version').notNull().default(1),
    createdAt: timestampNow('created_at'),
    updatedAt: timestampNow('updated_at'),
  };
}

/** Used instead of an enum type, whose comparisons drop out of index conditions under RLS. */
export function checkOneOf(name, column, values) {
  return check(name, inArray(column, values).inlineParams());
}
