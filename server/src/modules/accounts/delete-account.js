import { and, eq } from 'drizzle-orm';
import { users } from '../../db/schema/accounts.js';
import { shares } from '../../db/schema/shares.js';
import { vaults } from '../../db/schema/vaults.js';
import {
  renderAccountDeletedEmail,
  renderGranteeDeletedEmail,
  renderVaultDeletedEmail,
} from '../../emails/account-emails.js';
import { formatName, getAppUrl } from '../../emails/phrases.js';
import { ApiError } from '../../errors.js';
import { isDeathRequestOpen } from '../vaults/vault-lifecycle.js';
import { deleteChallengesOfAccount } from './challenges.js';
import { sendUnqueuedNotice } from './notices.js';

const isAccepted = eq(shares.status, 'accepted');

function listGrantees(db, vaultId) {
  return db
    .select({ email: users.email })
    .from(shares)
    .innerJoin(users, eq(users.id, shares.granteeId))
    .where(and(eq(shares.vaultId, vaultId), isAccepted));
}

function listGrantors(db, granteeId) {
  return db
    .select({ email: users.email })
    .from(shares)
    .innerJoin(vaults, eq(vaults.id, shares.vaultId))
    .innerJoin(users, eq(users.id, vaults.ownerId))
    .where(and(eq(shares.granteeId, granteeId), isAccepted));
}

/** Foreign keys remove the vault, its records and shares; triggers queue its files for deletion. */
export async function deleteAccount(app, account) {
  const { grantees, grantors } = await app.database.ownerDb.transaction(async (tx) => {
    if (await isDeathRequestOpen(tx, account.vaultId)) {
      throw new ApiError('write_forbidden', 'The vault has an open death request');
    }
    const recipients = {
      grantees: await listGrantees(tx, account.vaultId),
      grantors: await listGrantors(tx, account.id),
    };
    await deleteChallengesOfAccount(tx, account);
    await tx.delete(users).where(eq(users.id, account.id));
    return recipients;
  });

  const details = { label: formatName(account), appUrl: getAppUrl(app.settings) };
  await Promise.all([
    app.fileStore.deleteQueuedFiles(),
    sendUnqueuedNotice(app, account.email, renderAccountDeletedEmail()),
    ...grantees.map(({ email }) =>
      sendUnqueuedNotice(app, email, renderVaultDeletedEmail(details)),
    ),
    ...grantors.map(({ email }) =>
      sendUnqueuedNotice(app, email, renderGranteeDeletedEmail(details)),
    ),
  ]);
}
