import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../../src/components/common/Screen';
import { RecordDetail } from '../../../../src/components/records/RecordDetail';
import { UnavailableScreen } from '../../../../src/components/records/UnavailableScreen';
import { useDeleteEntry, useEntries } from '../../../../src/hooks/use-entries';
import { describeEntry } from '../../../../src/utils/record-descriptions';

export default function EntryDetailScreen() {
  const { t } = useTranslation();
  const { vaultId, id } = useLocalSearchParams();
  const entries = useEntries(vaultId);
  const deletion = useDeleteEntry(vaultId);
  const entry = entries.data?.find((candidate) => candidate.id === id);

  if (!entry) {
    return deletion.isPending || deletion.isSuccess ? (
      <Screen />
    ) : (
      <UnavailableScreen query={entries} />
    );
  }
  return (
    <RecordDetail
      recordType="entry"
      record={entry}
      description={entry.isDamaged ? null : describeEntry(t, entry)}
      formRoute={`/vault/${vaultId}/entries/form?id=${id}`}
      deleteMutation={deletion}
    />
  );
}
