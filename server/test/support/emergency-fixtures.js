import { runJobs } from './run-jobs.js';
import { createGrantee, createLetter, getBody } from './vault-fixtures.js';

/**
 * A vault with the default waiting period of 7 days. `requester` may ask for access, reads Family
 * today and Financial in an emergency. `recipient` has a letter that is marked for after death.
 */
export async function createEmergencyPlan(server) {
  const owner = await server.createUser();
  const requester = await createGrantee(server, owner, {
    level: 'limited',
    sections: ['family'],
    canRequestAccess: true,
    emergencySections: ['financial'],
  });
  const recipient = await createGrantee(server, owner, { label: 'Pat', level: 'messages_only' });
  const recipientShareIds = [recipient.share.id];
  const letter = await createLetter(owner, { recipientShareIds, releaseOnDeath: true });
  return { owner, requester, recipient, letter, vaultId: owner.vaultId };
}

export async function getSections(grantee) {
  return getBody(await grantee.get(`/vaults/${grantee.share.vaultId}`)).sections;
}

export async function listMessageIds(grantee) {
  const messages = getBody(await grantee.get(`/vaults/${grantee.share.vaultId}/messages`));
  return messages.map((message) => message.id);
}

export async function getLatestRequest(user, vaultId) {
  return getBody(await user.get(`/vaults/${vaultId}/access-requests`))[0];
}

/** Sends the mails that a test's set-up has queued, and forgets them. */
export async function discardMails(server) {
  await runJobs(server, 'announce_access_requests');
  server.mailer.outbox.length = 0;
}
