import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getMessageDraftKey, getRecipients } from '../utils/messages';
import { useConfirm, useErrorDialog } from './use-dialog';
import { useDiscardGuard } from './use-discard-guard';
import { useDraft } from './use-draft';
import { useConfirmRelease } from './use-message-actions';
import { useMessages, useSaveMessage } from './use-messages';
import { useRuntime } from './use-runtime';
import { useShares } from './use-shares';
import { useToast } from './use-toast';

function getDefaultValues(message, createId) {
  if (!message) {
    return { id: createId(), title: '', body: '', recipientShareIds: [], releaseOnDeath: false };
  }
  const { id, version, title, body, recipientShareIds, releaseOnDeath } = message;
  return { id, version, title, body, recipientShareIds, releaseOnDeath };
}

/** The form of a new letter, or of the saved `message` of either kind. */
export function useMessageForm(vaultId, message) {
  const { t } = useTranslation();
  const { accountStorage, adapters } = useRuntime();
  const confirm = useConfirm();
  const confirmRelease = useConfirmRelease();
  const showError = useErrorDialog();
  const showToast = useToast();
  const { data: shares = [] } = useShares();
  const messagesQuery = useMessages(vaultId);
  const saveMutation = useSaveMessage(vaultId);
  const [defaultValues] = useState(() => getDefaultValues(message, adapters.crypto.createId));
  const form = useForm({ defaultValues });
  const draftKey = getMessageDraftKey(vaultId, message?.id ?? 'letter');
  const { isRestored, clearDraft } = useDraft(form, draftKey);
  const leaveScreen = useDiscardGuard(form.formState.isDirty, clearDraft);

  function handleSaved() {
    clearDraft();
    showToast(t(message ? 'common.saved' : 'messages.form.savedPrivate'));
    leaveScreen();
  }

  async function offerOverwrite(values) {
    const { data: messages } = await messagesQuery.refetch();
    const storedMessage = messages.find(({ id }) => id === values.id);
    if (!storedMessage) return;
    const isConfirmed = await confirm({
      icon: 'git-compare-outline',
      title: t('messages.form.conflictTitle'),
      message: t('messages.form.conflictMessage'),
      confirmLabel: t('messages.form.conflictConfirm'),
    });
    if (isConfirmed) saveValues({ ...values, version: storedMessage.version });
  }

  function saveValues(values) {
    saveMutation.mutate(values, {
      onSuccess: handleSaved,
      onError: (error) => error.code === 'version_conflict' && offerOverwrite(values),
    });
  }

  /** Adding a recipient to a released message releases it to that person. */
  async function confirmAddedRecipients(values) {
    if (message?.status !== 'released') return true;
    const addedRecipients = getRecipients(values, shares).filter(
      (share) => !message.recipientShareIds.includes(share.id),
    );
    return addedRecipients.length === 0 || confirmRelease(values.title, addedRecipients);
  }

  async function finishLater() {
    if (!(await accountStorage.write(draftKey, form.getValues()))) {
      showError(null, t('messages.form.draftFailedTitle'));
      return;
    }
    showToast(t('messages.form.draftKept'));
    leaveScreen();
  }

  return {
    form,
    isDraftRestored: isRestored,
    isSaving: saveMutation.isPending,
    error: saveMutation.error,
    finishLater,
    submit: form.handleSubmit(async (values) => {
      if (await confirmAddedRecipients(values)) saveValues(values);
    }),
  };
}
