import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSharingData } from '../../hooks/use-sharing-data';
import { getPlanStatus } from '../../utils/emergency-plan';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';

/** What would keep the owner's emergency plan from working, each with a link to its remedy. */
export function PlanWarnings() {
  const { t } = useTranslation();
  const router = useRouter();
  const { shares, messages } = useSharingData();
  const { isRequesterMissing, unacceptedShares } = getPlanStatus(shares, messages);
  return (
    <RowGroup>
      {unacceptedShares.map((share) => (
        <ListRow
          key={share.id}
          icon="warning-outline"
          color="warning"
          title={t(`emergency.notice.${share.status}`, { name: share.label })}
          subtitle={t('emergency.notice.unreachableHint')}
          onPress={() => router.navigate(`/share/${share.id}`)}
        />
      ))}
      {isRequesterMissing && (
        <ListRow
          icon="warning-outline"
          color="warning"
          title={t('emergency.notice.noRequester')}
          subtitle={t('emergency.notice.noRequesterHint')}
          onPress={() => router.navigate('/share/emergency-plan')}
        />
      )}
    </RowGroup>
  );
}
