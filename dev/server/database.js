import pg from 'pg';
import { ConfigurationError } from '../../server/src/errors.js';
import { createTemporaryDatabase } from '../../server/test/support/temporary-database.js';

const INVALID_CATALOG_NAME = '3D000';
const CONNECTION_TIMEOUT_MS = 5000;

async function runQuery(connectionString, text, values) {
  const client = new pg.Client({
    connectionString,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

async function createDatabaseIfMissing(databaseUrl) {
  try {
    await runQuery(databaseUrl, 'select 1');
  } catch (error) {
    if (error.code !== INVALID_CATALOG_NAME) throw error;
    const url = new URL(databaseUrl);
    const databaseName = pg.escapeIdentifier(decodeURIComponent(url.pathname.slice(1)));
    url.pathname = '/postgres';
    await runQuery(url.href, `create database ${databaseName}`);
  }
}

async function isEncryptedWithOtherKey(databaseUrl, keyId) {
  const lookup = await runQuery(databaseUrl, `select to_regclass('vaults') as oid`);
  if (!lookup.rows[0].oid) return false;
  const query = 'select from vaults where wrapping_key_id <> $1 limit 1';
  return (await runQuery(databaseUrl, query, [keyId])).rowCount > 0;
}

function throwConnectionError(error) {
  const cause = error.message || error.code;
  throw new ConfigurationError(
    `Cannot use PostgreSQL at DATABASE_URL (${cause}). Start it, or set DATABASE_URL to ` +
      'postgres://user:password@host:5432/legacy_vault.',
  );
}

/**
 * Returns the URL of the database to use. Each checkout has its own key, so one that finds another
 * checkout's data at `databaseUrl` leaves it alone and uses a database next to it.
 */
export async function preparePersistentDatabase(databaseUrl, keyId) {
  await createDatabaseIfMissing(databaseUrl).catch(throwConnectionError);
  if (!(await isEncryptedWithOtherKey(databaseUrl, keyId))) return databaseUrl;

  const url = new URL(databaseUrl);
  url.pathname += `_${keyId.slice(0, 8)}`;
  console.log(`The data at DATABASE_URL has another key; using database ${url.pathname.slice(1)}.`);
  await createDatabaseIfMissing(url.href).catch(throwConnectionError);
  return url.href;
}

export function prepareTemporaryDatabase() {
  return createTemporaryDatabase().catch(throwConnectionError);
}
