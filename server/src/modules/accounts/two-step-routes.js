import Type from 'typebox';
import { NoContent } from '../../schemas.js';
import { TotpBody } from './schemas.js';
import { requireRecentSession } from './sessions.js';
import { disableTwoStep, enableTwoStep, setUpTwoStep } from './two-step.js';

export default async function twoStepRoutes(app) {
  app.post('/me/two-step/setup', {
    schema: { operationId: 'setUpTwoStep', response: { 200: Type.Ref('TwoStepSetup') } },
    async handler(request) {
      const { account } = await requireRecentSession(request);
      return setUpTwoStep(app, account);
    },
  });

  app.post('/me/two-step', {
    schema: {
      operationId: 'enableTwoStep',
      body: TotpBody,
      response: { 200: Type.Ref('RecoveryCodes') },
    },
    async handler(request) {
      const { account } = await requireRecentSession(request);
      return { recoveryCodes: await enableTwoStep(app, account, request.body.code) };
    },
  });

  app.delete('/me/two-step', {
    schema: { operationId: 'disableTwoStep', response: { 204: NoContent } },
    async handler(request, reply) {
      const { account } = await requireRecentSession(request);
      await disableTwoStep(app.database.ownerDb, account);
      return reply.code(204).send();
    },
  });
}
