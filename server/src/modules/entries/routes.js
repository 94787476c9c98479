import Type from 'typebox';
import { IdParams, NoContent, SectionQuery } from '../../schemas.js';
import { deleteRecord, reviewRecord } from '../records/versioned-records.js';
import { Entry, EntryUpdate, NewEntry } from './schemas.js';
import { createEntry, ENTRY_RECORD, listEntries, updateEntry } from './service.js';

export default async function entryRoutes(app) {
  const { keyring } = app;
  app.addSchema(Entry);

  app.get('/vaults/:id/entries', {
    schema: {
      operationId: 'listEntries',
      params: IdParams,
      querystring: SectionQuery,
      response: { 200: Type.Array(Type.Ref('Entry')) },
    },
    handler: (request) =>
      request.runReadTransaction((tx) =>
        listEntries(tx, keyring, request.params.id, request.query.section),
      ),
  });

  app.post('/vaults/:id/entries', {
    schema: {
      operationId: 'createEntry',
      params: IdParams,
      body: NewEntry,
      response: { 201: Type.Ref('Entry') },
    },
    async handler(request, reply) {
      const entry = await request.runTransaction((tx) =>
        createEntry(tx, keyring, request.params.id, request.body),
      );
      return reply.code(201).send(entry);
    },
  });

  app.put('/entries/:id', {
    schema: {
      operationId: 'updateEntry',
      params: IdParams,
      body: EntryUpdate,
      response: { 200: Type.Ref('Entry') },
    },
    handler: (request) =>
      request.runTransaction((tx) => updateEntry(tx, keyring, request.params.id, request.body)),
  });

  app.post('/entries/:id/review', {
    schema: { operationId: 'reviewEntry', params: IdParams, response: { 200: Type.Ref('Entry') } },
    handler: (request) =>
      request.runTransaction((tx) => reviewRecord(tx, keyring, ENTRY_RECORD, request.params.id)),
  });

  app.delete('/entries/:id', {
    schema: { operationId: 'deleteEntry', params: IdParams, response: { 204: NoContent } },
    async handler(request, reply) {
      await request.runTransaction((tx) => deleteRecord(tx, ENTRY_RECORD, request.params.id));
      return reply.code(204).send();
    },
  });
}
