import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runJobs } from '../support/run-jobs.js';
import { startTestServer } from '../support/test-server.js';
import {
  advanceDays,
  assertError,
  createInvitee,
  createShare,
  getBody,
  getInvitationToken,
  getSubjects,
} from '../support/vault-fixtures.js';

const server = await startTestServer();

async function createInvitation(shareFields) {
  const owner = await server.createUser();
  const invitee = await createInvitee(server, owner, shareFields);
  return { owner, invitee, token: getInvitationToken(server, invitee.email) };
}

test('previews an invitation by token without a session', async () => {
  const { token } = await createInvitation({ level: 'limited', sections: ['family'] });

  const { ownerLabel, sections, status } = getBody(
    await server.anonymous.post('/shares/preview', { token }),
  );

  assert.deepEqual([ownerLabel, sections, status], ['Margaret', ['family'], 'pending']);
});

test('hides an invitation from another account that knows its id', async () => {
  const { invitee } = await createInvitation();
  const stranger = await server.createUser();

  const response = await stranger.post('/shares/preview', { shareId: invitee.share.id });

  assertError(response, 404, 'not_found');
});

test('accepts an invitation whose address was typed with capitals and a space', async () => {
  const owner = await server.createUser();
  await createShare(owner, { inviteEmail: ' Kim.Lee@Example.test' });
  const invitee = await server.createUser({ email: 'kim.lee@example.test' });

  await invitee.post('/shares/accept', { token: getInvitationToken(server, invitee.email) });

  assert.equal(getBody(await invitee.get(`/vaults/${owner.vaultId}`)).level, 'view');
});

test('answers a repeated accept like the first', async () => {
  const { invitee, token } = await createInvitation();
  const invitation = getBody(await invitee.post('/shares/accept', { token }));

  assert.deepEqual(getBody(await invitee.post('/shares/accept', { token })), invitation);
});

test('refuses an accept from another address', async () => {
  const { token } = await createInvitation();
  const stranger = await server.createUser();

  assertError(await stranger.post('/shares/accept', { token }), 403, 'invitation_email_mismatch');
});

test('refuses an invitation that is 14 days old', async () => {
  const { owner, invitee, token } = await createInvitation();
  await advanceDays(server, owner.vaultId, 14);

  assertError(await invitee.post('/shares/accept', { token }), 410, 'invitation_expired');
  assertError(await invitee.get(`/vaults/${owner.vaultId}`), 403, 'access_removed');
});

test('refuses a revoked invitation', async () => {
  const { owner, invitee, token } = await createInvitation();
  await owner.delete(`/shares/${invitee.share.id}`);

  assertError(await invitee.post('/shares/accept', { token }), 404, 'not_found');
});

test('refuses an accept by the owner, who has taken over the invited address', async () => {
  const owner = await server.createUser();
  const share = await createShare(owner);
  await server.query('update users set email = $1 where id = $2', [share.inviteEmail, owner.id]);

  assertError(await owner.post('/shares/accept', { shareId: share.id }), 422, 'self_invitation');
});

test("lists only the pending invitations to the caller's address", async () => {
  const { invitee } = await createInvitation();
  const declined = await createShare(await server.createUser(), { inviteEmail: invitee.email });
  await invitee.post('/shares/decline', { shareId: declined.id });
  await createInvitation();

  const invitations = getBody(await invitee.get('/invitations'));

  assert.deepEqual(
    invitations.map(({ shareId }) => shareId),
    [invitee.share.id],
  );
});

for (const [action, expectedSubject] of [
  ['accept', 'Kim accepted your invitation'],
  ['decline', 'Kim declined your invitation'],
]) {
  test(`mails the owner on ${action}`, async () => {
    const { owner, invitee, token } = await createInvitation();

    await invitee.post(`/shares/${action}`, { token });
    await runJobs(server);

    assert.deepEqual(getSubjects(server, owner), [expectedSubject]);
  });
}

test('reminds an invitee once, without a token, before the invitation expires', async () => {
  const { owner, invitee } = await createInvitation();
  await advanceDays(server, owner.vaultId, 12);

  await runJobs(server, 'remind_invitees', 'remind_invitees');

  const reminders = server.mailer.getMailsTo(invitee.email).slice(1);
  assert.equal(reminders.length, 1);
  assert.doesNotMatch(reminders[0].text, /token/);
});

test("escapes markup in the owner's label", async () => {
  const share = await createShare(await server.createUser({ displayLabel: '<b>Pat</b>' }));

  const [{ html }] = server.mailer.getMailsTo(share.inviteEmail);

  assert.match(html, /&lt;b&gt;Pat/);
  assert.doesNotMatch(html, /<b>/);
});

test("refuses a vault's 101st invitation of a day, and keeps the last link valid", async () => {
  const { owner, invitee } = await createInvitation();
  const resendUrl = `/shares/${invitee.share.id}/resend`;
  for (let count = 1; count < 100; count++) getBody(await owner.post(resendUrl));

  assertError(await owner.post(resendUrl), 429, 'rate_limited');

  const token = getInvitationToken(server, invitee.email);
  assert.equal((await invitee.post('/shares/accept', { token })).statusCode, 200);
});
