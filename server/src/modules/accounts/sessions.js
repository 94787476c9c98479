import { and, desc, eq, ne, sql } from 'drizzle-orm';
import { generateToken, hashToken } from '../../crypto/tokens.js';
import { sessions } from '../../db/schema/accounts.js';
import { ApiError } from '../../errors.js';
import { findAccountById } from './users.js';

const REAUTHENTICATION_MINUTES = 10;
const UNKNOWN_DEVICE_NAME = 'Unknown device';

export const isSessionExpired = sql`${sessions.lastUsedAt} <= now() - interval '1 year'`;

const isRecentlyAuthenticated = sql`${sessions.authenticatedAt} >
  now() - make_interval(mins => ${REAUTHENTICATION_MINUTES})`;

/** Only the hash of the returned bearer `token` is stored. */
export async function createSession(db, userId, deviceName) {
  const token = generateToken();
  const [{ sessionId }] = await db
    .insert(sessions)
    .values({ userId, deviceName: deviceName || UNKNOWN_DEVICE_NAME, tokenHash: hashToken(token) })
    .returning({ sessionId: sessions.id });
  return { sessionId, token };
}

export async function findDeviceName(db, sessionId) {
  const [session] = await db.select().from(sessions).where(eq(sessions.id, sessionId));
  return session?.deviceName;
}

/** @returns The caller's `session` and `account`. */
export async function requireSession(request) {
  // The transaction helper holds the one definition of a valid session, and extends it on use.
  await request.runTransaction(async () => {});

  const db = request.server.database.ownerDb;
  const [session] = await db
    .select({ id: sessions.id, userId: sessions.userId, isRecentlyAuthenticated })
    .from(sessions)
    .where(eq(sessions.tokenHash, request.tokenHash));
  const account = session && (await findAccountById(db, session.userId));
  if (!account) throw new ApiError('session_invalid', 'The session has ended');
  return { session, account };
}

export async function requireRecentSession(request) {
  const caller = await requireSession(request);
  if (!caller.session.isRecentlyAuthenticated) {
    throw new ApiError(
      'reauthentication_required',
      `The session was authenticated more than ${REAUTHENTICATION_MINUTES} minutes ago`,
    );
  }
  return caller;
}

export async function markSessionAuthenticated(db, sessionId) {
  await db
    .update(sessions)
    .set({ authenticatedAt: sql`now()` })
    .where(eq(sessions.id, sessionId));
}

/** The current session first, then by last use. */
export function listSessions(db, currentSession) {
  const isCurrent = eq(sessions.id, currentSession.id);
  const { id, deviceName, createdAt, lastUsedAt } = sessions;
  return db
    .select({ id, deviceName, createdAt, lastUsedAt, isCurrent })
    .from(sessions)
    .where(and(eq(sessions.userId, currentSession.userId), sql`not ${isSessionExpired}`))
    .orderBy(desc(isCurrent), desc(lastUsedAt));
}

export async function deleteSession(db, userId, sessionId) {
  await db.delete(sessions).where(and(eq(sessions.userId, userId), eq(sessions.id, sessionId)));
}

export async function deleteSessionsOfUser(db, userId, { exceptSessionId } = {}) {
  const isNotExcepted = exceptSessionId && ne(sessions.id, exceptSessionId);
  await db.delete(sessions).where(and(eq(sessions.userId, userId), isNotExcepted));
}
