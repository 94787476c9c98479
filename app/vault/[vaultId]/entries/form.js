import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { EditorGate } from '../../../../src/components/records/EditorGate';
import { EntryEditor } from '../../../../src/components/records/EntryEditor';
import { useEntries } from '../../../../src/hooks/use-entries';
import { useAdapters } from '../../../../src/hooks/use-runtime';
import { createBlankEntry } from '../../../../src/utils/entry-types';

export default function EntryFormScreen() {
  const { vaultId, id, section, type } = useLocalSearchParams();
  const { crypto } = useAdapters();
  const entries = useEntries(vaultId);
  const [newId] = useState(() => crypto.createId());
  const entry = id
    ? entries.data?.find((candidate) => candidate.id === id && !candidate.isDamaged)
    : createBlankEntry({ id: newId, section, type });

  return (
    <EditorGate
      vaultId={vaultId}
      query={entries}
      record={entry}
      renderEditor={(record) => (
        <EntryEditor vaultId={vaultId} entry={record} entriesQuery={entries} />
      )}
    />
  );
}
