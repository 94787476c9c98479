import { ConfigurationError } from './errors.js';

/** Runs an entry point, and reports a configuration fault as one line with exit code 1. */
export async function runCommand(command) {
  try {
    await command();
  } catch (error) {
    if (!(error instanceof ConfigurationError)) throw error;
    process.stderr.write(`${error.message}\n`);
    process.exit(1);
  }
}
