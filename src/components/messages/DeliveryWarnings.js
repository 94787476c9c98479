import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { getDeliveryWarnings } from '../../utils/messages';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

function getRemedy(t, { reason, share }) {
  if (share) {
    const label = t('messages.warnings.openShare', { name: share.label });
    return { label, route: `/share/${share.id}` };
  }
  if (reason === 'no_requester') {
    return { label: t('messages.warnings.openPlan'), route: '/share/emergency-plan' };
  }
  return null;
}

/** Says why `message` would not arrive, and links to the screen on which that can be fixed. */
export function DeliveryWarnings({ message, shares }) {
  const { t } = useTranslation();
  const router = useRouter();

  return getDeliveryWarnings(message, shares).map((warning) => {
    const remedy = getRemedy(t, warning);
    return (
      <Notice
        key={warning.share?.id ?? warning.reason}
        color="warning"
        icon="alert-circle-outline"
        message={t(`messages.warnings.${warning.reason}`, { name: warning.share?.label })}
      >
        {remedy && (
          <Button
            isCompact
            variant="secondary"
            label={remedy.label}
            onPress={() => router.navigate(remedy.route)}
          />
        )}
      </Notice>
    );
  });
}
