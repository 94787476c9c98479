import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/use-theme';
import { radius } from '../../theme';

/** The border around an input. It thickens outward, so that focus does not move the layout. */
export function InputFrame({ isFocused = false, hasError = false, children }) {
  const { colors } = useTheme();
  const focusColor = isFocused ? colors.accent : colors.inputBorder;
  const borderColor = hasError ? colors.danger : focusColor;
  return (
    <View
      style={[
        styles.frame,
        { borderColor, backgroundColor: colors.card },
        (isFocused || hasError) && { boxShadow: `0 0 0 1px ${borderColor}` },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: radius.input },
});
