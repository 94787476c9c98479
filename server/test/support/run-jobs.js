import { Logger, runOnce } from 'graphile-worker';
import { TASKS } from '../../src/jobs/tasks.js';

const silentLogger = new Logger(() => () => {});

/** Runs the named scheduled tasks as if they were due, and then every queued job. */
export async function runJobs({ dependencies }, ...scheduledTaskNames) {
  for (const name of scheduledTaskNames) {
    await TASKS.find((task) => task.name === name).run(dependencies);
  }
  const handlers = TASKS.map((task) => [task.name, (payload) => task.run(dependencies, payload)]);
  await runOnce({
    pgPool: dependencies.database.ownerPool,
    logger: silentLogger,
    noHandleSignals: true,
    taskList: Object.fromEntries(handlers),
  });
}
