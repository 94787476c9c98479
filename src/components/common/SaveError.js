import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorDialog } from '../../hooks/use-dialog';
import { useIsLargeText } from '../../hooks/use-font-scale';
import { getErrorMessage } from '../../utils/error-message';
import { Notice } from './Notice';

/** With large text a notice and the keyboard would cover every field, so it becomes a dialog. */
export function SaveError({ error }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const showError = useErrorDialog();

  useEffect(() => {
    if (isLargeText) showError(error);
  }, [error, isLargeText, showError]);

  return !isLargeText && <Notice color="danger" message={getErrorMessage(t, error)} />;
}
