import assert from 'node:assert/strict';
import { test } from 'node:test';
import { URI } from 'otpauth';
import {
  getLastMail,
  logIn,
  NEW_PASSWORD,
  PASSWORD,
  repeat,
  requestCode,
  signUp,
  verifyCode,
} from '../support/accounts.js';
import { runJobs } from '../support/run-jobs.js';
import { startTestServer } from '../support/test-server.js';
import { assertError } from '../support/vault-fixtures.js';

const TOTP_PERIOD_MS = 30_000;

const server = await startTestServer();

/** `usedCode` enabled two-step verification; `nextCode` belongs to the following time step. */
async function signUpWithTwoStep() {
  const user = await signUp(server);
  const totp = URI.parse((await user.post('/me/two-step/setup')).json().otpauthUrl);
  const timestamp = Date.now();
  const usedCode = totp.generate({ timestamp });
  const nextCode = totp.generate({ timestamp: timestamp + TOTP_PERIOD_MS });
  const { recoveryCodes } = (await user.post('/me/two-step', { code: usedCode })).json();
  return { ...user, totp, usedCode, nextCode, recoveryCodes };
}

function logInWithCode(user, twoStepCode) {
  return logIn(server, user.email, { twoStepCode });
}

test('setup alone does not turn two-step verification on', async () => {
  const user = await signUp(server);
  await user.post('/me/two-step/setup');

  assert.equal((await logIn(server, user.email)).statusCode, 200);
});

test('enabling needs a code made from the new secret', async () => {
  const user = await signUp(server);
  await user.post('/me/two-step/setup');

  assertError(await user.post('/me/two-step', { code: 'wrong' }), 401, 'two_step_code_invalid');
});

test('setup cannot replace the secret while two-step verification is on', async () => {
  const user = await signUpWithTwoStep();

  assertError(await user.post('/me/two-step/setup'), 403, 'write_forbidden');
});

test('the password alone gets two_step_required', async () => {
  const user = await signUpWithTwoStep();

  assertError(await logIn(server, user.email), 403, 'two_step_required');
});

test('a wrong password does not reveal that two-step verification is on', async () => {
  const { email } = await signUpWithTwoStep();

  assertError(await logIn(server, email, { password: NEW_PASSWORD }), 401, 'credentials_invalid');
});

test('a TOTP code signs in once, even for simultaneous requests', async () => {
  const user = await signUpWithTwoStep();

  const responses = await Promise.all([1, 2].map(() => logInWithCode(user, user.nextCode)));

  assert.deepEqual(responses.map(({ statusCode }) => statusCode).sort(), [200, 401]);
});

test('the code that enabled two-step verification cannot be replayed', async () => {
  const user = await signUpWithTwoStep();

  assertError(await logInWithCode(user, user.usedCode), 401, 'two_step_code_invalid');
});

test('a recovery code signs in once, in any case and spacing', async () => {
  const user = await signUpWithTwoStep();
  const typedCode = user.recoveryCodes[0].toLowerCase().replaceAll('-', ' ');

  assert.equal((await logInWithCode(user, typedCode)).statusCode, 200);
  assertError(await logInWithCode(user, typedCode), 401, 'two_step_code_invalid');
});

test('ten wrong TOTP codes block TOTP but not recovery codes', async () => {
  const user = await signUpWithTwoStep();
  await repeat(10, () => logInWithCode(user, user.usedCode));

  assertError(await logInWithCode(user, user.nextCode), 429, 'rate_limited');
  assert.equal((await logInWithCode(user, user.recoveryCodes[0])).statusCode, 200);
});

test('an email link needs the second factor, and stays usable meanwhile', async () => {
  const user = await signUpWithTwoStep();
  const proof = await requestCode(server, '/auth/email-link', { email: user.email });

  await repeat(5, async () => {
    assertError(await verifyCode(server, proof), 403, 'two_step_required');
  });

  const response = await verifyCode(server, { ...proof, twoStepCode: user.nextCode });
  assert.equal(response.statusCode, 200);
});

test('a password reset without the second factor changes nothing', async () => {
  const { email } = await signUpWithTwoStep();
  const body = { email, password: NEW_PASSWORD };

  await verifyCode(server, await requestCode(server, '/auth/password-reset', body));

  assertError(await logIn(server, email, { password: NEW_PASSWORD }), 401, 'credentials_invalid');
});

test('reauthentication needs the second factor', async () => {
  const user = await signUpWithTwoStep();

  const response = await user.post('/me/reauthenticate', { password: PASSWORD });

  assertError(response, 403, 'two_step_required');
});

test('after disabling, the password alone signs in', async () => {
  const user = await signUpWithTwoStep();

  await user.delete('/me/two-step');

  assert.equal((await logIn(server, user.email)).json().user.twoStepEnabled, false);
});

test('disabling is announced by mail', async () => {
  const user = await signUpWithTwoStep();

  await user.delete('/me/two-step');
  await runJobs(server);

  assert.match(getLastMail(server, user.email).subject, /Two-step verification is off/);
});

test('stores the TOTP secret encrypted', async () => {
  const { id, totp } = await signUpWithTwoStep();

  const { rows } = await server.query('select totp_secret from credentials where user_id = $1', [
    id,
  ]);

  assert.equal(rows[0].totp_secret.includes(totp.secret.base32), false);
});
