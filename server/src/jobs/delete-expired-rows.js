import { lte, sql } from 'drizzle-orm';
import { challenges, rateLimits, sessions } from '../db/schema/accounts.js';
import { isChallengeStale } from '../modules/accounts/challenges.js';
import { isSessionExpired } from '../modules/accounts/sessions.js';

/** Reclaims space only: every query already ignores these rows. */
export async function deleteExpiredRows({ database: { ownerDb } }) {
  await ownerDb.delete(sessions).where(isSessionExpired);
  await ownerDb.delete(challenges).where(isChallengeStale);
  await ownerDb.delete(rateLimits).where(lte(rateLimits.expiresAt, sql`now()`));
}
