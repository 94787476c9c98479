import Type from 'typebox';
import { ApiError, createFieldError } from '../../errors.js';
import { Enum, NoContent, Uuid } from '../../schemas.js';
import { createPreviewStream, getPreviewMimeType } from './preview.js';
import { BinaryResponse } from './schemas.js';
import { authorizeDownload, deleteFileRecord } from './service.js';

const StorageKeyParams = Type.Object({ storageKey: Uuid });

export default async function fileRoutes(app) {
  const { keyring, fileStore } = app;

  async function sendPreview(reply, file) {
    const previewMimeType = getPreviewMimeType(file.mimeType);
    if (!previewMimeType) {
      throw createFieldError('variant', 'enum', `A file of type ${file.mimeType} has no preview`);
    }
    const content = await fileStore.readFile(file);
    const preview = await createPreviewStream(content, file.mimeType).catch((error) => {
      throw new ApiError('file_damaged', `The image cannot be decoded: ${error.message}`);
    });
    return reply.type(previewMimeType).send(preview);
  }

  app.get('/files/:storageKey', {
    exposeHeadRoute: false,
    schema: {
      operationId: 'downloadFile',
      params: StorageKeyParams,
      querystring: Type.Object({ variant: Type.Optional(Enum(['original', 'preview'])) }),
      response: { 200: BinaryResponse('The file, with the Content-Type detected at upload') },
    },
    async handler(request, reply) {
      const file = await request.runTransaction((tx) =>
        authorizeDownload(tx, keyring, request.params.storageKey),
      );
      if (request.query.variant === 'preview') return sendPreview(reply, file);
      const plaintext = await fileStore.openFile(file);
      // If a later chunk fails authentication, the response ends short of Content-Length.
      return reply.type(file.mimeType).header('content-length', file.sizeBytes).send(plaintext);
    },
  });

  app.delete('/files/:storageKey', {
    schema: { operationId: 'deleteFile', params: StorageKeyParams, response: { 204: NoContent } },
    async handler(request, reply) {
      await request.runTransaction((tx) => deleteFileRecord(tx, request.params.storageKey));
      await fileStore.deleteQueuedFiles();
      return reply.code(204).send();
    },
  });
}
