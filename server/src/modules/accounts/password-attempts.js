import {
  decrementCounter,
  defineCounter,
  enforceRateLimit,
  incrementCounter,
  resetCounter,
} from './rate-limits.js';

const CLIENT_WINDOW_SEC = 15 * 60;
const CLIENT_ATTEMPT_LIMIT = 10;
const EMAIL_WINDOW_SEC = 60 * 60;
const EMAIL_ATTEMPT_THRESHOLD = 30;
const REDUCED_CLIENT_ATTEMPT_LIMIT = 2;

function defineCounters({ email, clientId }) {
  return {
    emailCounter: defineCounter('password-email', email, EMAIL_WINDOW_SEC),
    clientCounter: defineCounter('password-client', `${email} ${clientId}`, CLIENT_WINDOW_SEC),
  };
}

/**
 * Many failures for one address reduce each client's allowance but never remove it: a hard limit
 * per address would let a stranger lock the owner out.
 */
export async function countPasswordAttempt(db, attempt) {
  const { emailCounter, clientCounter } = defineCounters(attempt);
  const isUnderAttack = (await incrementCounter(db, emailCounter)) > EMAIL_ATTEMPT_THRESHOLD;
  const limit = isUnderAttack ? REDUCED_CLIENT_ATTEMPT_LIMIT : CLIENT_ATTEMPT_LIMIT;
  await enforceRateLimit(db, clientCounter, limit);
}

/** Called once the account's password has matched, since only failures count. */
export async function refundPasswordAttempt(db, attempt) {
  const { emailCounter, clientCounter } = defineCounters(attempt);
  await decrementCounter(db, emailCounter);
  await resetCounter(db, clientCounter);
}
