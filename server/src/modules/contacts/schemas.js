import Type from 'typebox';
import { CONTACT_SECTIONS, MAX_LENGTH } from '../../constants.js';
import {
  Email,
  Enum,
  Nullable,
  OptionalText,
  PlainText,
  RequiredText,
  TrimmedText,
  Uuid,
  Version,
} from '../../schemas.js';
import { NewRecordId, RecordSchema } from '../records/schemas.js';

const ContactKind = Enum([
  'emergency',
  'spouse',
  'child',
  'beneficiary',
  'call_list',
  'attorney',
  'executor',
  'doctor',
  'advisor',
  'other',
]);

export const Contact = RecordSchema('Contact', {
  section: Enum(CONTACT_SECTIONS),
  kind: ContactKind,
  name: Type.String(),
  relation: Type.String(),
  phone: Nullable(Type.String()),
  email: Nullable(Type.String()),
  notes: Type.String(),
  callOrder: Nullable(Type.Integer()),
});

const contentFields = {
  kind: ContactKind,
  name: RequiredText(MAX_LENGTH.shortText),
  relation: TrimmedText(MAX_LENGTH.shortText),
  phone: OptionalText(MAX_LENGTH.shortText),
  email: Type.Optional(Nullable(Email, { default: null, 'x-empty-as-null': true })),
  notes: PlainText(MAX_LENGTH.notes),
};

export const NewContact = Type.Object({
  id: NewRecordId,
  section: Enum(CONTACT_SECTIONS),
  ...contentFields,
});

export const ContactUpdate = Type.Object({ ...contentFields, version: Version });

export const CallOrder = Type.Object({ contactIds: Type.Array(Uuid, { maxItems: 1000 }) });
