import { useTranslation } from 'react-i18next';
import { Notice } from '../../src/components/common/Notice';
import { QueryState } from '../../src/components/common/QueryState';
import { ScrollScreen } from '../../src/components/common/ScrollScreen';
import { SummaryCard } from '../../src/components/common/SummaryCard';
import { PlanGrantees } from '../../src/components/emergency/PlanGrantees';
import { PlanMessages } from '../../src/components/emergency/PlanMessages';
import { RequestAlerts } from '../../src/components/emergency/RequestAlerts';
import { TwoStepNotice } from '../../src/components/emergency/TwoStepNotice';
import { WaitingPeriodPicker } from '../../src/components/emergency/WaitingPeriodPicker';
import { useSharingData } from '../../src/hooks/use-sharing-data';
import { getPlanStatus } from '../../src/utils/emergency-plan';

export default function EmergencyPlanScreen() {
  const { t } = useTranslation();
  const { vault, shares, messages, query } = useSharingData();
  const { isRequesterMissing } = getPlanStatus(shares, messages);

  return (
    <ScrollScreen isRefreshable title={t('emergency.title')}>
      <QueryState query={query}>
        <RequestAlerts />
        <SummaryCard
          title={t('emergency.plan.heading')}
          message={t('emergency.plan.introduction')}
        />
        {isRequesterMissing && <Notice color="warning" message={t('emergency.plan.noRequester')} />}
        <PlanGrantees shares={shares} />
        <WaitingPeriodPicker vault={vault} />
        <PlanMessages messages={messages} />
        <TwoStepNotice />
      </QueryState>
    </ScrollScreen>
  );
}
