import { useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EmailField } from '../../src/components/auth/EmailField';
import { PasswordField } from '../../src/components/auth/PasswordField';
import { AppText } from '../../src/components/common/AppText';
import { FormScreen } from '../../src/components/common/FormScreen';
import { useRequestPasswordReset } from '../../src/hooks/use-auth';

export default function ForgotPasswordScreen() {
  const { t } = useTranslation();
  const { email = '' } = useLocalSearchParams();
  const { control, handleSubmit } = useForm({ defaultValues: { email, password: '' } });
  const passwordReset = useRequestPasswordReset();
  const submit = handleSubmit((fields) => passwordReset.mutate(fields));

  return (
    <FormScreen
      isModal={false}
      hasOfflineBanner={false}
      title={t('auth.forgotPassword.title')}
      submitLabel={t('auth.code.request')}
      isSubmitting={passwordReset.isPending}
      error={passwordReset.error}
      onSubmit={submit}
    >
      <AppText>{t('auth.forgotPassword.message')}</AppText>
      <EmailField control={control} />
      <PasswordField
        isNew
        control={control}
        label={t('auth.password.newLabel')}
        onSubmitEditing={submit}
      />
    </FormScreen>
  );
}
