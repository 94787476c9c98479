import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { generateEmail } from './test-server.js';

export function getBody(response, expectedStatus = 200) {
  assert.equal(response.statusCode, expectedStatus, response.body);
  return response.json();
}

export function assertError(response, expectedStatus, expectedCode) {
  assert.deepEqual([response.statusCode, response.json().code], [expectedStatus, expectedCode]);
}

export function buildEntry(fields) {
  return { id: randomUUID(), section: 'financial', type: 'other', title: 'Checking', ...fields };
}

export function buildContact(fields) {
  return { id: randomUUID(), section: 'family', kind: 'child', name: 'Kim Lee', ...fields };
}

export function buildLetter(fields) {
  return { id: randomUUID(), title: 'For Kim', body: 'Dear Kim,', ...fields };
}

export function buildShare(fields) {
  return { inviteEmail: generateEmail(), label: 'Kim', level: 'view', ...fields };
}

export async function createEntry(owner, fields) {
  return getBody(await owner.post(`/vaults/${owner.vaultId}/entries`, buildEntry(fields)), 201);
}

export async function createContact(owner, fields) {
  return getBody(await owner.post(`/vaults/${owner.vaultId}/contacts`, buildContact(fields)), 201);
}

export async function createLetter(owner, fields) {
  return getBody(await owner.post(`/vaults/${owner.vaultId}/messages`, buildLetter(fields)), 201);
}

export async function createReleasedLetter(owner, recipientShareIds) {
  const { id } = await createLetter(owner, { recipientShareIds });
  return getBody(await owner.put(`/messages/${id}`, { status: 'released' }));
}

export async function createShare(owner, fields) {
  return getBody(await owner.post('/shares', buildShare(fields)), 201);
}

/** Creates a user with a pending share of `owner`'s vault, as `share`. */
export async function createInvitee(server, owner, shareFields) {
  const user = await server.createUser({ displayLabel: 'Kim Lee' });
  return { ...user, share: await createShare(owner, { inviteEmail: user.email, ...shareFields }) };
}

/** Creates a user with an accepted share of `owner`'s vault, as `share`. */
export async function createGrantee(server, owner, shareFields) {
  const invitee = await createInvitee(server, owner, shareFields);
  getBody(await invitee.post('/shares/accept', { shareId: invitee.share.id }));
  return invitee;
}

export async function createAccessRequest(grantee, reason) {
  const url = `/vaults/${grantee.share.vaultId}/access-requests`;
  return getBody(await grantee.post(url, { reason }), 201);
}

export function getInvitationToken(server, email) {
  const mail = server.mailer.getMailsTo(email).findLast(({ text }) => text.includes('?token='));
  return mail.text.match(/\/open\/invitation\?token=([\w-]+)/)[1];
}

export function getSubjects(server, { email }) {
  return server.mailer.getMailsTo(email).map((mail) => mail.subject);
}

/** Moves a vault's deadlines into the past, because the database's clock cannot be advanced. */
export async function advanceDays(server, vaultId, dayCount) {
  const values = [vaultId, `${dayCount * 24} hours`];
  await server.query(
    'update shares set expires_at = expires_at - $2::interval where vault_id = $1',
    values,
  );
  await server.query(
    `update access_requests set
       created_at = created_at - $2::interval, opens_at = opens_at - $2::interval,
       confirmed_at = confirmed_at - $2::interval, ended_at = ended_at - $2::interval
     where vault_id = $1`,
    values,
  );
}
