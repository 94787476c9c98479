import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startJobRunner } from '../../src/jobs/job-runner.js';
import { ageSessions } from '../support/accounts.js';
import { runJobs } from '../support/run-jobs.js';
import { generateEmail, startTestServer } from '../support/test-server.js';
import {
  advanceDays,
  createAccessRequest,
  createEntry,
  createGrantee,
  getSubjects,
} from '../support/vault-fixtures.js';
import { waitUntil } from '../support/wait-until.js';

const REVIEW_SUBJECT = 'Time for a yearly look at your vault';

const server = await startTestServer();

async function createUserOfAge(interval) {
  const user = await server.createUser();
  const statement = 'update users set review_reminded_at = now() - $2::interval where id = $1';
  await server.query(statement, [user.id, interval]);
  return user;
}

async function createOwnerOfAge(interval) {
  const owner = await createUserOfAge(interval);
  await createEntry(owner);
  return owner;
}

function sendReminders() {
  return runJobs(server, 'send_review_reminders');
}

test('reminds an owner once after a year', async () => {
  const owner = await createOwnerOfAge('1 year');

  await sendReminders();
  await sendReminders();

  assert.deepEqual(getSubjects(server, owner), [REVIEW_SUBJECT]);
});

test('does not remind an owner before a year has passed', async () => {
  const owner = await createOwnerOfAge('11 months');

  await sendReminders();

  assert.deepEqual(getSubjects(server, owner), []);
});

test('does not remind an owner who turned the reminder off', async () => {
  const owner = await createOwnerOfAge('1 year');
  await owner.patch('/me', { reviewReminderEnabled: false });

  await sendReminders();

  assert.deepEqual(getSubjects(server, owner), []);
});

test('does not remind the owner of an empty vault', async () => {
  const user = await createUserOfAge('1 year');

  await sendReminders();

  assert.deepEqual(getSubjects(server, user), []);
});

test('does not remind an owner while a death request is open', async () => {
  const owner = await createOwnerOfAge('1 year');
  const grantee = await createGrantee(server, owner, { canRequestAccess: true });
  await createAccessRequest(grantee, 'death');
  await advanceDays(server, owner.vaultId, 7);

  await sendReminders();

  assert.equal(getSubjects(server, owner).includes(REVIEW_SUBJECT), false);
});

test('sends a reminder at the next run after a mail outage', async () => {
  const owner = await createOwnerOfAge('1 year');
  server.mailer.setFailure(owner.email, 'server_unreachable');
  await sendReminders();
  server.mailer.setFailure(owner.email, null);

  await sendReminders();

  assert.deepEqual(getSubjects(server, owner), [REVIEW_SUBJECT]);
});

test('two job runners send one reminder for one job', async () => {
  const owner = await createOwnerOfAge('1 year');
  const { dependencies, database, logger } = server;
  const options = { pool: database.ownerPool, logger, dependencies };
  const runners = [await startJobRunner(options), await startJobRunner(options)];

  await server.query(`select graphile_worker.add_job('send_review_reminders')`);
  await waitUntil(() => getSubjects(server, owner).length > 0);
  await Promise.all(runners.map((runner) => runner.stop()));

  assert.deepEqual(getSubjects(server, owner), [REVIEW_SUBJECT]);
});

test('clean-up deletes expired sessions only', async () => {
  const [activeUser, absentUser] = [await server.createUser(), await server.createUser()];
  await ageSessions(server, absentUser, '1 year');

  await runJobs(server, 'delete_expired_rows');

  const userIds = [activeUser.id, absentUser.id];
  const statement = 'select user_id from sessions where user_id = any($1)';
  assert.deepEqual((await server.query(statement, [userIds])).rows, [{ user_id: activeUser.id }]);
});

test('clean-up deletes day-old challenges and ended rate-limit windows', async () => {
  await server.anonymous.post('/auth/email-link', { email: generateEmail() });
  await server.query(`update challenges set created_at = now() - interval '1 day'`);
  await server.query('update rate_limits set expires_at = now()');

  await runJobs(server, 'delete_expired_rows');

  const { rowCount } = await server.query(
    'select from challenges union all select from rate_limits',
  );
  assert.equal(rowCount, 0);
});
