import Type from 'typebox';
import { ApiError } from '../../errors.js';
import { Uuid } from '../../schemas.js';
import { detectRecordingType, isAudioOnly } from '../files/content-type.js';
import { uploadRouteOptions } from '../files/multipart-upload.js';
import { FilePart } from '../files/schemas.js';
import { storeUpload } from '../files/store-upload.js';
import { NewLetter } from '../messages/schemas.js';
import { createMessage } from '../messages/service.js';
import { requireVaultAccess } from '../vaults/access.js';

const MAX_DURATION_SECONDS = 600;

const { id, title, recipientShareIds, releaseOnDeath } = NewLetter.properties;
const RecordingUpload = Type.Object({
  id,
  vaultId: Uuid,
  title,
  durationSec: Type.Integer({ minimum: 0, maximum: MAX_DURATION_SECONDS }),
  recipientShareIds,
  releaseOnDeath,
  file: FilePart,
});

async function requireMessageAuthor(tx, vaultId) {
  const vault = await requireVaultAccess(tx, vaultId);
  if (vault.level !== 'owner') {
    throw new ApiError('write_forbidden', `Only the owner of vault ${vaultId} writes messages`);
  }
}

export default async function recordingRoutes(app) {
  const { keyring, fileStore } = app;

  async function requireAudioOnly(file, mimeType) {
    if (!(await isAudioOnly(await fileStore.openFile(file), mimeType))) {
      throw new ApiError('file_type_unsupported', 'file must have an audio track and no video');
    }
  }

  app.post('/recordings', {
    ...uploadRouteOptions,
    schema: {
      operationId: 'uploadRecording',
      consumes: ['multipart/form-data'],
      body: RecordingUpload,
      response: { 201: Type.Ref('Message') },
    },
    async handler(request, reply) {
      const { vaultId, file, ...fields } = request.body;
      const message = await storeUpload(request, {
        checkAccess: (tx) => requireMessageAuthor(tx, vaultId),
        detectType: detectRecordingType,
        verifyFile: requireAudioOnly,
        createRecord: (tx, fileColumns) =>
          createMessage(tx, keyring, vaultId, { ...fields, ...fileColumns, kind: 'voice' }),
      });
      return reply.code(201).send(message);
    },
  });
}
