import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { isDirective } from '../../utils/emergency-summary';
import { getSectionRoute } from '../../utils/sections';
import { ListRow } from '../common/ListRow';
import { DocumentRow } from '../documents/DocumentRow';
import { SummarySection } from './SummarySection';

/** `documentCount` counts every document of the vault, key documents included. */
export function KeyDocumentSection({ vaultId, keyDocuments, documentCount }) {
  const { t } = useTranslation();
  const router = useRouter();
  const hasDirective = keyDocuments.some(isDirective);

  return (
    <SummarySection title={t('emergencySummary.documents.heading')}>
      {keyDocuments.map((document) => (
        <DocumentRow key={document.id} document={document} variant="summary" />
      ))}
      {documentCount > keyDocuments.length && (
        <ListRow
          icon="documents-outline"
          color="info"
          title={t('emergencySummary.documents.all')}
          subtitle={!hasDirective && t('emergencySummary.documents.noDirective')}
          onPress={() => router.navigate(getSectionRoute(vaultId, 'documents'))}
        />
      )}
    </SummarySection>
  );
}
