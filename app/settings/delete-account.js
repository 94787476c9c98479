import { useRouter } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../src/components/common/Button';
import { FormScreen } from '../../src/components/common/FormScreen';
import { Notice } from '../../src/components/common/Notice';
import { TextField } from '../../src/components/common/TextField';
import { useDeleteUser } from '../../src/hooks/use-account';
import { useCurrentUser } from '../../src/hooks/use-session';

export default function DeleteAccountScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { vaultId } = useCurrentUser();
  const { control, handleSubmit } = useForm({ defaultValues: { confirmation: '' } });
  const deleteUser = useDeleteUser();
  const word = t('settings.deleteAccount.confirmationWord');
  const isBlocked = deleteUser.error?.code === 'write_forbidden';

  return (
    <FormScreen
      title={t('settings.deleteAccount.title')}
      submitLabel={t('settings.deleteAccount.submit')}
      submitVariant="danger"
      isSubmitting={deleteUser.isPending}
      error={isBlocked ? null : deleteUser.error}
      onSubmit={handleSubmit(() => deleteUser.mutate())}
    >
      <Notice
        color="warning"
        icon="warning-outline"
        title={t('settings.deleteAccount.warningTitle')}
        message={t('settings.deleteAccount.warning')}
      />
      <Button
        variant="secondary"
        icon="download-outline"
        label={t('settings.deleteAccount.exportFirst')}
        onPress={() => router.navigate(`/vault/${vaultId}/export`)}
      />
      <TextField
        control={control}
        name="confirmation"
        label={t('settings.deleteAccount.confirmationLabel', { word })}
        validate={(text) =>
          text.trim().toUpperCase() === word ||
          t('settings.deleteAccount.confirmationMismatch', { word })
        }
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      {isBlocked && <Notice color="danger" message={t('settings.deleteAccount.blocked')} />}
    </FormScreen>
  );
}
