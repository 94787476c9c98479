import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FallbackScreen } from '../../../src/components/common/FallbackScreen';
import { GranteeRequestView } from '../../../src/components/emergency/GranteeRequestView';
import { OwnerRequestView } from '../../../src/components/emergency/OwnerRequestView';
import { useAccessRequests } from '../../../src/hooks/use-access-requests';
import { useVault, useVaults } from '../../../src/hooks/use-vaults';
import { getActiveRequests } from '../../../src/utils/access-requests';

export default function AccessRequestScreen() {
  const { t } = useTranslation();
  const { vaultId, id } = useLocalSearchParams();
  const vaults = useVaults();
  const vault = useVault(vaultId);
  const requests = useAccessRequests(vaultId);
  const activeRequests = getActiveRequests(requests.data ?? []);
  const request = activeRequests.find((candidate) => candidate.id === id) ?? activeRequests[0];
  const role = vault?.level === 'owner' ? 'owner' : 'grantee';

  if (vault && requests.data) {
    if (role === 'owner' && request) return <OwnerRequestView vault={vault} request={request} />;
    if (role === 'grantee' && (request || vault.canRequestAccess)) {
      return <GranteeRequestView vault={vault} requests={requests.data} />;
    }
  }
  return (
    <FallbackScreen
      title={t('emergency.request.title')}
      query={vault ? requests : vaults}
      icon="shield-checkmark-outline"
      emptyTitle={t('emergency.request.emptyTitle')}
      message={t(`emergency.${role}.emptyMessage`, { owner: vault?.ownerLabel })}
    />
  );
}
