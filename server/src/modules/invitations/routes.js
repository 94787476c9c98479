import { sql } from 'drizzle-orm';
import Type from 'typebox';
import { hashToken } from '../../crypto/tokens.js';
import { callFunction } from '../../db/queries.js';
import { Invitation, InvitationReference } from './schemas.js';

/** An invitee cannot read the share's row, so each step is a SQL function that holds its rules. */
async function callInvitationFunction(tx, functionName, { token, shareId = null }) {
  const tokenHash = token ? hashToken(token) : null;
  const [invitation] = await callFunction(
    tx,
    sql`${sql.identifier(functionName)}(${tokenHash}, ${shareId})`,
  );
  return invitation;
}

export default async function invitationRoutes(app) {
  const schema = { body: InvitationReference, response: { 200: Type.Ref('Invitation') } };
  app.addSchema(Invitation);

  app.get('/invitations', {
    schema: {
      operationId: 'listInvitations',
      response: { 200: Type.Array(Type.Ref('Invitation')) },
    },
    handler: (request) =>
      request.runReadTransaction((tx) => callFunction(tx, sql`list_invitations()`)),
  });

  app.post('/shares/preview', {
    config: { isPublic: true },
    schema: { operationId: 'previewInvitation', ...schema },
    handler: (request) =>
      request.runTransaction((tx) =>
        callInvitationFunction(tx, 'preview_invitation', request.body),
      ),
  });

  app.post('/shares/accept', {
    schema: { operationId: 'acceptInvitation', ...schema },
    handler: (request) =>
      request.runTransaction((tx) => callInvitationFunction(tx, 'accept_invitation', request.body)),
  });

  app.post('/shares/decline', {
    schema: { operationId: 'declineInvitation', ...schema },
    handler: (request) =>
      request.runTransaction((tx) =>
        callInvitationFunction(tx, 'decline_invitation', request.body),
      ),
  });
}
