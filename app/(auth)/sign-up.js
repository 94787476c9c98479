import { useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DisplayLabelField } from '../../src/components/auth/DisplayLabelField';
import { EmailField } from '../../src/components/auth/EmailField';
import { PasswordField } from '../../src/components/auth/PasswordField';
import { FormScreen } from '../../src/components/common/FormScreen';
import { Notice } from '../../src/components/common/Notice';
import { useSignUp } from '../../src/hooks/use-auth';
import { useSession } from '../../src/hooks/use-session';

export default function SignUpScreen() {
  const { t } = useTranslation();
  const { email = '' } = useLocalSearchParams();
  const { control, handleSubmit } = useForm({
    defaultValues: { displayLabel: '', email, password: '' },
  });
  const signUp = useSignUp();
  const context = useSession((session) => (session.pendingInvitationToken ? 'invitee' : undefined));
  const submit = handleSubmit((fields) => signUp.mutate(fields));

  return (
    <FormScreen
      isModal={false}
      hasOfflineBanner={false}
      title={t('auth.signUp.title', { context })}
      submitLabel={t('auth.signUp.submit', { context })}
      isSubmitting={signUp.isPending}
      error={signUp.error}
      onSubmit={submit}
    >
      <DisplayLabelField control={control} />
      <EmailField control={control} hint={t('auth.signUp.emailHint')} />
      <PasswordField isNew control={control} onSubmitEditing={submit} />
      <Notice icon="lock-closed-outline" message={t('auth.signUp.privacy', { context })} />
    </FormScreen>
  );
}
