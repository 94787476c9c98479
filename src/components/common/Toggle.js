import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/use-font-scale';
import { useAdapters } from '../../hooks/use-runtime';
import { useTheme } from '../../hooks/use-theme';
import { sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/**
 * A switch whose label is part of its target. It fills a row of a RowGroup, or with `isCompact`
 * takes only the width that it needs.
 */
export function Toggle({ label, description, value, onChange, isCompact = false, ...props }) {
  const { colors } = useTheme();
  const { haptics } = useAdapters();
  const isStacked = useIsLargeText() && !isCompact;

  function handlePress() {
    haptics.notifySelection();
    onChange(!value);
  }

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      onPress={handlePress}
      style={[styles.toggle, !isCompact && styles.row, isStacked && styles.stacked]}
      {...props}
    >
      <View style={isCompact || isStacked ? styles.naturalText : styles.text}>
        <AppText variant={isCompact ? 'label' : 'bodyStrong'}>{label}</AppText>
        {Boolean(description) && <AppText variant="supporting">{description}</AppText>}
      </View>
      <View
        style={[
          styles.track,
          value && styles.checkedTrack,
          { backgroundColor: value ? colors.success : colors.inputBorder },
        ]}
      >
        <View style={[styles.thumb, { backgroundColor: colors.switchThumb }]}>
          {value && <Icon name="checkmark" color="summaryStart" size={16} />}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: { minHeight: sizes.target, flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  row: { minHeight: 68, paddingHorizontal: spacing.gutter, paddingVertical: spacing.gap },
  text: { flex: 1 },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  naturalText: { flexShrink: 1 },
  track: { width: 52, height: 32, padding: 2, borderRadius: 16 },
  checkedTrack: { alignItems: 'flex-end' },
  thumb: {
    width: 28,
    height: 28,
    borderRadius: 14,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
