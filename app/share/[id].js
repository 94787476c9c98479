import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FallbackScreen } from '../../src/components/common/FallbackScreen';
import { ScrollScreen } from '../../src/components/common/ScrollScreen';
import { AccessPreview } from '../../src/components/emergency/AccessPreview';
import { InvitationStatusNotice } from '../../src/components/sharing/InvitationStatusNotice';
import { RevokeButton } from '../../src/components/sharing/RevokeButton';
import { ShareHeading } from '../../src/components/sharing/ShareHeading';
import { ShareLinks } from '../../src/components/sharing/ShareLinks';
import { useSharingData } from '../../src/hooks/use-sharing-data';
import { isShareInPlan } from '../../src/utils/emergency-plan';
import { isShareActive, isShareReachable } from '../../src/utils/shares';

export default function ShareDetailScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const { shares, messages, query } = useSharingData();
  const share = shares.find((candidate) => candidate.id === id);

  if (!query.data || !share) {
    return <FallbackScreen title={t('sharing.detail.title')} query={query} />;
  }
  return (
    <ScrollScreen isRefreshable title={t('sharing.detail.title')}>
      <ShareHeading share={share} />
      {!isShareReachable(share) && <InvitationStatusNotice share={share} />}
      {isShareActive(share) && (
        <>
          <ShareLinks share={share} />
          <AccessPreview share={share} shares={shares} messages={messages} />
        </>
      )}
      {(isShareActive(share) || isShareInPlan(share, messages)) && <RevokeButton share={share} />}
    </ScrollScreen>
  );
}
