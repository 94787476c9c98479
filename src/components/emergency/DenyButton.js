import { useTranslation } from 'react-i18next';
import { useUpdateAccessRequest } from '../../hooks/use-access-requests';
import { useConfirmedAction } from '../../hooks/use-confirmed-action';
import { useReauthentication } from '../../hooks/use-reauthentication';
import { useToast } from '../../hooks/use-toast';
import { Button } from '../common/Button';

/** Stops a waiting request with one tap, or closes an open one after a confirmation. */
export function DenyButton({ request }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const runAction = useConfirmedAction();
  const runWithReauthentication = useReauthentication();
  const denyRequest = useUpdateAccessRequest('deny');
  const isOpen = request.status === 'open';

  function handlePress() {
    runAction({
      confirmation: isOpen && {
        icon: 'lock-closed-outline',
        title: t('emergency.confirmClose.title'),
        message: t('emergency.confirmClose.message'),
        confirmLabel: t('emergency.confirmClose.confirm'),
        cancelLabel: t('emergency.confirmClose.cancel'),
      },
      // A request shown as waiting may have opened since, and closing needs a recent sign-in.
      action: () =>
        runWithReauthentication(async () => {
          const { status } = await denyRequest.mutateAsync(request.id);
          showToast(t(`emergency.owner.${status}`));
        }),
    });
  }

  return (
    <Button
      label={t(isOpen ? 'emergency.owner.close' : 'emergency.owner.stop')}
      isLoading={denyRequest.isPending}
      onPress={handlePress}
    />
  );
}
