import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/use-announcement';
import { getErrorMessage } from '../../utils/error-message';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, title, onRetry }) {
  const { t } = useTranslation();
  const message = getErrorMessage(t, error);
  useAnnouncement(message);
  return (
    <EmptyState
      icon="alert-circle-outline"
      color="warning"
      title={title ?? t('common.loadErrorTitle')}
      message={message}
      actionLabel={t('common.tryAgain')}
      onAction={onRetry}
    />
  );
}
