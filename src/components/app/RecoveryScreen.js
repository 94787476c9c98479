import { hideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../hooks/use-runtime';
import { EmptyState } from '../common/EmptyState';
import { ScrollScreen } from '../common/ScrollScreen';

/** The router's error boundary. It renders outside the root layout's providers. */
export function RecoveryScreen({ error, retry }) {
  const { t } = useTranslation();
  const { crashReporter } = useAdapters();

  useEffect(() => {
    crashReporter.captureError(error);
    hideAsync();
  }, [crashReporter, error]);

  return (
    <ScrollScreen header={null} hasOfflineBanner={false}>
      <EmptyState
        icon="refresh-outline"
        title={t('auth.recovery.title')}
        message={t('auth.recovery.message')}
        actionLabel={t('common.tryAgain')}
        onAction={retry}
      />
    </ScrollScreen>
  );
}
