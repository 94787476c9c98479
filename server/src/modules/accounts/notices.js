import { sql } from 'drizzle-orm';
import { MailError } from '../../emails/mail-error.js';

/**
 * Queues a mail that the job `send_account_notice` sends, with retries, once `tx` commits.
 * @param {{kind: string, userId: string, sessionId?: string}} notice
 */
export async function enqueueAccountNotice(tx, notice) {
  const payload = JSON.stringify(notice);
  await tx.execute(sql`select graphile_worker.add_job('send_account_notice', ${payload}::json)`);
}

/**
 * For a notice that cannot be queued, because a job holds only ids and its address or name has just
 * left the database. The change is committed, so a delivery failure is only logged.
 */
export async function sendUnqueuedNotice({ mailer, log }, to, message) {
  try {
    await mailer.send({ to, ...message });
  } catch (error) {
    if (!(error instanceof MailError)) throw error;
    log.warn(error.message);
  }
}
