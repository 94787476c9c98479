import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { formatAccess, formatPlanRole } from '../../utils/share-text';
import { isShareReachable } from '../../utils/shares';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';

export function ShareLinks({ share }) {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <RowGroup>
      <ListRow
        icon="key-outline"
        title={t(isShareReachable(share) ? 'sharing.detail.edit' : 'sharing.detail.editInvitation')}
        subtitle={formatAccess(t, share)}
        onPress={() => router.navigate(`/share/form?id=${share.id}`)}
      />
      <ListRow
        icon="hourglass-outline"
        color="teal"
        title={t('emergency.title')}
        subtitle={formatPlanRole(t, share)}
        onPress={() => router.navigate(`/share/emergency-form?id=${share.id}`)}
      />
    </RowGroup>
  );
}
