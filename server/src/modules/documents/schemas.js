import Type from 'typebox';
import { MAX_LENGTH } from '../../constants.js';
import {
  CalendarDate,
  Enum,
  Nullable,
  OptionalText,
  RequiredText,
  Uuid,
  Version,
} from '../../schemas.js';
import { FilePart } from '../files/schemas.js';
import { NewRecordId, RecordSchema } from '../records/schemas.js';

// What phone and desktop file systems allow, so that no picked file is refused for its name.
const MAX_FILE_NAME_LENGTH = 255;

const Category = Enum(['will', 'power_of_attorney', 'health_care_directive', 'trust', 'other']);

const editableFields = {
  category: Category,
  fileName: RequiredText(MAX_FILE_NAME_LENGTH),
  signedOn: Type.Optional(Nullable(CalendarDate, { default: null, 'x-empty-as-null': true })),
  originalLocation: OptionalText(MAX_LENGTH.location),
};

export const DocumentUpload = Type.Object({
  id: NewRecordId,
  vaultId: Uuid,
  ...editableFields,
  file: FilePart,
});

export const DocumentUpdate = Type.Object({ ...editableFields, version: Version });

export const Document = RecordSchema('Document', {
  category: Category,
  fileName: Type.String(),
  mimeType: Type.String(),
  sizeBytes: Type.Integer(),
  storageKey: Uuid,
  status: Enum(['stored']),
  signedOn: Nullable(CalendarDate),
  originalLocation: Nullable(Type.String()),
  previewMimeType: Nullable(Type.String()),
});
