import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard } from 'react-native';
import { useRuntime } from '../../hooks/use-runtime';
import { EmptyState } from '../common/EmptyState';
import { ScrollScreen } from '../common/ScrollScreen';

export function LockScreen() {
  const { t } = useTranslation();
  const { adapters, appLock } = useRuntime();
  const unlock = useCallback(
    () => appLock.unlock(t('auth.lock.prompt')).catch(adapters.crashReporter.captureError),
    [adapters, appLock, t],
  );

  useEffect(() => {
    Keyboard.dismiss();
    unlock();
  }, [unlock]);

  // Hardware back must not close the covered screen.
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, []);

  return (
    <ScrollScreen header={null} hasOfflineBanner={false}>
      <EmptyState
        icon="lock-closed-outline"
        title={t('auth.lock.title')}
        message={t('auth.lock.message')}
        actionLabel={t('auth.lock.unlock')}
        onAction={unlock}
      />
    </ScrollScreen>
  );
}
