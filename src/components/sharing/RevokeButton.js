import { useTranslation } from 'react-i18next';
import { useConfirmedAction } from '../../hooks/use-confirmed-action';
import { useGoBack } from '../../hooks/use-go-back';
import { useRevokeShare } from '../../hooks/use-shares';
import { useToast } from '../../hooks/use-toast';
import { Button } from '../common/Button';

export function RevokeButton({ share }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const goBack = useGoBack();
  const runAction = useConfirmedAction();
  const revokeShare = useRevokeShare();
  const name = share.label;

  function handlePress() {
    runAction({
      confirmation: {
        icon: 'lock-closed-outline',
        isDestructive: true,
        title: t(`sharing.revoke.${share.status}.title`, { name }),
        message: t(`sharing.revoke.${share.status}.message`),
        confirmLabel: t('sharing.revoke.confirm'),
        cancelLabel: t('sharing.revoke.cancel'),
      },
      async action() {
        await revokeShare.mutateAsync(share);
        showToast(t('sharing.revoke.done', { name }));
        goBack();
      },
    });
  }

  return (
    <Button
      variant="dangerOutline"
      label={t(`sharing.revoke.${share.status}.button`)}
      isLoading={revokeShare.isPending}
      onPress={handlePress}
    />
  );
}
