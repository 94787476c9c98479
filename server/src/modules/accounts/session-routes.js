import Type from 'typebox';
import { IdParams, NoContent } from '../../schemas.js';
import { getClientId, limitAuthRequests } from './rate-limits.js';
import { ReauthenticateBody } from './schemas.js';
import { deleteSession, listSessions, requireSession } from './sessions.js';
import { reauthenticateWithCode, reauthenticateWithPassword } from './sign-in.js';

export default async function sessionRoutes(app) {
  app.post('/auth/logout', {
    schema: { operationId: 'logOut', response: { 204: NoContent } },
    async handler(request, reply) {
      const { session } = await requireSession(request);
      await deleteSession(app.database.ownerDb, session.userId, session.id);
      return reply.code(204).send();
    },
  });

  app.post('/me/reauthenticate', {
    onRequest: limitAuthRequests,
    schema: {
      operationId: 'reauthenticate',
      body: ReauthenticateBody,
      response: { 204: NoContent },
    },
    async handler(request, reply) {
      const caller = await requireSession(request);
      const attempt = { ...request.body, clientId: getClientId(request) };
      if (attempt.password) await reauthenticateWithPassword(app, caller, attempt);
      else await reauthenticateWithCode(app, caller, attempt);
      return reply.code(204).send();
    },
  });

  app.get('/me/sessions', {
    schema: { operationId: 'listSessions', response: { 200: Type.Array(Type.Ref('Session')) } },
    async handler(request) {
      const { session } = await requireSession(request);
      return listSessions(app.database.ownerDb, session);
    },
  });

  app.delete('/me/sessions/:id', {
    schema: { operationId: 'deleteSession', params: IdParams, response: { 204: NoContent } },
    async handler(request, reply) {
      const { session } = await requireSession(request);
      await deleteSession(app.database.ownerDb, session.userId, request.params.id);
      return reply.code(204).send();
    },
  });
}
