import { ALL_SECTION_READERS, EDITORS, FAMILY_READERS, MEMBERS } from './callers.js';

// `scope` selects the rows under test, `row` is a row to insert, `change` is a SET clause, and
// `allowed` lists who succeeds; nobody may do an operation that is absent. `:vault` is the vault id.

const OWNER = ['owner'];
const RECORD_WRITERS = { insert: EDITORS, update: EDITORS, delete: OWNER };
const OWNER_WRITES = { insert: OWNER, update: OWNER, delete: OWNER };
const NEW_ID = 'gen_random_uuid()';
const IN_VAULT = 'vault_id = :vault';
const RECORD = { scope: IN_VAULT, change: `content = ''` };
const RECORD_ROW = { id: NEW_ID, vault_id: ':vault', content: `''` };
const LETTER_ROW = { ...RECORD_ROW, kind: `'letter'` };

export const TABLE_CASES = {
  vaults: {
    scope: 'id = :vault',
    row: { id: NEW_ID, owner_id: 'current_user_id()', wrapped_key: `''`, wrapping_key_id: `''` },
    change: 'waiting_period_days = 3',
    allowed: { select: MEMBERS, update: OWNER },
  },
  profiles: {
    ...RECORD,
    row: RECORD_ROW,
    allowed: { select: ALL_SECTION_READERS, update: EDITORS },
  },
  entries: {
    ...RECORD,
    row: { ...RECORD_ROW, section: `'family'` },
    allowed: { select: ALL_SECTION_READERS, ...RECORD_WRITERS },
  },
  contacts: {
    ...RECORD,
    row: { ...RECORD_ROW, section: `'family'` },
    allowed: { select: FAMILY_READERS, ...RECORD_WRITERS },
  },
  documents: {
    ...RECORD,
    row: { ...RECORD_ROW, storage_key: NEW_ID, mime_type: `'application/pdf'`, size_bytes: '1' },
    allowed: { select: ALL_SECTION_READERS, ...RECORD_WRITERS },
  },
  messages: {
    ...RECORD,
    scope: `${IN_VAULT} and status = 'private'`,
    row: LETTER_ROW,
    allowed: { select: OWNER, ...OWNER_WRITES },
  },
  'messages that are released': {
    ...RECORD,
    scope: `${IN_VAULT} and status = 'released'`,
    row: LETTER_ROW,
    allowed: { select: MEMBERS, ...OWNER_WRITES },
  },
  message_recipients: {
    scope: IN_VAULT,
    row: { vault_id: ':vault', message_id: ':unaddressedMessage', share_id: ':share' },
    change: 'share_id = :share',
    allowed: { select: OWNER, insert: OWNER, delete: OWNER },
  },
  shares: {
    scope: IN_VAULT,
    row: {
      ...RECORD_ROW,
      invite_email: `'new@example.test'`,
      level: `'full'`,
      token_hash: `''`,
      expires_at: 'now()',
    },
    change: 'can_request_access = false',
    allowed: { select: OWNER, insert: OWNER, update: OWNER },
  },
  activity: {
    scope: IN_VAULT,
    row: { vault_id: ':vault', action: `'exported'`, record_type: `'vault'` },
    change: `action = 'created'`,
    allowed: { select: OWNER, insert: MEMBERS },
  },
  revisions: {
    scope: IN_VAULT,
    row: { activity_id: NEW_ID, vault_id: ':vault' },
    change: `previous_content = ''`,
    allowed: { select: OWNER },
  },
};

/** The application role has no privilege at all on these. */
export const CLOSED_TABLES = [
  'access_requests',
  'challenges',
  'credentials',
  'file_deletions',
  'rate_limits',
  'recovery_codes',
  'sessions',
  'users',
];
