import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useErrorDialog } from '../../hooks/use-dialog';
import { useAdapters } from '../../hooks/use-runtime';
import { getNewMessageRoute } from '../../utils/messages';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

export function MicrophoneDenied({ vaultId }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { linking } = useAdapters();
  const showError = useErrorDialog();

  return (
    <EmptyState
      icon="mic-off-outline"
      title={t('messages.recorder.deniedTitle')}
      message={t('messages.recorder.deniedMessage')}
      actionLabel={t('messages.recorder.openSettings')}
      onAction={() => linking.openSettings().catch(showError)}
    >
      <Button
        variant="text"
        label={t('messages.recorder.writeInstead')}
        onPress={() => router.replace(getNewMessageRoute(vaultId, 'letter'))}
      />
    </EmptyState>
  );
}
