import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getLastMail } from '../support/accounts.js';
import { createEmergencyPlan } from '../support/emergency-fixtures.js';
import { startTestServer } from '../support/test-server.js';
import { createDocument } from '../support/uploads.js';
import {
  advanceDays,
  assertError,
  createAccessRequest,
  createEntry,
  createGrantee,
  getBody,
} from '../support/vault-fixtures.js';

const server = await startTestServer();

async function createSharedVault() {
  const owner = await server.createUser({ displayLabel: 'Margaret' });
  return { owner, grantee: await createGrantee(server, owner, { level: 'full' }) };
}

test('changes the display label and keeps the other settings', async () => {
  const user = await server.createUser();
  await user.patch('/me', { reviewReminderEnabled: false });

  await user.patch('/me', { displayLabel: ' Peggy ' });

  const { displayLabel, reviewReminderEnabled } = getBody(await user.get('/me'));
  assert.deepEqual([displayLabel, reviewReminderEnabled], ['Peggy', false]);
});

test('rejects a blank display label', async () => {
  const user = await server.createUser();

  assertError(await user.patch('/me', { displayLabel: ' ' }), 400, 'validation_failed');
});

test('deleting an account ends its sessions', async () => {
  const user = await server.createUser();

  await user.delete('/me');

  assertError(await user.get('/me'), 401, 'session_invalid');
});

test('deleting an account removes its vault for the grantees', async () => {
  const { owner, grantee } = await createSharedVault();
  await createEntry(owner);

  await owner.delete('/me');

  assertError(await grantee.get(`/vaults/${owner.vaultId}/entries`), 403, 'access_removed');
});

test('deleting an account removes its stored files', async () => {
  const owner = await server.createUser();
  const { storageKey } = await createDocument(owner);

  await owner.delete('/me');

  assert.equal((await server.storage.listKeys()).includes(storageKey), false);
});

test('deleting an account tells its grantees', async () => {
  const { owner, grantee } = await createSharedVault();

  await owner.delete('/me');

  assert.equal(getLastMail(server, grantee.email).subject, 'Margaret deleted their vault');
});

test('a grantee who deletes their account leaves what they added to a vault', async () => {
  const { owner, grantee } = await createSharedVault();
  const entry = await createEntry({ ...grantee, vaultId: owner.vaultId });

  await grantee.delete('/me');

  assert.deepEqual(getBody(await owner.get(`/vaults/${owner.vaultId}/entries`)), [entry]);
});

test('the owner is told when a grantee deletes their account', async () => {
  const { owner, grantee } = await createSharedVault();

  await grantee.delete('/me');

  assert.match(getLastMail(server, owner.email).subject, /^Kim Lee no longer has access/);
});

test('an account cannot be deleted while a death request is open', async () => {
  const { owner, requester, vaultId } = await createEmergencyPlan(server);
  await createAccessRequest(requester, 'death');
  await advanceDays(server, vaultId, 7);

  assertError(await owner.delete('/me'), 403, 'write_forbidden');
});
