import { randomUUID } from 'node:crypto';
// The presets resolve axios to its browser build, which has no HTTP transport under Jest.
import axios from 'axios/dist/node/axios.cjs';

export const API_URL = process.env.TEST_API_URL;
export const PASSWORD = 'correct horse battery';

/** Returns a client whose methods resolve to the response body. */
export function createTestClient(token) {
  const client = axios.create({
    baseURL: API_URL,
    adapter: 'http',
    proxy: false,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  client.interceptors.response.use((response) => response.data);
  return client;
}

/** The development server's controls: outbox, faults and time shift. */
export const devApi = createTestClient();

export function createEmail(name = 'person') {
  return `${name.toLowerCase().replace(/\W/g, '')}.${randomUUID().slice(0, 8)}@example.test`;
}

/** Creates a verified account. Returns its User fields with `token`, `user` and an `api` client. */
export async function createUser(displayLabel = 'Margaret', email = createEmail(displayLabel)) {
  const { token, user } = await devApi.post('/dev/users', {
    email,
    displayLabel,
    password: PASSWORD,
  });
  return { ...user, token, user, api: createTestClient(token) };
}

export function createEntry(owner, fields = {}) {
  const entry = { id: randomUUID(), section: 'financial', type: 'bank', title: 'Checking' };
  return owner.api.post(`/vaults/${owner.vaultId}/entries`, { ...entry, ...fields });
}

export function createContact(owner, fields = {}) {
  const contact = { id: randomUUID(), section: 'family', kind: 'child', name: 'Anna' };
  return owner.api.post(`/vaults/${owner.vaultId}/contacts`, { ...contact, ...fields });
}

/** Creates an account that has accepted a share of the owner's vault; it has `share` as well. */
export async function createGrantee(owner, { label = 'Anna', ...shareFields } = {}) {
  const grantee = await createUser(label);
  const share = await owner.api.post('/shares', {
    inviteEmail: grantee.email,
    label,
    level: 'view',
    sections: [],
    ...shareFields,
  });
  await grantee.api.post('/shares/accept', { shareId: share.id });
  return { ...grantee, share };
}

/** Returns the first capture group of `pattern` in the newest mail to `email` that matches it. */
async function waitForMailMatch(email, pattern) {
  for (let attempt = 0; attempt < 100; attempt += 1) {
    const mails = await devApi.get('/dev/outbox', { params: { to: email } });
    const match = mails.map(({ text }) => text.match(pattern)).findLast(Boolean);
    if (match) return match[1];
    await new Promise((resolve) => setTimeout(resolve, 100));
  }
  throw new Error(`No mail to ${email} matches ${pattern}`);
}

export function waitForCode(email) {
  return waitForMailMatch(email, /^(\d{8})$/m);
}

export function waitForInvitationToken(email) {
  return waitForMailMatch(email, /token=([\w-]+)/);
}
