import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/legacy_vault';
const DATA_DIRECTORY = fileURLToPath(new URL('data', import.meta.url));
const UNLIMITED_RATE = 1_000_000;

export const PREVIEW_URL = 'http://localhost:8081';

function generateEncryptionKey() {
  return randomBytes(32).toString('base64');
}

function loadEncryptionKey() {
  const keyPath = path.join(DATA_DIRECTORY, 'encryption-key');
  if (!existsSync(keyPath)) {
    mkdirSync(DATA_DIRECTORY, { recursive: true });
    writeFileSync(keyPath, generateEncryptionKey(), { mode: 0o600 });
  }
  return readFileSync(keyPath, 'utf8').trim();
}

/** The address at which a phone on the same network reaches a server that listens on `host`. */
export function getPublicHostname(host) {
  if (host !== '0.0.0.0') return host;
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return lanInterface?.address ?? 'localhost';
}

function loadSharedSettings() {
  return {
    databaseUrl: process.env.DATABASE_URL || DEFAULT_DATABASE_URL,
    databasePoolSize: 10,
    mailFrom: 'Family Legacy Vault <vault@example.test>',
    appLinkBase: process.env.APP_LINK_BASE || `${PREVIEW_URL}/`,
    trustProxy: false,
    apiRateLimitPerMinute: UNLIMITED_RATE,
  };
}

export function loadPersistentSettings() {
  return {
    ...loadSharedSettings(),
    encryptionKey: loadEncryptionKey(),
    storageDirectory: path.join(DATA_DIRECTORY, 'files'),
    host: process.env.HOST || '0.0.0.0',
    port: Number(process.env.PORT || 3000),
    authRateLimitPerMinute: 60,
    logLevel: 'warn',
  };
}

export function loadTemporarySettings() {
  return {
    ...loadSharedSettings(),
    encryptionKey: generateEncryptionKey(),
    host: '127.0.0.1',
    port: 0,
    authRateLimitPerMinute: UNLIMITED_RATE,
    logLevel: 'error',
  };
}
