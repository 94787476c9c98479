import { ApiError } from '../../server/src/errors.js';
import { hashPassword } from '../../server/src/modules/accounts/passwords.js';
import { createSession } from '../../server/src/modules/accounts/sessions.js';
import { createAccount, serializeUser } from '../../server/src/modules/accounts/users.js';

/** Creates a verified, signed-in account without sending mail. */
export async function createUser({ database, keyring }, { email, displayLabel, password }) {
  const passwordHash = password ? await hashPassword(password) : null;
  return database.ownerDb.transaction(async (tx) => {
    const fields = { email: email.trim().toLowerCase(), displayLabel, passwordHash };
    const account = await createAccount(tx, keyring, fields);
    if (!account) throw new ApiError('validation_failed', `${email} already has an account`);
    const { token } = await createSession(tx, account.id, 'Test phone');
    return { token, user: serializeUser(account) };
  });
}
