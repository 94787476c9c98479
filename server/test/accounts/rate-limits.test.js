import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { buildApp } from '../../src/app.js';
import { logIn, repeat, signUp } from '../support/accounts.js';
import { generateEmail, startTestServer } from '../support/test-server.js';
import { assertError } from '../support/vault-fixtures.js';

const OWNER_IP_ADDRESS = '192.0.2.1';
const STRANGER_IP_ADDRESS = '198.51.100.1';

const server = await startTestServer();

/** Another server process on the same database. */
function buildSecondApp(settings) {
  const app = buildApp({ ...server.dependencies, settings: { ...server.settings, ...settings } });
  after(() => app.close());
  return app;
}

function guessPassword(email, remoteAddress = STRANGER_IP_ADDRESS) {
  return logIn(server, email, { password: 'wrong guess', remoteAddress });
}

function guessFromManyClients(email) {
  return repeat(30, (index) => guessPassword(email, `203.0.113.${index}`));
}

test('blocks a client after ten wrong passwords, even if the next one is right', async () => {
  const { email } = await signUp(server);
  await repeat(10, () => guessPassword(email));

  const response = await logIn(server, email, { remoteAddress: STRANGER_IP_ADDRESS });

  assertError(response, 429, 'rate_limited');
});

test('checks only ten of many simultaneous guesses, also for an unknown address', async () => {
  const email = generateEmail();

  const responses = await Promise.all(Array.from({ length: 15 }, () => guessPassword(email)));

  assert.equal(responses.filter(({ statusCode }) => statusCode === 401).length, 10);
});

test('treats an IPv6 /64 network as one client', async () => {
  const email = generateEmail();
  await repeat(10, (index) => guessPassword(email, `2001:db8::${index + 1}`));

  assertError(await guessPassword(email, '2001:db8::ffff'), 429, 'rate_limited');
});

test('unblocks a client when the window has ended', async () => {
  const { email } = await signUp(server);
  await repeat(11, () => guessPassword(email));
  await server.query(`update rate_limits set expires_at = expires_at - interval '15 minutes'`);

  const response = await logIn(server, email, { remoteAddress: STRANGER_IP_ADDRESS });

  assert.equal(response.statusCode, 200);
});

test('successful sign-ins do not count as guesses', async () => {
  const { email } = await signUp(server);
  await repeat(10, () => logIn(server, email));

  assert.equal((await logIn(server, email)).statusCode, 200);
});

test('allows each client two guesses while an address is under a distributed attack', async () => {
  const email = generateEmail();
  await guessFromManyClients(email);
  await repeat(2, () => guessPassword(email));

  assertError(await guessPassword(email), 429, 'rate_limited');
});

test("strangers' guesses and code requests do not lock the owner out", async () => {
  const { email } = await signUp(server);
  await guessFromManyClients(email);
  await repeat(6, () => server.anonymous.post('/auth/email-link', { email }));

  const response = await logIn(server, email, { remoteAddress: OWNER_IP_ADDRESS });

  assert.equal(response.statusCode, 200);
});

test('a second server process enforces the same count of guesses', async () => {
  const email = generateEmail();
  await repeat(10, () => guessPassword(email));

  const response = await buildSecondApp().inject({
    method: 'POST',
    url: '/auth/login',
    payload: { email, password: 'wrong guess' },
    remoteAddress: STRANGER_IP_ADDRESS,
  });

  assertError(response, 429, 'rate_limited');
});

test('limits the sign-in requests of one client across addresses', async () => {
  const app = buildSecondApp({ authRateLimitPerMinute: 2 });
  const requestLink = () =>
    app.inject({
      method: 'POST',
      url: '/auth/email-link',
      payload: { email: generateEmail() },
      remoteAddress: '198.51.100.99',
    });
  await repeat(2, requestLink);

  assertError(await requestLink(), 429, 'rate_limited');
});

test('limits API requests per session, without affecting another session', async () => {
  const app = buildSecondApp({ apiRateLimitPerMinute: 2 });
  const [busyUser, otherUser] = [await server.createUser(), await server.createUser()];
  const getUser = ({ token }) =>
    app.inject({ url: '/me', headers: { authorization: `Bearer ${token}` } });
  await repeat(2, () => getUser(busyUser));

  assertError(await getUser(busyUser), 429, 'rate_limited');
  assert.equal((await getUser(otherUser)).statusCode, 200);
});
