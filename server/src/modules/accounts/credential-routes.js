import Type from 'typebox';
import { completeCredentialChange } from './credential-changes.js';
import { hashPassword } from './passwords.js';
import { limitAuthRequests } from './rate-limits.js';
import { CodeBody, EmailBody, PasswordBody } from './schemas.js';
import { sendChallenge } from './send-challenge.js';
import { requireRecentSession, requireSession } from './sessions.js';
import { findAccountById, serializeUser } from './users.js';

export default async function credentialRoutes(app) {
  app.addHook('onRequest', limitAuthRequests);

  app.post('/me/password', {
    schema: {
      operationId: 'changePassword',
      body: PasswordBody,
      response: { 202: Type.Ref('Challenge') },
    },
    async handler(request, reply) {
      const { account } = await requireRecentSession(request);
      const { id: userId, email } = account;
      const passwordHash = await hashPassword(request.body.password);
      const fields = { purpose: 'password_change', userId, email, passwordHash };
      return reply.code(202).send(await sendChallenge(app, fields));
    },
  });

  app.post('/me/email', {
    schema: {
      operationId: 'changeEmail',
      body: EmailBody,
      response: { 202: Type.Ref('Challenge') },
    },
    async handler(request, reply) {
      const { account } = await requireRecentSession(request);
      const fields = { purpose: 'email_change', userId: account.id, email: request.body.email };
      return reply.code(202).send(await sendChallenge(app, fields));
    },
  });

  app.post('/me/verify', {
    schema: { operationId: 'verifyChange', body: CodeBody, response: { 200: Type.Ref('User') } },
    async handler(request) {
      const caller = await requireSession(request);
      await completeCredentialChange(app, caller, request.body);
      return serializeUser(await findAccountById(app.database.ownerDb, caller.account.id));
    },
  });
}
