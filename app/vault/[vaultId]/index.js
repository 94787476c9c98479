import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { QueryState } from '../../../src/components/common/QueryState';
import { ScrollScreen } from '../../../src/components/common/ScrollScreen';
import { SharedVaultHome } from '../../../src/components/sharing/SharedVaultHome';
import { useRefreshOnFocus } from '../../../src/hooks/use-refresh';
import { useVault, useVaults } from '../../../src/hooks/use-vaults';

export default function SharedVaultScreen() {
  const { t } = useTranslation();
  const { vaultId } = useLocalSearchParams();
  const vaults = useVaults();
  const vault = useVault(vaultId);
  useRefreshOnFocus();

  if (!vault) {
    return (
      <ScrollScreen title={t('sharing.vault.fallbackTitle')}>
        <QueryState query={vaults} />
      </ScrollScreen>
    );
  }
  return vault.level === 'owner' ? <Redirect href="/" /> : <SharedVaultHome vault={vault} />;
}
