import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useDocuments } from '../../hooks/use-documents';
import { getSectionRoute } from '../../utils/sections';
import { EmptyState } from '../common/EmptyState';
import { QueryState } from '../common/QueryState';
import { ScrollScreen } from '../common/ScrollScreen';

/** Renders `children(document)`, or a screen for the loading, error and missing states. */
export function DocumentGate({ vaultId, documentId, children }) {
  const { t } = useTranslation();
  const router = useRouter();
  const query = useDocuments(vaultId);
  const document = query.data?.find(({ id }) => id === documentId);
  if (document) return children(document);

  return (
    <ScrollScreen title={t('documents.detail.title')}>
      <QueryState query={query}>
        <EmptyState
          icon="document-outline"
          color="neutral"
          title={t('documents.detail.missingTitle')}
          message={t('documents.detail.missingMessage')}
          actionLabel={t('documents.detail.backToList')}
          onAction={() => router.dismissTo(getSectionRoute(vaultId, 'documents'))}
        />
      </QueryState>
    </ScrollScreen>
  );
}
