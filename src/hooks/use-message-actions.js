import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { getEditMessageRoute, getMessageTitle } from '../utils/messages';
import { formatLabels } from '../utils/share-text';
import { isShareReachable } from '../utils/shares';
import { useConfirm, useErrorDialog } from './use-dialog';
import { useDeleteMessage, useSetMessageStatus } from './use-messages';
import { useRecordDeletion } from './use-record-deletion';
import { useToast } from './use-toast';

function getReleaseConsequences(t, recipients) {
  const unreachableRecipients = recipients.filter((share) => !isShareReachable(share));
  if (unreachableRecipients.length === 0) return t('messages.release.confirmMessage');
  if (unreachableRecipients.length === recipients.length) {
    return t('messages.release.confirmNoneReachable');
  }
  const names = formatLabels(t, unreachableRecipients);
  return `${t('messages.release.confirmMessage')} ${t('messages.release.confirmUnreachable', { names })}`;
}

/** Returns `confirmRelease(title, recipients)`, which resolves to whether the owner confirmed. */
export function useConfirmRelease() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return (title, recipients) =>
    confirm({
      icon: 'mail-open-outline',
      title: t('messages.release.confirmTitle', {
        title,
        names: formatLabels(t, recipients),
      }),
      message: getReleaseConsequences(t, recipients),
      confirmLabel: t('messages.release.confirm'),
      cancelLabel: t('messages.release.cancel'),
    });
}

/** The Release toggle's handler, with its dialogs. */
export function useReleaseAction(message, recipients) {
  const { t } = useTranslation();
  const router = useRouter();
  const confirm = useConfirm();
  const confirmRelease = useConfirmRelease();
  const showError = useErrorDialog();
  const showToast = useToast();
  const { mutateAsync: setStatus, isPending } = useSetMessageStatus(message);

  async function offerRecipientChoice() {
    const isConfirmed = await confirm({
      icon: 'people-outline',
      title: t('messages.release.recipientTitle'),
      message: t('errors.recipient_required'),
      confirmLabel: t('messages.release.recipientConfirm'),
    });
    if (isConfirmed) router.navigate(getEditMessageRoute(message));
  }

  async function release() {
    if (recipients.length === 0) {
      await offerRecipientChoice();
    } else if (await confirmRelease(message.title, recipients)) {
      await setStatus('released');
      showToast(t('messages.release.released', { names: formatLabels(t, recipients) }));
    }
  }

  async function makePrivate() {
    const { releaseOnDeath } = await setStatus('private');
    if (releaseOnDeath === message.releaseOnDeath) {
      showToast(t('messages.release.madePrivate'));
      return;
    }
    // The server clears releaseOnDeath when an open death request had released the message.
    await confirm({
      icon: 'hourglass-outline',
      title: t('messages.release.deliveryStoppedTitle'),
      message: t('messages.release.deliveryStoppedMessage'),
      confirmLabel: t('common.ok'),
      cancelLabel: null,
    });
  }

  function setIsReleased(isReleased) {
    return (isReleased ? release() : makePrivate()).catch(showError);
  }

  return { setIsReleased, isPending };
}

/** Returns `deleteMessage(message)`, which asks first and resolves to whether it was deleted. */
export function useDeleteMessageAction(vaultId) {
  const { t } = useTranslation();
  const deleteRecord = useRecordDeletion(useDeleteMessage(vaultId));
  return (message) => deleteRecord(message.id, getMessageTitle(t, message));
}
