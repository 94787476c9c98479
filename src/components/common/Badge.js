import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/use-theme';
import { radius, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function Badge({ label, icon, color = 'neutral', style }) {
  const { tints } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: tints[color] }, style]}>
      {icon && <Icon name={icon} color={color} size={14} />}
      <AppText variant="badge" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    paddingHorizontal: 10,
    paddingVertical: spacing.tiny,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
