import assert from 'node:assert/strict';
import { test } from 'node:test';
import { replacePassword } from '../../src/modules/accounts/credential-changes.js';
import { hashPassword } from '../../src/modules/accounts/passwords.js';
import {
  addDevice,
  getLastMail,
  logIn,
  NEW_PASSWORD,
  requestCode,
  signUp,
  verifyCode,
} from '../support/accounts.js';
import { runJobs } from '../support/run-jobs.js';
import { generateEmail, startTestServer } from '../support/test-server.js';
import { assertError } from '../support/vault-fixtures.js';
import { waitUntil } from '../support/wait-until.js';

const BLOCKED_QUERIES = `select from pg_stat_activity
  where datname = current_database() and wait_event_type = 'Lock'`;

const server = await startTestServer();

function startReset(email) {
  return requestCode(server, '/auth/password-reset', { email, password: NEW_PASSWORD });
}

function startPasswordChange(user) {
  const options = { client: user, email: user.email };
  return requestCode(server, '/me/password', { password: NEW_PASSWORD }, options);
}

function startEmailChange(user, email) {
  return requestCode(server, '/me/email', { email }, { client: user });
}

test('a verified reset replaces the password', async () => {
  const { email } = await signUp(server);

  await verifyCode(server, await startReset(email));

  assert.equal((await logIn(server, email, { password: NEW_PASSWORD })).statusCode, 200);
  assert.equal((await logIn(server, email)).statusCode, 401);
});

test('an unverified reset changes nothing', async () => {
  const { email } = await signUp(server);
  await startReset(email);

  assertError(await logIn(server, email, { password: NEW_PASSWORD }), 401, 'credentials_invalid');
});

test('a reset ends the existing sessions', async () => {
  const user = await signUp(server);

  await verifyCode(server, await startReset(user.email));

  assertError(await user.get('/me'), 401, 'session_invalid');
});

test('a sign-in with the old password fails if it overlaps a change of password', async () => {
  const user = await signUp(server);
  const isBlocked = async () => (await server.query(BLOCKED_QUERIES)).rowCount > 0;

  const { pendingSignIn } = await server.database.ownerDb.transaction(async (tx) => {
    await replacePassword(tx, user, await hashPassword(NEW_PASSWORD));
    const signIn = logIn(server, user.email);
    await waitUntil(isBlocked);
    return { pendingSignIn: signIn };
  });

  assertError(await pendingSignIn, 401, 'credentials_invalid');
});

test('a reset cancels a pending change of address', async () => {
  const user = await signUp(server);
  const emailChange = await startEmailChange(user, generateEmail());

  const { token } = (await verifyCode(server, await startReset(user.email))).json();

  const response = await server.createClient(token).post('/me/verify', emailChange);
  assertError(response, 401, 'code_invalid');
});

test('a reset for an unknown address is accepted, and mails no code', async () => {
  const { code } = await startReset(generateEmail());

  assert.equal(code, undefined);
});

test('an account without a password can set one', async () => {
  const user = await server.createUser();

  await user.post('/me/verify', await startPasswordChange(user));

  assert.equal((await logIn(server, user.email, { password: NEW_PASSWORD })).statusCode, 200);
});

test('a change of password ends every session but the current one', async () => {
  const user = await signUp(server);
  const otherDevice = await addDevice(server, user);

  await user.post('/me/verify', await startPasswordChange(user));

  assert.equal((await user.get('/me')).statusCode, 200);
  assert.equal((await otherDevice.get('/me')).statusCode, 401);
});

test('a change of password is announced by mail', async () => {
  const user = await server.createUser();

  await user.post('/me/verify', await startPasswordChange(user));
  await runJobs(server);

  assert.match(getLastMail(server, user.email).subject, /password was changed/);
});

test('a change of address moves the sign-in to the new address', async () => {
  const user = await signUp(server);
  const newEmail = generateEmail();

  await user.post('/me/verify', await startEmailChange(user, newEmail));

  assert.equal((await logIn(server, newEmail)).json().user.id, user.id);
  assert.equal((await logIn(server, user.email)).statusCode, 401);
});

test('a change of address is announced to the previous address', async () => {
  const user = await server.createUser();
  const newEmail = generateEmail();

  await user.post('/me/verify', await startEmailChange(user, newEmail));

  assert.ok(getLastMail(server, user.email).text.includes(newEmail));
});

test('a change to a registered address is accepted, and mails no code', async () => {
  const [user, otherUser] = [await server.createUser(), await server.createUser()];

  const { code } = await startEmailChange(user, otherUser.email);

  assert.equal(code, undefined);
});

test('a change of address fails when the address was registered meanwhile', async () => {
  const user = await server.createUser();
  const email = generateEmail();
  const proof = await startEmailChange(user, email);
  await server.createUser({ email });

  assertError(await user.post('/me/verify', proof), 401, 'code_invalid');
});

test("another account cannot complete a user's change", async () => {
  const [user, otherUser] = [await server.createUser(), await server.createUser()];
  const proof = await startPasswordChange(user);

  assertError(await otherUser.post('/me/verify', proof), 401, 'code_invalid');
});

test('the code of a change does not sign in', async () => {
  const proof = await startEmailChange(await server.createUser(), generateEmail());

  assertError(await verifyCode(server, proof), 401, 'code_invalid');
});
