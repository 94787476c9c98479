import { useTranslation } from 'react-i18next';
import { useConfirmDelete, useErrorDialog } from './use-dialog';
import { useToast } from './use-toast';

/** Returns `deleteRecord(id, name)`, which asks first and resolves to whether it was deleted. */
export function useRecordDeletion(deleteMutation) {
  const { t } = useTranslation();
  const confirmDelete = useConfirmDelete();
  const showError = useErrorDialog();
  const showToast = useToast();
  return async function deleteRecord(recordId, name) {
    if (!(await confirmDelete(name))) return false;
    try {
      await deleteMutation.mutateAsync(recordId);
      showToast(t('records.deleted'));
      return true;
    } catch (error) {
      showError(error, t('records.deleteFailed'));
      return false;
    }
  };
}
