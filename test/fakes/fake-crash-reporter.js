/** Sends nothing. `errors` and `failedCalls` hold what it was given. */
export function createFakeCrashReporter() {
  const errors = [];
  const failedCalls = [];
  return {
    errors,
    failedCalls,
    captureError: (error) => void errors.push(error),
    addFailedCall: (failedCall) => void failedCalls.push(failedCall),
  };
}
