import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/use-theme';
import { radius, shadows, spacing } from '../../theme';
import { Touchable } from './Touchable';

/** With `onPress`, the whole card is one button. */
export function Card({ isPadded = true, style, ...props }) {
  const { colors } = useTheme();
  const Container = props.onPress ? Touchable : View;
  return (
    <Container
      style={[
        styles.card,
        isPadded && styles.padded,
        { backgroundColor: colors.card, borderColor: colors.border },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radius.card, boxShadow: shadows.card },
  padded: { padding: spacing.gutter, gap: spacing.gap },
});
