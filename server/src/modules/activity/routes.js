import Type from 'typebox';
import { IdParams, NoContent } from '../../schemas.js';
import { ActivityItem, ActivityQuery } from './schemas.js';
import { listActivity, undoActivity } from './service.js';

export default async function activityRoutes(app) {
  app.addSchema(ActivityItem);

  app.get('/vaults/:id/activity', {
    schema: {
      operationId: 'listActivity',
      params: IdParams,
      querystring: ActivityQuery,
      response: { 200: Type.Array(Type.Ref('ActivityItem')) },
    },
    handler: (request) =>
      request.runReadTransaction((tx) =>
        listActivity(tx, app.keyring, request.params.id, request.query),
      ),
  });

  app.post('/activity/:id/undo', {
    schema: { operationId: 'undoActivity', params: IdParams, response: { 204: NoContent } },
    async handler(request, reply) {
      await request.runTransaction((tx) => undoActivity(tx, request.params.id));
      return reply.code(204).send();
    },
  });
}
