import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useConfirm } from './use-dialog';
import { useCurrentUser } from './use-session';

/** Returns `offerTwoStep()`, which does nothing when two-step verification is already on. */
export function useTwoStepOffer() {
  const { t } = useTranslation();
  const router = useRouter();
  const confirm = useConfirm();
  const { twoStepEnabled } = useCurrentUser();

  return async function offerTwoStep() {
    if (twoStepEnabled) return;
    const isConfirmed = await confirm({
      icon: 'shield-checkmark-outline',
      title: t('emergency.twoStep.title'),
      message: t('emergency.twoStep.message'),
      confirmLabel: t('emergency.twoStep.confirm'),
      cancelLabel: t('emergency.twoStep.cancel'),
    });
    if (isConfirmed) router.navigate('/settings/two-step');
  };
}
