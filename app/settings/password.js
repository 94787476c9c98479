import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PasswordField } from '../../src/components/auth/PasswordField';
import { AppText } from '../../src/components/common/AppText';
import { CredentialChangeForm } from '../../src/components/settings/CredentialChangeForm';
import { useRequestPasswordChange } from '../../src/hooks/use-credentials';
import { useCurrentUser } from '../../src/hooks/use-session';

export default function PasswordScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { control, handleSubmit } = useForm({ defaultValues: { password: '' } });
  const request = useRequestPasswordChange();
  const submit = handleSubmit(({ password }) => request.mutate(password));

  return (
    <CredentialChangeForm
      title={t(user.hasPassword ? 'settings.password.change' : 'settings.password.set')}
      request={request}
      email={user.email}
      successMessage={t('settings.password.changed')}
      onSubmit={submit}
    >
      <AppText>{t('settings.password.message')}</AppText>
      <PasswordField
        isNew
        control={control}
        label={t('auth.password.newLabel')}
        onSubmitEditing={submit}
      />
    </CredentialChangeForm>
  );
}
