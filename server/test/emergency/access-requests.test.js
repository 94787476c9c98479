import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createEmergencyPlan,
  getLatestRequest,
  getSections,
} from '../support/emergency-fixtures.js';
import { startTestServer } from '../support/test-server.js';
import {
  advanceDays,
  assertError,
  createAccessRequest,
  getBody,
} from '../support/vault-fixtures.js';

const server = await startTestServer();

async function createWaitingRequest(reason = 'emergency') {
  const plan = await createEmergencyPlan(server);
  return { ...plan, request: await createAccessRequest(plan.requester, reason) };
}

function postRequest(grantee, reason = 'emergency') {
  return grantee.post(`/vaults/${grantee.share.vaultId}/access-requests`, { reason });
}

test('opens nothing before the deadline', async () => {
  const { requester, vaultId } = await createWaitingRequest();

  await advanceDays(server, vaultId, 6.9);

  assert.deepEqual(await getSections(requester), ['family']);
});

test('opens the further sections at the deadline while no job runs', async () => {
  const { requester, vaultId } = await createWaitingRequest();

  await advanceDays(server, vaultId, 7);

  assert.deepEqual(await getSections(requester), ['financial', 'family']);
});

test('keeps the deadline when the waiting period changes', async () => {
  const { owner, request, vaultId } = await createWaitingRequest();

  await owner.put(`/vaults/${vaultId}/emergency-plan`, { waitingPeriodDays: 1 });

  assert.equal((await getLatestRequest(owner, vaultId)).opensAt, request.opensAt);
});

test('refuses a waiting period that is not offered', async () => {
  const owner = await server.createUser();

  const response = await owner.put(`/vaults/${owner.vaultId}/emergency-plan`, {
    waitingPeriodDays: 2,
  });

  assertError(response, 400, 'validation_failed');
});

test('starts no clock when the mail server is unreachable', async () => {
  const { owner, requester, vaultId } = await createEmergencyPlan(server);
  server.mailer.setFailure(owner.email, 'server_unreachable');

  assertError(await postRequest(requester), 503, 'service_unavailable');
  assert.equal(await getLatestRequest(owner, vaultId), undefined);
});

test("accepts a request when the owner's mailbox no longer exists", async () => {
  const { owner, requester } = await createEmergencyPlan(server);
  server.mailer.setFailure(owner.email, 'recipient_rejected');

  assert.equal(getBody(await postRequest(requester), 201).status, 'waiting');
});

test('accepts only one of two concurrent requests with the same reason', async () => {
  const { requester } = await createEmergencyPlan(server);

  const responses = await Promise.all([postRequest(requester), postRequest(requester)]);

  assert.deepEqual(responses.map((response) => response.statusCode).sort(), [201, 409]);
});

test("shows the owner's label for the requester only to the owner", async () => {
  const { owner, recipient, vaultId } = await createWaitingRequest();

  assert.equal((await getLatestRequest(owner, vaultId)).requesterLabel, 'Kim');
  assert.equal((await getLatestRequest(recipient, vaultId)).requesterLabel, 'Kim Lee');
});

test('opens an emergency request early on approval', async () => {
  const { owner, requester, request } = await createWaitingRequest();

  await owner.post(`/access-requests/${request.id}/approve`);

  assert.deepEqual(await getSections(requester), ['financial', 'family']);
});

test('refuses to open a death request early', async () => {
  const { owner, request } = await createWaitingRequest('death');

  assertError(await owner.post(`/access-requests/${request.id}/approve`), 403, 'write_forbidden');
});

test('makes a denied requester wait 7 days', async () => {
  const { owner, requester, request, vaultId } = await createWaitingRequest();
  await owner.post(`/access-requests/${request.id}/deny`);

  await advanceDays(server, vaultId, 6.9);
  assertError(await postRequest(requester, 'death'), 429, 'request_cooldown');

  await advanceDays(server, vaultId, 0.1);
  assert.equal((await postRequest(requester)).statusCode, 201);
});

test('refuses to cancel a request that has opened', async () => {
  const { requester, request, vaultId } = await createWaitingRequest();
  await advanceDays(server, vaultId, 7);

  assertError(
    await requester.post(`/access-requests/${request.id}/cancel`),
    403,
    'write_forbidden',
  );
});

test('restores the earlier access when the owner closes an open request', async () => {
  const { owner, requester, request, vaultId } = await createWaitingRequest();
  await advanceDays(server, vaultId, 7);

  const { status } = getBody(await owner.post(`/access-requests/${request.id}/deny`));

  assert.deepEqual([status, await getSections(requester)], ['closed', ['family']]);
});

function ageSignIn(user) {
  return server.query(
    `update sessions set authenticated_at = now() - interval '11 minutes' where user_id = $1`,
    [user.id],
  );
}

test('needs a recent sign-in to close an open request', async () => {
  const { owner, request, vaultId } = await createWaitingRequest();
  await advanceDays(server, vaultId, 7);
  await ageSignIn(owner);

  const response = await owner.post(`/access-requests/${request.id}/deny`);

  assertError(response, 403, 'reauthentication_required');
});

test('needs no recent sign-in to stop a waiting request', async () => {
  const { owner, request } = await createWaitingRequest();
  await ageSignIn(owner);

  assert.equal(getBody(await owner.post(`/access-requests/${request.id}/deny`)).status, 'denied');
});

for (const [description, removeRequester] of [
  ['is revoked', ({ owner, requester }) => owner.delete(`/shares/${requester.share.id}`)],
  [
    'loses the permission',
    ({ owner, requester }) =>
      owner.put(`/shares/${requester.share.id}`, { canRequestAccess: false }),
  ],
  ['deletes their account', ({ requester }) => requester.delete('/me')],
]) {
  test(`cancels a waiting request when the requester ${description}`, async () => {
    const plan = await createWaitingRequest();

    await removeRequester(plan);

    assert.equal((await getLatestRequest(plan.owner, plan.vaultId)).status, 'cancelled');
  });

  test(`keeps a request open when the requester ${description}`, async () => {
    const plan = await createWaitingRequest();
    await advanceDays(server, plan.vaultId, 7);

    assert.ok((await removeRequester(plan)).statusCode < 300);

    assert.equal((await getLatestRequest(plan.owner, plan.vaultId)).status, 'open');
  });
}
