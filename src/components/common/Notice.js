import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useIsLargeText } from '../../hooks/use-font-scale';
import { useTheme } from '../../hooks/use-theme';
import { radius, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A tinted note. `isAlert` has it announced; `children` go below the message. */
export function Notice({
  message,
  title,
  color = 'accent',
  icon = color === 'danger' ? 'alert-circle-outline' : 'information-circle-outline',
  isAlert = color === 'danger',
  children,
}) {
  const { tints } = useTheme();
  const isLargeText = useIsLargeText();
  useAnnouncement(isAlert ? [title, message].filter(Boolean).join('. ') : null);
  return (
    <View style={[styles.notice, { backgroundColor: tints[color] }]}>
      <View accessible role={isAlert ? 'alert' : undefined} style={styles.row}>
        {!isLargeText && <Icon name={icon} color={color} />}
        <View style={styles.text}>
          {Boolean(title) && <AppText variant="bodyStrong">{title}</AppText>}
          {Boolean(message) && (
            <AppText variant="supporting" color="text">
              {message}
            </AppText>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: spacing.gap,
    paddingHorizontal: 14,
    paddingVertical: spacing.gap,
    borderRadius: radius.sectionCard,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1 },
});
