import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import { decrypt, encrypt } from '../../src/crypto/cipher.js';
import { createKeyring } from '../../src/crypto/keyring.js';
import { startTestServer } from '../support/test-server.js';
import { createDocument, createRecording } from '../support/uploads.js';
import {
  createContact,
  createEntry,
  createGrantee,
  createLetter,
  getBody,
  getInvitationToken,
} from '../support/vault-fixtures.js';

const server = await startTestServer();

/** Every row of every table as text, as in a dump: a bytea value appears in hexadecimal. */
async function dumpDatabase() {
  const { rows: tables } = await server.query(`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')
  `);
  const results = await Promise.all(
    tables.map(({ name }) => server.query(`select t::text from ${name} t`)),
  );
  return JSON.stringify(results.map((result) => result.rows));
}

function isInDump(dump, text) {
  return dump.includes(text) || dump.includes(Buffer.from(text).toString('hex'));
}

function fillFields(text, fieldNames) {
  return Object.fromEntries(fieldNames.map((name) => [name, text]));
}

async function listEntries(owner) {
  return getBody(await owner.get(`/vaults/${owner.vaultId}/entries`));
}

function flipLastBit(entry) {
  return server.query(
    `update entries
     set content = set_bit(content, length(content) * 8 - 1, 1 - get_bit(content, length(content) * 8 - 1))
     where id = $1`,
    [entry.id],
  );
}

test('stores none of the text that was typed into a vault', async () => {
  const text = 'Zanzibar';
  const owner = await server.createUser();
  const grantee = await createGrantee(server, owner, { label: text, level: 'full' });
  const entryFields = [
    'title',
    'institution',
    'accountRef',
    'location',
    'phone',
    'website',
    'beneficiary',
    'notes',
  ];
  const entry = await createEntry(owner, fillFields(text, entryFields));
  getBody(await grantee.put(`/entries/${entry.id}`, entry));
  await createContact(owner, fillFields(text, ['name', 'relation', 'phone', 'notes']));
  await createLetter(owner, fillFields(text, ['title', 'body']));
  await createDocument(owner, fillFields(text, ['fileName', 'originalLocation']));
  await createRecording(owner, { title: text });
  const profile = fillFields(text, [
    'legalName',
    'idLocations',
    'allergies',
    'medications',
    'conditions',
  ]);
  getBody(await owner.put(`/vaults/${owner.vaultId}/profile`, { ...profile, version: 1 }));

  const dump = await dumpDatabase();

  assert.ok(isInDump(dump, entry.id));
  assert.equal(isInDump(dump, text), false);
});

test('stores no session or invitation token', async () => {
  const grantee = await createGrantee(server, await server.createUser());

  const dump = await dumpDatabase();

  assert.equal(isInDump(dump, grantee.token), false);
  assert.equal(isInDump(dump, getInvitationToken(server, grantee.email)), false);
});

test('detects a change to any byte of an encrypted value', () => {
  const { vaultKey } = server.keyring.createVaultKey('vault');
  const value = encrypt(vaultKey, Buffer.from('Checking'), 'entries:1');

  for (const [index, byte] of value.entries()) {
    const changedValue = Buffer.from(value).fill(byte ^ 1, index, index + 1);

    assert.equal(decrypt(vaultKey, changedValue, 'entries:1'), null);
  }
});

test('marks a changed row as damaged and serves the rest of the list', async () => {
  const owner = await server.createUser();
  const changedEntry = await createEntry(owner);
  const intactEntry = await createEntry(owner);
  await flipLastBit(changedEntry);

  assert.deepEqual(await listEntries(owner), [
    { ...changedEntry, title: '', isDamaged: true },
    intactEntry,
  ]);
});

test('lets the owner delete a damaged row', async () => {
  const owner = await server.createUser();
  const entry = await createEntry(owner);
  await flipLastBit(entry);

  assert.equal((await owner.delete(`/entries/${entry.id}`)).statusCode, 204);
});

test('marks content that was copied from another row as damaged', async () => {
  const owner = await server.createUser();
  const target = await createEntry(owner, { section: 'family' });
  const source = await createEntry(owner, { section: 'financial' });

  await server.query(
    'update entries set content = (select content from entries where id = $1) where id = $2',
    [source.id, target.id],
  );

  assert.equal((await listEntries(owner))[0].isDamaged, true);
});

test('unwraps a vault key with the previous key during a rotation', async () => {
  const { vaultId } = await server.createUser();
  const { ownerDb } = server.database;
  const keyring = createKeyring({
    encryptionKey: randomBytes(32).toString('base64'),
    previousEncryptionKey: server.settings.encryptionKey,
  });

  const vaultKey = await keyring.getVaultKey(ownerDb, vaultId);

  assert.ok(vaultKey.equals(await server.keyring.getVaultKey(ownerDb, vaultId)));
});
