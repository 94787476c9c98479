import { parseCronItems, run } from 'graphile-worker';
import { unwrapQueryError } from '../db/database-errors.js';
import { TASKS } from './tasks.js';
import { createWorkerLogger } from './worker-logger.js';

const JOB_CONCURRENCY = 2;
const BACKFILL_PERIOD_MS = 24 * 60 * 60 * 1000;

async function runTask(task, dependencies, payload) {
  try {
    await task.run(dependencies, payload);
  } catch (error) {
    // The worker logs and stores the message, and Drizzle's contains the query parameters.
    throw unwrapQueryError(error);
  }
}

function toCronItem({ name, schedule }) {
  // One job key per task collapses the runs that were missed during downtime into one.
  const options = { backfillPeriod: BACKFILL_PERIOD_MS, jobKey: name, maxAttempts: 3 };
  return { task: name, match: schedule, options };
}

/**
 * Runs queued and scheduled jobs. Any number of processes may share a database: each job, and each
 * tick of a schedule, goes to one of them.
 * @returns {Promise<{stop: () => Promise<void>}>}
 */
export function startJobRunner({ pool, logger, dependencies }) {
  const handlers = TASKS.map((task) => [
    task.name,
    (payload) => runTask(task, dependencies, payload),
  ]);
  return run({
    pgPool: pool,
    logger: createWorkerLogger(logger),
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    taskList: Object.fromEntries(handlers),
    parsedCronItems: parseCronItems(TASKS.filter((task) => task.schedule).map(toCronItem)),
  });
}
