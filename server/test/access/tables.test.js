import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql, TransactionRollbackError } from 'drizzle-orm';
import { hashToken } from '../../src/crypto/tokens.js';
import { hasSqlState, SQLSTATE } from '../../src/db/database-errors.js';
import { startTestServer } from '../support/test-server.js';
import { createDocument } from '../support/uploads.js';
import {
  createContact,
  createEntry,
  createLetter,
  createReleasedLetter,
} from '../support/vault-fixtures.js';
import { CALLER_KINDS, createCallers, getShareIds } from './callers.js';
import { CLOSED_TABLES, TABLE_CASES } from './table-cases.js';

const server = await startTestServer();

/** A vault with a row in every table that the application role can reach. */
async function createPopulatedVault() {
  const callers = await createCallers(server);
  const { owner, full } = callers;
  const entry = await createEntry(owner, { section: 'financial' });
  const [unaddressedMessage] = await Promise.all([
    createLetter(owner),
    createLetter(owner, { recipientShareIds: getShareIds(callers) }),
    createReleasedLetter(owner, getShareIds(callers)),
    createContact(owner, { section: 'family' }),
    createDocument(owner),
    full.put(`/entries/${entry.id}`, entry),
  ]);
  const ids = {
    vault: owner.vaultId,
    share: full.share.id,
    unaddressedMessage: unaddressedMessage.id,
  };
  return { callers, ids };
}

/** Runs `statement` as the application role, rolls it back, and reports whether it reached a row. */
async function isAllowed(caller, statement) {
  let rowCount = 0;
  try {
    await server.database.runTransaction(hashToken(caller.token), async (tx) => {
      ({ rowCount } = await tx.execute(sql.raw(statement)));
      throw new TransactionRollbackError();
    });
  } catch (error) {
    const isRefusal = hasSqlState(error, SQLSTATE.insufficientPrivilege);
    if (!isRefusal && !(error instanceof TransactionRollbackError)) throw error;
  }
  return rowCount > 0;
}

async function listAllowedKinds({ callers, ids }, template) {
  const statement = template.replace(/:(\w+)/g, (match, name) => `'${ids[name]}'`);
  const allowedKinds = [];
  for (const kind of CALLER_KINDS) {
    if (await isAllowed(callers[kind], statement)) allowedKinds.push(kind);
  }
  return allowedKinds;
}

test('has a case for every table', async () => {
  const { rows } = await server.query(
    `select tablename from pg_tables where schemaname = 'public'`,
  );
  const coveredTables = [...Object.keys(TABLE_CASES), ...CLOSED_TABLES];

  assert.deepEqual(
    rows.filter(({ tablename }) => !coveredTables.includes(tablename)),
    [],
  );
});

for (const [name, { scope, row, change, allowed }] of Object.entries(TABLE_CASES)) {
  test(`applies the policies of ${name} to direct SQL`, async () => {
    const vault = await createPopulatedVault();
    const [table] = name.split(' ');
    const insert = `insert into ${table} (${Object.keys(row)}) values (${Object.values(row)})`;

    const allowedKinds = {
      select: await listAllowedKinds(vault, `select from ${table} where ${scope}`),
      insert: await listAllowedKinds(vault, insert),
      update: await listAllowedKinds(vault, `update ${table} set ${change} where ${scope}`),
      delete: await listAllowedKinds(vault, `delete from ${table} where ${scope}`),
    };

    assert.deepEqual(allowedKinds, { insert: [], update: [], delete: [], ...allowed });
  });
}

for (const table of CLOSED_TABLES) {
  test(`grants the application role nothing on ${table}`, async () => {
    const owner = await server.createUser();

    const { rows } = await owner.runSql(`
      select has_any_column_privilege('${table}', 'select, insert, update')
        or has_table_privilege('${table}', 'delete, truncate') as has_privilege
    `);

    assert.deepEqual(rows, [{ has_privilege: false }]);
  });
}

for (const [description, statement] of [
  ['move an entry to another vault', 'update entries set vault_id = get_owned_vault_id()'],
  ['move an entry to another section', `update entries set section = 'family'`],
  ['reinstate a revoked share', `update shares set status = 'accepted' where status = 'revoked'`],
  ['choose the grantee of a share', 'update shares set grantee_id = current_user_id()'],
  ['replace the key of a vault', `update vaults set wrapped_key = ''`],
  [
    'invent an edit in the activity log',
    `insert into activity (vault_id, action, record_type) values (:vault, 'deleted', 'entry')`,
  ],
]) {
  test(`lets nobody ${description}`, async () => {
    assert.deepEqual(await listAllowedKinds(await createPopulatedVault(), statement), []);
  });
}

test('shows no vault to a transaction without a session', async () => {
  await server.createUser();

  const { rowCount } = await server.database.runTransaction(null, (tx) =>
    tx.execute(sql`select from vaults`),
  );

  assert.equal(rowCount, 0);
});

test('lets no function be called without an explicit grant', async () => {
  const { rows } = await server.query(`
    select proname from pg_proc
    where pronamespace = 'public'::regnamespace and has_function_privilege('public', oid, 'execute')
  `);

  assert.deepEqual(rows, []);
});
