import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { startTestServer } from '../support/test-server.js';
import {
  assertError,
  buildEntry,
  createEntry,
  createGrantee,
  getBody,
} from '../support/vault-fixtures.js';

const server = await startTestServer();

async function listEntries(user, query = '') {
  return getBody(await user.get(`/vaults/${user.vaultId}/entries${query}`));
}

function postEntry(owner, fields) {
  return owner.post(`/vaults/${owner.vaultId}/entries`, buildEntry(fields));
}

test('lists only the entries of the requested section', async () => {
  const owner = await server.createUser();
  const entry = await createEntry(owner, { type: 'bank', accountRef: '12345678' });
  await createEntry(owner, { section: 'assets' });

  assert.deepEqual(await listEntries(owner, '?section=financial'), [entry]);
});

test('stores a repeated create once', async () => {
  const owner = await server.createUser();
  const entry = await createEntry(owner);

  const repeatedEntry = await createEntry(owner, { id: entry.id, title: 'Savings' });

  assert.deepEqual(repeatedEntry, entry);
  assert.deepEqual(await listEntries(owner), [entry]);
});

test('refuses an id that belongs to another vault', async () => {
  const { id } = await createEntry(await server.createUser());

  assertError(await postEntry(await server.createUser(), { id }), 403, 'write_forbidden');
});

test('accepts an id in uppercase', async () => {
  const owner = await server.createUser();
  await createEntry(owner, { id: randomUUID().toUpperCase() });

  assert.equal((await listEntries(owner))[0].title, 'Checking');
});

test('trims text and stores blank optional text as null', async () => {
  const entry = await createEntry(await server.createUser(), { title: ' Car ', institution: ' ' });

  assert.deepEqual([entry.title, entry.institution], ['Car', null]);
});

test('stores punctuation, markup and note whitespace as typed', async () => {
  const fields = {
    title: '<b>Pat</b>',
    accountRef: '12-3456 78',
    phone: '(555) 010-4477 ext. 12',
    notes: '  first\n\u0000second\ud800\n',
  };

  const entry = await createEntry(await server.createUser(), fields);

  assert.deepEqual(entry, { ...entry, ...fields });
});

test('counts the 5,000 characters of notes in code points', async () => {
  const notes = 'é🌳'.repeat(2500);

  assert.equal((await createEntry(await server.createUser(), { notes })).notes, notes);
});

for (const [description, fields, expectedFields] of [
  ['a blank title', { title: '  ' }, { title: 'minLength' }],
  ['a null title', { title: null }, { title: 'type' }],
  ['notes of 5,001 characters', { notes: 'é'.repeat(5001) }, { notes: 'maxLength' }],
  ['a type of another section', { type: 'pet' }, { type: 'enum' }],
  ['a section without entries', { section: 'documents' }, { section: 'enum' }],
]) {
  test(`refuses ${description}`, async () => {
    const response = await postEntry(await server.createUser(), fields);

    assert.deepEqual(getBody(response, 400).fields, expectedFields);
  });
}

test('increments the version on update', async () => {
  const owner = await server.createUser();
  const entry = await createEntry(owner);

  const updated = getBody(await owner.put(`/entries/${entry.id}`, { ...entry, title: 'Savings' }));

  assert.deepEqual([updated.title, updated.version], ['Savings', 2]);
});

test('accepts only one of two concurrent updates of a version', async () => {
  const owner = await server.createUser();
  const grantee = await createGrantee(server, owner, { level: 'full' });
  const entry = await createEntry(owner);

  const responses = await Promise.all(
    [owner, grantee].map((user) => user.put(`/entries/${entry.id}`, entry)),
  );

  assert.deepEqual(responses.map((response) => response.statusCode).sort(), [200, 409]);
});

test('ignores a changed section and vault on update', async () => {
  const owner = await server.createUser();
  const entry = await createEntry(owner);
  const changes = { section: 'assets', vaultId: randomUUID() };

  const updated = getBody(await owner.put(`/entries/${entry.id}`, { ...entry, ...changes }));

  assert.deepEqual([updated.section, updated.vaultId], ['financial', owner.vaultId]);
});

test('keeps the stored entry when an update has a type of another section', async () => {
  const owner = await server.createUser();
  const entry = await createEntry(owner);

  const response = await owner.put(`/entries/${entry.id}`, { ...entry, type: 'pet' });

  assertError(response, 400, 'validation_failed');
  assert.deepEqual(await listEntries(owner), [entry]);
});

test('renews updatedAt on review and keeps the version', async () => {
  const owner = await server.createUser();
  const { id } = await createEntry(owner);
  await server.query(`update entries set updated_at = '2020-01-01' where id = $1`, [id]);

  const reviewed = getBody(await owner.post(`/entries/${id}/review`));

  assert.ok(reviewed.updatedAt >= reviewed.createdAt);
  assert.equal(reviewed.version, 1);
});

test('deletes an entry', async () => {
  const owner = await server.createUser();
  const { id } = await createEntry(owner);

  await owner.delete(`/entries/${id}`);

  assert.deepEqual(await listEntries(owner), []);
});

test('gives the last of 2,000 slots to only one of two concurrent creates', async () => {
  const owner = await server.createUser();
  await server.query(
    `insert into entries (id, vault_id, section, content)
     select gen_random_uuid(), $1, 'assets', '' from generate_series(1, 1999)`,
    [owner.vaultId],
  );

  const responses = await Promise.all([postEntry(owner), postEntry(owner)]);

  assert.deepEqual(responses.map((response) => response.statusCode).sort(), [201, 422]);
});
