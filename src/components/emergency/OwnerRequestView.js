import { useTranslation } from 'react-i18next';
import { useSharingData } from '../../hooks/use-sharing-data';
import { formatOwnerDelivery } from '../../utils/access-request-text';
import { getFurtherSections } from '../../utils/emergency-plan';
import { joinDetails } from '../../utils/format';
import { formatSections } from '../../utils/share-text';
import { isShareActive, isShareReachable } from '../../utils/shares';
import { Avatar } from '../common/Avatar';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { RowGroup } from '../common/RowGroup';
import { ScrollScreen } from '../common/ScrollScreen';
import { SectionHeading } from '../common/SectionHeading';
import { DenyButton } from './DenyButton';
import { RequestActionButton } from './RequestActionButton';
import { RequestSummary } from './RequestSummary';

export function OwnerRequestView({ vault, request }) {
  const { t } = useTranslation();
  const { shares, messages } = useSharingData();
  const isOpen = request.status === 'open';
  const affectedShares = shares.filter(
    (share) => isShareActive(share) && getFurtherSections(share).length > 0,
  );
  const actions = (
    <>
      <DenyButton request={request} />
      {!isOpen && request.reason === 'emergency' && (
        <RequestActionButton action="approve" request={request} vault={vault} />
      )}
    </>
  );

  return (
    <ScrollScreen isRefreshable title={t('emergency.request.title')} footer={actions}>
      <RequestSummary request={request} vault={vault} />
      <SectionHeading title={t(isOpen ? 'emergency.owner.isOpen' : 'emergency.owner.wouldOpen')} />
      <RowGroup>
        {affectedShares.map((share) => (
          <ListRow
            key={share.id}
            leading={<Avatar name={share.label} />}
            title={share.label}
            subtitle={joinDetails([
              formatSections(t, getFurtherSections(share)),
              !isShareReachable(share) && t('emergency.owner.onceAccepted'),
            ])}
          />
        ))}
        {affectedShares.length === 0 && (
          <ListRow
            icon="people-outline"
            title={t('emergency.owner.noFurtherSections')}
            subtitle={t('emergency.owner.noFurtherSectionsHint')}
          />
        )}
      </RowGroup>
      <Notice icon="mail-outline" message={formatOwnerDelivery(t, request, messages)} />
    </ScrollScreen>
  );
}
