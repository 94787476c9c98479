import fastifyPlugin from 'fastify-plugin';
import { isTransientError, SQLSTATE, unwrapQueryError } from '../db/database-errors.js';
import { ApiError } from '../errors.js';
import { getInvalidFields } from '../validation.js';

// Data exception: a value that passed the schema but that PostgreSQL cannot store, such as NUL.
const DATA_EXCEPTION_PATTERN = /^22...$/;

function fromDatabaseError(error) {
  const { code, message, detail } = unwrapQueryError(error);
  if (code === SQLSTATE.apiError) return new ApiError(message, detail);
  if (code === SQLSTATE.insufficientPrivilege) {
    return new ApiError('write_forbidden', 'Row-level security refused the write');
  }
  if (DATA_EXCEPTION_PATTERN.test(code)) {
    return new ApiError('validation_failed', `A value cannot be stored (SQLSTATE ${code})`);
  }
  return null;
}

function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (error.validation) {
    const fields = getInvalidFields(error.validation);
    return new ApiError('validation_failed', error.message, { fields });
  }
  if (error.statusCode === 429) return new ApiError('rate_limited', error.message);
  if (error.statusCode >= 400 && error.statusCode < 500) {
    // The message of a parser error can quote the body.
    return new ApiError('validation_failed', `Malformed request (${error.code ?? error.name})`);
  }
  if (error.statusCode === 503 || isTransientError(error)) {
    return new ApiError('service_unavailable', 'The server cannot take this request now; retry');
  }
  return fromDatabaseError(error) ?? new ApiError('internal_error', 'Unexpected server error');
}

export function sendError(error, request, reply) {
  const { statusCode, code, message, details } = toApiError(error);
  if (statusCode >= 500) request.log.error({ req: request, err: error }, 'Request failed');
  else request.log.info({ req: request, statusCode, code }, 'Request refused');
  reply
    .code(statusCode)
    .type('application/json; charset=utf-8')
    .send({ code, message, ...details });
}

async function errorHandler(app) {
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(async (request) => {
    throw new ApiError('not_found', `No route matches this ${request.method} request`);
  });
}

export default fastifyPlugin(errorHandler);
