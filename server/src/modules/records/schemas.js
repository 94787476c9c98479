import Type from 'typebox';
import { IsDamaged, Timestamp, Uuid, Version } from '../../schemas.js';

export const NewRecordId = Type.Optional(
  Type.Unsafe({
    ...Uuid,
    description: 'Chosen by the client, so that a retried request adds nothing.',
  }),
);

/** A response schema with the fields that every versioned record has. */
export function RecordSchema($id, fields) {
  return Type.Object(
    {
      id: Uuid,
      vaultId: Uuid,
      ...fields,
      version: Version,
      createdAt: Timestamp,
      updatedAt: Timestamp,
      isDamaged: IsDamaged,
    },
    { $id },
  );
}
