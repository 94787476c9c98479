import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../hooks/use-dialog';
import { useDiscardGuard } from '../../hooks/use-discard-guard';
import { useCurrentUser } from '../../hooks/use-session';
import { useSaveShare } from '../../hooks/use-shares';
import { useToast } from '../../hooks/use-toast';
import { hasEmergencyRights } from '../../utils/emergency-plan';
import {
  findShareByEmail,
  getInviteEmailError,
  getShareFields,
  getShareFormValues,
} from '../../utils/share-form';
import { getMessagesForShare, isShareActive } from '../../utils/shares';
import { TEXT_LIMITS } from '../../utils/text-limits';
import { EmailField } from '../auth/EmailField';
import { FormScreen } from '../common/FormScreen';
import { Notice } from '../common/Notice';
import { TextField } from '../common/TextField';
import { AccessLevelFields } from './AccessLevelFields';
import { InvitationReadBack } from './InvitationReadBack';

/** Edits an active `share`. Without one it invites, starting from the values of an ended one. */
export function ShareForm({ share, shares, messages }) {
  const { t } = useTranslation();
  const router = useRouter();
  const user = useCurrentUser();
  const confirm = useConfirm();
  const showToast = useToast();
  const saveShare = useSaveShare();
  const [editedShare] = useState(share && isShareActive(share) ? share : null);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: getShareFormValues(share),
  });
  const leaveScreen = useDiscardGuard(formState.isDirty);
  const isEmailEditable = editedShare?.status !== 'accepted';

  function validateEmail(email) {
    const errorCode = getInviteEmailError(email, { ownEmail: user.email, shares, editedShare });
    return errorCode ? t(`sharing.form.emailError.${errorCode}`) : true;
  }

  function confirmInvitation(fields) {
    // The server reuses the row of an earlier share with this email, and its messages with it.
    const reusedShare = editedShare ?? findShareByEmail(shares, fields.inviteEmail);
    const addressedMessages = reusedShare ? getMessagesForShare(messages, reusedShare) : [];
    const clearsEmergencyRights = !editedShare && reusedShare && hasEmergencyRights(reusedShare);
    return confirm({
      icon: 'paper-plane-outline',
      title: t('sharing.confirmSend.title', { name: fields.label }),
      children: (
        <InvitationReadBack
          fields={fields}
          messages={addressedMessages}
          clearsEmergencyRights={clearsEmergencyRights}
        />
      ),
      confirmLabel: t('sharing.confirmSend.confirm'),
      cancelLabel: t('sharing.confirmSend.cancel'),
    });
  }

  function handleSaved(savedShare, isInvitationSent) {
    if (isInvitationSent && savedShare.emailStatus === 'failed') {
      // The share's own screen explains the failure and offers to resend.
      leaveScreen(share ? undefined : () => router.replace(`/share/${savedShare.id}`));
      return;
    }
    showToast(
      isInvitationSent ? t('sharing.form.sent', { name: savedShare.label }) : t('common.saved'),
    );
    leaveScreen();
  }

  async function submitShare(values) {
    const fields = getShareFields(values, editedShare);
    const isInvitationSent = 'inviteEmail' in fields;
    if (isInvitationSent && !(await confirmInvitation(fields))) return;
    saveShare.mutate(
      { id: editedShare?.id, ...fields },
      { onSuccess: (savedShare) => handleSaved(savedShare, isInvitationSent) },
    );
  }

  return (
    <FormScreen
      title={t(editedShare ? 'sharing.form.editTitle' : 'sharing.form.inviteTitle')}
      submitLabel={t(editedShare ? 'common.save' : 'sharing.form.send')}
      submitIcon={editedShare ? undefined : 'paper-plane-outline'}
      isSubmitting={saveShare.isPending}
      error={saveShare.error}
      onSubmit={handleSubmit(submitShare)}
    >
      {isEmailEditable && (
        <EmailField
          control={control}
          name="inviteEmail"
          label={t('sharing.form.email')}
          hint={editedShare && t('sharing.form.emailHint')}
          requiredMessage={t('sharing.form.emailRequired')}
          validate={validateEmail}
          textContentType="none"
          autoComplete="off"
        />
      )}
      <TextField
        control={control}
        name="label"
        label={t('sharing.form.label')}
        placeholder={t('sharing.form.labelPlaceholder')}
        requiredMessage={t('sharing.form.labelRequired')}
        maxLength={TEXT_LIMITS.short}
        autoCapitalize="words"
        autoComplete="off"
      />
      <AccessLevelFields control={control} />
      <Notice icon="lock-closed-outline" message={t('sharing.form.privacy')} />
    </FormScreen>
  );
}
