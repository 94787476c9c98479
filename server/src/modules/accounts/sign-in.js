import { renderNewDeviceEmail, renderPasswordChangedEmail } from '../../emails/account-emails.js';
import { ApiError } from '../../errors.js';
import {
  checkCode,
  consumeChallenge,
  createCodeInvalidError,
  listPendingSignups,
} from './challenges.js';
import { replacePassword } from './credential-changes.js';
import { countPasswordAttempt, refundPasswordAttempt } from './password-attempts.js';
import { verifyPassword } from './passwords.js';
import { sendNotice } from './send-notice.js';
import { createSession, markSessionAuthenticated, UNKNOWN_DEVICE_NAME } from './sessions.js';
import { requireSecondFactor } from './two-step.js';
import { createAccount, findAccountByEmail, findAccountById, serializeUser } from './users.js';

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

async function startSession(db, userId, deviceName) {
  const token = await createSession(db, userId, deviceName || UNKNOWN_DEVICE_NAME);
  return { token, user: serializeUser(await findAccountById(db, userId)) };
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

  const signIn = await startSession(db, account.id, deviceName);
  await sendNotice(app, email, renderNewDeviceEmail, { deviceName });
  return signIn;
}

function completeSignup({ database, keyring }, challenge, deviceName) {
  return database.ownerDb.transaction(async (transaction) => {
    await consumeChallenge(transaction, challenge);
    const account = await createAccount(transaction, keyring, challenge);
    if (!account) throw createCodeInvalidError();
    return startSession(transaction, account.id, deviceName);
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
  const signIn = await db.transaction(async (transaction) => {
    await consumeChallenge(transaction, challenge);
    if (isReset) await replacePassword(transaction, account, challenge.passwordHash);
    return startSession(transaction, account.id, deviceName);
  });
  const renderNotice = isReset ? renderPasswordChangedEmail : renderNewDeviceEmail;
  await sendNotice(app, account.email, renderNotice, { deviceName });
  return signIn;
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
