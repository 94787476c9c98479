import { Logger } from 'graphile-worker';

// The worker reports every successful job at its `info` level.
const PINO_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' };

/** Forwards graphile-worker's messages to the pino `logger`. */
export function createWorkerLogger(logger) {
  return new Logger(() => (level, message) => logger[PINO_LEVELS[level]](message));
}
