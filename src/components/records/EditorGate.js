import { useState } from 'react';
import { useVault, useVaults } from '../../hooks/use-vaults';
import { UnavailableScreen } from './UnavailableScreen';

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
  return editedRecord ? (
    renderEditor(editedRecord)
  ) : (
    <UnavailableScreen query={vault ? query : vaults} isReadOnly={isReadable} />
  );
}
