import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestServer } from '../support/test-server.js';
import { assertError, createEntry, createGrantee, getBody } from '../support/vault-fixtures.js';

const server = await startTestServer();

async function listActivity(owner, query = '') {
  return getBody(await owner.get(`/vaults/${owner.vaultId}/activity${query}`));
}

async function renameEntry(user, entry, title) {
  return getBody(await user.put(`/entries/${entry.id}`, { ...entry, title }));
}

/** A full grantee has renamed the owner's entry from "Checking" to "Savings". */
async function createEditedEntry() {
  const owner = await server.createUser();
  const grantee = await createGrantee(server, owner, { level: 'full' });
  const entry = await renameEntry(grantee, await createEntry(owner), 'Savings');
  const [edit] = await listActivity(owner);
  return { owner, grantee, entry, edit };
}

async function getOnlyEntry(owner) {
  return getBody(await owner.get(`/vaults/${owner.vaultId}/entries`))[0];
}

test('lists each action with its actor, newest first', async () => {
  const { owner, grantee } = await createEditedEntry();
  await grantee.post(`/vaults/${owner.vaultId}/leave`);

  const items = await listActivity(owner);

  assert.deepEqual(
    items.map(({ action, actorLabel, isOwner }) => [action, actorLabel, isOwner]),
    [
      ['share_left', 'Kim', false],
      ['updated', 'Kim', false],
      ['created', 'Margaret', true],
      ['share_accepted', 'Kim', false],
    ],
  );
});

test("shows what a grantee's edit changed", async () => {
  const { edit } = await createEditedEntry();

  assert.deepEqual(edit.changes, [{ field: 'title', before: 'Checking', after: 'Savings' }]);
});

test("keeps no revision of the owner's own edit", async () => {
  const owner = await server.createUser();
  await renameEntry(owner, await createEntry(owner), 'Savings');

  const [{ canUndo, changes }] = await listActivity(owner);

  assert.deepEqual([canUndo, changes], [false, []]);
});

test('undoes an edit as a new version', async () => {
  const { owner, edit } = await createEditedEntry();

  await owner.post(`/activity/${edit.id}/undo`);

  const { title, version } = await getOnlyEntry(owner);
  assert.deepEqual([title, version], ['Checking', 3]);
});

test('records an undo as restored', async () => {
  const { owner, edit } = await createEditedEntry();

  await owner.post(`/activity/${edit.id}/undo`);

  assert.equal((await listActivity(owner))[0].action, 'restored');
});

test('refuses to undo an edit of a record that has changed since', async () => {
  const { owner, entry, edit } = await createEditedEntry();
  await renameEntry(owner, entry, 'Joint account');

  assertError(await owner.post(`/activity/${edit.id}/undo`), 409, 'version_conflict');
});

test('undoes consecutive edits from newest to oldest', async () => {
  const { owner, grantee, entry, edit: firstEdit } = await createEditedEntry();
  await renameEntry(grantee, entry, 'Joint account');
  const [secondEdit] = await listActivity(owner);

  await owner.post(`/activity/${secondEdit.id}/undo`);
  await owner.post(`/activity/${firstEdit.id}/undo`);

  assert.equal((await getOnlyEntry(owner)).title, 'Checking');
});

test("undoes a grantee's profile edit", async () => {
  const { owner, grantee } = await createEditedEntry();
  const url = `/vaults/${owner.vaultId}/profile`;
  await grantee.put(url, { legalName: 'Peggy', version: 1 });
  const [edit] = await listActivity(owner);

  await owner.post(`/activity/${edit.id}/undo`);

  assert.equal(getBody(await owner.get(url)).legalName, '');
});

test('removes the title and revisions of a deleted record', async () => {
  const { owner, entry } = await createEditedEntry();

  await owner.delete(`/entries/${entry.id}`);

  assert.doesNotMatch(JSON.stringify(await listActivity(owner)), /Checking|Savings/);
  assert.equal((await owner.runSql('select from revisions')).rowCount, 0);
});

test('records no activity for a review', async () => {
  const { owner, entry, edit } = await createEditedEntry();

  await owner.post(`/entries/${entry.id}/review`);

  assert.deepEqual((await listActivity(owner))[0], edit);
});

test('continues a page after the given item', async () => {
  const { owner } = await createEditedEntry();
  const items = await listActivity(owner);

  assert.deepEqual(await listActivity(owner, `?before=${items[0].id}&limit=1`), [items[1]]);
});

test('takes the actor from the session, whatever the insert claims', async () => {
  const { owner, grantee } = await createEditedEntry();

  await grantee.runSql(`
    insert into activity (vault_id, action, record_type, is_owner, actor_share_id)
    values ('${owner.vaultId}', 'exported', 'vault', true, gen_random_uuid())
  `);

  const [{ actorLabel, isOwner }] = await listActivity(owner);
  assert.deepEqual([actorLabel, isOwner], ['Kim', false]);
});
