import Type from 'typebox';
import { MAX_LENGTH, SHARE_LEVELS, SHARE_STATUSES } from '../../constants.js';
import { Email, Enum, IsDamaged, RequiredText, Section, Timestamp, Uuid } from '../../schemas.js';

const Sections = Type.Array(Section, { maxItems: 50 });

export const Share = Type.Object(
  {
    id: Uuid,
    vaultId: Uuid,
    inviteEmail: Type.String(),
    label: Type.String(),
    level: Enum(SHARE_LEVELS),
    sections: Type.Array(Section, { description: 'Empty unless `level` is `limited`.' }),
    status: Enum(SHARE_STATUSES),
    isExpired: Type.Boolean(),
    expiresAt: Timestamp,
    emailStatus: Enum(['sent', 'failed']),
    canRequestAccess: Type.Boolean(),
    emergencySections: Type.Array(Section),
    inviteOnAccess: Type.Boolean(),
    createdAt: Timestamp,
    isDamaged: IsDamaged,
  },
  { $id: 'Share' },
);

const editableFields = {
  inviteEmail: Email,
  label: RequiredText(MAX_LENGTH.shortText),
  level: Enum(SHARE_LEVELS),
  sections: Type.Optional(Sections),
  canRequestAccess: Type.Optional(Type.Boolean()),
  emergencySections: Type.Optional(Sections),
  inviteOnAccess: Type.Optional(Type.Boolean()),
};

export const NewShare = Type.Object({ vaultId: Type.Optional(Uuid), ...editableFields });

export const ShareUpdate = Type.Partial(Type.Object(editableFields));
