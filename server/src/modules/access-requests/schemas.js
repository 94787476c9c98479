import Type from 'typebox';
import { ACCESS_REQUEST_REASONS, WAITING_PERIODS_DAYS } from '../../constants.js';
import { Enum, Nullable, Timestamp, Uuid } from '../../schemas.js';

export const EmergencyPlan = Type.Object({
  waitingPeriodDays: Type.Integer({ enum: WAITING_PERIODS_DAYS }),
});

export const NewAccessRequest = Type.Object({ reason: Enum(ACCESS_REQUEST_REASONS) });

export const AccessRequest = Type.Object(
  {
    id: Uuid,
    vaultId: Uuid,
    reason: Enum(ACCESS_REQUEST_REASONS),
    status: Enum(['waiting', 'open', 'denied', 'cancelled', 'closed']),
    requesterLabel: Type.String(),
    requesterShareId: Nullable(Uuid, { description: 'Null unless the caller is the owner.' }),
    isRequester: Type.Boolean(),
    createdAt: Timestamp,
    opensAt: Timestamp,
    confirmedAt: Nullable(Timestamp),
    messagesOpenAt: Nullable(Timestamp),
    canConfirm: Type.Boolean(),
    retryAt: Nullable(Timestamp, { description: 'Set while a denied requester must wait.' }),
  },
  { $id: 'AccessRequest' },
);
