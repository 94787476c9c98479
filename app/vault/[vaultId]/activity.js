import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ActivityCard } from '../../../src/components/activity/ActivityCard';
import { ActivityFooter } from '../../../src/components/activity/ActivityFooter';
import { EmptyState } from '../../../src/components/common/EmptyState';
import { ListScreen } from '../../../src/components/common/ListScreen';
import { useActivity } from '../../../src/hooks/use-activity';
import { isActivityShown, markDayBoundaries } from '../../../src/utils/activity';

export default function ActivityScreen() {
  const { t } = useTranslation();
  const { vaultId } = useLocalSearchParams();
  const query = useActivity(vaultId);
  const items = markDayBoundaries(query.data?.pages.flat().filter(isActivityShown) ?? []);
  const isEmpty = items.length === 0 && !query.hasNextPage;

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching && !query.isError) query.fetchNextPage();
  }

  return (
    <ListScreen
      title={t('activity.title')}
      offlineMessage={t('activity.offline')}
      query={query}
      items={items}
      renderItem={({ item }) => <ActivityCard vaultId={vaultId} item={item} />}
      listProps={{ onEndReached: loadNextPage }}
      listFooter={!isEmpty && <ActivityFooter query={query} />}
      emptyState={
        isEmpty && (
          <EmptyState
            icon="list-outline"
            color="violet"
            title={t('activity.emptyTitle')}
            message={t('activity.emptyMessage')}
          />
        )
      }
    />
  );
}
