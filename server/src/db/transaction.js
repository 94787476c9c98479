import { drizzle } from 'drizzle-orm/node-postgres';
import { ApiError } from '../errors.js';

export const APP_ROLE = 'legacy_vault_app';

// The role is set again here because `?options=` in DATABASE_URL overrides the pool's.
const AUTHENTICATE_QUERY = {
  name: 'authenticate',
  text: `select
    authenticate_session($1) as user_id,
    set_config('role', '${APP_ROLE}', true),
    set_config('transaction_read_only', $2, true)`,
};

const drizzleByClient = new WeakMap();

function getDrizzle(client) {
  if (!drizzleByClient.has(client)) drizzleByClient.set(client, drizzle(client));
  return drizzleByClient.get(client);
}

/** Sends the queries of this tick in one system call, which costs more than a small query. */
function batchWrites(client) {
  const { stream } = client.connection;
  stream.cork();
  process.nextTick(() => stream.uncork());
}

async function beginTransaction(client, tokenHash, isReadOnly) {
  const [, { rows }] = await Promise.all([
    client.query('begin'),
    client.query({ ...AUTHENTICATE_QUERY, values: [tokenHash, isReadOnly] }),
  ]);
  if (tokenHash && !rows[0].user_id) {
    throw new ApiError('session_invalid', 'The session token is unknown or expired');
  }
}

/** Nothing depends on the result, and the pipeline runs it before the next caller's queries. */
function commitWithoutWaiting(client) {
  batchWrites(client);
  // It fails only when the connection is lost, which the pool logs and recovers from.
  client.query('commit', () => {});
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
 * @param {{isReadOnly?: boolean}} [options] A read-only transaction saves the commit's round trip.
 */
export async function runTransaction(pool, tokenHash, callback, { isReadOnly = false } = {}) {
  const client = await pool.connect();
  try {
    batchWrites(client);
    // Both must settle before the connection is released, or a late query would run in the
    // transaction of the next caller.
    const [start, outcome] = await Promise.allSettled([
      beginTransaction(client, tokenHash, isReadOnly),
      runCallback(callback, client),
    ]);
    const failure = [start, outcome].find(({ status }) => status === 'rejected');
    if (failure) {
      await client.query('rollback');
      throw failure.reason;
    }
    if (isReadOnly) commitWithoutWaiting(client);
    else await client.query('commit');
    return outcome.value;
  } finally {
    client.release();
  }
}
