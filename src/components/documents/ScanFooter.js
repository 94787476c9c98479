import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../utils/error-message';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

export function ScanFooter({ scan, onFinish }) {
  const { t } = useTranslation();
  const { pages, error, isBusy } = scan;
  const hasPages = pages.length > 0;
  const errorMessage =
    error?.code === 'file_too_large' ? t('documents.scan.tooLarge') : getErrorMessage(t, error);

  return (
    <>
      {error && <Notice color="danger" message={errorMessage} />}
      <Button
        variant={hasPages ? 'secondary' : 'primary'}
        icon="camera-outline"
        label={t(hasPages ? 'documents.scan.nextPage' : 'documents.scan.firstPage')}
        isLoading={isBusy}
        onPress={scan.capturePage}
      />
      {hasPages && (
        <Button label={t('documents.scan.finish')} isDisabled={isBusy} onPress={onFinish} />
      )}
    </>
  );
}
