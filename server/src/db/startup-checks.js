import { notInArray, sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { ConfigurationError } from '../errors.js';
import { MIGRATIONS_DIRECTORY } from './migrate.js';
import { vaults } from './schema/vaults.js';

export async function checkConnection({ ownerPool }) {
  try {
    await ownerPool.query('select 1');
  } catch (error) {
    const cause = error.message || error.code;
    throw new ConfigurationError(`Cannot connect to PostgreSQL at DATABASE_URL: ${cause}.`);
  }
}

async function countAppliedMigrations(ownerPool) {
  const lookup = await ownerPool.query(`select to_regclass('drizzle.__drizzle_migrations') as oid`);
  if (!lookup.rows[0].oid) return 0;
  const { rowCount } = await ownerPool.query('select id from drizzle.__drizzle_migrations');
  return rowCount;
}

async function checkMigrations({ ownerPool }) {
  const expectedCount = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).length;
  const appliedCount = await countAppliedMigrations(ownerPool);
  if (appliedCount < expectedCount) {
    throw new ConfigurationError(
      `The database has ${appliedCount} of ${expectedCount} migrations. Run: npm run db:migrate`,
    );
  }
}

async function checkRowSecurity(database) {
  const { rows } = await database.runTransaction(null, (tx) =>
    tx.execute(sql`
      select relname from pg_class
      where relnamespace = 'public'::regnamespace and relkind = 'r' and not row_security_active(oid)
    `),
  );
  if (rows.length > 0) {
    const tableNames = rows.map((row) => row.relname).join(', ');
    throw new ConfigurationError(`Row-level security is not active on: ${tableNames}.`);
  }
}

async function checkEncryptionKey({ ownerDb }, keyring) {
  const vaultCount = await ownerDb.$count(vaults, notInArray(vaults.wrappingKeyId, keyring.keyIds));
  if (vaultCount > 0) {
    throw new ConfigurationError(
      `ENCRYPTION_KEY is not the key that encrypted ${vaultCount} vault(s) in this database. ` +
        'Set the original key or, during a rotation, set it as PREVIOUS_ENCRYPTION_KEY.',
    );
  }
}

/** @throws {ConfigurationError} When serving from this database would be unsafe. */
export async function checkDatabase(database, keyring) {
  await checkConnection(database);
  await checkMigrations(database);
  await checkRowSecurity(database);
  await checkEncryptionKey(database, keyring);
}
