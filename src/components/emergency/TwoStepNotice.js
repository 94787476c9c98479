import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/use-session';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

export function TwoStepNotice() {
  const { t } = useTranslation();
  const router = useRouter();
  const { twoStepEnabled } = useCurrentUser();
  if (twoStepEnabled) return null;
  return (
    <Notice
      color="info"
      icon="shield-checkmark-outline"
      title={t('emergency.twoStep.title')}
      message={t('emergency.twoStep.message')}
    >
      <Button
        isCompact
        variant="secondary"
        label={t('emergency.twoStep.action')}
        onPress={() => router.navigate('/settings/two-step')}
      />
    </Notice>
  );
}
