import { randomBytes, randomUUID } from 'node:crypto';
import { after } from 'node:test';
import { sql } from 'drizzle-orm';
import { buildApp } from '../../src/app.js';
import { createKeyring } from '../../src/crypto/keyring.js';
import { generateToken, hashToken } from '../../src/crypto/tokens.js';
import { createDatabase } from '../../src/db/database.js';
import { migrateDatabase } from '../../src/db/migrate.js';
import { credentials, sessions, users } from '../../src/db/schema/accounts.js';
import { createLogger } from '../../src/logger.js';
import { createVault } from '../../src/modules/vaults/vault-lifecycle.js';
import { loadSettings } from '../../src/settings.js';
import { createFakeMailer } from './fake-mailer.js';
import { createMemoryStorage } from './memory-storage.js';
import { assertMatchesOpenapi } from './response-validator.js';
import { createTemporaryDatabase } from './temporary-database.js';

export const TEST_ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/unused',
  ENCRYPTION_KEY: randomBytes(32).toString('base64'),
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'vault@example.test',
  PUBLIC_URL: 'https://vault.example.test',
  STORAGE_DIRECTORY: 'unused',
  AUTH_RATE_LIMIT_PER_MINUTE: '1000000',
  API_RATE_LIMIT_PER_MINUTE: '1000000',
};

export function generateEmail() {
  return `${randomUUID()}@example.test`;
}

/** An HTTP client whose every response is validated against openapi.json. */
function createClient(app, token) {
  async function request({ method, url, headers, ...options }) {
    const authorization = token && { authorization: `Bearer ${token}` };
    const response = await app.inject({
      method,
      url,
      headers: { ...authorization, ...headers },
      ...options,
    });
    assertMatchesOpenapi({ method, url }, response);
    return response;
  }

  return {
    request,
    get: (url) => request({ method: 'GET', url }),
    post: (url, payload) => request({ method: 'POST', url, payload }),
    put: (url, payload) => request({ method: 'PUT', url, payload }),
    patch: (url, payload) => request({ method: 'PATCH', url, payload }),
    delete: (url) => request({ method: 'DELETE', url }),
  };
}

/** Creates a verified user with a vault and a session, and returns a client for that session. */
async function createUser(app, { email = generateEmail(), displayLabel = 'Margaret' } = {}) {
  const token = generateToken();
  const tokenHash = hashToken(token);
  const { id, vaultId } = await app.database.ownerDb.transaction(async (tx) => {
    const [user] = await tx.insert(users).values({ email, displayLabel }).returning();
    await tx.insert(credentials).values({ userId: user.id });
    await tx.insert(sessions).values({ userId: user.id, tokenHash, deviceName: 'Test phone' });
    return { id: user.id, vaultId: await createVault(tx, app.keyring, user.id) };
  });

  /** Runs SQL directly, as the application role with this user's session. */
  function runSql(query) {
    const statement = typeof query === 'string' ? sql.raw(query) : query;
    return app.database.runTransaction(tokenHash, (tx) => tx.execute(statement));
  }

  return { id, email, displayLabel, vaultId, token, runSql, ...createClient(app, token) };
}

/**
 * Starts the real app on a temporary database, which is dropped after the test file has run.
 * @param {object} [overrides] `settings` to merge, and dependencies to replace.
 */
export async function startTestServer({ settings: settingOverrides, ...overrides } = {}) {
  const { databaseUrl, drop } = await createTemporaryDatabase();
  const settings = { ...loadSettings(TEST_ENVIRONMENT), databaseUrl, ...settingOverrides };
  const logLines = [];
  const dependencies = {
    settings,
    database: createDatabase(settings),
    keyring: createKeyring(settings),
    mailer: createFakeMailer(),
    storage: createMemoryStorage(),
    logger: createLogger({ level: 'debug', stream: { write: (line) => logLines.push(line) } }),
    ...overrides,
  };
  const app = buildApp(dependencies);
  after(async () => {
    await app.close();
    await dependencies.database.close();
    await drop();
  });
  await migrateDatabase(dependencies.database);
  await app.ready();

  return {
    ...dependencies,
    dependencies,
    app,
    logLines,
    anonymous: createClient(app),
    createClient: (token) => createClient(app, token),
    createUser: (options) => createUser(app, options),
    /** Runs SQL as the owning role, which bypasses row security. */
    query: (text, values) => dependencies.database.ownerPool.query(text, values),
  };
}
