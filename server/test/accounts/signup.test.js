import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  getLastMail,
  logIn,
  NEW_PASSWORD,
  PASSWORD,
  requestCode,
  signUp,
  startSignup,
  verifyCode,
} from '../support/accounts.js';
import { generateEmail, startTestServer } from '../support/test-server.js';
import { assertError } from '../support/vault-fixtures.js';

const server = await startTestServer();

function postSignup(fields) {
  const body = { email: generateEmail(), password: PASSWORD, displayLabel: 'Margaret', ...fields };
  return server.anonymous.post('/auth/signup', body);
}

test('a verified sign-up returns a working session for an account with a vault', async () => {
  const email = generateEmail();

  const { token, user } = (await verifyCode(server, await startSignup(server, email))).json();

  assert.deepEqual((await server.createClient(token).get('/me')).json(), user);
  assert.deepEqual([user.email, user.displayLabel, user.hasPassword], [email, 'Margaret', true]);
});

test('ignores capitals and surrounding spaces in an address', async () => {
  const user = await signUp(server);

  const response = await logIn(server, ` ${user.email.toUpperCase()} `);

  assert.equal(response.json().user.id, user.id);
});

test('accepts a password whose accents are composed differently', async () => {
  const user = await signUp(server, 'crème brûlée'.normalize('NFC'));

  const response = await logIn(server, user.email, { password: 'crème brûlée'.normalize('NFD') });

  assert.equal(response.statusCode, 200);
});

test('rejects a password of 7 characters', async () => {
  const response = await postSignup({ password: '1234567' });

  assert.deepEqual(response.json().fields, { password: 'minLength' });
});

test('the password of a pending sign-up gets email_unverified with its challenge', async () => {
  const email = generateEmail();
  const { challengeId } = await startSignup(server, email);

  const response = await logIn(server, email);

  assertError(response, 403, 'email_unverified');
  assert.equal(response.json().challengeId, challengeId);
});

test("a stranger's unverified password never works after the real owner signs up", async () => {
  const email = generateEmail();
  await startSignup(server, email, 'password of a stranger');
  await verifyCode(server, await startSignup(server, email));

  const response = await logIn(server, email, { password: 'password of a stranger' });

  assertError(response, 401, 'credentials_invalid');
});

test("an email link does not activate a stranger's pending password", async () => {
  const email = generateEmail();
  await startSignup(server, email, 'password of a stranger');

  const proof = await requestCode(server, '/auth/email-link', { email });
  const { user } = (await verifyCode(server, proof)).json();

  assert.equal(user.hasPassword, false);
});

test('an email link creates an account without a display label', async () => {
  const proof = await requestCode(server, '/auth/email-link', { email: generateEmail() });

  const response = await verifyCode(server, proof);

  assert.equal(response.json().user.displayLabel, '');
});

test('an email link signs in to an existing account', async () => {
  const user = await signUp(server);
  const proof = await requestCode(server, '/auth/email-link', { email: user.email });

  const response = await verifyCode(server, proof);

  assert.equal(response.json().user.id, user.id);
});

test('signing up with a registered address mails an explanation and no code', async () => {
  const user = await signUp(server);

  const { code } = await startSignup(server, user.email, NEW_PASSWORD);

  assert.equal(code, undefined);
  assert.match(getLastMail(server, user.email).subject, /already have an account/);
});

test('signing in after signing up does not reveal that the address is registered', async () => {
  const user = await signUp(server);
  await startSignup(server, user.email, NEW_PASSWORD);

  const response = await logIn(server, user.email, { password: NEW_PASSWORD });

  assertError(response, 403, 'email_unverified');
});

test('a sign-up with a registered address leaves its password working', async () => {
  const user = await signUp(server);
  await startSignup(server, user.email, NEW_PASSWORD);

  assert.equal((await logIn(server, user.email)).statusCode, 200);
});

test('a wrong password and an unknown address get the same response', async () => {
  const user = await signUp(server);

  const known = await logIn(server, user.email, { password: NEW_PASSWORD });
  const unknown = await logIn(server, generateEmail());

  assertError(known, 401, 'credentials_invalid');
  assert.equal(unknown.body, known.body);
});

test('returns 503 when the mail server is unreachable', async () => {
  const email = generateEmail();
  server.mailer.setFailure(email, 'server_unreachable');

  assertError(await postSignup({ email }), 503, 'service_unavailable');
});

test('names the email field when the mailbox does not exist', async () => {
  const email = generateEmail();
  server.mailer.setFailure(email, 'recipient_rejected');

  assert.deepEqual((await postSignup({ email })).json().fields, { email: 'format' });
});

test('keeps the password, the code and the token out of the database and the log', async () => {
  const email = generateEmail();
  const proof = await startSignup(server, email);
  const pending = await server.query('select challenges::text from challenges');
  const { token } = (await verifyCode(server, proof)).json();
  const stored = await server.query(
    'select sessions::text from sessions union select credentials::text from credentials',
  );

  const output = JSON.stringify([pending.rows, stored.rows, server.logLines]);

  assert.deepEqual(
    [PASSWORD, proof.code, token].filter((secret) => output.includes(secret)),
    [],
  );
  assert.match(output, /\$argon2id\$/);
});
