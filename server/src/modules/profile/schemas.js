import Type from 'typebox';
import { MAX_LENGTH } from '../../constants.js';
import {
  CalendarDate,
  IsDamaged,
  Nullable,
  Timestamp,
  TrimmedText,
  Uuid,
  Version,
} from '../../schemas.js';

export const Profile = Type.Object(
  {
    vaultId: Uuid,
    legalName: Type.String(),
    dateOfBirth: Nullable(CalendarDate),
    idLocations: Type.String(),
    allergies: Type.String(),
    medications: Type.String(),
    conditions: Type.String(),
    version: Version,
    updatedAt: Timestamp,
    isDamaged: IsDamaged,
  },
  { $id: 'Profile' },
);

export const ProfileUpdate = Type.Object({
  legalName: TrimmedText(MAX_LENGTH.shortText),
  dateOfBirth: Type.Optional(Nullable(CalendarDate, { default: null, 'x-empty-as-null': true })),
  idLocations: TrimmedText(MAX_LENGTH.notes),
  allergies: TrimmedText(MAX_LENGTH.notes),
  medications: TrimmedText(MAX_LENGTH.notes),
  conditions: TrimmedText(MAX_LENGTH.notes),
  version: Version,
});
