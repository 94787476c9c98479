import { useTranslation } from 'react-i18next';
import { useRecorderForm } from '../../hooks/use-recorder-form';
import { FormScreen } from '../common/FormScreen';
import { DeliveryFields } from './DeliveryFields';
import { RecorderPanel } from './RecorderPanel';
import { TitleField } from './TitleField';

export function RecorderForm({ vaultId }) {
  const { t } = useTranslation();
  const { form, session, isSaving, error, submit } = useRecorderForm(vaultId);

  return (
    <FormScreen
      title={t('messages.recorder.title')}
      offlineMessage={t('messages.recorder.offline')}
      submitLabel={t('messages.form.savePrivate')}
      isSubmitting={isSaving}
      error={error}
      onSubmit={submit}
    >
      <RecorderPanel session={session} />
      <TitleField control={form.control} kind="voice" />
      <DeliveryFields control={form.control} />
    </FormScreen>
  );
}
