import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDeleteMessageAction } from '../../hooks/use-message-actions';
import { spacing } from '../../theme';
import {
  formatMessageSummary,
  getDeliveryWarnings,
  getMessageRoute,
  getMessageTitle,
  getRecipients,
  MESSAGE_ICONS,
} from '../../utils/messages';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { SwipeToDelete } from '../common/SwipeToDelete';
import { ReleaseRow } from './ReleaseRow';

/** One of the owner's messages in the Messages tab. */
export function MessageCard({ message, shares }) {
  const { t } = useTranslation();
  const router = useRouter();
  const deleteMessage = useDeleteMessageAction(message.vaultId);
  const recipients = getRecipients(message, shares);
  const title = getMessageTitle(t, message);

  return (
    <SwipeToDelete name={title} onDelete={() => deleteMessage(message)}>
      <RowGroup>
        <ListRow
          icon={MESSAGE_ICONS[message.kind]}
          title={title}
          subtitle={formatMessageSummary(t, message, recipients)}
          onPress={() => router.navigate(getMessageRoute(message))}
        >
          {getDeliveryWarnings(message, shares).map(({ reason, share }) => (
            <AppText
              key={share?.id ?? reason}
              variant="supporting"
              color="warning"
              style={styles.warning}
            >
              {t(`messages.warnings.${reason}`, { name: share?.label })}
            </AppText>
          ))}
        </ListRow>
        {!message.isDamaged && <ReleaseRow message={message} recipients={recipients} />}
      </RowGroup>
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({ warning: { marginTop: spacing.tiny } });
