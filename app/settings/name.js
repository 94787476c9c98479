import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DisplayLabelField } from '../../src/components/auth/DisplayLabelField';
import { FormScreen } from '../../src/components/common/FormScreen';
import { useUpdateUser } from '../../src/hooks/use-account';
import { useDiscardGuard } from '../../src/hooks/use-discard-guard';
import { useCurrentUser } from '../../src/hooks/use-session';

export default function NameScreen() {
  const { t } = useTranslation();
  const { displayLabel } = useCurrentUser();
  const { control, formState, handleSubmit } = useForm({ defaultValues: { displayLabel } });
  const leaveScreen = useDiscardGuard(formState.isDirty);
  const updateUser = useUpdateUser();
  const submit = handleSubmit((changes) =>
    updateUser.mutate(changes, { onSuccess: () => leaveScreen() }),
  );

  return (
    <FormScreen
      title={t('settings.name.title')}
      isSubmitting={updateUser.isPending}
      error={updateUser.error}
      onSubmit={submit}
    >
      <DisplayLabelField control={control} onSubmitEditing={submit} />
    </FormScreen>
  );
}
