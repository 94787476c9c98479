import { useTranslation } from 'react-i18next';
import { useConfirmedAction } from '../../hooks/use-confirmed-action';
import { useGoBack } from '../../hooks/use-go-back';
import { useRevokeShare } from '../../hooks/use-shares';
import { useToast } from '../../hooks/use-toast';
import { isShareActive } from '../../utils/shares';
import { Button } from '../common/Button';

/** Revoking a declined or left share removes it from the emergency plan and its warnings. */
export function RevokeButton({ share }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const goBack = useGoBack();
  const runAction = useConfirmedAction();
  const revokeShare = useRevokeShare();
  const stage = isShareActive(share) ? share.status : 'ended';
  const getText = (key) => t(`sharing.revoke.${stage}.${key}`, { name: share.label });

  function handlePress() {
    runAction({
      confirmation: {
        icon: 'lock-closed-outline',
        isDestructive: true,
        title: getText('title'),
        message: getText('message'),
        confirmLabel: getText('confirm'),
        cancelLabel: t('sharing.revoke.cancel'),
      },
      async action() {
        await revokeShare.mutateAsync(share);
        showToast(getText('done'));
        goBack();
      },
    });
  }

  return (
    <Button
      variant="dangerOutline"
      label={getText('button')}
      isLoading={revokeShare.isPending}
      onPress={handlePress}
    />
  );
}
