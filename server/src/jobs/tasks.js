import { createFileStore } from '../modules/files/file-store.js';
import { deleteExpiredRows } from './delete-expired-rows.js';
import { sendAccountNotice } from './send-account-notice.js';
import { sendReviewReminders } from './send-review-reminders.js';
import { VAULT_TASKS } from './vault-tasks.js';

const DELETIONS_PER_JOB = 10_000;

/**
 * Every background task. `schedule` is a cron expression in UTC; a task without one runs when a
 * job is added for it. Payloads are stored unencrypted, so they hold only ids.
 * @type {{name: string, schedule?: string, run: (dependencies: object, payload: object) => Promise<void>}[]}
 */
export const TASKS = [
  ...VAULT_TASKS,
  {
    name: 'delete_queued_files',
    schedule: '* * * * *',
    run: (dependencies) => createFileStore(dependencies).deleteQueuedFiles(DELETIONS_PER_JOB),
  },
  { name: 'send_account_notice', run: sendAccountNotice },
  { name: 'delete_expired_rows', schedule: '17 * * * *', run: deleteExpiredRows },
  { name: 'send_review_reminders', schedule: '0 15 * * *', run: sendReviewReminders },
];
