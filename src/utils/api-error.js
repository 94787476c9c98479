/** A failed call. `code` is the server's error code, or `offline` or `timeout` without a response. */
export class ApiError extends Error {
  constructor(code, { status, fields, challengeId } = {}) {
    super(`API call failed with code ${code}, status ${status ?? 'none'}`);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.fields = fields;
    this.challengeId = challengeId;
  }
}

/** A body without a code comes from a proxy or a captive portal, not from the API. */
export function createResponseError(status, body) {
  return new ApiError(body?.code ?? 'service_unavailable', {
    status,
    fields: body?.fields,
    challengeId: body?.challengeId,
  });
}

export function isConnectionError(error) {
  return ['offline', 'timeout', 'service_unavailable'].includes(error?.code);
}
