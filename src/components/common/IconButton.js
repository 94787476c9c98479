import { StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/use-theme';
import { sizes } from '../../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `variant` is plain, tinted, filled, outlined or card. `label` is read by screen readers. */
export function IconButton({
  icon,
  label,
  variant = 'plain',
  color = 'accent',
  size = sizes.target,
  onPress,
  style,
  ...touchableProps
}) {
  const { colors, tints } = useTheme();
  const variantStyles = {
    tinted: { backgroundColor: tints[color] },
    filled: { backgroundColor: colors[color] },
    outlined: { borderWidth: 1.5, borderColor: colors[color] },
    card: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  };
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[
        styles.button,
        { width: size, height: size, borderRadius: size / 2 },
        variantStyles[variant],
        style,
      ]}
      {...touchableProps}
    >
      <Icon
        name={icon}
        color={variant === 'filled' ? 'onPrimary' : color}
        size={Math.max(24, size * 0.42)}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
