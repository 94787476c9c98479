import Type from 'typebox';
import { NoContent } from '../../schemas.js';
import { deleteAccount } from './delete-account.js';
import { UserPatchBody } from './schemas.js';
import { requireRecentSession, requireSession } from './sessions.js';
import { serializeUser, updateUser } from './users.js';

export default async function userRoutes(app) {
  app.get('/me', {
    schema: { operationId: 'getCurrentUser', response: { 200: Type.Ref('User') } },
    async handler(request) {
      const { account } = await requireSession(request);
      return serializeUser(account);
    },
  });

  app.patch('/me', {
    schema: {
      operationId: 'updateCurrentUser',
      body: UserPatchBody,
      response: { 200: Type.Ref('User') },
    },
    async handler(request) {
      const { account } = await requireSession(request);
      const { displayLabel, reviewReminderEnabled } = { ...account, ...request.body };
      const changes = { displayLabel, reviewReminderEnabled };
      await updateUser(app.database.ownerDb, account.id, changes);
      return serializeUser({ ...account, ...changes });
    },
  });

  app.delete('/me', {
    schema: { operationId: 'deleteCurrentUser', response: { 204: NoContent } },
    async handler(request, reply) {
      const { account } = await requireRecentSession(request);
      await deleteAccount(app, account);
      return reply.code(204).send();
    },
  });
}
