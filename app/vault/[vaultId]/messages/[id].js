import { useLocalSearchParams, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { DetailActions } from '../../../../src/components/common/DetailActions';
import { ScrollScreen } from '../../../../src/components/common/ScrollScreen';
import { DeliverySummary } from '../../../../src/components/messages/DeliverySummary';
import { MessageContent } from '../../../../src/components/messages/MessageContent';
import { MissingMessage } from '../../../../src/components/messages/MissingMessage';
import { SaveCopyButton } from '../../../../src/components/messages/SaveCopyButton';
import { useGoBack } from '../../../../src/hooks/use-go-back';
import { useDeleteMessageAction } from '../../../../src/hooks/use-message-actions';
import { useMessages } from '../../../../src/hooks/use-messages';
import { useVault } from '../../../../src/hooks/use-vaults';
import { getEditMessageRoute } from '../../../../src/utils/messages';

export default function MessageScreen() {
  const { t } = useTranslation();
  const { vaultId, id, autoPlay } = useLocalSearchParams();
  const router = useRouter();
  const goBack = useGoBack();
  const vault = useVault(vaultId);
  const messagesQuery = useMessages(vaultId);
  const deleteMessage = useDeleteMessageAction(vaultId);
  const message = messagesQuery.data?.find((candidate) => candidate.id === id);
  if (!message || !vault) return <MissingMessage query={messagesQuery} />;

  const isOwner = vault.level === 'owner';
  const isCached = isOwner && message.kind === 'letter';
  const isIntact = !message.isDamaged;
  const footer = isOwner && (
    <DetailActions
      onEdit={isIntact && (() => router.navigate(getEditMessageRoute(message)))}
      onDelete={async () => (await deleteMessage(message)) && goBack()}
    />
  );

  return (
    <ScrollScreen
      isRefreshable
      offlineMessage={isCached ? undefined : t('messages.detail.offline')}
      footer={footer}
    >
      <MessageContent
        message={message}
        ownerLabel={vault.ownerLabel}
        shouldAutoPlay={autoPlay === 'true'}
      />
      {isIntact && isOwner && <DeliverySummary message={message} />}
      {isIntact && <SaveCopyButton message={message} ownerLabel={vault.ownerLabel} />}
    </ScrollScreen>
  );
}
