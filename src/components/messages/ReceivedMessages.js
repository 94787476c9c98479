import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useMessages } from '../../hooks/use-messages';
import { formatDuration, formatShortDate, joinDetails } from '../../utils/format';
import {
  getMessageRoute,
  getMessageTitle,
  MESSAGE_ICONS,
  sortNewestFirst,
} from '../../utils/messages';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { SectionHeading } from '../common/SectionHeading';

/** The messages that a shared vault's owner has released to the user; nothing without any. */
export function ReceivedMessages({ vaultId, heading }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { data: messages = [] } = useMessages(vaultId);
  if (messages.length === 0) return null;

  function renderMessage(message) {
    const isVoice = message.kind === 'voice';
    const title = getMessageTitle(t, message);
    const route = getMessageRoute(message);
    return (
      <ListRow
        key={message.id}
        icon={MESSAGE_ICONS[message.kind]}
        title={title}
        subtitle={joinDetails([
          t(`messages.kind.${message.kind}`),
          isVoice ? formatDuration(message.durationSec) : formatShortDate(message.createdAt),
        ])}
        onPress={() => router.navigate(route)}
        trailing={
          isVoice && (
            <IconButton
              variant="tinted"
              icon="play"
              label={t('messages.received.play', { title })}
              onPress={() => router.navigate(`${route}?autoPlay=true`)}
            />
          )
        }
      />
    );
  }

  return (
    <>
      <SectionHeading title={heading ?? t('messages.received.heading')} />
      <RowGroup>{sortNewestFirst(messages).map(renderMessage)}</RowGroup>
    </>
  );
}
