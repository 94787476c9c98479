import { useTranslation } from 'react-i18next';
import { useErrorDialog } from '../../hooks/use-dialog';
import { useSaveFile } from '../../hooks/use-save-file';
import { useToast } from '../../hooks/use-toast';
import { getMessageFileSource } from '../../utils/messages';
import { Button } from '../common/Button';

export function SaveCopyButton({ message, ownerLabel }) {
  const { t } = useTranslation();
  const showError = useErrorDialog();
  const showToast = useToast();
  const { saveFile, isSaving } = useSaveFile();

  async function saveCopy() {
    const fileName = await saveFile(getMessageFileSource(t, message, ownerLabel));
    if (fileName) showToast(t('messages.detail.savedCopy', { fileName }));
  }

  return (
    <Button
      variant="text"
      icon="download-outline"
      label={t('messages.detail.saveCopy')}
      isLoading={isSaving}
      onPress={() => saveCopy().catch(showError)}
    />
  );
}
