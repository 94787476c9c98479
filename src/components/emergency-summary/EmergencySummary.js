import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { buildEmergencySummary } from '../../utils/emergency-summary';
import { EmptyState } from '../common/EmptyState';
import { ListRow } from '../common/ListRow';
import { AccessNotice } from './AccessNotice';
import { CallListSection } from './CallListSection';
import { DirectiveButton } from './DirectiveButton';
import { EntrySection } from './EntrySection';
import { FactSection } from './FactSection';
import { KeyDocumentSection } from './KeyDocumentSection';
import { SummarySection } from './SummarySection';

export function EmergencySummary({ vault, content }) {
  const { t } = useTranslation();
  const router = useRouter();
  const summary = buildEmergencySummary(content);
  const isEmpty = [content.documents, ...Object.values(summary)].every(
    ({ length }) => length === 0,
  );
  const reader = vault.level === 'owner' ? 'owner' : 'grantee';

  return (
    <>
      <AccessNotice vault={vault} />
      {isEmpty && (
        <EmptyState
          icon="compass-outline"
          title={t('emergencySummary.emptyTitle')}
          message={t(`emergencySummary.emptyMessage.${reader}`, { name: vault.ownerLabel })}
        />
      )}
      <DirectiveButton vaultId={vault.id} keyDocuments={summary.keyDocuments} />
      <CallListSection contacts={summary.contactsToCall} />
      <FactSection title={t('emergencySummary.medical.heading')} facts={summary.medicalFacts} />
      <KeyDocumentSection
        vaultId={vault.id}
        keyDocuments={summary.keyDocuments}
        documentCount={content.documents.length}
      />
      <FactSection title={t('emergencySummary.identity.heading')} facts={summary.identityFacts} />
      <EntrySection title={t('emergencySummary.pets.heading')} entries={summary.pets} />
      <EntrySection
        title={t('emergencySummary.funeralWishes.heading')}
        entries={summary.funeralWishes}
      />
      <SummarySection title={t('emergencySummary.checklist.linkHeading')}>
        <ListRow
          icon="checkbox-outline"
          color="teal"
          title={t('emergencySummary.checklist.title')}
          subtitle={t('emergencySummary.checklist.linkSubtitle')}
          onPress={() => router.navigate(`/vault/${vault.id}/checklist`)}
        />
      </SummarySection>
    </>
  );
}
