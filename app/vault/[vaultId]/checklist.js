import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ChecklistProgress } from '../../../src/components/checklist/ChecklistProgress';
import { TaskCard } from '../../../src/components/checklist/TaskCard';
import { ListScreen } from '../../../src/components/common/ListScreen';
import { Notice } from '../../../src/components/common/Notice';
import { useChecklistTicks } from '../../../src/hooks/use-checklist-ticks';
import { useVaultContent } from '../../../src/hooks/use-vault-content';
import { buildChecklist } from '../../../src/utils/checklist';

export default function ChecklistScreen() {
  const { t } = useTranslation();
  const { vaultId } = useLocalSearchParams();
  const content = useVaultContent(vaultId);
  const { tickedIds, setIsTicked } = useChecklistTicks(vaultId);
  const isLoaded = tickedIds !== null && !content.isPending && !content.error;
  const tasks = isLoaded ? buildChecklist(content) : [];
  const tickedCount = tasks.filter(({ id }) => tickedIds.includes(id)).length;

  return (
    <ListScreen
      title={t('emergencySummary.checklist.title')}
      query={{ isPending: !isLoaded, error: content.error }}
      items={tasks}
      renderItem={({ item }) => (
        <TaskCard
          vaultId={vaultId}
          task={item}
          isTicked={tickedIds.includes(item.id)}
          onChange={(isTicked) => setIsTicked(item.id, isTicked)}
        />
      )}
      listHeader={
        isLoaded && <ChecklistProgress tickedCount={tickedCount} taskCount={tasks.length} />
      }
      listFooter={
        isLoaded && (
          <Notice
            icon="lock-closed-outline"
            message={t('emergencySummary.checklist.storageNote')}
          />
        )
      }
    />
  );
}
