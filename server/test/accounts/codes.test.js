import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getLastMail, repeat, requestCode, verifyCode } from '../support/accounts.js';
import { generateEmail, startTestServer } from '../support/test-server.js';
import { assertError } from '../support/vault-fixtures.js';

const server = await startTestServer();

function requestEmailLink(email = generateEmail()) {
  return requestCode(server, '/auth/email-link', { email });
}

function guessWrongly(proof, guessCount) {
  return repeat(guessCount, () => verifyCode(server, { ...proof, code: 'wrong' }));
}

function resendCode({ challengeId }, email) {
  return requestCode(server, '/auth/resend', { challengeId }, { email });
}

function expireCode({ challengeId }) {
  const statement = `update challenges set expires_at = expires_at - interval '15 min' where id = $1`;
  return server.query(statement, [challengeId]);
}

test('a code works once, even for simultaneous requests', async () => {
  const proof = await requestEmailLink();

  const responses = await Promise.all([1, 2, 3].map(() => verifyCode(server, proof)));

  assert.deepEqual(responses.map(({ statusCode }) => statusCode).sort(), [200, 401, 401]);
});

test('a code works only with its own challenge', async () => {
  const email = generateEmail();
  const { challengeId } = await requestEmailLink(email);
  const { code } = await requestEmailLink(email);

  assertError(await verifyCode(server, { challengeId, code }), 401, 'code_invalid');
});

test('accepts a code typed with spaces and a dash', async () => {
  const { challengeId, code } = await requestEmailLink();
  const typedCode = ` ${code.slice(0, 4)} - ${code.slice(4)}\n`;

  assert.equal((await verifyCode(server, { challengeId, code: typedCode })).statusCode, 200);
});

test('accepts the right code at the fifth attempt', async () => {
  const proof = await requestEmailLink();
  await guessWrongly(proof, 4);

  assert.equal((await verifyCode(server, proof)).statusCode, 200);
});

test('rejects the right code after five wrong attempts', async () => {
  const proof = await requestEmailLink();
  await guessWrongly(proof, 5);

  assertError(await verifyCode(server, proof), 401, 'code_invalid');
});

test('rejects a code after 15 minutes', async () => {
  const proof = await requestEmailLink();
  await expireCode(proof);

  assertError(await verifyCode(server, proof), 401, 'code_invalid');
});

test('resending invalidates the previous code', async () => {
  const email = generateEmail();
  const proof = await requestEmailLink(email);

  await resendCode(proof, email);

  assertError(await verifyCode(server, proof), 401, 'code_invalid');
});

test('resending revives an expired and exhausted challenge under the same id', async () => {
  const email = generateEmail();
  const proof = await requestEmailLink(email);
  await guessWrongly(proof, 5);
  await expireCode(proof);

  const { code } = await resendCode(proof, email);

  assert.equal((await verifyCode(server, { ...proof, code })).statusCode, 200);
});

test('an address gets at most five codes an hour', async () => {
  const email = generateEmail();
  await repeat(5, () => requestEmailLink(email));

  assertError(await server.anonymous.post('/auth/email-link', { email }), 429, 'rate_limited');
});

test('codes that could not be mailed do not count toward the hourly limit', async () => {
  const email = generateEmail();
  server.mailer.setFailure(email, 'server_unreachable');
  await repeat(5, () => server.anonymous.post('/auth/email-link', { email }));
  server.mailer.setFailure(email, null);

  assert.equal((await server.anonymous.post('/auth/email-link', { email })).statusCode, 202);
});

test('a mail scanner that loads the link gets no session and leaves the code usable', async () => {
  const email = generateEmail();
  const proof = await requestEmailLink(email);
  const link = new URL(getLastMail(server, email).text.match(/https:\S+/)[0]);

  const page = await server.anonymous.get(link.pathname + link.search);

  assert.doesNotMatch(page.body, new RegExp(`<script|${proof.challengeId}`));
  assert.equal(page.headers['set-cookie'], undefined);
  assert.equal((await verifyCode(server, proof)).statusCode, 200);
});

for (const target of ['verify?code=01234567', `invitation?token=${'a'.repeat(43)}`]) {
  test(`the page /open/${target} links to the app`, async () => {
    const page = await server.anonymous.get(`/open/${target}`);

    assert.ok(page.body.includes(`href="familylegacyvault://${target}"`));
  });
}

test('a link page explains a malformed parameter without quoting it', async () => {
  const page = await server.anonymous.get('/open/verify?code=%22%3E%3Cb%3EPat');

  assert.match(page.body, /This link is incomplete/);
  assert.doesNotMatch(page.body, /Pat/);
});

test('a link page loads nothing and sends no referrer', async () => {
  const { headers } = await server.anonymous.get('/open/verify?code=01234567');

  assert.match(headers['content-security-policy'], /default-src 'none'/);
  assert.equal(headers['referrer-policy'], 'no-referrer');
});
