import { useConfirm, useErrorDialog } from './use-dialog';

/**
 * Returns `runAction({ confirmation, action })` for a button outside a form. It shows the optional
 * `confirmation` dialog, awaits `action()`, and shows a rejection in an error dialog.
 */
export function useConfirmedAction() {
  const confirm = useConfirm();
  const showError = useErrorDialog();

  return async function runAction({ confirmation, action }) {
    if (confirmation && !(await confirm(confirmation))) return;
    try {
      await action();
    } catch (error) {
      // This code arrives here only after the user has dismissed the reauthentication prompt.
      if (error.code !== 'reauthentication_required') await showError(error);
    }
  };
}
