import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useActiveRequests } from '../../hooks/use-access-requests';
import { useCurrentUser } from '../../hooks/use-session';
import { useVault } from '../../hooks/use-vaults';
import {
  formatRequestReason,
  formatRequestTime,
  formatRequestTitle,
} from '../../utils/access-request-text';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { DenyButton } from './DenyButton';

/** The active access requests on the user's own vault. */
export function RequestAlerts() {
  const { t } = useTranslation();
  const router = useRouter();
  const { vaultId } = useCurrentUser();
  const vault = useVault(vaultId);
  const requests = useActiveRequests(vaultId);
  if (!vault) return null;

  return requests.map((request) => (
    <Notice
      key={request.id}
      color="danger"
      icon="alert-circle"
      title={formatRequestTitle(t, request, vault)}
      message={[formatRequestReason(t, request), formatRequestTime(t, request, vault)]
        .filter(Boolean)
        .join('\n')}
    >
      <DenyButton request={request} />
      <Button
        variant="secondary"
        label={t('emergency.notice.details')}
        onPress={() => router.navigate(`/vault/${vaultId}/access-request?id=${request.id}`)}
      />
    </Notice>
  ));
}
