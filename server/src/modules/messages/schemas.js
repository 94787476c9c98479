import Type from 'typebox';
import { MAX_LENGTH, MESSAGE_KINDS, MESSAGE_STATUSES } from '../../constants.js';
import { Enum, Nullable, RequiredText, Uuid, Version } from '../../schemas.js';
import { NewRecordId, RecordSchema } from '../records/schemas.js';

export const Message = RecordSchema('Message', {
  kind: Enum(MESSAGE_KINDS),
  title: Type.String(),
  body: Nullable(Type.String()),
  storageKey: Nullable(Uuid),
  mimeType: Nullable(Type.String()),
  durationSec: Nullable(Type.Integer()),
  status: Enum(MESSAGE_STATUSES, { description: 'Includes a release after death.' }),
  releaseOnDeath: Type.Boolean(),
  recipientShareIds: Type.Array(Uuid, { description: 'Empty for a recipient.' }),
});

const Title = RequiredText(MAX_LENGTH.shortText);
const optionalFields = {
  body: Type.Optional(
    Nullable(Type.String({ maxLength: MAX_LENGTH.letter }), { 'x-empty-as-null': true }),
  ),
  recipientShareIds: Type.Optional(Type.Array(Uuid, { maxItems: 50 })),
  releaseOnDeath: Type.Optional(Type.Boolean()),
};

export const NewLetter = Type.Object({ id: NewRecordId, title: Title, ...optionalFields });

export const MessageUpdate = Type.Object(
  {
    status: Type.Optional(Enum(MESSAGE_STATUSES)),
    title: Type.Optional(Title),
    ...optionalFields,
    version: Type.Optional(Version),
  },
  {
    description: '`status` alone, or content with `version`, in which case `status` is ignored.',
    if: { required: ['version'] },
    else: { required: ['status'] },
    dependencies: {
      title: ['version'],
      body: ['version'],
      recipientShareIds: ['version'],
      releaseOnDeath: ['version'],
    },
  },
);
