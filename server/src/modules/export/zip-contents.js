import { formatDate, getOwnerName } from './formatting.js';
import { CONTACT_FIELD_LABELS, ENTRY_FIELD_LABELS, PROFILE_FIELD_LABELS } from './labels.js';

const FORMAT_VERSION = 1;
const BYTE_ORDER_MARK = '\uFEFF';

// The fields are listed so that a new API field does not enter the documented format unnoticed.
const COMMON_FIELDS = ['id', 'createdAt', 'updatedAt', 'isDamaged'];
const FIELDS = {
  profile: Object.keys(PROFILE_FIELD_LABELS),
  entry: ['section', 'type', 'title', ...Object.keys(ENTRY_FIELD_LABELS)],
  contact: ['section', 'kind', 'name', 'callOrder', ...Object.keys(CONTACT_FIELD_LABELS)],
  document: ['category', 'fileName', 'mimeType', 'sizeBytes', 'signedOn', 'originalLocation'],
  message: [
    'kind',
    'title',
    'body',
    'mimeType',
    'durationSec',
    'status',
    'releaseOnDeath',
    'recipientShareIds',
  ],
  share: [
    'label',
    'inviteEmail',
    'level',
    'sections',
    'status',
    'canRequestAccess',
    'emergencySections',
  ],
};

function pickFields(record, recordType) {
  const fields = [...FIELDS[recordType], ...COMMON_FIELDS];
  return Object.fromEntries(fields.map((field) => [field, record[field]]));
}

/** UTF-8 with a byte order mark and CRLF, which every text editor reads correctly. */
export function toTextFile(text) {
  return Buffer.from(BYTE_ORDER_MARK + text.replace(/\r?\n/g, '\r\n'));
}

export function buildRecordsJson(snapshot, pathsByRecordId) {
  const pickWithPath = (record, recordType) => ({
    ...pickFields(record, recordType),
    path: pathsByRecordId.get(record.id) ?? null,
  });
  const records = {
    formatVersion: FORMAT_VERSION,
    exportedAt: snapshot.exportedAt,
    ownerLabel: snapshot.vault.ownerLabel,
    sections: snapshot.vault.sections,
    profile: snapshot.profile && pickFields(snapshot.profile, 'profile'),
    entries: snapshot.entries.map((entry) => pickFields(entry, 'entry')),
    contacts: snapshot.contacts.map((contact) => pickFields(contact, 'contact')),
    documents: snapshot.documents.map((document) => pickWithPath(document, 'document')),
    messages: snapshot.messages.map((message) => pickWithPath(message, 'message')),
    shares: snapshot.shares.map((share) => pickFields(share, 'share')),
  };
  return Buffer.from(JSON.stringify(records, null, 2));
}

export function buildReadme(snapshot, omittedPaths, { timeZone }) {
  const omissionNote = [
    '',
    'These files are missing, because they were damaged, or deleted during the export:',
    ...omittedPaths,
  ];
  const lines = [
    `Family Legacy Vault: ${getOwnerName(snapshot)}`,
    `Saved ${formatDate(snapshot.exportedAt, timeZone)}`,
    '',
    'This is everything that the person who saved it could see in the vault that day.',
    'You need no special app to read it. A folder appears only if it has something in it.',
    '',
    'Binder.pdf     Start here: who to call, accounts, property, wishes. Ready to print.',
    'Documents      Each document, exactly as it was added.',
    'Letters        Each letter, as plain text.',
    'Recordings     Each voice message, as an ordinary sound file.',
    'records.json   The exact text of every record, for other programs to read.',
    '',
    'Nothing here is locked, and records.json has account numbers in full.',
    'Keep it as safe as you would keep the papers themselves.',
    ...(omittedPaths.length > 0 ? omissionNote : []),
  ];
  return toTextFile(`${lines.join('\n')}\n`);
}
