import { useTranslation } from 'react-i18next';
import { useConfirmDelete, useErrorDialog } from './use-dialog';
import { useRuntime } from './use-runtime';
import { useToast } from './use-toast';

/** Returns `deleteRecord(id, name)`, which asks first and resolves to whether it was deleted. */
export function useRecordDeletion(deleteMutation) {
  const { t } = useTranslation();
  const confirmDelete = useConfirmDelete();
  const showError = useErrorDialog();
  const showToast = useToast();
  const { accountStorage } = useRuntime();
  return async function deleteRecord(recordId, name) {
    if (!(await confirmDelete(name))) return false;
    try {
      await deleteMutation.mutateAsync(recordId);
      // The key of a saved record's draft ends with its id.
      accountStorage.removeMatching((key) => key.endsWith(recordId));
      showToast(t('records.deleted'));
      return true;
    } catch (error) {
      showError(error, t('records.deleteFailed'));
      return false;
    }
  };
}
