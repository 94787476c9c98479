import { useTranslation } from 'react-i18next';
import { useSaveDocumentCopy } from '../../hooks/use-document-actions';
import { Button } from '../common/Button';

export function SaveCopyButton({ document, ...buttonProps }) {
  const { t } = useTranslation();
  const { saveCopy, isSaving } = useSaveDocumentCopy(document);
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
