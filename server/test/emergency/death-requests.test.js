import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  createEmergencyPlan,
  discardMails,
  getLatestRequest,
  listMessageIds,
} from '../support/emergency-fixtures.js';
import { runJobs } from '../support/run-jobs.js';
import { startTestServer } from '../support/test-server.js';
import {
  advanceDays,
  assertError,
  buildEntry,
  createAccessRequest,
  createGrantee,
  createInvitee,
  createLetter,
  getBody,
  getInvitationToken,
  getSubjects,
} from '../support/vault-fixtures.js';
import { waitUntil } from '../support/wait-until.js';

const FAILED_JOBS_QUERY = 'select id from graphile_worker.jobs where last_error is not null';

const server = await startTestServer();

async function createDeathRequest() {
  const plan = await createEmergencyPlan(server);
  const request = await createAccessRequest(plan.requester, 'death');
  return { ...plan, request, confirmUrl: `/access-requests/${request.id}/confirm` };
}

describe('access after a death', () => {
  test('releases only the marked letter at the deadline of a confirmed request', async () => {
    const { owner, recipient, letter, confirmUrl, vaultId } = await createDeathRequest();
    await createLetter(owner, { recipientShareIds: [recipient.share.id] });
    await recipient.post(confirmUrl);

    await advanceDays(server, vaultId, 7);

    assert.deepEqual(await listMessageIds(recipient), [letter.id]);
  });

  test('releases the letter 30 days after the deadline without a confirmation', async () => {
    const { recipient, letter, vaultId } = await createDeathRequest();

    await advanceDays(server, vaultId, 36.9);
    assert.deepEqual(await listMessageIds(recipient), []);

    await advanceDays(server, vaultId, 0.1);
    assert.deepEqual(await listMessageIds(recipient), [letter.id]);
  });

  test("refuses the requester's own confirmation", async () => {
    const { requester, confirmUrl } = await createDeathRequest();

    assertError(await requester.post(confirmUrl), 403, 'write_forbidden');
  });

  test('drops the confirmation of a person who is revoked while the request waits', async () => {
    const { owner, recipient, confirmUrl, vaultId } = await createDeathRequest();
    await recipient.post(confirmUrl);

    await owner.delete(`/shares/${recipient.share.id}`);

    assert.equal((await getLatestRequest(owner, vaultId)).confirmedAt, null);
  });

  test('keeps a letter delivered when its confirmer is revoked after the deadline', async () => {
    const { owner, recipient, letter, confirmUrl, vaultId } = await createDeathRequest();
    const confirmer = await createGrantee(server, owner);
    await confirmer.post(confirmUrl);
    await advanceDays(server, vaultId, 7);

    await owner.delete(`/shares/${confirmer.share.id}`);

    assert.deepEqual(await listMessageIds(recipient), [letter.id]);
  });

  test('hides a delivered letter that the owner makes private', async () => {
    const { owner, recipient, letter, vaultId } = await createDeathRequest();
    await advanceDays(server, vaultId, 37);

    await owner.put(`/messages/${letter.id}`, { status: 'private' });

    assert.deepEqual(await listMessageIds(recipient), []);
  });

  test("refuses a full grantee's write once the request is open", async () => {
    const { owner, vaultId } = await createDeathRequest();
    const grantee = await createGrantee(server, owner, { level: 'full' });
    await advanceDays(server, vaultId, 7);

    assertError(
      await grantee.post(`/vaults/${vaultId}/entries`, buildEntry()),
      403,
      'write_forbidden',
    );
  });

  test("refuses to delete the owner's account once the request is open", async () => {
    const { owner, vaultId } = await createDeathRequest();
    await advanceDays(server, vaultId, 7);

    assertError(await owner.delete('/me'), 403, 'write_forbidden');
  });
});

describe('notices', () => {
  test('tells the owner and the other grantees of a request', async () => {
    const { owner, requester, recipient } = await createEmergencyPlan(server);
    await discardMails(server);

    await createAccessRequest(requester, 'death');
    await runJobs(server);

    assert.deepEqual(
      [owner, requester, recipient].map((user) => getSubjects(server, user)),
      [
        ['Kim Lee asked for access to your vault'],
        [],
        ['Access to Margaret’s vault was requested'],
      ],
    );
  });

  test('reminds the owner once before the request opens', async () => {
    const { owner, vaultId } = await createDeathRequest();
    await discardMails(server);
    await advanceDays(server, vaultId, 6.5);

    await runJobs(server, 'announce_access_requests', 'announce_access_requests');

    assert.deepEqual(getSubjects(server, owner), ['Your vault opens soon unless you stop it']);
  });

  test('sends one mail per person when several workers announce an opening', async () => {
    const { owner, requester, recipient, confirmUrl, vaultId } = await createDeathRequest();
    await recipient.post(confirmUrl);
    await discardMails(server);
    await advanceDays(server, vaultId, 7);

    await Promise.all([1, 2, 3].map(() => runJobs(server, 'announce_access_requests')));

    const mailCounts = [owner, requester, recipient].map(
      (user) => getSubjects(server, user).length,
    );
    assert.deepEqual(mailCounts, [1, 1, 1]);
  });

  test('mails only the recipient when a letter opens after the sections', async () => {
    const { recipient, vaultId } = await createDeathRequest();
    await advanceDays(server, vaultId, 7);
    await discardMails(server);
    await advanceDays(server, vaultId, 30);

    await runJobs(server, 'announce_access_requests');

    assert.deepEqual(
      server.mailer.outbox.map((mail) => mail.to),
      [recipient.email],
    );
  });

  test('invites again only the person for whom the owner chose so', async () => {
    const { owner, vaultId } = await createDeathRequest();
    const chosenInvitee = await createInvitee(server, owner, { inviteOnAccess: true });
    const otherInvitee = await createInvitee(server, owner);
    await discardMails(server);
    await advanceDays(server, vaultId, 20);

    await runJobs(server, 'announce_access_requests');

    const token = getInvitationToken(server, chosenInvitee.email);
    assert.equal(getBody(await chosenInvitee.post('/shares/accept', { token })).status, 'accepted');
    assert.deepEqual(getSubjects(server, otherInvitee), []);
  });

  test('tells every grantee that the owner closed the request', async () => {
    const { owner, requester, recipient, request, vaultId } = await createDeathRequest();
    await advanceDays(server, vaultId, 7);
    await discardMails(server);

    await owner.post(`/access-requests/${request.id}/deny`);
    await runJobs(server);

    const expectedSubjects = ['Margaret closed emergency access to their vault'];
    assert.deepEqual(getSubjects(server, requester), expectedSubjects);
    assert.deepEqual(getSubjects(server, recipient), expectedSubjects);
  });

  test('keeps a notice queued while the mail server is unreachable', async () => {
    const { requester, recipient } = await createEmergencyPlan(server);
    await discardMails(server);
    server.mailer.setFailure(recipient.email, 'server_unreachable');
    await createAccessRequest(requester, 'death');
    await runJobs(server);
    server.mailer.setFailure(recipient.email, null);
    // The worker records a failure after it has returned.
    await waitUntil(async () => (await server.query(FAILED_JOBS_QUERY)).rowCount === 1);

    await server.query(
      `select graphile_worker.reschedule_jobs(array(${FAILED_JOBS_QUERY}), now())`,
    );
    await runJobs(server);

    assert.equal(getSubjects(server, recipient).length, 1);
  });
});
