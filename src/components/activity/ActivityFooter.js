import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../utils/error-message';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

/** The end of the list. Pages load on scroll; the button serves screen readers and retries. */
export function ActivityFooter({ query }) {
  const { t } = useTranslation();
  if (!query.hasNextPage) {
    return <Notice icon="lock-closed-outline" message={t('activity.privacyNote')} />;
  }
  return (
    <>
      {query.isFetchNextPageError && (
        <Notice color="danger" message={getErrorMessage(t, query.error)} />
      )}
      <Button
        variant="secondary"
        label={t('activity.loadMore')}
        isLoading={query.isFetchingNextPage}
        onPress={query.fetchNextPage}
      />
    </>
  );
}
