import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useReauthenticate, useRequestReauthenticationCode } from '../../hooks/use-credentials';
import { normalizeCode } from '../../utils/credentials';
import { getErrorMessage } from '../../utils/error-message';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { Notice } from '../common/Notice';
import { EmailCodeField } from './EmailCodeField';
import { PasswordField } from './PasswordField';
import { TwoStepCodeField } from './TwoStepCodeField';

/** Asks for the password, or for an emailed code; an account without a password has only that. */
export function ReauthenticationDialog({ user, onSuccess, onCancel }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ shouldUnregister: true });
  const codeRequest = useRequestReauthenticationCode();
  const reauthenticate = useReauthenticate();
  const challengeId = codeRequest.data?.challengeId;
  const error = reauthenticate.error ?? codeRequest.error;
  const needsCodeRequest = !user.hasPassword && !challengeId;

  const submit = handleSubmit(({ code, ...credentials }) => {
    const challenge = challengeId && { challengeId, code: normalizeCode(code) };
    reauthenticate.mutate({ ...credentials, ...challenge }, { onSuccess });
  });

  function requestCode() {
    reauthenticate.reset();
    codeRequest.mutate(user.email);
  }

  return (
    <Dialog
      icon="shield-checkmark-outline"
      title={t('auth.reauthentication.title')}
      message={
        challengeId
          ? t('auth.code.message', { email: user.email })
          : t('auth.reauthentication.message')
      }
      confirmLabel={t(needsCodeRequest ? 'auth.code.request' : 'auth.reauthentication.submit')}
      isLoading={reauthenticate.isPending || codeRequest.isPending}
      onConfirm={needsCodeRequest ? requestCode : submit}
      onCancel={onCancel}
    >
      {challengeId && <EmailCodeField control={control} />}
      {!challengeId && user.hasPassword && <PasswordField control={control} />}
      {!needsCodeRequest && user.twoStepEnabled && <TwoStepCodeField control={control} />}
      {error && <Notice color="danger" message={getErrorMessage(t, error)} />}
      {!needsCodeRequest && (
        <Button
          isCompact
          variant="text"
          label={t(challengeId ? 'auth.code.resend' : 'auth.reauthentication.useCode')}
          onPress={requestCode}
        />
      )}
    </Dialog>
  );
}
