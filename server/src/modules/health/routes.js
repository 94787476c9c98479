import Type from 'typebox';
import { Enum } from '../../schemas.js';

export default async function healthRoutes(app) {
  app.get('/health', {
    config: { isPublic: true },
    schema: { operationId: 'getHealth', response: { 200: Type.Object({ status: Enum(['ok']) }) } },
    async handler() {
      await app.database.ownerPool.query('select 1');
      return { status: 'ok' };
    },
  });
}
