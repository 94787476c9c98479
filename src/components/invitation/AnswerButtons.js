import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useConfirmedAction } from '../../hooks/use-confirmed-action';
import { useAnswerInvitation } from '../../hooks/use-invitations';
import { useToast } from '../../hooks/use-toast';
import { Button } from '../common/Button';

export function AnswerButtons({ invitation, reference }) {
  const { t } = useTranslation();
  const router = useRouter();
  const showToast = useToast();
  const runAction = useConfirmedAction();
  const answerInvitation = useAnswerInvitation(reference);
  const pendingAnswer = answerInvitation.isPending ? answerInvitation.variables : null;
  const name = invitation.ownerLabel;

  async function acceptInvitation() {
    await answerInvitation.mutateAsync('accept');
    showToast(t('invitation.accepted'));
    router.replace(`/vault/${invitation.vaultId}`);
  }

  function confirmDecline() {
    runAction({
      confirmation: {
        icon: 'close-circle-outline',
        isDestructive: true,
        title: t('invitation.confirmDecline.title', { name }),
        message: t('invitation.confirmDecline.message', { name }),
        confirmLabel: t('invitation.decline'),
        cancelLabel: t('invitation.confirmDecline.cancel'),
      },
      async action() {
        await answerInvitation.mutateAsync('decline');
        showToast(t('invitation.outcome.declined.title'));
        router.dismissTo('/shared');
      },
    });
  }

  return (
    <>
      <Button
        label={t('invitation.accept')}
        isLoading={pendingAnswer === 'accept'}
        isDisabled={pendingAnswer === 'decline'}
        onPress={() => runAction({ action: acceptInvitation })}
      />
      <Button
        variant="secondary"
        label={t('invitation.decline')}
        isLoading={pendingAnswer === 'decline'}
        isDisabled={pendingAnswer === 'accept'}
        onPress={confirmDecline}
      />
    </>
  );
}
