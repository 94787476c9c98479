import { useTranslation } from 'react-i18next';
import { getActiveRequests, getAvailableReasons, isAccessOpen } from '../../utils/access-requests';
import { formatDateTime } from '../../utils/format';
import { Notice } from '../common/Notice';
import { ScrollScreen } from '../common/ScrollScreen';
import { SectionHeading } from '../common/SectionHeading';
import { SummaryCard } from '../common/SummaryCard';
import { EmergencySections } from './EmergencySections';
import { GranteeRequest } from './GranteeRequest';
import { RequestForm } from './RequestForm';

export function GranteeRequestView({ vault, requests }) {
  const { t } = useTranslation();
  const activeRequests = getActiveRequests(requests);
  const hasActiveRequest = activeRequests.length > 0;
  const reasons = vault.canRequestAccess ? getAvailableReasons(requests) : [];
  const retryAt = requests.find((request) => request.retryAt)?.retryAt;
  const owner = vault.ownerLabel;

  return (
    <ScrollScreen isRefreshable title={t('emergency.title')}>
      {activeRequests.map((request) => (
        <GranteeRequest key={request.id} vault={vault} request={request} />
      ))}
      {!hasActiveRequest && (
        <SummaryCard
          title={t('emergency.grantee.heading', { owner })}
          message={t('emergency.grantee.introduction', {
            owner,
            duration: t('emergency.days', { count: vault.waitingPeriodDays }),
          })}
        />
      )}
      {retryAt && (
        <Notice
          color="warning"
          icon="time-outline"
          message={t('emergency.grantee.cooldown', { owner, date: formatDateTime(t, retryAt) })}
        />
      )}
      <EmergencySections vault={vault} isOpen={isAccessOpen(requests)} />
      {!retryAt && reasons.length > 0 && (
        <>
          <SectionHeading
            title={t(`emergency.grantee.${hasActiveRequest ? 'otherReason' : 'reason'}Heading`)}
          />
          <RequestForm vault={vault} reasons={reasons} />
        </>
      )}
    </ScrollScreen>
  );
}
