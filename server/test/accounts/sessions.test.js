import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addDevice,
  ageSessions,
  getLastMail,
  NEW_PASSWORD,
  PASSWORD,
  requestCode,
  signUp,
} from '../support/accounts.js';
import { runJobs } from '../support/run-jobs.js';
import { startTestServer } from '../support/test-server.js';
import { assertError } from '../support/vault-fixtures.js';

const SENSITIVE_REQUESTS = [
  { method: 'DELETE', url: '/me' },
  { method: 'POST', url: '/me/password', payload: { password: NEW_PASSWORD } },
  { method: 'POST', url: '/me/email', payload: { email: 'new@example.test' } },
  { method: 'POST', url: '/me/two-step/setup' },
  { method: 'POST', url: '/me/two-step', payload: { code: '123456' } },
  { method: 'DELETE', url: '/me/two-step' },
];

const server = await startTestServer();

async function signUpEarlier() {
  const user = await signUp(server);
  await ageSessions(server, user, '11 minutes');
  return user;
}

async function getCurrentSessionId(client) {
  return (await client.get('/me/sessions')).json().find(({ isCurrent }) => isCurrent).id;
}

test('signing out ends only the current session', async () => {
  const user = await signUp(server);
  const otherDevice = await addDevice(server, user);

  await user.post('/auth/logout');

  assertError(await user.get('/me'), 401, 'session_invalid');
  assert.equal((await otherDevice.get('/me')).statusCode, 200);
});

test('lists the devices of the account, the current one first', async () => {
  const tablet = await addDevice(server, await signUp(server), 'Kitchen tablet');

  const sessions = (await tablet.get('/me/sessions')).json();

  assert.deepEqual(
    sessions.map(({ deviceName, isCurrent }) => [deviceName, isCurrent]),
    [
      ['Kitchen tablet', true],
      ['Unknown device', false],
    ],
  );
});

test('signs another device out remotely', async () => {
  const user = await signUp(server);
  const lostPhone = await addDevice(server, user);

  await user.delete(`/me/sessions/${await getCurrentSessionId(lostPhone)}`);

  assertError(await lostPhone.get('/me'), 401, 'session_invalid');
});

test("cannot end another account's session", async () => {
  const [user, stranger] = [await server.createUser(), await server.createUser()];

  await stranger.delete(`/me/sessions/${await getCurrentSessionId(user)}`);

  assert.equal((await user.get('/me')).statusCode, 200);
});

test('mails the name of a new device as plain text', async () => {
  const user = await signUp(server);

  await addDevice(server, user, '<b>Pat</b>');
  await runJobs(server);

  assert.match(getLastMail(server, user.email).html, /&lt;b&gt;Pat&lt;\/b&gt;/);
});

test('announces a sign-in even if its session has ended', async () => {
  const user = await signUp(server);
  await (await addDevice(server, user)).post('/auth/logout');

  await runJobs(server);

  assert.match(getLastMail(server, user.email).subject, /A new device signed in/);
});

test('announces a sign-in that happened during a mail outage once the outage ends', async () => {
  const user = await signUp(server);
  server.mailer.setFailure(user.email, 'server_unreachable');
  await addDevice(server, user);
  await runJobs(server);
  server.mailer.setFailure(user.email, null);
  await server.query(
    'select graphile_worker.reschedule_jobs(array_agg(id), now()) from graphile_worker.jobs',
  );

  await runJobs(server);

  assert.match(getLastMail(server, user.email).subject, /A new device signed in/);
});

test('a session ends a year after its last use', async () => {
  const user = await server.createUser();
  await ageSessions(server, user, '1 year');

  assertError(await user.get('/me'), 401, 'session_invalid');
});

test('each use extends a session by a year', async () => {
  const user = await server.createUser();
  await ageSessions(server, user, '11 months');
  await user.get('/me');
  await ageSessions(server, user, '11 months');

  assert.equal((await user.get('/me')).statusCode, 200);
});

for (const request of SENSITIVE_REQUESTS) {
  test(`${request.method} ${request.url} needs a sign-in within 10 minutes`, async () => {
    const user = await signUpEarlier();

    assertError(await user.request(request), 403, 'reauthentication_required');
  });
}

test('reauthenticates with the password', async () => {
  const user = await signUpEarlier();

  await user.post('/me/reauthenticate', { password: PASSWORD });

  assert.equal((await user.post('/me/two-step/setup')).statusCode, 200);
});

test('reauthenticates with an emailed code', async () => {
  const user = await signUpEarlier();
  const proof = await requestCode(server, '/auth/email-link', { email: user.email });

  await user.post('/me/reauthenticate', proof);

  assert.equal((await user.post('/me/two-step/setup')).statusCode, 200);
});

test('rejects reauthentication with a wrong password', async () => {
  const user = await signUpEarlier();

  const response = await user.post('/me/reauthenticate', { password: NEW_PASSWORD });

  assertError(response, 401, 'credentials_invalid');
});

test('rejects reauthentication with a code sent to another address', async () => {
  const [user, stranger] = [await signUpEarlier(), await server.createUser()];
  const proof = await requestCode(server, '/auth/email-link', { email: stranger.email });

  assertError(await user.post('/me/reauthenticate', proof), 401, 'code_invalid');
});

test('rejects reauthentication without a password or a code', async () => {
  const user = await signUpEarlier();

  assertError(await user.post('/me/reauthenticate', {}), 400, 'validation_failed');
});
