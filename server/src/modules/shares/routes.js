import Type from 'typebox';
import { MailError } from '../../emails/mail-error.js';
import { IdParams, NoContent } from '../../schemas.js';
import { markInvitationSent, sendInvitation } from './invitation-delivery.js';
import { NewShare, Share, ShareUpdate } from './schemas.js';
import { createShare, listShares, resendInvitation, revokeShare, updateShare } from './service.js';

/** @returns The share, whose `emailStatus` says whether the mail server took the invitation. */
async function deliverInvitation(request, invitation) {
  try {
    await sendInvitation(request.server, invitation);
  } catch (error) {
    if (!(error instanceof MailError)) throw error;
    request.log.warn({ shareId: invitation.share.id }, error.message);
    return invitation.share;
  }
  await request.runTransaction((tx) => markInvitationSent(tx, invitation.token));
  return { ...invitation.share, emailStatus: 'sent' };
}

export default async function shareRoutes(app) {
  const { keyring } = app;
  app.addSchema(Share);

  app.get('/shares', {
    schema: { operationId: 'listShares', response: { 200: Type.Array(Type.Ref('Share')) } },
    handler: (request) => request.runReadTransaction((tx) => listShares(tx, keyring)),
  });

  app.post('/shares', {
    schema: { operationId: 'createShare', body: NewShare, response: { 201: Type.Ref('Share') } },
    async handler(request, reply) {
      const invitation = await request.runTransaction((tx) =>
        createShare(tx, keyring, request.body),
      );
      return reply.code(201).send(await deliverInvitation(request, invitation));
    },
  });

  app.put('/shares/:id', {
    schema: {
      operationId: 'updateShare',
      params: IdParams,
      body: ShareUpdate,
      response: { 200: Type.Ref('Share') },
    },
    async handler(request) {
      const result = await request.runTransaction((tx) =>
        updateShare(tx, keyring, request.params.id, request.body),
      );
      return result.token ? deliverInvitation(request, result) : result.share;
    },
  });

  app.post('/shares/:id/resend', {
    schema: {
      operationId: 'resendInvitation',
      params: IdParams,
      response: { 200: Type.Ref('Share') },
    },
    async handler(request) {
      const invitation = await request.runTransaction((tx) =>
        resendInvitation(tx, keyring, request.params.id),
      );
      return deliverInvitation(request, invitation);
    },
  });

  app.delete('/shares/:id', {
    schema: { operationId: 'revokeShare', params: IdParams, response: { 204: NoContent } },
    async handler(request, reply) {
      await request.runTransaction((tx) => revokeShare(tx, request.params.id));
      return reply.code(204).send();
    },
  });
}
