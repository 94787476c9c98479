import { useLocalSearchParams } from 'expo-router';
import { ExportForm } from '../../../src/components/export/ExportForm';
import { UnavailableScreen } from '../../../src/components/records/UnavailableScreen';
import { useVault, useVaults } from '../../../src/hooks/use-vaults';

export default function ExportScreen() {
  const { vaultId } = useLocalSearchParams();
  const vaultsQuery = useVaults();
  const vault = useVault(vaultId);

  if (vault) return <ExportForm vault={vault} />;
  return <UnavailableScreen query={vaultsQuery} />;
}
