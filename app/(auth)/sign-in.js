import { useLocalSearchParams, useRouter } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmailField } from '../../src/components/auth/EmailField';
import { PasswordField } from '../../src/components/auth/PasswordField';
import { SignUpLink } from '../../src/components/auth/SignUpLink';
import { TwoStepCodeField } from '../../src/components/auth/TwoStepCodeField';
import { Button } from '../../src/components/common/Button';
import { FormScreen } from '../../src/components/common/FormScreen';
import { Notice } from '../../src/components/common/Notice';
import { SummaryCard } from '../../src/components/common/SummaryCard';
import { useLogIn, useRequestEmailLink } from '../../src/hooks/use-auth';
import { useSession } from '../../src/hooks/use-session';
import { spacing } from '../../src/theme';
import { getErrorMessage } from '../../src/utils/error-message';

export default function SignInScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { email = '' } = useLocalSearchParams();
  const wasRevoked = useSession((session) => session.wasRevoked);
  const { control, getValues, handleSubmit, setFocus, trigger } = useForm({
    values: { email, password: '', twoStepCode: '' },
  });
  const logIn = useLogIn();
  const emailLink = useRequestEmailLink();
  const error = logIn.error ?? emailLink.error;

  const submit = handleSubmit((credentials) => {
    emailLink.reset();
    logIn.mutate(credentials);
  });

  async function requestEmailLink() {
    if (!(await trigger('email', { shouldFocus: true }))) return;
    logIn.reset();
    emailLink.mutate({ email: getValues('email') });
  }

  function openWithEmail(pathname) {
    router.navigate({ pathname, params: { email: getValues('email') } });
  }

  return (
    <FormScreen header={null} hasOfflineBanner={false}>
      <SummaryCard
        icon="shield-checkmark-outline"
        title={t('auth.productName')}
        message={t('auth.tagline')}
      />
      {wasRevoked && <Notice isAlert message={t('errors.session_invalid')} />}
      <EmailField
        control={control}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField control={control} enterKeyHint="go" onSubmitEditing={submit} />
      <Button
        isCompact
        variant="text"
        label={t('auth.signIn.forgotPassword')}
        onPress={() => openWithEmail('/forgot-password')}
        style={styles.forgotPassword}
      />
      {logIn.needsTwoStepCode && (
        <TwoStepCodeField autoFocus control={control} onSubmitEditing={submit} />
      )}
      {error && <Notice color="danger" message={getErrorMessage(t, error)} />}
      <Button label={t('auth.signIn.submit')} isLoading={logIn.isPending} onPress={submit} />
      <Button
        variant="secondary"
        icon="mail-outline"
        label={t('auth.signIn.emailLink')}
        isLoading={emailLink.isPending}
        onPress={requestEmailLink}
      />
      <SignUpLink onPress={() => openWithEmail('/sign-up')} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  forgotPassword: {
    alignSelf: 'flex-end',
    marginVertical: -spacing.gap,
    paddingHorizontal: spacing.tiny,
  },
});
