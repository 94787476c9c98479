import Type from 'typebox';
import { ApiError } from '../../errors.js';
import { IdParams, NoContent } from '../../schemas.js';
import { detectDocumentType } from '../files/content-type.js';
import { uploadRouteOptions } from '../files/multipart-upload.js';
import { storeUpload } from '../files/store-upload.js';
import { deleteRecord } from '../records/versioned-records.js';
import { requireVaultAccess } from '../vaults/access.js';
import { Document, DocumentUpdate, DocumentUpload } from './schemas.js';
import { createDocument, DOCUMENT_RECORD, listDocuments, updateDocument } from './service.js';

async function requireEditAccess(tx, vaultId) {
  const vault = await requireVaultAccess(tx, vaultId);
  if (!vault.canEdit) throw new ApiError('write_forbidden', `Vault ${vaultId} is not writable`);
}

export default async function documentRoutes(app) {
  const { keyring, fileStore } = app;
  app.addSchema(Document);

  app.get('/vaults/:id/documents', {
    schema: {
      operationId: 'listDocuments',
      params: IdParams,
      response: { 200: Type.Array(Type.Ref('Document')) },
    },
    handler: (request) =>
      request.runReadTransaction((tx) => listDocuments(tx, keyring, request.params.id)),
  });

  app.post('/documents', {
    ...uploadRouteOptions,
    schema: {
      operationId: 'uploadDocument',
      consumes: ['multipart/form-data'],
      body: DocumentUpload,
      response: { 201: Type.Ref('Document') },
    },
    async handler(request, reply) {
      const document = await storeUpload(request, {
        checkAccess: (tx) => requireEditAccess(tx, request.body.vaultId),
        detectType: detectDocumentType,
        createRecord: (tx, fileColumns) => createDocument(tx, keyring, request.body, fileColumns),
      });
      return reply.code(201).send(document);
    },
  });

  app.put('/documents/:id', {
    schema: {
      operationId: 'updateDocument',
      params: IdParams,
      body: DocumentUpdate,
      response: { 200: Type.Ref('Document') },
    },
    handler: (request) =>
      request.runTransaction((tx) => updateDocument(tx, keyring, request.params.id, request.body)),
  });

  app.delete('/documents/:id', {
    schema: { operationId: 'deleteDocument', params: IdParams, response: { 204: NoContent } },
    async handler(request, reply) {
      await request.runTransaction((tx) => deleteRecord(tx, DOCUMENT_RECORD, request.params.id));
      await fileStore.deleteQueuedFiles();
      return reply.code(204).send();
    },
  });
}
