import { useTranslation } from 'react-i18next';
import { useAccessRequests } from '../../hooks/use-access-requests';
import { useShares } from '../../hooks/use-shares';
import { useVault } from '../../hooks/use-vaults';
import { getAudienceText } from '../../utils/audience';
import { Notice } from '../common/Notice';

/** Tells the owner who can see the records of `section`. Renders nothing for a grantee. */
export function AudienceNotice({ vaultId, section }) {
  const { t } = useTranslation();
  const isOwner = useVault(vaultId)?.level === 'owner';
  const { data: shares } = useShares();
  const { data: accessRequests } = useAccessRequests(vaultId);

  if (!isOwner || !shares) return null;
  return (
    <Notice icon="people-outline" message={getAudienceText(t, section, shares, accessRequests)} />
  );
}
