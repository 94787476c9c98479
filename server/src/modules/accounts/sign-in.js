import { ApiError } from '../../errors.js';
import {
  checkCode,
  consumeChallenge,
  createCodeInvalidError,
  listPendingSignups,
} from './challenges.js';
import { replacePassword } from './credential-changes.js';
import { enqueueAccountNotice } from './notices.js';
import { countPasswordAttempt, refundPasswordAttempt } from './password-attempts.js';
import { verifyPassword } from './passwords.js';
import { createSession, markSessionAuthenticated } from './sessions.js';
import { requireSecondFactor } from './two-step.js';
import {
  createAccount,
  findAccountByEmail,
  findAccountById,
  lockPasswordHash,
  serializeUser,
} from './users.js';

const SIGN_IN_PURPOSES = ['signup', 'email_link', 'password_reset'];

function createCredentialsError() {
  return new ApiError('credentials_invalid', 'The email or password is wrong');
}

async function checkPassword(db, account, { email, password, clientId }) {
  await countPasswordAttempt(db, { email, clientId });
  const isMatch = await verifyPassword(account?.passwordHash, password);
  if (isMatch) await refundPasswordAttempt(db, { email, clientId });
  return isMatch;
}

/**
 * Decoy sign-ups answer like real ones. Otherwise, signing up and then signing in would reveal
 * whether the address has an account.
 */
async function rejectPendingSignup(db, { email, password }) {
  for (const signup of await listPendingSignups(db, email)) {
    if (await verifyPassword(signup.passwordHash, password)) {
      throw new ApiError('email_unverified', 'The sign-up has not been verified', {
        challengeId: signup.id,
      });
    }
  }
}

async function startSession(tx, userId, deviceName) {
  const { sessionId, token } = await createSession(tx, userId, deviceName);
  await enqueueAccountNotice(tx, { kind: 'new_device', userId, sessionId });
  return { token, user: serializeUser(await findAccountById(tx, userId)) };
}

export async function signInWithPassword(app, attempt) {
  const db = app.database.ownerDb;
  const { email, twoStepCode, deviceName } = attempt;
  const account = await findAccountByEmail(db, email);
  if (!(await checkPassword(db, account, attempt))) {
    await rejectPendingSignup(db, attempt);
    throw createCredentialsError();
  }
  await requireSecondFactor(app, account, twoStepCode);

  return db.transaction(async (tx) => {
    // A reset that finished during the check has ended every session; this one must not outlive it.
    const passwordHash = await lockPasswordHash(tx, account.id);
    if (passwordHash !== account.passwordHash) throw createCredentialsError();
    return startSession(tx, account.id, deviceName);
  });
}

function completeSignup({ database, keyring }, challenge, deviceName) {
  return database.ownerDb.transaction(async (tx) => {
    await consumeChallenge(tx, challenge);
    const account = await createAccount(tx, keyring, challenge);
    if (!account) throw createCodeInvalidError();
    const { token } = await createSession(tx, account.id, deviceName);
    return { token, user: serializeUser(account) };
  });
}

export async function signInWithCode(app, attempt) {
  const db = app.database.ownerDb;
  const { twoStepCode, deviceName } = attempt;
  const challenge = await checkCode(app, attempt, SIGN_IN_PURPOSES);
  const account = await findAccountByEmail(db, challenge.email);
  if (!account) return completeSignup(app, challenge, deviceName);
  await requireSecondFactor(app, account, twoStepCode);

  const isReset = challenge.purpose === 'password_reset';
  return db.transaction(async (tx) => {
    await consumeChallenge(tx, challenge);
    if (isReset) await replacePassword(tx, account, challenge.passwordHash);
    return startSession(tx, account.id, deviceName);
  });
}

export async function reauthenticateWithPassword(app, { account, session }, attempt) {
  const db = app.database.ownerDb;
  if (!(await checkPassword(db, account, { ...attempt, email: account.email }))) {
    throw createCredentialsError();
  }
  await requireSecondFactor(app, account, attempt.twoStepCode);
  await markSessionAuthenticated(db, session.id);
}

export async function reauthenticateWithCode(app, { account, session }, attempt) {
  const db = app.database.ownerDb;
  const challenge = await checkCode(app, attempt, ['email_link']);
  if (challenge.email !== account.email) throw createCodeInvalidError();
  await requireSecondFactor(app, account, attempt.twoStepCode);
  await consumeChallenge(db, challenge);
  await markSessionAuthenticated(db, session.id);
}
