import {
  renderTwoStepDisabledEmail,
  renderTwoStepEnabledEmail,
} from '../../emails/account-emails.js';
import { NoContent } from '../../schemas.js';
import { RecoveryCodes, TotpBody, TwoStepSetup } from './schemas.js';
import { sendNotice } from './send-notice.js';
import { requireRecentSession } from './sessions.js';
import { disableTwoStep, enableTwoStep, setUpTwoStep } from './two-step.js';

export default async function twoStepRoutes(app) {
  app.post(
    '/me/two-step/setup',
    { schema: { operationId: 'setUpTwoStep', response: { 200: TwoStepSetup } } },
    async (request) => {
      const { account } = await requireRecentSession(request);
      return setUpTwoStep(app, account);
    },
  );

  app.post(
    '/me/two-step',
    { schema: { operationId: 'enableTwoStep', body: TotpBody, response: { 200: RecoveryCodes } } },
    async (request) => {
      const { account } = await requireRecentSession(request);
      const recoveryCodes = await enableTwoStep(app, account, request.body.code);
      await sendNotice(app, account.email, renderTwoStepEnabledEmail);
      return { recoveryCodes };
    },
  );

  app.delete(
    '/me/two-step',
    { schema: { operationId: 'disableTwoStep', response: { 204: NoContent } } },
    async (request, reply) => {
      const { account } = await requireRecentSession(request);
      await disableTwoStep(app.database.ownerDb, account.id);
      if (account.totpEnabledAt) await sendNotice(app, account.email, renderTwoStepDisabledEmail);
      reply.code(204);
    },
  );
}
