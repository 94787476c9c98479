const STATUS_BY_CODE = {
  validation_failed: 400,
  file_empty: 400,
  credentials_invalid: 401,
  session_invalid: 401,
  code_invalid: 401,
  two_step_code_invalid: 401,
  email_unverified: 403,
  two_step_required: 403,
  access_removed: 403,
  section_forbidden: 403,
  write_forbidden: 403,
  invitation_email_mismatch: 403,
  reauthentication_required: 403,
  not_found: 404,
  version_conflict: 409,
  share_exists: 409,
  request_exists: 409,
  invitation_expired: 410,
  file_too_large: 413,
  file_type_unsupported: 415,
  self_invitation: 422,
  limit_exceeded: 422,
  recipient_required: 422,
  file_damaged: 422,
  rate_limited: 429,
  request_cooldown: 429,
  internal_error: 500,
  service_unavailable: 503,
};

export const ERROR_CODES = Object.keys(STATUS_BY_CODE);

export class ApiError extends Error {
  /**
   * @param {keyof typeof STATUS_BY_CODE} code
   * @param {string} message Technical English, without vault text.
   * @param {{fields?: Record<string, string>, challengeId?: string}} [details] Added to the body.
   */
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.statusCode = STATUS_BY_CODE[code];
    this.details = details;
  }
}

/** For a rule that JSON Schema cannot express; `keyword` names the nearest schema keyword. */
export function createFieldError(field, keyword, message) {
  return new ApiError('validation_failed', message, { fields: { [field]: keyword } });
}

/** A fault that the operator must fix. Entry points print its message without a stack trace. */
export class ConfigurationError extends Error {
  name = 'ConfigurationError';
}
