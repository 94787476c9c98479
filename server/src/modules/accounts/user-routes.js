import Type from 'typebox';
import { NoContent } from '../../schemas.js';
import { deleteAccount } from './delete-account.js';
import { UserPatchBody } from './schemas.js';
import { requireRecentSession, requireSession } from './sessions.js';
import { serializeUser, updateUser } from './users.js';

const USER_RESPONSE = { 200: Type.Ref('User') };

export default async function userRoutes(app) {
  app.get(
    '/me',
    { schema: { operationId: 'getCurrentUser', response: USER_RESPONSE } },
    async (request) => {
      const { account } = await requireSession(request);
      return serializeUser(account);
    },
  );

  app.patch(
    '/me',
    { schema: { operationId: 'updateCurrentUser', body: UserPatchBody, response: USER_RESPONSE } },
    async (request) => {
      const { account } = await requireSession(request);
      const { displayLabel, reviewReminderEnabled } = { ...account, ...request.body };
      const changes = { displayLabel, reviewReminderEnabled };
      await updateUser(app.database.ownerDb, account.id, changes);
      return serializeUser({ ...account, ...changes });
    },
  );

  app.delete(
    '/me',
    { schema: { operationId: 'deleteCurrentUser', response: { 204: NoContent } } },
    async (request, reply) => {
      const { account } = await requireRecentSession(request);
      await deleteAccount(app, account);
      reply.code(204);
    },
  );
}
