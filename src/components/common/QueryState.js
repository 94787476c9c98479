import { useTranslation } from 'react-i18next';
import { useIsConnected } from '../../hooks/use-connection';
import { useRefresh } from '../../hooks/use-refresh';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { ListSkeleton } from './ListSkeleton';

/** Renders `children` once `query` has data; cached data is shown even if a refetch failed. */
export function QueryState({ query, children = null }) {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const { isRefreshing, refresh } = useRefresh();

  if (query.data !== undefined || !(query.isPending || query.error)) return children;
  if (!isConnected) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        color="warning"
        title={t('common.offline.notSavedTitle')}
        message={t('common.offline.notSavedMessage')}
      />
    );
  }
  if (query.error && !isRefreshing) return <ErrorState error={query.error} onRetry={refresh} />;
  return <ListSkeleton />;
}
