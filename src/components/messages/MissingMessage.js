import { useTranslation } from 'react-i18next';
import { useGoBack } from '../../hooks/use-go-back';
import { EmptyState } from '../common/EmptyState';
import { QueryState } from '../common/QueryState';
import { ScrollScreen } from '../common/ScrollScreen';

/** The screen for a message that is still loading, or that `query` does not contain. */
export function MissingMessage({ query }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <ScrollScreen title={t('common.tabs.messages')}>
      <QueryState query={query}>
        <EmptyState
          icon="mail-outline"
          title={t('messages.detail.missingTitle')}
          message={t('messages.detail.missingMessage')}
          actionLabel={t('messages.detail.goBack')}
          onAction={goBack}
        />
      </QueryState>
    </ScrollScreen>
  );
}
