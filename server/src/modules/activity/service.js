import { and, desc, eq, getTableName, inArray, lt } from 'drizzle-orm';
import { decryptContent } from '../../crypto/content.js';
import { activity, revisions } from '../../db/schema/activity.js';
import { documents } from '../../db/schema/files.js';
import { messages } from '../../db/schema/messages.js';
import { shares } from '../../db/schema/shares.js';
import { contacts, entries, profiles } from '../../db/schema/vaults.js';
import { ApiError } from '../../errors.js';
import { lockWritableRow, writeNextVersion } from '../records/versioned-records.js';
import { listShares } from '../shares/service.js';
import { requireOwner } from '../vaults/access.js';

const TITLED_RECORD_TYPES = {
  profile: { table: profiles, titleField: 'legalName' },
  entry: { table: entries, titleField: 'title' },
  contact: { table: contacts, titleField: 'name' },
  document: { table: documents, titleField: 'fileName' },
  message: { table: messages, titleField: 'title' },
  share: { table: shares, titleField: 'label' },
};

function selectPage(tx, vaultId, { before, limit }) {
  const cursor = tx
    .select({ sequenceNumber: activity.sequenceNumber })
    .from(activity)
    .where(eq(activity.id, before));
  return tx
    .select({ item: activity, revision: revisions })
    .from(activity)
    .leftJoin(revisions, eq(revisions.activityId, activity.id))
    .where(and(eq(activity.vaultId, vaultId), before && lt(activity.sequenceNumber, cursor)))
    .orderBy(desc(activity.sequenceNumber))
    .limit(limit);
}

/** @returns {Promise<Map<string, Buffer>>} Encrypted content by `<recordType>:<id>`. */
async function loadCurrentContents(tx, items) {
  const contents = new Map();
  for (const [recordType, { table }] of Object.entries(TITLED_RECORD_TYPES)) {
    const ids = items.filter((item) => item.recordType === recordType).map((item) => item.recordId);
    if (ids.length === 0) continue;
    const rows = await tx
      .select({ id: table.id, content: table.content })
      .from(table)
      .where(inArray(table.id, ids));
    for (const { id, content } of rows) contents.set(`${recordType}:${id}`, content);
  }
  return contents;
}

function listChanges(before, after) {
  return Object.keys(after)
    .filter((field) => before[field] !== after[field])
    .map((field) => ({ field, before: before[field] ?? null, after: after[field] }));
}

function describeRecord(vaultKey, { recordType, recordId }, currentContent, revision) {
  if (!currentContent) return { recordTitle: null, canUndo: false, changes: [] };
  const { table, titleField } = TITLED_RECORD_TYPES[recordType];
  const decrypt = (content) => decryptContent(vaultKey, getTableName(table), recordId, content);

  const recordTitle = decrypt(currentContent)?.[titleField] ?? '';
  const before = revision && decrypt(revision.previousContent);
  const after = revision && decrypt(revision.nextContent);
  if (!before || !after) return { recordTitle, canUndo: false, changes: [] };
  const canUndo = currentContent.equals(revision.nextContent);
  return { recordTitle, canUndo, changes: listChanges(before, after) };
}

export async function listActivity(tx, keyring, vaultId, page) {
  const { ownerLabel } = await requireOwner(tx, vaultId);
  const vaultKey = await keyring.getVaultKey(tx, vaultId);
  const rows = await selectPage(tx, vaultId, page);
  const contents = await loadCurrentContents(
    tx,
    rows.map(({ item }) => item),
  );
  const vaultShares = await listShares(tx, keyring, vaultId);
  const labelByShareId = new Map(vaultShares.map((share) => [share.id, share.label]));

  return rows.map(({ item, revision }) => {
    const currentContent = contents.get(`${item.recordType}:${item.recordId}`);
    return {
      ...item,
      ...describeRecord(vaultKey, item, currentContent, revision),
      actorLabel: item.isOwner ? ownerLabel : (labelByShareId.get(item.actorShareId) ?? null),
    };
  });
}

/** Restores the previous content as a new version, unless the record has changed since. */
export async function undoActivity(tx, activityId) {
  const [row] = await tx
    .select({ recordType: activity.recordType, revision: revisions })
    .from(revisions)
    .innerJoin(activity, eq(activity.id, revisions.activityId))
    .where(eq(revisions.activityId, activityId));
  if (!row) throw new ApiError('write_forbidden', `Activity ${activityId} has no revision`);

  const { table } = TITLED_RECORD_TYPES[row.recordType];
  const { recordId, previousContent, nextContent } = row.revision;
  const record = await lockWritableRow(tx, table, recordId);
  if (!record.content.equals(nextContent)) {
    throw new ApiError('version_conflict', `Record ${recordId} changed after this edit`);
  }
  await writeNextVersion(tx, table, record, { content: previousContent });
}
