import { useTranslation } from 'react-i18next';
import { useResendCode } from '../../hooks/use-auth';
import { useErrorDialog } from '../../hooks/use-dialog';
import { useToast } from '../../hooks/use-toast';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { DetailHeading } from '../common/DetailHeading';
import { FormScreen } from '../common/FormScreen';
import { SaveError } from '../common/SaveError';
import { EmailCodeField } from './EmailCodeField';

/** Asks for the code of `challenge`, `{ challengeId, email }`. Other props go to FormScreen. */
export function EmailCodeForm({ challenge, control, error, onSubmit, children, ...screenProps }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const showError = useErrorDialog();
  const resendCode = useResendCode();

  function requestNewCode() {
    resendCode.mutate(challenge.challengeId, {
      onSuccess: () => showToast(t('auth.code.resent')),
      onError: (error) => showError(error),
    });
  }

  return (
    <FormScreen
      isModal={false}
      submitLabel={t('auth.continue')}
      onSubmit={onSubmit}
      {...screenProps}
    >
      <DetailHeading icon="mail-unread-outline" title={t('auth.code.title')} />
      <AppText>{t('auth.code.message', { email: challenge.email })}</AppText>
      <EmailCodeField control={control} hint={t('auth.code.hint')} onSubmitEditing={onSubmit} />
      {children}
      {error && <SaveError error={error} />}
      <Button
        variant="text"
        label={t('auth.code.resend')}
        isLoading={resendCode.isPending}
        onPress={requestNewCode}
      />
    </FormScreen>
  );
}
