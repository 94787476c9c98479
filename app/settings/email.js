import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EmailField } from '../../src/components/auth/EmailField';
import { AppText } from '../../src/components/common/AppText';
import { CredentialChangeForm } from '../../src/components/settings/CredentialChangeForm';
import { useRequestEmailChange } from '../../src/hooks/use-credentials';
import { useCurrentUser } from '../../src/hooks/use-session';
import { normalizeEmail } from '../../src/utils/credentials';

export default function EmailScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { control, handleSubmit, setError } = useForm({ defaultValues: { email: '' } });
  const request = useRequestEmailChange();

  const submit = handleSubmit((fields) => {
    const email = normalizeEmail(fields.email);
    if (email === user.email) setError('email', { message: t('settings.email.unchanged') });
    else request.mutate(email);
  });

  return (
    <CredentialChangeForm
      title={t('settings.email.formTitle')}
      request={request}
      email={request.variables}
      successMessage={t('settings.email.changed')}
      onSubmit={submit}
    >
      <AppText>{t('settings.email.message', { email: user.email })}</AppText>
      <EmailField control={control} label={t('settings.email.label')} onSubmitEditing={submit} />
    </CredentialChangeForm>
  );
}
