import { normalizeIP } from '@fastify/rate-limit';
import { and, eq, gt, sql } from 'drizzle-orm';
import { hashToken } from '../../crypto/tokens.js';
import { rateLimits } from '../../db/schema/accounts.js';
import { ApiError } from '../../errors.js';

/**
 * A fixed-window counter in PostgreSQL, shared by every server process.
 * @typedef {{key: string, windowSec: number}} Counter
 */

/** The key is hashed to give it a fixed length, whatever the subject. */
export function defineCounter(name, subject, windowSec) {
  return { key: `${name}:${hashToken(subject).toString('base64url')}`, windowSec };
}

/** An IPv6 subscriber controls a whole /64 network, which therefore counts as one client. */
export function getClientId(request) {
  return normalizeIP(request.ip);
}

/** @returns {Promise<number>} The hits in the current window, this one included. */
export async function incrementCounter(db, { key, windowSec }) {
  const windowEnd = sql`now() + make_interval(secs => ${windowSec})`;
  const isCurrent = gt(rateLimits.expiresAt, sql`now()`);
  const [{ hitCount }] = await db
    .insert(rateLimits)
    .values({ key, hitCount: 1, expiresAt: windowEnd })
    .onConflictDoUpdate({
      target: rateLimits.key,
      set: {
        hitCount: sql`case when ${isCurrent} then ${rateLimits.hitCount} + 1 else 1 end`,
        expiresAt: sql`case when ${isCurrent} then ${rateLimits.expiresAt} else ${windowEnd} end`,
      },
    })
    .returning({ hitCount: rateLimits.hitCount });
  return hitCount;
}

export async function decrementCounter(db, { key }) {
  await db
    .update(rateLimits)
    .set({ hitCount: sql`${rateLimits.hitCount} - 1` })
    .where(and(eq(rateLimits.key, key), gt(rateLimits.hitCount, 0)));
}

export async function resetCounter(db, { key }) {
  await db.delete(rateLimits).where(eq(rateLimits.key, key));
}

/** Callers count an attempt before they check it, so that parallel guesses cannot pass `limit`. */
export async function enforceRateLimit(db, counter, limit) {
  if ((await incrementCounter(db, counter)) > limit) {
    throw new ApiError('rate_limited', `More than ${limit} attempts in ${counter.windowSec} s`);
  }
}

/** Route hook for every route that checks a secret or sends a code. */
export async function limitAuthRequests(request) {
  const { database, settings } = request.server;
  const counter = defineCounter('auth', getClientId(request), 60);
  await enforceRateLimit(database.ownerDb, counter, settings.authRateLimitPerMinute);
}
