import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FallbackScreen } from '../../../src/components/common/FallbackScreen';
import { ExportForm } from '../../../src/components/export/ExportForm';
import { useVault, useVaults } from '../../../src/hooks/use-vaults';

export default function ExportScreen() {
  const { t } = useTranslation();
  const { vaultId } = useLocalSearchParams();
  const vaultsQuery = useVaults();
  const vault = useVault(vaultId);

  if (vault) return <ExportForm vault={vault} />;
  return <FallbackScreen title={t('export.title')} query={vaultsQuery} />;
}
