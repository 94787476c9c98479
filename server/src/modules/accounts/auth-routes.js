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

const CHALLENGE_RESPONSE = { 202: Type.Ref('Challenge') };
const SIGN_IN_RESPONSE = { 200: Type.Ref('SignIn') };

function definePublicRoute(operationId, body, response) {
  return {
    config: { isPublic: true },
    onRequest: limitAuthRequests,
    schema: { operationId, body, response },
  };
}

export default async function authRoutes(app) {
  app.post(
    '/auth/signup',
    definePublicRoute('signUp', SignupBody, CHALLENGE_RESPONSE),
    async (request, reply) => {
      const { email, password, displayLabel } = request.body;
      const passwordHash = await hashPassword(password);
      reply.code(202);
      return sendChallenge(app, { purpose: 'signup', email, passwordHash, displayLabel });
    },
  );

  app.post(
    '/auth/email-link',
    definePublicRoute('requestEmailLink', EmailBody, CHALLENGE_RESPONSE),
    async (request, reply) => {
      reply.code(202);
      return sendChallenge(app, { purpose: 'email_link', email: request.body.email });
    },
  );

  app.post(
    '/auth/password-reset',
    definePublicRoute('requestPasswordReset', PasswordResetBody, CHALLENGE_RESPONSE),
    async (request, reply) => {
      const { email, password } = request.body;
      const passwordHash = await hashPassword(password);
      reply.code(202);
      return sendChallenge(app, { purpose: 'password_reset', email, passwordHash });
    },
  );

  app.post(
    '/auth/resend',
    definePublicRoute('resendCode', ResendBody, CHALLENGE_RESPONSE),
    async (request, reply) => {
      reply.code(202);
      return resendChallenge(app, request.body.challengeId);
    },
  );

  app.post(
    '/auth/verify',
    definePublicRoute('verifyCode', VerifyBody, SIGN_IN_RESPONSE),
    (request) => signInWithCode(app, request.body),
  );

  app.post('/auth/login', definePublicRoute('logIn', LoginBody, SIGN_IN_RESPONSE), (request) =>
    signInWithPassword(app, { ...request.body, clientId: getClientId(request) }),
  );
}
