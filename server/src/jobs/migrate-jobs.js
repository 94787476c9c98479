import { Logger, runMigrations } from 'graphile-worker';

// A failed migration throws, so the progress messages add nothing.
const silentLogger = new Logger(() => () => {});

/** Creates or upgrades the `graphile_worker` schema. */
export async function migrateJobs(pool) {
  await runMigrations({ pgPool: pool, logger: silentLogger });
}
