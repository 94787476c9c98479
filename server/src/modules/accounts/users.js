import { eq } from 'drizzle-orm';
import { challenges, credentials, users } from '../../db/schema/accounts.js';
import { vaults } from '../../db/schema/vaults.js';
import { createVault } from '../vaults/vault-lifecycle.js';

/** An account is a user together with their credentials and vault id. It never leaves the server. */
async function findAccount(db, condition) {
  const [row] = await db
    .select({ user: users, credential: credentials, vaultId: vaults.id })
    .from(users)
    .innerJoin(credentials, eq(credentials.userId, users.id))
    .innerJoin(vaults, eq(vaults.ownerId, users.id))
    .where(condition);
  return row && { ...row.user, ...row.credential, vaultId: row.vaultId };
}

export function findAccountByEmail(db, email) {
  return findAccount(db, eq(users.email, email));
}

export function findAccountById(db, userId) {
  return findAccount(db, eq(users.id, userId));
}

/** Returns the current hash, and blocks a change of password until `tx` ends. */
export async function lockPasswordHash(tx, userId) {
  const [credential] = await tx
    .select({ passwordHash: credentials.passwordHash })
    .from(credentials)
    .where(eq(credentials.userId, userId))
    .for('share');
  return credential?.passwordHash;
}

export function serializeUser(account) {
  return {
    id: account.id,
    email: account.email,
    displayLabel: account.displayLabel,
    vaultId: account.vaultId,
    hasPassword: account.passwordHash !== null,
    twoStepEnabled: account.totpEnabledAt !== null,
    reviewReminderEnabled: account.reviewReminderEnabled,
    createdAt: account.createdAt,
  };
}

/** Creates the account of a verified address. Returns undefined if `email` already has one. */
export async function createAccount(tx, keyring, { email, displayLabel, passwordHash }) {
  const [user] = await tx
    .insert(users)
    .values({ email, displayLabel: displayLabel ?? '' })
    .onConflictDoNothing()
    .returning({ id: users.id });
  if (!user) return undefined;

  await tx.insert(credentials).values({ userId: user.id, passwordHash });
  await createVault(tx, keyring, user.id);
  // Other pending sign-ups for the address may be a stranger's.
  await tx.delete(challenges).where(eq(challenges.email, email));
  return findAccountById(tx, user.id);
}

export async function updateUser(db, userId, changes) {
  await db.update(users).set(changes).where(eq(users.id, userId));
}

export async function updateCredentials(db, userId, changes) {
  await db.update(credentials).set(changes).where(eq(credentials.userId, userId));
}
