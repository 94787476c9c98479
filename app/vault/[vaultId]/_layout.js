import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { AppStack } from '../../../src/components/app/AppStack';
import { ErrorState } from '../../../src/components/common/ErrorState';
import { ListSkeleton } from '../../../src/components/common/ListSkeleton';
import { ScrollScreen } from '../../../src/components/common/ScrollScreen';
import { AccessRemoved } from '../../../src/components/sharing/AccessRemoved';
import { useVault, useVaults } from '../../../src/hooks/use-vaults';

export default function VaultLayout() {
  const { t } = useTranslation();
  const { vaultId } = useLocalSearchParams();
  const vaults = useVaults();
  const vault = useVault(vaultId);

  if (!vaults.data || vault?.status === 'active') {
    return <AppStack />;
  }
  // The cached list may predate an accepted share, so only a fresh one proves that access ended.
  if (!vault && (vaults.isFetching || vaults.error)) {
    return (
      <ScrollScreen title={t('sharing.vault.fallbackTitle')}>
        {vaults.isFetching ? (
          <ListSkeleton />
        ) : (
          <ErrorState error={vaults.error} onRetry={vaults.refetch} />
        )}
      </ScrollScreen>
    );
  }
  return <AccessRemoved vault={vault} />;
}
