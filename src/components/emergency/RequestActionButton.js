import { useTranslation } from 'react-i18next';
import { useUpdateAccessRequest } from '../../hooks/use-access-requests';
import { useConfirmedAction } from '../../hooks/use-confirmed-action';
import { useToast } from '../../hooks/use-toast';
import { Button } from '../common/Button';

const ACTION_ICONS = {
  approve: 'lock-open-outline',
  confirm: 'leaf-outline',
  cancel: 'close-circle-outline',
};

/** Applies `action` (approve, confirm or cancel) to `request` after a confirmation. */
export function RequestActionButton({ action, request, vault, variant = 'secondary' }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const runAction = useConfirmedAction();
  const updateRequest = useUpdateAccessRequest(action);
  const getText = (key) => t(`emergency.action.${action}.${key}`, { owner: vault.ownerLabel });

  function handlePress() {
    runAction({
      confirmation: {
        icon: ACTION_ICONS[action],
        title: getText('title'),
        message: getText('message'),
        confirmLabel: getText('confirm'),
        cancelLabel: getText('cancel'),
      },
      async action() {
        await updateRequest.mutateAsync(request.id);
        showToast(getText('done'));
      },
    });
  }

  return (
    <Button
      variant={variant}
      label={getText('button')}
      isLoading={updateRequest.isPending}
      onPress={handlePress}
    />
  );
}
