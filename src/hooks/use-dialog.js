import { createContext, use, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../utils/error-message';

export const DialogContext = createContext(null);

/**
 * Returns `confirm({ title, message, confirmLabel, cancelLabel, icon, isDestructive })`, which
 * resolves to whether the user confirmed. `cancelLabel: null` leaves one button.
 */
export function useConfirm() {
  return use(DialogContext);
}

/** Returns `showError(error, title)`, for a failed action that has no form to show it in. */
export function useErrorDialog() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return useCallback(
    (error, title = t('common.errorTitle')) =>
      confirm({
        icon: 'alert-circle-outline',
        color: 'warning',
        title,
        message: getErrorMessage(t, error),
        confirmLabel: t('common.ok'),
        cancelLabel: null,
      }),
    [confirm, t],
  );
}

/** Returns `confirmDelete(name)`, which resolves to whether the user confirmed. */
export function useConfirmDelete() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return useCallback(
    (name) =>
      confirm({
        icon: 'trash-outline',
        isDestructive: true,
        title: t('common.deleteDialog.title', { name }),
        message: t('common.deleteDialog.message'),
        confirmLabel: t('common.delete'),
        cancelLabel: t('common.deleteDialog.keep'),
      }),
    [confirm, t],
  );
}
