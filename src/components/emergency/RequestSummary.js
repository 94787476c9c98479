import { useTranslation } from 'react-i18next';
import {
  formatRequestReason,
  formatRequestTime,
  formatRequestTitle,
} from '../../utils/access-request-text';
import { AppText } from '../common/AppText';
import { SummaryCard } from '../common/SummaryCard';
import { Countdown } from './Countdown';

export function RequestSummary({ request, vault }) {
  const { t } = useTranslation();
  return (
    <SummaryCard
      title={formatRequestTitle(t, request, vault)}
      message={formatRequestReason(t, request)}
    >
      {request.status === 'waiting' && <Countdown request={request} />}
      <AppText variant="supporting" color="onSummarySupporting">
        {formatRequestTime(t, request, vault)}
      </AppText>
    </SummaryCard>
  );
}
