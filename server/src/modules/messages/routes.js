import Type from 'typebox';
import { IdParams, NoContent } from '../../schemas.js';
import { deleteRecord } from '../records/versioned-records.js';
import { MessageUpdate, NewLetter } from './schemas.js';
import { createMessage, listMessages, MESSAGE_RECORD, updateMessage } from './service.js';

export default async function messageRoutes(app) {
  const { keyring } = app;

  app.get('/vaults/:id/messages', {
    schema: {
      operationId: 'listMessages',
      params: IdParams,
      response: { 200: Type.Array(Type.Ref('Message')) },
    },
    handler: (request) =>
      request.runReadTransaction((tx) => listMessages(tx, keyring, request.params.id)),
  });

  app.post('/vaults/:id/messages', {
    schema: {
      operationId: 'createLetter',
      params: IdParams,
      body: NewLetter,
      response: { 201: Type.Ref('Message') },
    },
    async handler(request, reply) {
      const letter = await request.runTransaction((tx) =>
        createMessage(tx, keyring, request.params.id, { ...request.body, kind: 'letter' }),
      );
      return reply.code(201).send(letter);
    },
  });

  app.put('/messages/:id', {
    schema: {
      operationId: 'updateMessage',
      params: IdParams,
      body: MessageUpdate,
      response: { 200: Type.Ref('Message') },
    },
    handler: (request) =>
      request.runTransaction((tx) => updateMessage(tx, keyring, request.params.id, request.body)),
  });

  app.delete('/messages/:id', {
    schema: { operationId: 'deleteMessage', params: IdParams, response: { 204: NoContent } },
    async handler(request, reply) {
      await request.runTransaction((tx) => deleteRecord(tx, MESSAGE_RECORD, request.params.id));
      await app.fileStore.deleteQueuedFiles();
      return reply.code(204).send();
    },
  });
}
