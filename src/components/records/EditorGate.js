import { useState } from 'react';
import { useVault, useVaults } from '../../hooks/use-vaults';
import { FallbackScreen } from '../common/FallbackScreen';
import { ReadOnlyScreen } from './ReadOnlyScreen';

/**
 * Renders `renderEditor(record)` once `query` has data and the user may edit `record`. From then on
 * it keeps the editor, so that a deletion or a change of access cannot take typed text away.
 */
export function EditorGate({ vaultId, query, record, section = record?.section, renderEditor }) {
  const vaults = useVaults();
  const vault = useVault(vaultId);
  const [editedRecord, setEditedRecord] = useState(null);
  const isReadable = Boolean(query.data && record && vault?.sections.includes(section));

  if (!editedRecord && isReadable && vault.canEdit) {
    setEditedRecord(record);
  }
  if (editedRecord) return renderEditor(editedRecord);
  return isReadable ? <ReadOnlyScreen /> : <FallbackScreen query={vault ? query : vaults} />;
}
