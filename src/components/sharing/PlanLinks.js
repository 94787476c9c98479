import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useLatestActivity } from '../../hooks/use-activity';
import { formatActivity } from '../../utils/activity';
import { getRequesters } from '../../utils/emergency-plan';
import { formatLabels } from '../../utils/share-text';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { SectionHeading } from '../common/SectionHeading';

export function PlanLinks({ vault, shares }) {
  const { t } = useTranslation();
  const router = useRouter();
  const latestActivity = useLatestActivity(vault.id);
  const requesters = getRequesters(shares);
  const planSummary =
    requesters.length > 0
      ? t('emergency.plan.summary', {
          names: formatLabels(t, requesters),
          dayCount: vault.waitingPeriodDays,
        })
      : t('emergency.plan.summaryEmpty');
  return (
    <>
      <SectionHeading title={t('sharing.plan.heading')} />
      <RowGroup>
        <ListRow
          icon="hourglass-outline"
          color="teal"
          title={t('emergency.title')}
          subtitle={planSummary}
          onPress={() => router.navigate('/share/emergency-plan')}
        />
        <ListRow
          icon="list-outline"
          color="violet"
          title={t('sharing.plan.activity')}
          subtitle={
            latestActivity ? formatActivity(t, latestActivity) : t('sharing.plan.activityHint')
          }
          onPress={() => router.navigate(`/vault/${vault.id}/activity`)}
        />
      </RowGroup>
    </>
  );
}
