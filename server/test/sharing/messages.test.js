import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runJobs } from '../support/run-jobs.js';
import { generateEmail, startTestServer } from '../support/test-server.js';
import {
  assertError,
  buildLetter,
  createGrantee,
  createLetter,
  createReleasedLetter,
  createShare,
  getBody,
  getSubjects,
} from '../support/vault-fixtures.js';

const RELEASE_SUBJECT = 'A message from Margaret is waiting for you';

const server = await startTestServer();

async function createOwnerAndRecipient() {
  const owner = await server.createUser();
  return { owner, recipient: await createGrantee(server, owner, { level: 'messages_only' }) };
}

async function listReceivedMessages(grantee) {
  return getBody(await grantee.get(`/vaults/${grantee.share.vaultId}/messages`));
}

function getReleaseMails({ email }) {
  return server.mailer.getMailsTo(email).filter((mail) => mail.subject === RELEASE_SUBJECT);
}

test('creates a letter as private, whatever status is sent', async () => {
  const { owner, recipient } = await createOwnerAndRecipient();

  await createLetter(owner, { recipientShareIds: [recipient.share.id], status: 'released' });

  assert.deepEqual(await listReceivedMessages(recipient), []);
});

test('shows a released letter to its recipient, without the recipient list', async () => {
  const { owner, recipient } = await createOwnerAndRecipient();

  const letter = await createReleasedLetter(owner, [recipient.share.id]);

  assert.deepEqual(await listReceivedMessages(recipient), [{ ...letter, recipientShareIds: [] }]);
});

test('hides a released letter from a full grantee who is not a recipient', async () => {
  const { owner, recipient } = await createOwnerAndRecipient();
  const grantee = await createGrantee(server, owner, { level: 'full' });

  await createReleasedLetter(owner, [recipient.share.id]);

  assert.deepEqual(await listReceivedMessages(grantee), []);
});

test('hides a letter that is made private again', async () => {
  const { owner, recipient } = await createOwnerAndRecipient();
  const { id } = await createReleasedLetter(owner, [recipient.share.id]);

  await owner.put(`/messages/${id}`, { status: 'private' });

  assert.deepEqual(await listReceivedMessages(recipient), []);
});

test('does not release a letter through the stale status of a content update', async () => {
  const { owner, recipient } = await createOwnerAndRecipient();
  const staleLetter = await createReleasedLetter(owner, [recipient.share.id]);
  await owner.put(`/messages/${staleLetter.id}`, { status: 'private' });

  const letter = getBody(
    await owner.put(`/messages/${staleLetter.id}`, { ...staleLetter, body: 'Hi' }),
  );

  assert.deepEqual([letter.body, letter.status], ['Hi', 'private']);
});

test('refuses content without a version', async () => {
  const owner = await server.createUser();
  const { id } = await createLetter(owner);

  const response = await owner.put(`/messages/${id}`, { status: 'private', title: 'For Pat' });

  assertError(response, 400, 'validation_failed');
});

test('refuses to release a letter without a recipient', async () => {
  const owner = await server.createUser();
  const { id } = await createLetter(owner);

  assertError(
    await owner.put(`/messages/${id}`, { status: 'released' }),
    422,
    'recipient_required',
  );
});

test('refuses a recipient from another vault', async () => {
  const owner = await server.createUser();
  const foreignShare = await createShare(await server.createUser());
  const letter = buildLetter({ recipientShareIds: [foreignShare.id] });

  const response = await owner.post(`/vaults/${owner.vaultId}/messages`, letter);

  assert.deepEqual(getBody(response, 400).fields, { recipientShareIds: 'enum' });
});

test('stores a letter of 20,000 characters and refuses one more', async () => {
  const owner = await server.createUser();
  const letter = await createLetter(owner, { body: '🌳'.repeat(20_000) });

  const response = await owner.put(`/messages/${letter.id}`, {
    ...letter,
    body: `${letter.body}.`,
  });

  assert.deepEqual(getBody(response, 400).fields, { body: 'maxLength' });
});

test('mails a release notice without the content', async () => {
  const { owner, recipient } = await createOwnerAndRecipient();

  await createReleasedLetter(owner, [recipient.share.id]);
  await runJobs(server);

  const [mail] = getReleaseMails(recipient);
  assert.doesNotMatch(mail.text + mail.html, /For Kim|Dear Kim/);
});

test('mails only the added recipient of a released letter', async () => {
  const { owner, recipient } = await createOwnerAndRecipient();
  const addedRecipient = await createGrantee(server, owner);
  const letter = await createReleasedLetter(owner, [recipient.share.id]);
  const recipientShareIds = [recipient.share.id, addedRecipient.share.id];

  await owner.put(`/messages/${letter.id}`, { ...letter, recipientShareIds });
  await runJobs(server);

  assert.equal(getReleaseMails(recipient).length, 1);
  assert.equal(getReleaseMails(addedRecipient).length, 1);
});

test("mails a recipient at their account's current address", async () => {
  const { owner, recipient } = await createOwnerAndRecipient();
  const email = generateEmail();
  await server.query('update users set email = $1 where id = $2', [email, recipient.id]);

  await createReleasedLetter(owner, [recipient.share.id]);
  await runJobs(server);

  assert.deepEqual(getSubjects(server, { email }), [RELEASE_SUBJECT]);
});

test('sends no notice for a release that was withdrawn before the job ran', async () => {
  const { owner, recipient } = await createOwnerAndRecipient();
  const { id } = await createReleasedLetter(owner, [recipient.share.id]);

  await owner.put(`/messages/${id}`, { status: 'private' });
  await runJobs(server);

  assert.deepEqual(getReleaseMails(recipient), []);
});

test('refuses message 501', async () => {
  const owner = await server.createUser();
  await server.query(
    `insert into messages (id, vault_id, kind, content)
     select gen_random_uuid(), $1, 'letter', '' from generate_series(1, 500)`,
    [owner.vaultId],
  );

  const response = await owner.post(`/vaults/${owner.vaultId}/messages`, buildLetter());

  assertError(response, 422, 'limit_exceeded');
});
