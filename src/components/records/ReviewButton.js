import { useTranslation } from 'react-i18next';
import { useErrorDialog } from '../../hooks/use-dialog';
import { useReviewRecord } from '../../hooks/use-reviews';
import { useToast } from '../../hooks/use-toast';
import { Button } from '../common/Button';

export function ReviewButton({ recordType, record, name }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const showError = useErrorDialog();
  const review = useReviewRecord(record.vaultId, recordType);

  // Success unmounts this button, and `mutate` would then skip its callbacks.
  function confirmRecord() {
    review.mutateAsync(record.id).then(() => showToast(t('records.review.confirmed')), showError);
  }

  return (
    <Button
      isCompact
      variant="secondary"
      label={t('records.review.confirm')}
      aria-label={t('records.review.confirmNamed', { name })}
      isLoading={review.isPending}
      onPress={confirmRecord}
    />
  );
}
