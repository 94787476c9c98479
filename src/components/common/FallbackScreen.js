import { useTranslation } from 'react-i18next';
import { useGoBack } from '../../hooks/use-go-back';
import { EmptyState } from './EmptyState';
import { QueryState } from './QueryState';
import { ScrollScreen } from './ScrollScreen';

/**
 * Replaces a screen whose record is not available: the loading or error state of `query`, and
 * otherwise an explanation, by default that the record is gone, with a button that goes back.
 */
export function FallbackScreen({
  query = {},
  title,
  icon = 'help-circle-outline',
  emptyTitle,
  message,
  actionLabel,
  onAction,
}) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <ScrollScreen title={title}>
      <QueryState query={query}>
        <EmptyState
          icon={icon}
          title={emptyTitle ?? t('common.missing.title')}
          message={message ?? t('common.missing.message')}
          actionLabel={actionLabel ?? t('common.goBack')}
          onAction={onAction ?? goBack}
        />
      </QueryState>
    </ScrollScreen>
  );
}
