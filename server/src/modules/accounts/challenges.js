import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import { and, desc, eq, gt, inArray, lt, not, or, sql } from 'drizzle-orm';
import { challenges } from '../../db/schema/accounts.js';
import { ApiError } from '../../errors.js';

/*
 * A challenge proves control of a mailbox. The requesting device holds its id and the mailbox gets
 * its code; neither works alone. What it will change (a password, a label, an address) waits in its
 * row until both are presented. A row without a code hash is a decoy that can never be completed.
 */

const CODE_LENGTH = 8;
const MAX_ATTEMPT_COUNT = 5;
const MAX_PENDING_SIGNUP_COUNT = 3;

const codeExpiry = sql`now() + interval '15 minutes'`;

/** A challenge outlives its code, so that the code can be resent. */
export const isChallengeStale = sql`${challenges.createdAt} <= now() - interval '1 day'`;

export function createCodeInvalidError() {
  return new ApiError('code_invalid', 'The code is wrong, expired, used, or out of attempts');
}

export function generateCode() {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

/** People paste and type codes with spaces or dashes, in either case. */
export function normalizeCode(code) {
  return code
    .normalize('NFKC')
    .replace(/[\s\p{Pd}]/gu, '')
    .toUpperCase();
}

// Keyed, because anyone who can read the database could reverse a plain hash of eight digits.
function hashCode({ encryptionKey }, challengeId, code) {
  return createHmac('sha256', encryptionKey)
    .update(`${challengeId}:${normalizeCode(code)}`)
    .digest();
}

/** Inserts `challenge`, or replaces its code. A null `code` makes it a decoy. */
export async function saveChallenge({ database, settings }, challenge, code) {
  const codeColumns = {
    codeHash: code && hashCode(settings, challenge.id, code),
    attemptCount: 0,
    expiresAt: codeExpiry,
  };
  await database.ownerDb
    .insert(challenges)
    .values({ ...challenge, ...codeColumns })
    .onConflictDoUpdate({ target: challenges.id, set: codeColumns });
}

export async function requireChallenge(db, challengeId) {
  const [challenge] = await db
    .select()
    .from(challenges)
    .where(and(eq(challenges.id, challengeId), not(isChallengeStale)));
  if (!challenge) throw createCodeInvalidError();
  return challenge;
}

export function listPendingSignups(db, email) {
  return db
    .select()
    .from(challenges)
    .where(
      and(eq(challenges.email, email), eq(challenges.purpose, 'signup'), not(isChallengeStale)),
    )
    .orderBy(desc(challenges.createdAt))
    .limit(MAX_PENDING_SIGNUP_COUNT);
}

/** Returns the challenge if `code` is right, leaving it usable until `consumeChallenge`. */
export async function checkCode({ database, settings }, { challengeId, code }, purposes) {
  const db = database.ownerDb;
  // The attempt is counted before the comparison, so that parallel guesses cannot pass the limit.
  const [challenge] = await db
    .update(challenges)
    .set({ attemptCount: sql`${challenges.attemptCount} + 1` })
    .where(
      and(
        eq(challenges.id, challengeId),
        inArray(challenges.purpose, purposes),
        lt(challenges.attemptCount, MAX_ATTEMPT_COUNT),
        gt(challenges.expiresAt, sql`now()`),
      ),
    )
    .returning();
  const codeHash = hashCode(settings, challengeId, code);
  if (!challenge?.codeHash || !timingSafeEqual(challenge.codeHash, codeHash)) {
    throw createCodeInvalidError();
  }

  // A right code is sent again with each try at the second factor, and uses up no attempt.
  await db
    .update(challenges)
    .set({ attemptCount: sql`${challenges.attemptCount} - 1` })
    .where(and(eq(challenges.id, challengeId), gt(challenges.attemptCount, 0)));
  return challenge;
}

/** Of several requests with the same code, exactly one gets past this. */
export async function consumeChallenge(db, challenge) {
  const { rowCount } = await db.delete(challenges).where(eq(challenges.id, challenge.id));
  if (rowCount === 0) throw createCodeInvalidError();
}

export async function deleteChallengesOfAccount(db, account) {
  await db
    .delete(challenges)
    .where(or(eq(challenges.userId, account.id), eq(challenges.email, account.email)));
}
