import { and, eq, exists, gt, lte, or, sql } from 'drizzle-orm';
import { users } from '../db/schema/accounts.js';
import { documents } from '../db/schema/files.js';
import { messages } from '../db/schema/messages.js';
import { contacts, entries, profiles, vaults } from '../db/schema/vaults.js';
import { renderYearlyReviewEmail } from '../emails/account-emails.js';
import { getAppUrl } from '../emails/phrases.js';
import { updateUser } from '../modules/accounts/users.js';

// Someone who only reads other people's vaults has nothing to review.
function hasVaultContent(db) {
  const hasRow = (table, condition) =>
    exists(
      db
        .select()
        .from(table)
        .where(and(eq(table.vaultId, vaults.id), condition)),
    );
  const tables = [entries, contacts, documents, messages];
  return or(...tables.map((table) => hasRow(table)), hasRow(profiles, gt(profiles.version, 1)));
}

function listDueOwners(db) {
  const isDue = lte(users.reviewRemindedAt, sql`now() - interval '1 year'`);
  const hasNoDeathRequest = sql`not is_death_request_open(${vaults.id})`;
  return db
    .select({ id: users.id, email: users.email })
    .from(users)
    .innerJoin(vaults, eq(vaults.ownerId, users.id))
    .where(
      and(eq(users.reviewReminderEnabled, true), isDue, hasVaultContent(db), hasNoDeathRequest),
    );
}

/** A reminder that the mail server did not take stays due, and the next run sends it. */
export async function sendReviewReminders({ database: { ownerDb }, mailer, settings, logger }) {
  const message = renderYearlyReviewEmail({ appUrl: getAppUrl(settings) });
  for (const owner of await listDueOwners(ownerDb)) {
    try {
      await mailer.send({ to: owner.email, ...message });
    } catch (error) {
      logger.warn({ userId: owner.id, err: error }, 'Review reminder not delivered');
      if (error.reason !== 'recipient_rejected') continue;
    }
    await updateUser(ownerDb, owner.id, { reviewRemindedAt: sql`now()` });
  }
}
