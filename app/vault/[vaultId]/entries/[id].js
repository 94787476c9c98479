import { useLocalSearchParams } from 'expo-router';
import { RecordDetail } from '../../../../src/components/records/RecordDetail';
import { useDeleteEntry, useEntries } from '../../../../src/hooks/use-entries';

export default function EntryDetailScreen() {
  const { vaultId, id } = useLocalSearchParams();
  const entries = useEntries(vaultId);
  const deletion = useDeleteEntry(vaultId);
  return (
    <RecordDetail
      vaultId={vaultId}
      recordType="entry"
      recordId={id}
      query={entries}
      deleteMutation={deletion}
    />
  );
}
