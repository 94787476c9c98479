import { DrizzleQueryError } from 'drizzle-orm';

export const SQLSTATE = {
  foreignKeyViolation: '23503',
  uniqueViolation: '23505',
  insufficientPrivilege: '42501',
  /** Raised by the SQL function `raise_api_error`. */
  apiError: 'LV000',
};

// Connection exception, serialization failure or deadlock, insufficient resources, shutdown.
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|57)...$/;
const NETWORK_ERROR_CODES = ['ECONNREFUSED', 'ECONNRESET', 'EPIPE', 'ETIMEDOUT', 'ENOTFOUND'];
// pg gives these errors no code.
const CONNECTION_MESSAGE_PATTERN = /^(Connection terminated|timeout exceeded|Client .*queryable)/;

/** Returns pg's own error, which Drizzle wraps. */
export function unwrapQueryError(error) {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function hasSqlState(error, sqlState) {
  return unwrapQueryError(error).code === sqlState;
}

export function isTransientError(error) {
  const { code, message } = unwrapQueryError(error);
  return (
    TRANSIENT_SQLSTATE_PATTERN.test(code) ||
    NETWORK_ERROR_CODES.includes(code) ||
    CONNECTION_MESSAGE_PATTERN.test(message)
  );
}
