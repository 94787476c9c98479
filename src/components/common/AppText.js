import { Text } from 'react-native';
import { useTheme } from '../../hooks/use-theme';
import { MAX_FONT_SCALE, typography } from '../../theme';

/** `variant` is a key of `typography`, and `color` a key of the theme's colors. */
export function AppText({ variant = 'body', color, align, style, ...textProps }) {
  const { colors } = useTheme();
  const defaultColor = variant === 'supporting' ? 'supporting' : 'text';
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color ?? defaultColor], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
