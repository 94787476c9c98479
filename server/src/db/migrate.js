import { fileURLToPath } from 'node:url';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { migrateJobs } from '../jobs/migrate-jobs.js';

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** @param {ReturnType<import('./database.js').createDatabase>} database */
export async function migrateDatabase({ ownerDb, ownerPool }) {
  await migrateJobs(ownerPool);
  await migrate(ownerDb, { migrationsFolder: MIGRATIONS_DIRECTORY });
}
