import { createDatabase } from '../src/db/database.js';
import { migrateDatabase } from '../src/db/migrate.js';
import { checkConnection } from '../src/db/startup-checks.js';
import { runCommand } from '../src/run-command.js';
import { loadDatabaseUrl } from '../src/settings.js';

await runCommand(async () => {
  const database = createDatabase({ databaseUrl: loadDatabaseUrl() });
  await checkConnection(database);
  await migrateDatabase(database);
  await database.close();
  console.log('The database is up to date.');
});
