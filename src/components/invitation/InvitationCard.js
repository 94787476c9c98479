import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { formatShortDate } from '../../utils/format';
import { SummaryCard } from '../common/SummaryCard';

export function InvitationCard({ invitation }) {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <SummaryCard
      title={t('sharing.shared.invitedBy', { name: invitation.ownerLabel })}
      message={t('sharing.shared.openInvitation', { date: formatShortDate(invitation.expiresAt) })}
      onPress={() => router.navigate(`/invitation?shareId=${invitation.shareId}`)}
    />
  );
}
