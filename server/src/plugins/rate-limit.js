import fastifyRateLimit, { normalizeIP } from '@fastify/rate-limit';
import fastifyPlugin from 'fastify-plugin';

const WINDOW_MS = 60_000;
const TRACKED_CLIENT_COUNT = 20_000;
const NO_QUOTA_HEADERS = {
  'x-ratelimit-limit': false,
  'x-ratelimit-remaining': false,
  'x-ratelimit-reset': false,
};

function getRateLimitKey(request) {
  return request.tokenHash?.toString('base64') ?? normalizeIP(request.ip);
}

/**
 * Limits requests per session, or per client without one. The counters only shed load, so they stay
 * in this process's memory and cost no query. Limits on guessing are in PostgreSQL instead.
 */
async function rateLimit(app) {
  await app.register(fastifyRateLimit, {
    max: app.settings.apiRateLimitPerMinute,
    timeWindow: WINDOW_MS,
    cache: TRACKED_CLIENT_COUNT,
    keyGenerator: getRateLimitKey,
    addHeadersOnExceeding: NO_QUOTA_HEADERS,
  });
}

export default fastifyPlugin(rateLimit);
