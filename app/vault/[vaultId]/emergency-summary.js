import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { QueryState } from '../../../src/components/common/QueryState';
import { ScrollScreen } from '../../../src/components/common/ScrollScreen';
import { EmergencySummary } from '../../../src/components/emergency-summary/EmergencySummary';
import { useVaultContent } from '../../../src/hooks/use-vault-content';
import { useVault } from '../../../src/hooks/use-vaults';

export default function EmergencySummaryScreen() {
  const { t } = useTranslation();
  const { vaultId } = useLocalSearchParams();
  const vault = useVault(vaultId);
  const content = useVaultContent(vaultId);

  return (
    <ScrollScreen isRefreshable title={t('emergencySummary.title')}>
      <QueryState query={content}>
        <EmergencySummary vault={vault} content={content} />
      </QueryState>
    </ScrollScreen>
  );
}
