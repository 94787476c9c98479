import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../src/components/common/EmptyState';
import { ListScreen } from '../../src/components/common/ListScreen';
import { Notice } from '../../src/components/common/Notice';
import { SectionHeading } from '../../src/components/common/SectionHeading';
import { UploadRow } from '../../src/components/documents/UploadRow';
import { MessageCard } from '../../src/components/messages/MessageCard';
import { NewMessageCards } from '../../src/components/messages/NewMessageCards';
import { ReceivedMessages } from '../../src/components/messages/ReceivedMessages';
import { useIsOnline } from '../../src/hooks/use-connection';
import { useHasMessages, useMessages } from '../../src/hooks/use-messages';
import { useRefreshOnFocus } from '../../src/hooks/use-refresh';
import { useCurrentUser } from '../../src/hooks/use-session';
import { useShares } from '../../src/hooks/use-shares';
import { useUploads } from '../../src/hooks/use-uploads';
import { useVaults } from '../../src/hooks/use-vaults';
import { sortNewestFirst } from '../../src/utils/messages';

export default function MessagesScreen() {
  const { t } = useTranslation();
  const { vaultId } = useCurrentUser();
  const { data: vaults = [] } = useVaults();
  const messagesQuery = useMessages(vaultId);
  const sharesQuery = useShares();
  const uploads = useUploads(vaultId, 'recording');
  const isOnline = useIsOnline();
  useRefreshOnFocus();

  const sharedVaults = vaults.filter(({ id, status }) => id !== vaultId && status === 'active');
  const hasReceivedMessages = useHasMessages(sharedVaults.map(({ id }) => id));
  // Without the shares, every message would appear to have no recipient.
  const messages = sharesQuery.data ? sortNewestFirst(messagesQuery.data ?? []) : [];

  return (
    <ListScreen
      isTab
      title={t('common.tabs.messages')}
      query={sharesQuery.data ? messagesQuery : sharesQuery}
      items={messages}
      renderItem={({ item }) => <MessageCard message={item} shares={sharesQuery.data} />}
      listHeader={
        <>
          <NewMessageCards vaultId={vaultId} />
          {sharedVaults.map((vault) => (
            <ReceivedMessages
              key={vault.id}
              vaultId={vault.id}
              heading={t('messages.received.headingFrom', { name: vault.ownerLabel })}
            />
          ))}
          {!isOnline && sharedVaults.length > 0 && !hasReceivedMessages && (
            <Notice
              icon="mail-outline"
              color="neutral"
              message={t('sharing.vault.messagesUnavailable')}
            />
          )}
          {messages.length + uploads.length > 0 && (
            <SectionHeading title={t('messages.list.heading')} />
          )}
          {uploads.map((upload) => (
            <UploadRow key={upload.fields.id} upload={upload} />
          ))}
        </>
      }
      emptyState={
        uploads.length === 0 &&
        !hasReceivedMessages && (
          <EmptyState
            icon="heart-outline"
            title={t('messages.list.emptyTitle')}
            message={t('messages.list.emptyMessage')}
          />
        )
      }
    />
  );
}
