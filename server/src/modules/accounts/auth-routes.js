import Type from 'typebox';
import { hashPassword } from './passwords.js';
import { getClientId, limitAuthRequests } from './rate-limits.js';
import {
  EmailBody,
  LoginBody,
  PasswordResetBody,
  ResendBody,
  SignupBody,
  VerifyBody,
} from './schemas.js';
import { resendChallenge, sendChallenge } from './send-challenge.js';
import { signInWithCode, signInWithPassword } from './sign-in.js';

export default async function authRoutes(app) {
  app.addHook('onRequest', limitAuthRequests);

  app.post('/auth/signup', {
    config: { isPublic: true },
    schema: { operationId: 'signUp', body: SignupBody, response: { 202: Type.Ref('Challenge') } },
    async handler(request, reply) {
      const { email, password, displayLabel } = request.body;
      const passwordHash = await hashPassword(password);
      const fields = { purpose: 'signup', email, passwordHash, displayLabel };
      return reply.code(202).send(await sendChallenge(app, fields));
    },
  });

  app.post('/auth/email-link', {
    config: { isPublic: true },
    schema: {
      operationId: 'requestEmailLink',
      body: EmailBody,
      response: { 202: Type.Ref('Challenge') },
    },
    async handler(request, reply) {
      const fields = { purpose: 'email_link', email: request.body.email };
      return reply.code(202).send(await sendChallenge(app, fields));
    },
  });

  app.post('/auth/password-reset', {
    config: { isPublic: true },
    schema: {
      operationId: 'requestPasswordReset',
      body: PasswordResetBody,
      response: { 202: Type.Ref('Challenge') },
    },
    async handler(request, reply) {
      const { email, password } = request.body;
      const passwordHash = await hashPassword(password);
      const fields = { purpose: 'password_reset', email, passwordHash };
      return reply.code(202).send(await sendChallenge(app, fields));
    },
  });

  app.post('/auth/resend', {
    config: { isPublic: true },
    schema: {
      operationId: 'resendCode',
      body: ResendBody,
      response: { 202: Type.Ref('Challenge') },
    },
    async handler(request, reply) {
      return reply.code(202).send(await resendChallenge(app, request.body.challengeId));
    },
  });

  app.post('/auth/verify', {
    config: { isPublic: true },
    schema: { operationId: 'verifyCode', body: VerifyBody, response: { 200: Type.Ref('SignIn') } },
    handler: (request) => signInWithCode(app, request.body),
  });

  app.post('/auth/login', {
    config: { isPublic: true },
    schema: { operationId: 'logIn', body: LoginBody, response: { 200: Type.Ref('SignIn') } },
    handler: (request) =>
      signInWithPassword(app, { ...request.body, clientId: getClientId(request) }),
  });
}
