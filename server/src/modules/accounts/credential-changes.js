import { hasSqlState, SQLSTATE } from '../../db/database-errors.js';
import {
  renderEmailChangedEmail,
  renderPasswordChangedEmail,
} from '../../emails/account-emails.js';
import {
  checkCode,
  consumeChallenge,
  createCodeInvalidError,
  deleteChallengesOfAccount,
} from './challenges.js';
import { sendNotice } from './send-notice.js';
import { deleteSessionsOfUser } from './sessions.js';
import { updateCredentials, updateUser } from './users.js';

/** Also ends the sessions and pending changes that a thief of the old password may have started. */
export async function replacePassword(transaction, account, passwordHash, exceptSessionId) {
  await updateCredentials(transaction, account.id, { passwordHash });
  await deleteSessionsOfUser(transaction, account.id, { exceptSessionId });
  await deleteChallengesOfAccount(transaction, account);
}

async function replaceEmail(transaction, account, email) {
  try {
    await updateUser(transaction, account.id, { email });
  } catch (error) {
    throw hasSqlState(error, SQLSTATE.uniqueViolation) ? createCodeInvalidError() : error;
  }
  await deleteChallengesOfAccount(transaction, account);
  await deleteChallengesOfAccount(transaction, { ...account, email });
}

/** Applies the change of password or address that waits in the caller's challenge. */
export async function completeCredentialChange(app, { account, session }, attempt) {
  const db = app.database.ownerDb;
  const challenge = await checkCode(app, attempt, ['password_change', 'email_change']);
  if (challenge.userId !== account.id) throw createCodeInvalidError();

  const isEmailChange = challenge.purpose === 'email_change';
  await db.transaction(async (transaction) => {
    await consumeChallenge(transaction, challenge);
    if (isEmailChange) await replaceEmail(transaction, account, challenge.email);
    else await replacePassword(transaction, account, challenge.passwordHash, session.id);
  });

  const renderNotice = isEmailChange ? renderEmailChangedEmail : renderPasswordChangedEmail;
  await sendNotice(app, account.email, renderNotice, { newEmail: challenge.email });
}
