import assert from 'node:assert/strict';
import { generateEmail } from './test-server.js';

export const PASSWORD = 'correct horse battery';
export const NEW_PASSWORD = 'a different passphrase';

export function getLastMail(server, email) {
  return server.mailer.getMailsTo(email).at(-1);
}

export function getLastCode(server, email) {
  return getLastMail(server, email).text.match(/code=(\d{8})/)?.[1];
}

/** Calls a route that mails a code to `email`, and returns the body that completes it. */
export async function requestCode(server, url, body, options = {}) {
  const { client = server.anonymous, email = body.email } = options;
  const response = await client.post(url, body);
  assert.equal(response.statusCode, 202);
  return { challengeId: response.json().challengeId, code: getLastCode(server, email) };
}

export function startSignup(server, email, password = PASSWORD) {
  return requestCode(server, '/auth/signup', { email, password, displayLabel: 'Margaret' });
}

export function verifyCode(server, body) {
  return server.anonymous.post('/auth/verify', body);
}

/** Signs up through the real routes. Returns the user's fields with a client for the session. */
export async function signUp(server, password = PASSWORD) {
  const proof = await startSignup(server, generateEmail(), password);
  const { token, user } = (await verifyCode(server, proof)).json();
  return { ...user, token, ...server.createClient(token) };
}

export function logIn(server, email, { remoteAddress, ...fields } = {}) {
  const payload = { email, password: PASSWORD, ...fields };
  return server.anonymous.request({ method: 'POST', url: '/auth/login', payload, remoteAddress });
}

export async function addDevice(server, user, deviceName = 'Tablet') {
  return server.createClient((await logIn(server, user.email, { deviceName })).json().token);
}

/** Moves the last use and the last authentication of the user's sessions into the past. */
export function ageSessions(server, user, interval) {
  return server.query(
    `update sessions
     set last_used_at = last_used_at - $2::interval, authenticated_at = now() - $2::interval
     where user_id = $1`,
    [user.id, interval],
  );
}

export async function repeat(count, action) {
  for (let index = 0; index < count; index += 1) await action(index);
}
