import Type from 'typebox';
import { IdParams } from '../../schemas.js';
import { requireSession } from '../accounts/sessions.js';
import { requireOwner } from '../vaults/access.js';
import { AccessRequest, EmergencyPlan, NewAccessRequest } from './schemas.js';
import {
  actOnAccessRequest,
  createAccessRequest,
  listAccessRequests,
  updateEmergencyPlan,
} from './service.js';

const SUMMARY_BY_ACTION = {
  approve: 'The owner opens a waiting emergency request early.',
  deny: 'The owner stops a waiting request or, after a recent sign-in, closes an open one.',
  confirm: 'A grantee other than the requester confirms a death.',
  cancel: 'The requester withdraws a waiting request.',
};

export default async function accessRequestRoutes(app) {
  const { keyring } = app;
  app.addSchema(AccessRequest);
  app.addSchema({ ...EmergencyPlan, $id: 'EmergencyPlan' });

  app.get('/vaults/:id/emergency-plan', {
    schema: {
      operationId: 'getEmergencyPlan',
      params: IdParams,
      response: { 200: Type.Ref('EmergencyPlan') },
    },
    async handler(request) {
      const vault = await request.runReadTransaction((tx) => requireOwner(tx, request.params.id));
      return { waitingPeriodDays: vault.waitingPeriodDays };
    },
  });

  app.put('/vaults/:id/emergency-plan', {
    schema: {
      operationId: 'updateEmergencyPlan',
      params: IdParams,
      body: EmergencyPlan,
      response: { 200: Type.Ref('EmergencyPlan') },
    },
    handler: (request) =>
      request.runTransaction((tx) => updateEmergencyPlan(tx, request.params.id, request.body)),
  });

  app.get('/vaults/:id/access-requests', {
    schema: {
      operationId: 'listAccessRequests',
      params: IdParams,
      response: { 200: Type.Array(Type.Ref('AccessRequest')) },
    },
    handler: (request) =>
      request.runReadTransaction((tx) => listAccessRequests(tx, keyring, request.params.id)),
  });

  app.post('/vaults/:id/access-requests', {
    schema: {
      operationId: 'createAccessRequest',
      params: IdParams,
      body: NewAccessRequest,
      response: { 201: Type.Ref('AccessRequest') },
    },
    async handler(request, reply) {
      const accessRequest = await request.runTransaction((tx) =>
        createAccessRequest(tx, app, request.params.id, request.body.reason),
      );
      return reply.code(201).send(accessRequest);
    },
  });

  for (const [action, summary] of Object.entries(SUMMARY_BY_ACTION)) {
    app.post(`/access-requests/:id/${action}`, {
      schema: {
        operationId: `${action}AccessRequest`,
        summary,
        params: IdParams,
        response: { 200: Type.Ref('AccessRequest') },
      },
      async handler(request) {
        const { session } = await requireSession(request);
        const isRecentSignIn = session.isRecentlyAuthenticated;
        return request.runTransaction((tx) =>
          actOnAccessRequest(tx, keyring, { id: request.params.id, action, isRecentSignIn }),
        );
      },
    });
  }
}
