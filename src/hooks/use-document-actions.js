import { useTranslation } from 'react-i18next';
import { getDocumentName, getOriginalFile } from '../utils/documents';
import { useConfirmDelete, useErrorDialog } from './use-dialog';
import { useDeleteDocument } from './use-documents';
import { useSaveFile } from './use-save-file';
import { useToast } from './use-toast';

/** Returns `deleteDocument(document)`, which asks first and resolves to whether it was deleted. */
export function useConfirmedDocumentDeletion(vaultId) {
  const { t } = useTranslation();
  const confirmDelete = useConfirmDelete();
  const showError = useErrorDialog();
  const showToast = useToast();
  const { mutateAsync } = useDeleteDocument(vaultId);

  return async function deleteDocument(document) {
    if (!(await confirmDelete(getDocumentName(t, document)))) return false;
    try {
      await mutateAsync(document.id);
    } catch (error) {
      showError(error);
      return false;
    }
    showToast(t('documents.detail.deleted'));
    return true;
  };
}

/** Saves the document's original file to a directory that the user picks. */
export function useSaveDocumentCopy(document) {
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

  return { saveCopy, isSaving };
}
