import Fastify, { LogController } from 'fastify';
import { createLogger } from './logger.js';
import accessRequestRoutes from './modules/access-requests/routes.js';
import accountsModule from './modules/accounts/index.js';
import activityRoutes from './modules/activity/routes.js';
import contactRoutes from './modules/contacts/routes.js';
import entryRoutes from './modules/entries/routes.js';
import { createFileStore } from './modules/files/file-store.js';
import fileTransferRoutes from './modules/files/index.js';
import healthRoutes from './modules/health/routes.js';
import invitationRoutes from './modules/invitations/routes.js';
import linkRoutes from './modules/links/routes.js';
import messageRoutes from './modules/messages/routes.js';
import { Message } from './modules/messages/schemas.js';
import profileRoutes from './modules/profile/routes.js';
import shareRoutes from './modules/shares/routes.js';
import vaultRoutes from './modules/vaults/routes.js';
import authentication from './plugins/authentication.js';
import errorHandler, { sendError } from './plugins/error-handler.js';
import jsonBody from './plugins/json-body.js';
import openapi from './plugins/openapi.js';
import rateLimit from './plugins/rate-limit.js';
import { compileValidator } from './validation.js';

// Ends a stalled transfer. A slow one has no deadline.
const SOCKET_IDLE_TIMEOUT_MS = 120_000;
const RESPONSE_HEADERS = { 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' };

/**
 * Assembles the API from its dependencies. The caller creates and closes them, and calls `listen`
 * or `inject`; plugins load then, so the caller can still add hooks of its own.
 */
export function buildApp({
  settings,
  database,
  keyring,
  mailer,
  storage,
  appLinkBase = 'familylegacyvault://',
  logStream,
  logger = createLogger({ level: settings.logLevel, stream: logStream }),
}) {
  const app = Fastify({
    loggerInstance: logger,
    // The error handler logs refusals and failures. Successful reads leave no trace in the log.
    logController: new LogController({ disableRequestLogging: true }),
    connectionTimeout: SOCKET_IDLE_TIMEOUT_MS,
    trustProxy: settings.trustProxy,
    frameworkErrors: sendError,
    // A compiler set with setValidatorCompiler is lost in each plugin that calls addSchema.
    schemaController: { compilersFactory: { buildValidator: () => compileValidator } },
  });

  app.decorate('settings', settings);
  app.decorate('database', database);
  app.decorate('keyring', keyring);
  app.decorate('mailer', mailer);
  app.decorate('fileStore', createFileStore({ storage, database, logger }));
  // Letters and recordings are created by different plugins, which both return a Message.
  app.addSchema(Message);
  app.addHook('onRequest', (request, reply, done) => {
    reply.headers(RESPONSE_HEADERS);
    done();
  });

  app.register(errorHandler);
  app.register(jsonBody);
  app.register(openapi);
  app.register(authentication);
  app.register(rateLimit);

  app.register(accountsModule);
  app.register(healthRoutes);
  app.register(linkRoutes, { appLinkBase });
  app.register(fileTransferRoutes);
  app.register(vaultRoutes);
  app.register(profileRoutes);
  app.register(entryRoutes);
  app.register(contactRoutes);
  app.register(messageRoutes);
  app.register(shareRoutes);
  app.register(invitationRoutes);
  app.register(activityRoutes);
  app.register(accessRequestRoutes);

  return app;
}
