import { useTranslation } from 'react-i18next';
import { useErrorDialog } from '../../hooks/use-dialog';
import { useSaveFile } from '../../hooks/use-save-file';
import { useToast } from '../../hooks/use-toast';
import { getOriginalFile } from '../../utils/documents';
import { Button } from '../common/Button';

/** Saves the document's original file to a directory that the user picks. */
export function SaveDocumentButton({ document, ...buttonProps }) {
  const { t } = useTranslation();
  const showError = useErrorDialog();
  const showToast = useToast();
  const { saveFile, isSaving } = useSaveFile();

  async function saveCopy() {
    try {
      const { fileName } = document;
      const name = await saveFile({ ...getOriginalFile(document), fileName, document });
      if (name) showToast(t('documents.save.done', { name }));
    } catch (error) {
      showError(error, t('documents.save.failedTitle'));
    }
  }

  return (
    <Button
      variant="secondary"
      icon="download-outline"
      label={t('documents.save.action')}
      isLoading={isSaving}
      onPress={saveCopy}
      {...buttonProps}
    />
  );
}
