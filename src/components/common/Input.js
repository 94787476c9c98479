import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useFontScale } from '../../hooks/use-font-scale';
import { useTheme } from '../../hooks/use-theme';
import { MAX_FONT_SCALE, sizes, spacing, typography } from '../../theme';
import { InputFrame } from './InputFrame';

/** A framed TextInput. `minLineCount` sets the height of a multiline one. */
export function Input({
  label,
  variant = 'body',
  minLineCount = 4,
  hasError,
  trailing,
  multiline,
  onBlur,
  style,
  ...inputProps
}) {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { fontFamily, fontSize, lineHeight } = typography[variant];
  const fontScale = Math.min(useFontScale(), MAX_FONT_SCALE);
  const minHeight = minLineCount * lineHeight * fontScale + 2 * spacing.gutter;

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <InputFrame isFocused={isFocused} hasError={hasError}>
      <TextInput
        aria-label={label}
        aria-invalid={hasError}
        multiline={multiline}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.supporting}
        cursorColor={colors.accent}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[
          styles.input,
          { fontFamily, fontSize, color: colors.text },
          // iOS misaligns a single-line input that has a lineHeight.
          multiline && [styles.multiline, { lineHeight, minHeight }],
          style,
        ]}
        {...inputProps}
      />
      {trailing}
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.small,
    // InputFrame draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { paddingTop: spacing.gutter, paddingBottom: spacing.gutter, verticalAlign: 'top' },
});
