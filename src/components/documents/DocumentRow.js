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

function getListLines(t, { category, sizeBytes, signedOn, createdAt }) {
  return [
    joinDetails([getCategoryLabel(t, category), formatFileSize(sizeBytes)]),
    t(signedOn ? 'documents.list.signed' : 'documents.list.added', {
      date: formatDate(signedOn ?? createdAt),
    }),
  ];
}

function getSummaryLines(t, { category, originalLocation }) {
  return [
    getCategoryLabel(t, category),
    originalLocation && t('documents.original', { location: originalLocation }),
  ];
}

/** A row of a RowGroup that opens the viewer. `summary` says where the paper original is. */
export function DocumentRow({ document, variant = 'list' }) {
  const { t } = useTranslation();
  const router = useRouter();
  const [subtitle, detail] = (variant === 'summary' ? getSummaryLines : getListLines)(t, document);

  return (
    <ListRow
      icon={getDocumentIcon(document)}
      color="info"
      title={getDocumentName(t, document)}
      subtitle={subtitle}
      onPress={() =>
        router.navigate(getDocumentsRoute(document.vaultId, 'viewer', { id: document.id }))
      }
    >
      {Boolean(detail) && <AppText variant="supporting">{detail}</AppText>}
      <OfflineStatusLine document={document} />
    </ListRow>
  );
}
