import { activity } from '../../db/schema/activity.js';

/**
 * Records a read, which no trigger can observe. The database takes the actor from the session.
 * @param {{vaultId: string, action: 'downloaded' | 'exported', recordType: string, recordId?: string}} item
 */
export async function recordActivity(tx, { vaultId, action, recordType, recordId }) {
  await tx.insert(activity).values({ vaultId, action, recordType, recordId });
}
