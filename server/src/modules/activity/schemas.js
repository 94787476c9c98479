import Type from 'typebox';
import { ACTIVITY_ACTIONS, RECORD_TYPES } from '../../constants.js';
import { Enum, Nullable, Timestamp, Uuid } from '../../schemas.js';

const Change = Type.Object({
  field: Type.String(),
  before: Nullable(Type.String()),
  after: Nullable(Type.String()),
});

export const ActivityItem = Type.Object(
  {
    id: Uuid,
    action: Enum(ACTIVITY_ACTIONS),
    recordType: Enum(RECORD_TYPES),
    recordId: Nullable(Uuid),
    recordTitle: Nullable(Type.String(), { description: 'Null once the record is deleted.' }),
    actorLabel: Nullable(Type.String(), { description: 'Null for a scheduled event.' }),
    isOwner: Type.Boolean(),
    createdAt: Timestamp,
    canUndo: Type.Boolean(),
    changes: Type.Array(Change),
  },
  { $id: 'ActivityItem' },
);

export const ActivityQuery = Type.Object({
  before: Type.Optional(Uuid),
  limit: Type.Optional(Type.Integer({ minimum: 1, maximum: 200, default: 50 })),
});
