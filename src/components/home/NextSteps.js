import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useMessages } from '../../hooks/use-messages';
import { getPlanStatus } from '../../utils/emergency-plan';
import { getNextSteps } from '../../utils/next-steps';
import { getReviewItems } from '../../utils/review';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { SectionHeading } from '../common/SectionHeading';
import { ReviewRow } from '../records/ReviewRow';
import { PendingShareRow } from './PendingShareRow';

const MAX_REVIEW_ROW_COUNT = 3;

export function NextSteps({ vaultId, content, shares }) {
  const { t } = useTranslation();
  const router = useRouter();
  const steps = getNextSteps(vaultId, content, shares);
  const { data: messages = [] } = useMessages(vaultId);
  // EmergencyNotices already warns about the invitations that the emergency plan depends on.
  const { unacceptedShares } = getPlanStatus(shares, messages);
  const pendingShares = shares.filter(
    (share) => share.status === 'pending' && !unacceptedShares.includes(share),
  );
  const reviewItems = getReviewItems(content);

  if (steps.length + pendingShares.length + reviewItems.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('home.nextSteps')} />
      <RowGroup>
        {steps.map(({ name, icon, color, route }) => (
          <ListRow
            key={name}
            icon={icon}
            color={color}
            title={t(`home.steps.${name}.title`)}
            subtitle={t(`home.steps.${name}.subtitle`)}
            onPress={() => router.navigate(route)}
          />
        ))}
        {pendingShares.map((share) => (
          <PendingShareRow key={share.id} share={share} />
        ))}
      </RowGroup>
      <RowGroup>
        {reviewItems.slice(0, MAX_REVIEW_ROW_COUNT).map((item) => (
          <ReviewRow key={item.id} vaultId={vaultId} item={item} />
        ))}
        {reviewItems.length > MAX_REVIEW_ROW_COUNT && (
          <ListRow
            icon="checkmark-done-outline"
            title={t('home.reviewAll', { count: reviewItems.length })}
            subtitle={t('home.reviewAllSubtitle')}
            onPress={() => router.navigate(`/vault/${vaultId}/review`)}
          />
        )}
      </RowGroup>
    </>
  );
}
