import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FallbackScreen } from '../../../src/components/common/FallbackScreen';
import { SharedVaultHome } from '../../../src/components/sharing/SharedVaultHome';
import { useRefreshOnFocus } from '../../../src/hooks/use-refresh';
import { useVault, useVaults } from '../../../src/hooks/use-vaults';

export default function SharedVaultScreen() {
  const { t } = useTranslation();
  const { vaultId } = useLocalSearchParams();
  const vaults = useVaults();
  const vault = useVault(vaultId);
  useRefreshOnFocus();

  if (!vault) return <FallbackScreen title={t('sharing.vault.fallbackTitle')} query={vaults} />;
  return vault.level === 'owner' ? <Redirect href="/" /> : <SharedVaultHome vault={vault} />;
}
