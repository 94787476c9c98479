import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/use-font-scale';
import { sizes, spacing } from '../../theme';
import { formatMessageByline, getMessageTitle } from '../../utils/messages';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { Notice } from '../common/Notice';
import { MessagePlayer } from './MessagePlayer';

const ICONS = { letter: 'mail-open-outline', voice: 'mic-outline' };

/** The reading view: a message as its recipients see it. */
export function MessageContent({ message, ownerLabel, shouldAutoPlay }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  function renderBody() {
    if (message.isDamaged) return <Notice color="danger" message={t('messages.detail.damaged')} />;
    if (message.kind === 'voice') {
      return <MessagePlayer message={message} shouldAutoPlay={shouldAutoPlay} />;
    }
    return (
      <AppText selectable variant="letter">
        {message.body}
      </AppText>
    );
  }

  return (
    <Card style={[styles.card, !isLargeText && styles.margins]}>
      {!isLargeText && <IconTile icon={ICONS[message.kind]} size={sizes.control} />}
      <View style={styles.heading}>
        <AppText role="heading" variant={isLargeText ? 'header' : 'tabTitle'}>
          {getMessageTitle(t, message)}
        </AppText>
        <AppText variant="supporting">{formatMessageByline(t, message, ownerLabel)}</AppText>
      </View>
      {renderBody()}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gutter },
  margins: { paddingHorizontal: spacing.large, paddingVertical: 28 },
  heading: { gap: spacing.tiny, marginBottom: spacing.tiny },
});
