import { sql } from 'drizzle-orm';
import Type from 'typebox';
import { SHARE_LEVELS } from '../../constants.js';
import { callFunction } from '../../db/queries.js';
import { Enum, IdParams, NoContent, Nullable, Section, Uuid } from '../../schemas.js';
import { requireVaultAccess } from './access.js';

const Vault = Type.Object(
  {
    id: Uuid,
    ownerLabel: Type.String(),
    status: Enum(['active', 'revoked']),
    level: Nullable(Enum(['owner', ...SHARE_LEVELS])),
    sections: Type.Array(Section, { description: 'Readable now, emergency sections included.' }),
    canEdit: Type.Boolean(),
    shareId: Nullable(Uuid),
    canRequestAccess: Type.Boolean(),
    emergencySections: Type.Array(Section),
    waitingPeriodDays: Nullable(Type.Integer()),
  },
  { $id: 'Vault' },
);

function listVaults(tx) {
  return callFunction(
    tx,
    sql`list_vaults() order by share_id is not null, status, owner_label, id`,
  );
}

export default async function vaultRoutes(app) {
  app.addSchema(Vault);

  app.get('/vaults', {
    schema: { operationId: 'listVaults', response: { 200: Type.Array(Type.Ref('Vault')) } },
    handler: (request) => request.runReadTransaction(listVaults),
  });

  app.get('/vaults/:id', {
    schema: { operationId: 'getVault', params: IdParams, response: { 200: Type.Ref('Vault') } },
    handler: (request) =>
      request.runReadTransaction((tx) => requireVaultAccess(tx, request.params.id)),
  });

  app.post('/vaults/:id/leave', {
    schema: { operationId: 'leaveVault', params: IdParams, response: { 204: NoContent } },
    async handler(request, reply) {
      await request.runTransaction((tx) =>
        callFunction(tx, sql`leave_vault(${request.params.id})`),
      );
      return reply.code(204).send();
    },
  });
}
