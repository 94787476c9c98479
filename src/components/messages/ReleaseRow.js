import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useReleaseAction } from '../../hooks/use-message-actions';
import { useTheme } from '../../hooks/use-theme';
import { spacing } from '../../theme';
import { Badge } from '../common/Badge';
import { Toggle } from '../common/Toggle';

const BADGES = {
  private: { icon: 'lock-closed', color: 'neutral' },
  released: { icon: 'checkmark-circle', color: 'success' },
};

/** The status badge and the Release toggle of the owner's message. */
export function ReleaseRow({ message, recipients }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { setIsReleased, isPending } = useReleaseAction(message, recipients);

  return (
    <View style={styles.row}>
      <View style={styles.status}>
        <Badge label={t(`messages.status.${message.status}`)} {...BADGES[message.status]} />
        {isPending && <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />}
      </View>
      <Toggle
        isCompact
        label={t('messages.release.toggle')}
        aria-label={t('messages.release.toggleNamed', { title: message.title })}
        value={message.status === 'released'}
        isDisabled={isPending}
        onChange={setIsReleased}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 6,
  },
  status: { flexDirection: 'row', gap: spacing.small, paddingVertical: 6 },
});
