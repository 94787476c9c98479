import Type from 'typebox';
import { IdParams, NoContent, SectionQuery } from '../../schemas.js';
import { deleteRecord, reviewRecord } from '../records/versioned-records.js';
import { CallOrder, Contact, ContactUpdate, NewContact } from './schemas.js';
import {
  CONTACT_RECORD,
  createContact,
  listContacts,
  setCallOrder,
  updateContact,
} from './service.js';

export default async function contactRoutes(app) {
  const { keyring } = app;
  app.addSchema(Contact);

  app.get('/vaults/:id/contacts', {
    schema: {
      operationId: 'listContacts',
      params: IdParams,
      querystring: SectionQuery,
      response: { 200: Type.Array(Type.Ref('Contact')) },
    },
    handler: (request) =>
      request.runReadTransaction((tx) =>
        listContacts(tx, keyring, request.params.id, request.query.section),
      ),
  });

  app.post('/vaults/:id/contacts', {
    schema: {
      operationId: 'createContact',
      params: IdParams,
      body: NewContact,
      response: { 201: Type.Ref('Contact') },
    },
    async handler(request, reply) {
      const contact = await request.runTransaction((tx) =>
        createContact(tx, keyring, request.params.id, request.body),
      );
      return reply.code(201).send(contact);
    },
  });

  app.put('/contacts/:id', {
    schema: {
      operationId: 'updateContact',
      params: IdParams,
      body: ContactUpdate,
      response: { 200: Type.Ref('Contact') },
    },
    handler: (request) =>
      request.runTransaction((tx) => updateContact(tx, keyring, request.params.id, request.body)),
  });

  app.post('/contacts/:id/review', {
    schema: {
      operationId: 'reviewContact',
      params: IdParams,
      response: { 200: Type.Ref('Contact') },
    },
    handler: (request) =>
      request.runTransaction((tx) => reviewRecord(tx, keyring, CONTACT_RECORD, request.params.id)),
  });

  app.delete('/contacts/:id', {
    schema: { operationId: 'deleteContact', params: IdParams, response: { 204: NoContent } },
    async handler(request, reply) {
      await request.runTransaction((tx) => deleteRecord(tx, CONTACT_RECORD, request.params.id));
      return reply.code(204).send();
    },
  });

  app.put('/vaults/:id/call-order', {
    schema: {
      operationId: 'setCallOrder',
      params: IdParams,
      body: CallOrder,
      response: { 200: Type.Array(Type.Ref('Contact')) },
    },
    handler: (request) =>
      request.runTransaction((tx) =>
        setCallOrder(tx, keyring, request.params.id, request.body.contactIds),
      ),
  });
}
