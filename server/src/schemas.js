import Type from 'typebox';
import { ERROR_CODES } from './errors.js';
import { SECTIONS } from './constants.js';

// The `x-` keywords normalize a value before it is checked; see validation.js.

export const Uuid = Type.String({ format: 'uuid', 'x-lowercase': true });
export const Email = Type.String({
  format: 'email',
  maxLength: 254,
  'x-trim': true,
  'x-lowercase': true,
});
export const Timestamp = Type.String({ format: 'date-time' });
export const CalendarDate = Type.String({ format: 'date' });
export const Version = Type.Integer({ minimum: 1 });
export const IsDamaged = Type.Optional(
  Type.Boolean({ description: 'Present when the stored content fails authentication.' }),
);

export function Enum(values, options) {
  return Type.Unsafe({ type: 'string', enum: values, ...options });
}

export function Nullable(schema, options) {
  const enumeration = schema.enum && { enum: [...schema.enum, null] };
  return Type.Unsafe({ ...schema, type: [schema.type, 'null'], ...enumeration, ...options });
}

/** Trimmed, and never blank. */
export function RequiredText(maxLength) {
  return Type.String({ minLength: 1, maxLength, 'x-trim': true });
}

/** Trimmed; null when blank or absent. */
export function OptionalText(maxLength) {
  const options = { default: null, 'x-trim': true, 'x-empty-as-null': true };
  return Type.Optional(Nullable(Type.String({ maxLength }), options));
}

/** Stored as typed; '' when null or absent. */
export function PlainText(maxLength, options) {
  const nullOptions = { default: '', 'x-null-as-empty': true };
  return Type.Optional(Nullable(Type.String({ maxLength, ...options }), nullOptions));
}

/** Trimmed; '' when null or absent. */
export function TrimmedText(maxLength) {
  return PlainText(maxLength, { 'x-trim': true });
}

export const Section = Enum(SECTIONS);
export const SectionQuery = Type.Object({ section: Type.Optional(Section) });
export const IdParams = Type.Object({ id: Uuid });
export const NoContent = Type.Null({ description: 'No content' });

export const ErrorBody = Type.Object(
  {
    code: Enum(ERROR_CODES),
    message: Type.String(),
    fields: Type.Optional(Type.Object({}, { additionalProperties: Type.String() })),
    challengeId: Type.Optional(Uuid),
  },
  { $id: 'Error' },
);
