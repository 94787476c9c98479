import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

export function ScanIntroduction({ scan }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="camera-outline"
      color="info"
      title={t('documents.scan.emptyTitle')}
      message={t('documents.scan.emptyMessage')}
    >
      <Button
        variant="text"
        label={t('documents.scan.fromPhotos')}
        isDisabled={scan.isBusy}
        onPress={scan.pickPage}
      />
    </EmptyState>
  );
}
