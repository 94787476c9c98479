import { useLocalSearchParams } from 'expo-router';
import { MessageForm } from '../../../../src/components/messages/MessageForm';
import { MissingMessage } from '../../../../src/components/messages/MissingMessage';
import { useMessages } from '../../../../src/hooks/use-messages';

export default function MessageFormScreen() {
  const { vaultId, id } = useLocalSearchParams();
  const messagesQuery = useMessages(vaultId);
  const message = messagesQuery.data?.find((candidate) => candidate.id === id);

  if (id && !message) return <MissingMessage query={messagesQuery} />;
  return <MessageForm vaultId={vaultId} message={message} />;
}
