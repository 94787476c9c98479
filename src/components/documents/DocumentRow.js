import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import {
  getCategoryLabel,
  getDocumentIcon,
  getDocumentName,
  getDocumentsRoute,
} from '../../utils/documents';
import { formatDate, formatFileSize, joinDetails } from '../../utils/format';
import { ListRow } from '../common/ListRow';
import { OfflineStatusLine } from './OfflineStatusLine';

const preventWrapping = (text) => text.replaceAll(' ', '\u00a0');

function getSubtitle(t, { category, sizeBytes, createdAt, originalLocation }, variant) {
  const categoryLabel = getCategoryLabel(t, category);
  if (variant === 'summary') {
    if (!originalLocation) return categoryLabel;
    return `${categoryLabel}\n${t('documents.original', { location: originalLocation })}`;
  }
  const fileDetails = [formatFileSize(sizeBytes), formatDate(createdAt)];
  return joinDetails([categoryLabel, ...fileDetails.map(preventWrapping)]);
}

/** A row of a RowGroup that opens the viewer. `summary` says where the paper original is. */
export function DocumentRow({ document, variant = 'list' }) {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <ListRow
      icon={getDocumentIcon(document)}
      color="info"
      title={getDocumentName(t, document)}
      subtitle={getSubtitle(t, document, variant)}
      onPress={() =>
        router.push(getDocumentsRoute(document.vaultId, 'viewer', { id: document.id }))
      }
    >
      <OfflineStatusLine document={document} />
    </ListRow>
  );
}
