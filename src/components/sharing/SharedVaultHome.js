import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useActiveRequests } from '../../hooks/use-access-requests';
import { useMessages } from '../../hooks/use-messages';
import { isConnectionError } from '../../utils/api-error';
import { formatSummaryTopics } from '../../utils/share-text';
import { Badge } from '../common/Badge';
import { EmptyState } from '../common/EmptyState';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { QueryState } from '../common/QueryState';
import { RowGroup } from '../common/RowGroup';
import { ScrollScreen } from '../common/ScrollScreen';
import { SectionHeading } from '../common/SectionHeading';
import { SummaryCard } from '../common/SummaryCard';
import { RequestRow } from '../emergency/RequestRow';
import { ReceivedMessages } from '../messages/ReceivedMessages';
import { ReadOnlyBadge } from '../records/ReadOnlyBadge';
import { SearchButton } from '../records/SearchButton';
import { SectionGrid } from '../records/SectionGrid';
import { LeaveVaultButton } from './LeaveVaultButton';
import { SharedVaultLinks } from './SharedVaultLinks';

export function SharedVaultHome({ vault }) {
  const { t } = useTranslation();
  const router = useRouter();
  const messages = useMessages(vault.id);
  const activeRequests = useActiveRequests(vault.id);
  const hasSections = vault.sections.length > 0;
  const canAsk = vault.canRequestAccess && activeRequests.length === 0;

  const accessBadge = vault.canEdit ? (
    <Badge icon="pencil" color="success" label={t('sharing.vault.canEdit')} />
  ) : (
    <ReadOnlyBadge />
  );

  return (
    <ScrollScreen
      isRefreshable
      title={t('sharing.vault.title', { name: vault.ownerLabel })}
      headerAction={hasSections && <SearchButton vaultId={vault.id} />}
    >
      {hasSections && (
        <SummaryCard
          title={t('sharing.vault.startHere')}
          message={formatSummaryTopics(t, vault)}
          onPress={() => router.navigate(`/vault/${vault.id}/emergency-summary`)}
        />
      )}
      <RowGroup>
        {activeRequests.map((request) => (
          <RequestRow key={request.id} vault={vault} request={request} />
        ))}
        {hasSections && activeRequests.some(({ reason }) => reason === 'death') && (
          <ListRow
            icon="checkmark-done-outline"
            color="violet"
            title={t('sharing.vault.checklist')}
            subtitle={t('sharing.vault.checklistHint')}
            onPress={() => router.navigate(`/vault/${vault.id}/checklist`)}
          />
        )}
      </RowGroup>
      <ReceivedMessages vaultId={vault.id} />
      {hasSections && (
        <>
          <SectionHeading title={t('sharing.vault.sections')} trailing={accessBadge} />
          <SectionGrid vaultId={vault.id} sections={vault.sections} />
          {!messages.data && isConnectionError(messages.error) && (
            <Notice
              icon="mail-outline"
              color="neutral"
              message={t('sharing.vault.messagesUnavailable')}
            />
          )}
          <SectionHeading title={t('sharing.vault.more')} />
        </>
      )}
      {!hasSections && !messages.data?.length && (
        <QueryState query={messages}>
          <EmptyState
            icon="mail-outline"
            title={t('sharing.vault.messagesOnlyTitle')}
            message={t('sharing.vault.messagesOnlyMessage', { name: vault.ownerLabel })}
          />
        </QueryState>
      )}
      <SharedVaultLinks vault={vault} canAsk={canAsk} />
      <LeaveVaultButton vault={vault} />
    </ScrollScreen>
  );
}
