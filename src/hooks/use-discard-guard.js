import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from './use-dialog';
import { useGoBack } from './use-go-back';

/**
 * While `hasChanges`, asks before the close button, hardware back or the back gesture removes the
 * screen. Returns `leaveScreen(navigate)`, which skips the question; call it after a save.
 */
export function useDiscardGuard(hasChanges, onDiscard) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const goBack = useGoBack();
  const canLeaveRef = useRef(false);

  async function confirmDiscard() {
    const isConfirmed = await confirm({
      icon: 'create-outline',
      isDestructive: true,
      title: t('common.discardDialog.title'),
      message: t('common.discardDialog.message'),
      confirmLabel: t('common.discardDialog.discard'),
      cancelLabel: t('common.discardDialog.keep'),
    });
    if (isConfirmed) {
      await onDiscard?.();
    }
    return isConfirmed;
  }

  usePreventRemove(hasChanges, async ({ data }) => {
    if (canLeaveRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return function leaveScreen(navigate = goBack) {
    canLeaveRef.current = true;
    navigate();
  };
}
