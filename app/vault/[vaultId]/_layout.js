import { useLocalSearchParams } from 'expo-router';
import { AppStack } from '../../../src/components/app/AppStack';
import { ListSkeleton } from '../../../src/components/common/ListSkeleton';
import { ScrollScreen } from '../../../src/components/common/ScrollScreen';
import { AccessRemoved } from '../../../src/components/sharing/AccessRemoved';
import { useVault, useVaults } from '../../../src/hooks/use-vaults';

export default function VaultLayout() {
  const { vaultId } = useLocalSearchParams();
  const vaults = useVaults();
  const vault = useVault(vaultId);

  if (!vaults.data || vault?.status === 'active') {
    return <AppStack />;
  }
  // The cached list may predate a share that was accepted on another device.
  if (!vault && vaults.isFetching) {
    return (
      <ScrollScreen>
        <ListSkeleton />
      </ScrollScreen>
    );
  }
  return <AccessRemoved vault={vault} />;
}
