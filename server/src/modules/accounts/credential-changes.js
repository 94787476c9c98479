import { hasSqlState, SQLSTATE } from '../../db/database-errors.js';
import { renderEmailChangedEmail } from '../../emails/account-emails.js';
import { getAppUrl } from '../../emails/phrases.js';
import {
  checkCode,
  consumeChallenge,
  createCodeInvalidError,
  deleteChallengesOfAccount,
} from './challenges.js';
import { enqueueAccountNotice, sendUnqueuedNotice } from './notices.js';
import { deleteSessionsOfUser } from './sessions.js';
import { updateCredentials, updateUser } from './users.js';

/** Also ends the sessions and pending changes that a thief of the old password may have started. */
export async function replacePassword(tx, account, passwordHash, exceptSessionId) {
  await updateCredentials(tx, account.id, { passwordHash });
  await deleteSessionsOfUser(tx, account.id, { exceptSessionId });
  await deleteChallengesOfAccount(tx, account);
  await enqueueAccountNotice(tx, { kind: 'password_changed', userId: account.id });
}

async function replaceEmail(tx, account, email) {
  try {
    await updateUser(tx, account.id, { email });
  } catch (error) {
    throw hasSqlState(error, SQLSTATE.uniqueViolation) ? createCodeInvalidError() : error;
  }
  await deleteChallengesOfAccount(tx, account);
  await deleteChallengesOfAccount(tx, { ...account, email });
}

/** Applies the change of password or address that waits in the caller's challenge. */
export async function completeCredentialChange(app, { account, session }, attempt) {
  const db = app.database.ownerDb;
  const challenge = await checkCode(app, attempt, ['password_change', 'email_change']);
  if (challenge.userId !== account.id) throw createCodeInvalidError();

  const isEmailChange = challenge.purpose === 'email_change';
  await db.transaction(async (tx) => {
    await consumeChallenge(tx, challenge);
    if (isEmailChange) await replaceEmail(tx, account, challenge.email);
    else await replacePassword(tx, account, challenge.passwordHash, session.id);
  });

  if (isEmailChange) {
    const details = { newEmail: challenge.email, appUrl: getAppUrl(app.settings) };
    await sendUnqueuedNotice(app, account.email, renderEmailChangedEmail(details));
  }
}
