import pino from 'pino';
import { unwrapQueryError } from './db/database-errors.js';

/** Drizzle's message quotes query parameters, and pg's `detail` quotes column values. */
function serializeError(error) {
  const source = unwrapQueryError(error);
  return { type: source.name, code: source.code, message: source.message, stack: source.stack };
}

/** The route template stands in for the URL, whose query string can hold a code or a token. */
function serializeRequest(request) {
  return { method: request.method, route: request.routeOptions?.url };
}

/** @param {{level: string, stream?: import('pino').DestinationStream}} options */
export function createLogger({ level, stream }) {
  return pino({ level, serializers: { err: serializeError, req: serializeRequest } }, stream);
}
