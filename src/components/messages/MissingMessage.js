import { useTranslation } from 'react-i18next';
import { FallbackScreen } from '../common/FallbackScreen';

/** The screen for a message that is still loading, or that `query` does not contain. */
export function MissingMessage({ query }) {
  const { t } = useTranslation();
  return (
    <FallbackScreen
      query={query}
      title={t('common.tabs.messages')}
      icon="mail-outline"
      emptyTitle={t('messages.detail.missingTitle')}
      message={t('messages.detail.missingMessage')}
    />
  );
}
