import { randomUUID } from 'node:crypto';
import { renderCodeEmail, renderDecoyEmail } from '../../emails/challenge-emails.js';
import { MailError } from '../../emails/mail-error.js';
import { getAppUrl } from '../../emails/phrases.js';
import { ApiError, createFieldError } from '../../errors.js';
import { generateCode, requireChallenge, saveChallenge } from './challenges.js';
import { decrementCounter, defineCounter, enforceRateLimit } from './rate-limits.js';
import { findAccountByEmail } from './users.js';

const MAX_CODES_PER_HOUR = 5;

/**
 * A request that cannot succeed gets a decoy: the same work, response and limits, and a mail that
 * explains instead of a code. Only the mailbox learns whether the address has an account.
 */
function needsDecoy(purpose, hasAccount) {
  if (purpose === 'signup' || purpose === 'email_change') return hasAccount;
  return purpose === 'password_reset' && !hasAccount;
}

function convertMailError(error) {
  if (!(error instanceof MailError)) return error;
  if (error.reason === 'server_unreachable') {
    return new ApiError('service_unavailable', error.message);
  }
  return createFieldError('email', 'format', error.message);
}

async function deliverChallenge(app, challenge) {
  const { database, mailer, settings } = app;
  const db = database.ownerDb;
  const { email, purpose } = challenge;
  const counter = defineCounter('codes', email, 60 * 60);
  await enforceRateLimit(db, counter, MAX_CODES_PER_HOUR);

  const hasAccount = Boolean(await findAccountByEmail(db, email));
  const code = needsDecoy(purpose, hasAccount) ? null : generateCode();
  await saveChallenge(app, challenge, code);

  const message = code
    ? renderCodeEmail({ purpose, code, publicUrl: settings.publicUrl })
    : renderDecoyEmail({ purpose, appUrl: getAppUrl(settings) });
  try {
    await mailer.send({ to: email, ...message });
  } catch (error) {
    // Retries during an outage must not use up the address's codes for the hour.
    await decrementCounter(db, counter);
    throw convertMailError(error);
  }
  return { challengeId: challenge.id };
}

/** @param {{purpose: string, email: string, userId?: string, passwordHash?: string, displayLabel?: string}} fields */
export function sendChallenge(app, fields) {
  return deliverChallenge(app, { id: randomUUID(), ...fields });
}

export async function resendChallenge(app, challengeId) {
  return deliverChallenge(app, await requireChallenge(app.database.ownerDb, challengeId));
}
