import { randomUUID } from 'node:crypto';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { SECTIONS } from '../../constants.js';
import { encryptContent } from '../../crypto/content.js';
import { hasSqlState, SQLSTATE } from '../../db/database-errors.js';
import { callFunction } from '../../db/queries.js';
import { shares } from '../../db/schema/shares.js';
import { ApiError, createFieldError } from '../../errors.js';
import { decryptRecords, lockWritableRow } from '../records/versioned-records.js';
import { issueInvitation, REISSUABLE_STATUSES } from './invitation-delivery.js';

// A function that issues an invitation returns `{share, owner, token}`. The route mails it after
// the commit, so that a share stays pending when the mail server is down.

export const SHARE_RECORD = { table: shares, emptyContent: { label: '' } };

const SHARE_COLUMNS = {
  ...getTableColumns(shares),
  isExpired: sql`${shares.status} = 'pending' and ${shares.expiresAt} <= now()`,
  emailStatus: sql`case when ${shares.isEmailSent} then 'sent' else 'failed' end`,
};

const DEFAULT_SHARE_FIELDS = {
  sections: [],
  canRequestAccess: false,
  emergencySections: [],
  inviteOnAccess: false,
};

async function selectShares(tx, keyring, condition) {
  const rows = await tx
    .select(SHARE_COLUMNS)
    .from(shares)
    .where(condition)
    .orderBy(shares.createdAt);
  return decryptRecords(tx, keyring, SHARE_RECORD, rows);
}

async function getShare(tx, keyring, id) {
  const [share] = await selectShares(tx, keyring, eq(shares.id, id));
  return share;
}

/** Without `vaultId`, lists the shares of the caller's own vault. */
export function listShares(tx, keyring, vaultId) {
  return selectShares(tx, keyring, vaultId && eq(shares.vaultId, vaultId));
}

/** The caller, as the owner of their own vault. */
async function getOwner(tx) {
  const [{ id, ownerLabel, email }] = await callFunction(
    tx,
    sql`list_vaults(), get_current_user_email() as email where level = 'owner'`,
  );
  return { vaultId: id, displayLabel: ownerLabel, email };
}

function sortSections(sections) {
  return SECTIONS.filter((section) => sections.includes(section));
}

function buildShareColumns(vaultKey, id, share) {
  const sections = share.level === 'limited' ? sortSections(share.sections) : [];
  if (share.level === 'limited' && sections.length === 0) {
    throw createFieldError('sections', 'minItems', 'A limited share needs at least one section');
  }
  return {
    inviteEmail: share.inviteEmail,
    content: encryptContent(vaultKey, 'shares', id, { label: share.label }),
    level: share.level,
    sections,
    canRequestAccess: share.canRequestAccess,
    emergencySections: sortSections(share.emergencySections),
    inviteOnAccess: share.inviteOnAccess,
  };
}

function createShareExistsError() {
  return new ApiError('share_exists', 'The vault already has a share for inviteEmail');
}

/** Writes `share` as pending with a new token. Without `share.id` it inserts a row. */
async function writeInvitation(tx, keyring, owner, { id: existingId, ...share }) {
  if (share.inviteEmail === owner.email) {
    throw new ApiError('self_invitation', "inviteEmail is the caller's own address");
  }
  const id = existingId ?? randomUUID();
  const vaultKey = await keyring.getVaultKey(tx, owner.vaultId);
  const { token, columns } = issueInvitation();
  const values = { ...buildShareColumns(vaultKey, id, share), ...columns };
  try {
    if (existingId) await tx.update(shares).set(values).where(eq(shares.id, id));
    else await tx.insert(shares).values({ ...values, id, vaultId: owner.vaultId });
  } catch (error) {
    throw hasSqlState(error, SQLSTATE.uniqueViolation) ? createShareExistsError() : error;
  }
  return { share: await getShare(tx, keyring, id), owner, token };
}

/** Inviting an address again reuses its row, so that messages keep their recipient. */
export async function createShare(tx, keyring, { vaultId, ...fields }) {
  const owner = await getOwner(tx);
  if (vaultId && vaultId !== owner.vaultId) {
    throw new ApiError('write_forbidden', `Only the owner may share vault ${vaultId}`);
  }
  const [existing] = await tx
    .select(SHARE_COLUMNS)
    .from(shares)
    .where(and(eq(shares.vaultId, owner.vaultId), eq(shares.inviteEmail, fields.inviteEmail)))
    .for('update');
  if (['pending', 'accepted'].includes(existing?.status) && !existing.isExpired) {
    throw createShareExistsError();
  }
  const share = { ...DEFAULT_SHARE_FIELDS, ...fields, id: existing?.id };
  return writeInvitation(tx, keyring, owner, share);
}

/** Issues an invitation only when `inviteEmail` changes; otherwise returns `{share}`. */
export async function updateShare(tx, keyring, id, changes) {
  const row = await lockWritableRow(tx, shares, id);
  const share = { ...(await getShare(tx, keyring, id)), ...changes };
  if (share.inviteEmail !== row.inviteEmail) {
    // Any other share would pass its person's letters and emergency rights to the new address.
    if (!REISSUABLE_STATUSES.includes(row.status)) {
      throw createFieldError(
        'inviteEmail',
        'readOnly',
        `A share with status ${row.status} keeps its inviteEmail`,
      );
    }
    return writeInvitation(tx, keyring, await getOwner(tx), share);
  }
  const vaultKey = await keyring.getVaultKey(tx, row.vaultId);
  await tx
    .update(shares)
    .set(buildShareColumns(vaultKey, id, share))
    .where(eq(shares.id, id));
  return { share: await getShare(tx, keyring, id) };
}

export async function resendInvitation(tx, keyring, id) {
  const { status } = await lockWritableRow(tx, shares, id);
  if (!REISSUABLE_STATUSES.includes(status)) {
    throw new ApiError('write_forbidden', `A share with status ${status} cannot be resent`);
  }
  return writeInvitation(tx, keyring, await getOwner(tx), await getShare(tx, keyring, id));
}

export async function revokeShare(tx, id) {
  await lockWritableRow(tx, shares, id);
  await tx.update(shares).set({ status: 'revoked' }).where(eq(shares.id, id));
}
