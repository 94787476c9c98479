import Type from 'typebox';
import { SHARE_LEVELS } from '../../constants.js';
import { Enum, RequiredText, Section, Timestamp, Uuid } from '../../schemas.js';

export const Invitation = Type.Object(
  {
    shareId: Uuid,
    vaultId: Uuid,
    ownerLabel: Type.String(),
    inviteEmail: Type.String(),
    level: Enum(SHARE_LEVELS),
    sections: Type.Array(Section),
    status: Enum(['pending', 'expired', 'accepted', 'declined', 'revoked']),
    expiresAt: Timestamp,
  },
  { $id: 'Invitation' },
);

export const InvitationReference = Type.Object(
  { token: Type.Optional(RequiredText(200)), shareId: Type.Optional(Uuid) },
  {
    description: "The mailed `token`, or the `shareId` of an invitation to the caller's address.",
    if: { required: ['shareId'] },
    else: { required: ['token'] },
  },
);
