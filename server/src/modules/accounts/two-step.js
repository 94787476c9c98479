import { randomInt } from 'node:crypto';
import { and, eq, isNull, lt, sql } from 'drizzle-orm';
import { Secret, TOTP } from 'otpauth';
import { decryptContent, encryptContent } from '../../crypto/content.js';
import { hashToken } from '../../crypto/tokens.js';
import { credentials, recoveryCodes } from '../../db/schema/accounts.js';
import { ApiError } from '../../errors.js';
import { PRODUCT_NAME } from '../../html/render-card.js';
import { normalizeCode } from './challenges.js';
import { enqueueAccountNotice } from './notices.js';
import { defineCounter, enforceRateLimit, resetCounter } from './rate-limits.js';
import { updateCredentials } from './users.js';

const TOTP_PATTERN = /^\d{6}$/;
const MAX_TOTP_ATTEMPTS_PER_HOUR = 10;
const RECOVERY_CODE_COUNT = 10;
// Without 0, O, 1, I and L, which are confused on paper. Twelve characters give 59 bits.
const RECOVERY_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

function createInvalidCodeError() {
  return new ApiError('two_step_code_invalid', 'The two-step code is wrong or was already used');
}

function generateRecoveryCode() {
  const pickCharacter = () => RECOVERY_ALPHABET[randomInt(RECOVERY_ALPHABET.length)];
  const generateGroup = () => Array.from({ length: 4 }, pickCharacter).join('');
  return Array.from({ length: 3 }, generateGroup).join('-');
}

function hashRecoveryCode(userId, code) {
  return hashToken(`${userId}:${normalizeCode(code)}`);
}

/** Returns the time step to which `code` belongs, allowing one step of clock drift. */
async function requireTotpStep({ database, keyring }, account, code) {
  const vaultKey = await keyring.getVaultKey(database.ownerDb, account.vaultId);
  const stored =
    account.totpSecret && decryptContent(vaultKey, 'credentials', account.id, account.totpSecret);
  if (!stored || !TOTP_PATTERN.test(code)) throw createInvalidCodeError();

  const totp = new TOTP({ secret: stored.secret });
  const timestamp = Date.now();
  const stepOffset = totp.validate({ token: code, timestamp, window: 1 });
  if (stepOffset === null) throw createInvalidCodeError();
  return totp.counter({ timestamp }) + stepOffset;
}

async function consumeTotp(app, account, code) {
  const db = app.database.ownerDb;
  const counter = defineCounter('totp', account.id, 60 * 60);
  await enforceRateLimit(db, counter, MAX_TOTP_ATTEMPTS_PER_HOUR);

  const step = await requireTotpStep(app, account, code);
  // Each step is accepted once, so an observed code cannot be replayed.
  const { rowCount } = await db
    .update(credentials)
    .set({ totpLastStep: step })
    .where(and(eq(credentials.userId, account.id), lt(credentials.totpLastStep, step)));
  if (rowCount === 0) throw createInvalidCodeError();
  await resetCounter(db, counter);
}

// Too long to guess, so it has no limit per account, and works while TOTP guesses are blocked.
async function consumeRecoveryCode(db, userId, code) {
  const codeHash = hashRecoveryCode(userId, code);
  const { rowCount } = await db
    .delete(recoveryCodes)
    .where(and(eq(recoveryCodes.userId, userId), eq(recoveryCodes.codeHash, codeHash)));
  if (rowCount === 0) throw createInvalidCodeError();
}

/** Call only after the first factor has passed: the response reveals that the account exists. */
export async function requireSecondFactor(app, account, twoStepCode) {
  if (account.totpEnabledAt === null) return;
  const code = normalizeCode(twoStepCode ?? '');
  if (!code) throw new ApiError('two_step_required', 'twoStepCode is required for this account');

  if (TOTP_PATTERN.test(code)) await consumeTotp(app, account, code);
  else await consumeRecoveryCode(app.database.ownerDb, account.id, code);
}

async function updateWhileDisabled(db, userId, changes) {
  const { rowCount } = await db
    .update(credentials)
    .set(changes)
    .where(and(eq(credentials.userId, userId), isNull(credentials.totpEnabledAt)));
  if (rowCount === 0) throw new ApiError('write_forbidden', 'Two-step verification is already on');
}

/** Stores a new secret, which has no effect until `enableTwoStep` receives a code made from it. */
export async function setUpTwoStep({ database, keyring }, account) {
  const db = database.ownerDb;
  const totp = new TOTP({ issuer: PRODUCT_NAME, label: account.email, secret: new Secret() });
  const secret = totp.secret.base32;
  const vaultKey = await keyring.getVaultKey(db, account.vaultId);
  const totpSecret = encryptContent(vaultKey, 'credentials', account.id, { secret });
  await updateWhileDisabled(db, account.id, { totpSecret });
  return { secret, otpauthUrl: totp.toString() };
}

/** @returns {Promise<string[]>} The recovery codes, of which only the hashes are stored. */
export async function enableTwoStep(app, account, code) {
  const totpLastStep = await requireTotpStep(app, account, normalizeCode(code));
  const codes = Array.from({ length: RECOVERY_CODE_COUNT }, generateRecoveryCode);
  const userId = account.id;
  const rows = codes.map((each) => ({ userId, codeHash: hashRecoveryCode(userId, each) }));

  await app.database.ownerDb.transaction(async (tx) => {
    await updateWhileDisabled(tx, userId, { totpEnabledAt: sql`now()`, totpLastStep });
    await tx.insert(recoveryCodes).values(rows);
    await enqueueAccountNotice(tx, { kind: 'two_step_enabled', userId });
  });
  return codes;
}

export async function disableTwoStep(db, { id: userId, totpEnabledAt }) {
  await db.transaction(async (tx) => {
    const clearedColumns = { totpSecret: null, totpEnabledAt: null, totpLastStep: null };
    await updateCredentials(tx, userId, clearedColumns);
    await tx.delete(recoveryCodes).where(eq(recoveryCodes.userId, userId));
    if (totpEnabledAt) await enqueueAccountNotice(tx, { kind: 'two_step_disabled', userId });
  });
}
