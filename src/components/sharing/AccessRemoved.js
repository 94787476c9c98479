import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/use-announcement';
import { EmptyState } from '../common/EmptyState';
import { ScrollScreen } from '../common/ScrollScreen';

/** `vault` is undefined when the user's vault list does not contain it. */
export function AccessRemoved({ vault }) {
  const { t } = useTranslation();
  const router = useRouter();
  const showSharedVaults = () => router.dismissTo('/shared');
  useAnnouncement(t('sharing.accessRemoved.title'));
  return (
    <ScrollScreen hasOfflineBanner={false} onBack={showSharedVaults}>
      <EmptyState
        icon="lock-closed-outline"
        title={t('sharing.accessRemoved.title')}
        message={
          vault
            ? t('sharing.accessRemoved.message', { name: vault.ownerLabel })
            : t('sharing.accessRemoved.unknownMessage')
        }
        actionLabel={t('sharing.accessRemoved.action')}
        onAction={showSharedVaults}
      />
    </ScrollScreen>
  );
}
