import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import {
  getCategoryLabel,
  getDocumentIcon,
  getDocumentName,
  getDocumentsRoute,
} from '../../utils/documents';
import { formatDate, formatFileSize, joinDetails } from '../../utils/format';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { OfflineStatusLine } from './OfflineStatusLine';

/** A row of a RowGroup that opens the viewer. The `summary` variant leaves out size and date. */
export function DocumentRow({ document, variant = 'list' }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { id, vaultId, originalLocation } = document;
  const fileDetails =
    variant === 'list' ? [formatFileSize(document.sizeBytes), formatDate(document.createdAt)] : [];

  return (
    <ListRow
      icon={getDocumentIcon(document)}
      color="info"
      title={getDocumentName(t, document)}
      subtitle={joinDetails([getCategoryLabel(t, document.category), ...fileDetails])}
      onPress={() => router.push(getDocumentsRoute(vaultId, 'viewer', { id }))}
    >
      {Boolean(originalLocation) && (
        <AppText variant="supporting" numberOfLines={variant === 'list' ? 2 : undefined}>
          {t('documents.original', { location: originalLocation })}
        </AppText>
      )}
      <OfflineStatusLine document={document} />
    </ListRow>
  );
}
