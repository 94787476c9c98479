import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useConfirmedAction } from '../../hooks/use-confirmed-action';
import { useToast } from '../../hooks/use-toast';
import { useLeaveVault } from '../../hooks/use-vaults';
import { Button } from '../common/Button';

export function LeaveVaultButton({ vault }) {
  const { t } = useTranslation();
  const router = useRouter();
  const showToast = useToast();
  const runAction = useConfirmedAction();
  const leaveVault = useLeaveVault(vault.id);
  const name = vault.ownerLabel;

  function handlePress() {
    runAction({
      confirmation: {
        icon: 'exit-outline',
        isDestructive: true,
        title: t('sharing.confirmLeave.title', { name }),
        message: t('sharing.confirmLeave.message', { name }),
        confirmLabel: t('sharing.confirmLeave.confirm'),
        cancelLabel: t('sharing.confirmLeave.cancel'),
      },
      async action() {
        await leaveVault.mutateAsync();
        showToast(t('sharing.vault.left', { name }));
        router.dismissTo('/shared');
      },
    });
  }

  return (
    <Button
      variant="text"
      label={t('sharing.vault.leave')}
      isLoading={leaveVault.isPending}
      onPress={handlePress}
    />
  );
}
