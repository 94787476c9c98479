import { randomBytes } from 'node:crypto';
import pg from 'pg';

const SERVER_URL = process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432';

function getDatabaseUrl(databaseName) {
  const url = new URL(SERVER_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function runMaintenanceQuery(text) {
  const client = new pg.Client({ connectionString: getDatabaseUrl('postgres') });
  await client.connect();
  try {
    await client.query(text);
  } finally {
    await client.end();
  }
}

/** Creates an empty database on the server of DATABASE_URL, whose own database is not touched. */
export async function createTemporaryDatabase() {
  const name = `legacy_vault_test_${randomBytes(8).toString('hex')}`;
  await runMaintenanceQuery(`create database ${name}`);
  await runMaintenanceQuery(`alter database ${name} set synchronous_commit = off`);
  return {
    databaseUrl: getDatabaseUrl(name),
    /** While unavailable, this database drops its connections and refuses new ones. */
    async setAvailable(isAvailable) {
      await runMaintenanceQuery(`alter database ${name} allow_connections ${isAvailable}`);
      if (isAvailable) return;
      await runMaintenanceQuery(
        `select pg_terminate_backend(pid) from pg_stat_activity
         where datname = '${name}' and usename = current_user`,
      );
    },
    drop: () => runMaintenanceQuery(`drop database ${name}`),
  };
}
