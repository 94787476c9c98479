import Type from 'typebox';
import { MailError } from '../../emails/mail-error.js';
import { IdParams, NoContent } from '../../schemas.js';
import { defineCounter, enforceRateLimit } from '../accounts/rate-limits.js';
import { markInvitationSent, sendInvitation } from './invitation-delivery.js';
import { NewShare, Share, ShareUpdate } from './schemas.js';
import { createShare, listShares, resendInvitation, revokeShare, updateShare } from './service.js';

const MAX_INVITATIONS_PER_DAY = 100;
const DAY_SEC = 24 * 60 * 60;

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

/** Commits `change(tx)` and mails the invitation that it issues, if any. */
async function applyShareChange(request, change) {
  const result = await request.runTransaction(async (tx) => {
    const { share, owner, token } = await change(tx);
    if (token) {
      // An invitation goes to any address. A refusal here rolls the new token back.
      const counter = defineCounter('invitations', share.vaultId, DAY_SEC);
      await enforceRateLimit(request.server.database.ownerDb, counter, MAX_INVITATIONS_PER_DAY);
    }
    return { share, owner, token };
  });
  return result.token ? deliverInvitation(request, result) : result.share;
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
      const share = await applyShareChange(request, (tx) => createShare(tx, keyring, request.body));
      return reply.code(201).send(share);
    },
  });

  app.put('/shares/:id', {
    schema: {
      operationId: 'updateShare',
      params: IdParams,
      body: ShareUpdate,
      response: { 200: Type.Ref('Share') },
    },
    handler: (request) =>
      applyShareChange(request, (tx) => updateShare(tx, keyring, request.params.id, request.body)),
  });

  app.post('/shares/:id/resend', {
    schema: {
      operationId: 'resendInvitation',
      params: IdParams,
      response: { 200: Type.Ref('Share') },
    },
    handler: (request) =>
      applyShareChange(request, (tx) => resendInvitation(tx, keyring, request.params.id)),
  });

  app.delete('/shares/:id', {
    schema: { operationId: 'revokeShare', params: IdParams, response: { 204: NoContent } },
    async handler(request, reply) {
      await request.runTransaction((tx) => revokeShare(tx, request.params.id));
      return reply.code(204).send();
    },
  });
}
