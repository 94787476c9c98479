import { StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/use-theme';
import { radius, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `role` is button, radio or checkbox. */
export function Chip({ label, icon, iconColor, isSelected, role = 'button', onPress, ...props }) {
  const { colors } = useTheme();
  const contentColor = isSelected ? 'onPrimary' : 'text';
  const iconName = icon ?? (isSelected ? 'checkmark' : null);
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : Boolean(isSelected)}
      onPress={() => onPress()}
      style={[
        styles.chip,
        isSelected
          ? { backgroundColor: colors.primary, borderColor: colors.primary }
          : { backgroundColor: colors.card, borderColor: colors.inputBorder },
      ]}
      {...props}
    >
      {iconName && <Icon name={iconName} color={iconColor ?? contentColor} size={18} />}
      <AppText variant="label" color={contentColor} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.tiny,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
