import Type from 'typebox';
import { ENTRY_SECTIONS, ENTRY_TYPES_BY_SECTION, MAX_LENGTH } from '../../constants.js';
import { Enum, Nullable, OptionalText, PlainText, RequiredText, Version } from '../../schemas.js';
import { NewRecordId, RecordSchema } from '../records/schemas.js';

const EntryType = Enum([...new Set(Object.values(ENTRY_TYPES_BY_SECTION).flat())]);

export const Entry = RecordSchema('Entry', {
  section: Enum(ENTRY_SECTIONS),
  type: EntryType,
  title: Type.String(),
  institution: Nullable(Type.String()),
  accountRef: Nullable(Type.String()),
  location: Nullable(Type.String()),
  phone: Nullable(Type.String()),
  website: Nullable(Type.String()),
  beneficiary: Nullable(Type.String()),
  notes: Type.String(),
});

const contentFields = {
  type: EntryType,
  title: RequiredText(MAX_LENGTH.shortText),
  institution: OptionalText(MAX_LENGTH.shortText),
  accountRef: OptionalText(MAX_LENGTH.shortText),
  location: OptionalText(MAX_LENGTH.location),
  phone: OptionalText(MAX_LENGTH.shortText),
  website: OptionalText(MAX_LENGTH.shortText),
  beneficiary: OptionalText(MAX_LENGTH.shortText),
  notes: PlainText(MAX_LENGTH.notes),
};

export const NewEntry = Type.Object({
  id: NewRecordId,
  section: Enum(ENTRY_SECTIONS),
  ...contentFields,
});

export const EntryUpdate = Type.Object({ ...contentFields, version: Version });
