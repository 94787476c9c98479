import cors from '@fastify/cors';
import controlRoutes from './control-routes.js';
import { createFaultInjector } from './fault-injection.js';
import pageRoutes from './pages/routes.js';

const PREVIEW_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;
const CORS_OPTIONS = {
  origin: PREVIEW_ORIGIN_PATTERN,
  methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
  exposedHeaders: ['content-disposition'],
  maxAge: 3600,
};

function isDevToolUrl(url) {
  return url === '/' || url.startsWith('/dev/');
}

/** Adds CORS for the browser preview, fault injection, and the pages and controls under /dev. */
export function addDevTools(app, smtpState) {
  const faultInjector = createFaultInjector();

  app.addHook('onRoute', (route) => {
    if (route.method === 'OPTIONS' || isDevToolUrl(route.url)) {
      route.config = { ...route.config, isPublic: true };
    }
  });
  app.register(cors, CORS_OPTIONS);

  app.addHook('onRequest', async (request, reply) => {
    const response = !isDevToolUrl(request.url) && (await faultInjector.applyFault(request));
    return response ? reply.code(response.status).send(response.body) : undefined;
  });

  app.register(controlRoutes, { prefix: '/dev', smtpState, faultInjector });
  app.register(pageRoutes, { smtpState, faultInjector });
}
