import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { APP_ROLE, runTransaction } from './transaction.js';

// Waiting longer for a connection means overload or an outage, which is answered with 503.
const CONNECTION_TIMEOUT_MS = 5000;

function createPool(options, logger) {
  const pool = new pg.Pool({ connectionTimeoutMillis: CONNECTION_TIMEOUT_MS, ...options });
  // Without both listeners, a database restart would end the process. The pool discards the
  // connection, and a query that was using it is rejected.
  pool.on('error', (error) => logger?.warn({ err: error }, 'Idle database connection lost'));
  pool.on('connect', (client) => {
    client.on('error', (error) => logger?.debug({ err: error }, 'Database connection lost'));
  });
  return pool;
}

/**
 * `ownerDb` and `ownerPool` bypass row security and are for account code and jobs only. Every vault
 * query of a request goes through `runTransaction`.
 */
export function createDatabase({ databaseUrl, databasePoolSize }, logger) {
  const poolOptions = { connectionString: databaseUrl, max: databasePoolSize };
  const ownerPool = createPool(poolOptions, logger);
  const appPool = createPool(
    { ...poolOptions, options: `-c role=${APP_ROLE}`, pipeline: true },
    logger,
  );

  return {
    ownerPool,
    ownerDb: drizzle(ownerPool),
    runTransaction: (tokenHash, callback, options) =>
      runTransaction(appPool, tokenHash, callback, options),
    close: () => Promise.all([appPool.end(), ownerPool.end()]),
  };
}
