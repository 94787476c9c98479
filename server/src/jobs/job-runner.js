import { setTimeout } from 'node:timers/promises';
import { parseCronItems, run } from 'graphile-worker';
import { unwrapQueryError } from '../db/database-errors.js';
import { TASKS } from './tasks.js';
import { createWorkerLogger } from './worker-logger.js';

const JOB_CONCURRENCY = 2;
const RESTART_DELAY_MS = 1000;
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

function startWorkers({ pool, logger, dependencies }) {
  const handlers = TASKS.map((task) => [
    task.name,
    (payload) => runTask(task, dependencies, payload),
  ]);
  return run({
    pgPool: pool,
    logger: createWorkerLogger(logger),
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    // Without batching, a failure to record a job's outcome is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList: Object.fromEntries(handlers),
    parsedCronItems: parseCronItems(TASKS.filter((task) => task.schedule).map(toCronItem)),
  });
}

/**
 * Runs queued and scheduled jobs. Any number of processes may share a database: each job, and each
 * tick of a schedule, goes to one of them.
 * @returns {Promise<{stop: () => Promise<void>}>}
 */
export async function startJobRunner(options) {
  let runner = await startWorkers(options);
  let isStopped = false;

  // graphile-worker stops for good when the database is lost while a job is running.
  async function restartAfterFailures() {
    await runner.promise;
    while (!isStopped) {
      options.logger.warn('Job runner stopped; restarting');
      await setTimeout(RESTART_DELAY_MS);
      try {
        runner = await startWorkers(options);
        if (isStopped) await runner.stop();
        await runner.promise;
      } catch (error) {
        options.logger.error({ err: error }, 'Job runner failed to start');
      }
    }
  }
  const supervision = restartAfterFailures();

  return {
    async stop() {
      isStopped = true;
      // Rejects when the runner has already stopped by itself.
      await runner.stop().catch((err) => options.logger.debug({ err }, 'Job runner not running'));
      await supervision;
    },
  };
}
