import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DisplayLabelField } from '../src/components/auth/DisplayLabelField';
import { FormScreen } from '../src/components/common/FormScreen';
import { SummaryCard } from '../src/components/common/SummaryCard';
import { useUpdateUser } from '../src/hooks/use-account';

export default function WelcomeScreen() {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ defaultValues: { displayLabel: '' } });
  const updateUser = useUpdateUser();
  const submit = handleSubmit((changes) => updateUser.mutate(changes));

  return (
    <FormScreen
      header={null}
      submitLabel={t('auth.continue')}
      isSubmitting={updateUser.isPending}
      error={updateUser.error}
      onSubmit={submit}
    >
      <SummaryCard
        icon="shield-checkmark-outline"
        title={t('auth.welcome.title')}
        message={t('auth.welcome.message')}
      />
      <DisplayLabelField control={control} onSubmitEditing={submit} />
    </FormScreen>
  );
}
