import { drizzle } from 'drizzle-orm/node-postgres';
import { ApiError } from '../errors.js';

export const APP_ROLE = 'legacy_vault_app';

// The role is set again here because `?options=` in DATABASE_URL overrides the pool's.
const AUTHENTICATE_QUERY = {
  name: 'authenticate',
  text: `select authenticate_session($1) as user_id, set_config('role', '${APP_ROLE}', true)`,
};

const drizzleByClient = new WeakMap();

function getDrizzle(client) {
  if (!drizzleByClient.has(client)) drizzleByClient.set(client, drizzle(client));
  return drizzleByClient.get(client);
}

async function beginTransaction(client, tokenHash) {
  const [, { rows }] = await Promise.all([
    client.query('begin'),
    client.query({ ...AUTHENTICATE_QUERY, values: [tokenHash] }),
  ]);
  if (tokenHash && !rows[0].user_id) {
    throw new ApiError('session_invalid', 'The session token is unknown or expired');
  }
}

async function runCallback(callback, client) {
  return callback(getDrizzle(client));
}

/**
 * Runs `callback(tx)` in one transaction as the application role, under row-level security.
 *
 * The callback starts before the session check has answered, so that both share a round trip. That
 * is safe because without a valid session no user id is set, and every policy then refuses.
 *
 * @param {Buffer | null} tokenHash null runs the transaction without a user.
 */
export async function runTransaction(pool, tokenHash, callback) {
  const client = await pool.connect();
  try {
    // Both must settle before the connection is released, or a late query would run in the
    // transaction of the next caller.
    const [start, outcome] = await Promise.allSettled([
      beginTransaction(client, tokenHash),
      runCallback(callback, client),
    ]);
    const failure = [start, outcome].find(({ status }) => status === 'rejected');
    await client.query(failure ? 'rollback' : 'commit');
    if (failure) throw failure.reason;
    return outcome.value;
  } finally {
    client.release();
  }
}
