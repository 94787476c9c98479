import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { formatRequestTime, formatRequestTitle } from '../../utils/access-request-text';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';

/** A grantee's link to an active request. */
export function RequestRow({ vault, request }) {
  const { t } = useTranslation();
  const router = useRouter();
  const isOpen = request.status === 'open';
  return (
    <ListRow
      icon={isOpen ? 'lock-open-outline' : 'hourglass-outline'}
      color={isOpen ? 'success' : 'warning'}
      title={formatRequestTitle(t, request, vault)}
      subtitle={formatRequestTime(t, request, vault)}
      onPress={() => router.navigate(`/vault/${vault.id}/access-request`)}
    >
      {request.canConfirm && (
        <AppText variant="label" color="accent">
          {t('emergency.grantee.confirmationNeeded')}
        </AppText>
      )}
    </ListRow>
  );
}
