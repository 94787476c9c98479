import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getMessageDraftKey } from '../utils/messages';
import { useIsOnline } from './use-connection';
import { useConfirm } from './use-dialog';
import { useDiscardGuard } from './use-discard-guard';
import { useDraft } from './use-draft';
import { useRecordingSession } from './use-recording-session';
import { useAdapters } from './use-runtime';
import { useToast } from './use-toast';
import { useEnqueueUpload } from './use-uploads';

const EMPTY_VALUES = { title: '', recipientShareIds: [], releaseOnDeath: false, recording: null };

/** The recording is a form value, so that the draft and the discard prompt cover it too. */
export function useRecorderForm(vaultId) {
  const { t } = useTranslation();
  const { crypto } = useAdapters();
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const showToast = useToast();
  const session = useRecordingSession();
  const enqueueMutation = useEnqueueUpload();
  const [id] = useState(crypto.createId);
  const form = useForm({ defaultValues: EMPTY_VALUES });
  const { isRestored, clearDraft } = useDraft(form, getMessageDraftKey(vaultId, 'voice'));
  const leaveScreen = useDiscardGuard(form.formState.isDirty, async () => {
    await session.discard();
    await clearDraft();
  });

  useEffect(
    () =>
      session.store.subscribe(({ recording }, previousState) => {
        if (recording !== previousState.recording) {
          form.setValue('recording', recording, { shouldDirty: true });
        }
      }),
    [form, session],
  );

  useEffect(() => {
    const recording = isRestored && form.getValues('recording');
    if (!recording) return;
    // The session sets the value again if the file is still playable.
    form.setValue('recording', null, { shouldDirty: true });
    session.restore(recording);
  }, [form, isRestored, session]);

  function enqueueRecording({ title, recipientShareIds, releaseOnDeath, recording }) {
    const { uri, durationSec } = recording;
    const fields = { id, vaultId, title, durationSec, recipientShareIds, releaseOnDeath };
    enqueueMutation.mutate(
      { kind: 'recording', uri, fields },
      {
        onSuccess() {
          clearDraft();
          showToast(t(isOnline ? 'messages.form.savedPrivate' : 'messages.recorder.queued'));
          leaveScreen();
        },
      },
    );
  }

  async function submit() {
    if (await session.finish()) {
      await form.handleSubmit(enqueueRecording)();
      return;
    }
    // The recorder's own notice can be scrolled out of view.
    const isEmpty = session.store.getState().notice === 'empty';
    await confirm({
      icon: 'mic-outline',
      title: t('messages.recorder.missingTitle'),
      message: t(isEmpty ? 'messages.recorder.notice.empty' : 'messages.recorder.missingMessage'),
      confirmLabel: t('common.ok'),
      cancelLabel: null,
    });
  }

  return {
    form,
    session,
    isSaving: enqueueMutation.isPending,
    error: enqueueMutation.error,
    submit,
  };
}
