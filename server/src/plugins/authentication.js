import fastifyPlugin from 'fastify-plugin';
import { hashToken } from '../crypto/tokens.js';
import { ApiError } from '../errors.js';

const BEARER_PATTERN = /^Bearer (\S+)$/i;

/**
 * Every route needs a bearer token unless it sets `config.isPublic`. The token is verified by the
 * transaction that uses it, which saves a round trip and leaves no gap between check and use.
 */
async function authentication(app) {
  app.decorateRequest('tokenHash', null);
  app.decorateRequest('runTransaction', function runTransaction(callback) {
    return app.database.runTransaction(this.tokenHash, callback);
  });
  app.decorateRequest('runReadTransaction', function runReadTransaction(callback) {
    return app.database.runTransaction(this.tokenHash, callback, { isReadOnly: true });
  });

  app.addHook('onRequest', async (request) => {
    const token = request.headers.authorization?.match(BEARER_PATTERN)?.[1];
    if (token) {
      request.tokenHash = hashToken(token);
    } else if (!request.is404 && !request.routeOptions.config.isPublic) {
      throw new ApiError('session_invalid', 'The Authorization header has no bearer token');
    }
  });
}

export default fastifyPlugin(authentication);
