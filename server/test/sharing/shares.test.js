import assert from 'node:assert/strict';
import { test } from 'node:test';
import { generateEmail, startTestServer } from '../support/test-server.js';
import {
  advanceDays,
  assertError,
  buildShare,
  createEntry,
  createGrantee,
  createInvitee,
  createShare,
  getBody,
  getInvitationToken,
} from '../support/vault-fixtures.js';

const server = await startTestServer();

function previewInvitation(token) {
  return server.anonymous.post('/shares/preview', { token });
}

test("refuses the owner's own address in capitals", async () => {
  const owner = await server.createUser();

  const response = await owner.post(
    '/shares',
    buildShare({ inviteEmail: owner.email.toUpperCase() }),
  );

  assertError(response, 422, 'self_invitation');
});

test('refuses an address that has an active share', async () => {
  const owner = await server.createUser();
  const { inviteEmail } = await createShare(owner);

  assertError(await owner.post('/shares', buildShare({ inviteEmail })), 409, 'share_exists');
});

test('refuses a limited share without a section', async () => {
  const owner = await server.createUser();

  const response = await owner.post('/shares', buildShare({ level: 'limited', sections: [] }));

  assert.deepEqual(getBody(response, 400).fields, { sections: 'minItems' });
});

test('keeps the share pending when the mail fails, and can resend it', async () => {
  const owner = await server.createUser();
  const inviteEmail = generateEmail();
  server.mailer.setFailure(inviteEmail, 'server_unreachable');
  const share = await createShare(owner, { inviteEmail });
  server.mailer.setFailure(inviteEmail, null);

  await owner.post(`/shares/${share.id}/resend`);

  assert.deepEqual([share.status, share.emailStatus], ['pending', 'failed']);
  assert.equal(getBody(await owner.get('/shares'))[0].emailStatus, 'sent');
});

test('marks a share as expired after 14 days', async () => {
  const owner = await server.createUser();
  await createShare(owner);

  await advanceDays(server, owner.vaultId, 14);

  assert.equal(getBody(await owner.get('/shares'))[0].isExpired, true);
});

for (const [description, endInvitation] of [
  ['revocation', (owner, invitee) => owner.delete(`/shares/${invitee.share.id}`)],
  ['a decline', (owner, invitee) => invitee.post('/shares/decline', { shareId: invitee.share.id })],
  ['expiry', (owner) => advanceDays(server, owner.vaultId, 14)],
]) {
  test(`reuses the row and replaces the token when inviting again after ${description}`, async () => {
    const owner = await server.createUser();
    const invitee = await createInvitee(server, owner);
    const oldToken = getInvitationToken(server, invitee.email);
    await endInvitation(owner, invitee);

    const share = await createShare(owner, { inviteEmail: invitee.email });

    assert.deepEqual([share.id, share.status], [invitee.share.id, 'pending']);
    assertError(await previewInvitation(oldToken), 404, 'not_found');
  });
}

test('clears emergency rights when inviting again', async () => {
  const owner = await server.createUser();
  const rights = { canRequestAccess: true, emergencySections: ['financial'] };
  const { share, email } = await createGrantee(server, owner, rights);
  await owner.delete(`/shares/${share.id}`);

  const { canRequestAccess, emergencySections } = await createShare(owner, { inviteEmail: email });

  assert.deepEqual([canRequestAccess, emergencySections], [false, []]);
});

test('moves the invitation to a corrected address', async () => {
  const owner = await server.createUser();
  const share = await createShare(owner);
  const oldToken = getInvitationToken(server, share.inviteEmail);
  const inviteEmail = generateEmail();

  await owner.put(`/shares/${share.id}`, { inviteEmail });

  assertError(await previewInvitation(oldToken), 404, 'not_found');
  assert.equal((await previewInvitation(getInvitationToken(server, inviteEmail))).statusCode, 200);
});

test('refuses a new address for an accepted share', async () => {
  const owner = await server.createUser();
  const { share } = await createGrantee(server, owner);

  const response = await owner.put(`/shares/${share.id}`, { inviteEmail: generateEmail() });

  assert.deepEqual(getBody(response, 400).fields, { inviteEmail: 'readOnly' });
});

test('refuses a new address for a revoked share', async () => {
  const owner = await server.createUser();
  const { share } = await createGrantee(server, owner);
  await owner.delete(`/shares/${share.id}`);

  const response = await owner.put(`/shares/${share.id}`, { inviteEmail: generateEmail() });

  assert.deepEqual(getBody(response, 400).fields, { inviteEmail: 'readOnly' });
});

test('hides a section as soon as the share is narrowed', async () => {
  const owner = await server.createUser();
  const grantee = await createGrantee(server, owner);
  await createEntry(owner, { section: 'financial' });
  const pet = await createEntry(owner, { section: 'family' });

  await owner.put(`/shares/${grantee.share.id}`, { level: 'limited', sections: ['family'] });

  assert.deepEqual(getBody(await grantee.get(`/vaults/${owner.vaultId}/entries`)), [pet]);
});

test('lists a revoked vault until the grantee dismisses it', async () => {
  const owner = await server.createUser();
  const grantee = await createGrantee(server, owner);
  await owner.delete(`/shares/${grantee.share.id}`);

  const [, revokedVault] = getBody(await grantee.get('/vaults'));
  await grantee.post(`/vaults/${owner.vaultId}/leave`);

  assert.deepEqual([revokedVault.status, revokedVault.sections], ['revoked', []]);
  assert.equal(getBody(await grantee.get('/vaults')).length, 1);
});

for (const [description, leave] of [
  ['leaves', (grantee) => grantee.post(`/vaults/${grantee.share.vaultId}/leave`)],
  [
    'deletes their account',
    (grantee) => server.query('delete from users where id = $1', [grantee.id]),
  ],
]) {
  test(`shows the share as left when the grantee ${description}`, async () => {
    const owner = await server.createUser();

    await leave(await createGrantee(server, owner));

    assert.equal(getBody(await owner.get('/shares'))[0].status, 'left');
  });
}

test('refuses the 51st share', async () => {
  const owner = await server.createUser();
  await Promise.all(Array.from({ length: 50 }, () => createShare(owner)));

  assertError(await owner.post('/shares', buildShare()), 422, 'limit_exceeded');
});
