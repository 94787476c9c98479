import envSchema from 'env-schema';
import Type from 'typebox';
import { ConfigurationError } from './errors.js';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];
const S3_VARIABLES = ['S3_ENDPOINT', 'S3_BUCKET', 'S3_ACCESS_KEY', 'S3_SECRET_KEY'];

const Base64Key = Type.String({ pattern: '^[A-Za-z0-9+/]{43}=$' });

const VARIABLES = {
  DATABASE_URL: Type.String({ pattern: '^postgres(ql)?://' }),
  DATABASE_POOL_SIZE: Type.Integer({ minimum: 1, default: 10 }),
  ENCRYPTION_KEY: Base64Key,
  PREVIOUS_ENCRYPTION_KEY: Type.Optional(Base64Key),
  SMTP_URL: Type.String({ pattern: '^smtps?://' }),
  MAIL_FROM: Type.String({ pattern: '@' }),
  PUBLIC_URL: Type.String({ pattern: '^https?://' }),
  STORAGE_DIRECTORY: Type.Optional(Type.String()),
  S3_ENDPOINT: Type.Optional(Type.String({ pattern: '^https?://' })),
  S3_BUCKET: Type.Optional(Type.String()),
  S3_ACCESS_KEY: Type.Optional(Type.String()),
  S3_SECRET_KEY: Type.Optional(Type.String()),
  HOST: Type.String({ default: '127.0.0.1' }),
  PORT: Type.Integer({ minimum: 0, maximum: 65535, default: 3000 }),
  TRUST_PROXY: Type.String({ default: 'false' }),
  AUTH_RATE_LIMIT_PER_MINUTE: Type.Integer({ minimum: 1, default: 20 }),
  API_RATE_LIMIT_PER_MINUTE: Type.Integer({ minimum: 1, default: 600 }),
  LOG_LEVEL: Type.Enum(['debug', 'info', 'warn', 'error', 'silent'], { default: 'info' }),
};

function describeProblem({ instancePath, keyword, params, message }) {
  if (keyword === 'required') return `${params.missingProperty} is not set`;
  const name = instancePath.slice(1);
  if (name.endsWith('ENCRYPTION_KEY')) {
    return `${name} must be 32 bytes in base64 (generate one with: openssl rand -base64 32)`;
  }
  return `${name} ${message}`;
}

function readVariables(environment, names) {
  // A container definition commonly passes an unset variable as an empty string.
  const data = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  try {
    return envSchema({ schema: Type.Pick(Type.Object(VARIABLES), names), data, env: false });
  } catch (error) {
    throw new ConfigurationError(`${error.errors.map(describeProblem).join('; ')}.`);
  }
}

function parsePublicUrl(value) {
  const url = URL.parse(value);
  if (url?.protocol !== 'https:' && !LOOPBACK_HOSTNAMES.includes(url?.hostname)) {
    throw new ConfigurationError(`PUBLIC_URL must be https, except on loopback; got "${value}".`);
  }
  return value.replace(/\/+$/, '');
}

/** Accepts `true`, `false`, or a comma-separated list of proxy addresses and ranges. */
function parseTrustProxy(value) {
  if (/^\d+$/.test(value)) {
    throw new ConfigurationError(`TRUST_PROXY must list the proxy's addresses; got "${value}".`);
  }
  return value === 'true' || (value !== 'false' && value);
}

function checkStorageVariables(variables) {
  const expectedS3Count = variables.STORAGE_DIRECTORY ? 0 : S3_VARIABLES.length;
  if (S3_VARIABLES.filter((name) => variables[name]).length !== expectedS3Count) {
    throw new ConfigurationError(
      `Set either STORAGE_DIRECTORY or all of ${S3_VARIABLES.join(', ')}.`,
    );
  }
}

/** For commands that need only the database. */
export function loadDatabaseUrl(environment = process.env) {
  return readVariables(environment, ['DATABASE_URL']).DATABASE_URL;
}

/** @throws {ConfigurationError} Names each invalid variable, never a secret's value. */
export function loadSettings(environment = process.env) {
  const variables = readVariables(environment, Object.keys(VARIABLES));
  checkStorageVariables(variables);
  return {
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    encryptionKey: variables.ENCRYPTION_KEY,
    previousEncryptionKey: variables.PREVIOUS_ENCRYPTION_KEY,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    publicUrl: parsePublicUrl(variables.PUBLIC_URL),
    storageDirectory: variables.STORAGE_DIRECTORY,
    s3Endpoint: variables.S3_ENDPOINT,
    s3Bucket: variables.S3_BUCKET,
    s3AccessKey: variables.S3_ACCESS_KEY,
    s3SecretKey: variables.S3_SECRET_KEY,
    host: variables.HOST,
    port: variables.PORT,
    trustProxy: parseTrustProxy(variables.TRUST_PROXY),
    authRateLimitPerMinute: variables.AUTH_RATE_LIMIT_PER_MINUTE,
    apiRateLimitPerMinute: variables.API_RATE_LIMIT_PER_MINUTE,
    logLevel: variables.LOG_LEVEL,
  };
}
