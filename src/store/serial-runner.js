/**
 * Runs `task(signal)` one call at a time. Requests made during a call are merged into one further
 * call. The task never runs after `stop`, which aborts the signal and resolves when it has ended.
 */
export function createSerialRunner(task, onError) {
  const controller = new AbortController();
  let lastRun = Promise.resolve();
  let isRequested = false;

  async function runTask() {
    isRequested = false;
    if (!controller.signal.aborted) await task(controller.signal);
  }

  return {
    request() {
      if (isRequested) return;
      isRequested = true;
      lastRun = lastRun.then(runTask).catch(onError);
    },

    stop() {
      controller.abort();
      return lastRun;
    },
  };
}
