import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/use-theme';
import { radius, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', border: 'primary', content: 'onPrimary' },
  secondary: { background: 'transparent', border: 'inputBorder', content: 'text' },
  danger: { background: 'danger', border: 'danger', content: 'onPrimary' },
  dangerOutline: { background: 'transparent', border: 'danger', content: 'danger' },
  text: { background: 'transparent', border: 'transparent', content: 'accent' },
  onSummary: { background: 'onSummary', border: 'onSummary', content: 'summaryStart' },
};

export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  onPress,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { background, border, content } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        isLoading && styles.loading,
        { backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isLoading && icon && <Icon name={icon} color={content} />}
      <AppText
        variant={isCompact ? 'label' : 'button'}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: 20,
    paddingVertical: spacing.small,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  compact: { minHeight: sizes.target, paddingHorizontal: spacing.gutter },
  loading: { opacity: 1 },
  label: { flexShrink: 1 },
});
