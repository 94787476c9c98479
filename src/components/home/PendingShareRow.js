import dayjs from 'dayjs';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { getShareStatus } from '../../utils/shares';
import { ListRow } from '../common/ListRow';

export function PendingShareRow({ share }) {
  const { t } = useTranslation();
  const router = useRouter();
  const status = getShareStatus(share);
  const remainingDays = Math.max(1, Math.round(dayjs(share.expiresAt).diff(dayjs(), 'day', true)));
  return (
    <ListRow
      icon={status === 'pending' ? 'time-outline' : 'alert-circle-outline'}
      color={status === 'pending' ? 'info' : 'warning'}
      title={t(`home.invitations.${status}.title`, { name: share.label })}
      subtitle={t(`home.invitations.${status}.subtitle`, { count: remainingDays })}
      onPress={() => router.navigate(`/share/${share.id}`)}
    />
  );
}
