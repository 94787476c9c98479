import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/use-font-scale';
import { sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

/**
 * A label and its value, as a row of a RowGroup. `action` (`{ icon, label, onPress }`) makes the
 * whole field a button; `trailing` holds separate IconButtons.
 */
export function DetailField({ label, value, valueVariant, valueColor, action, trailing }) {
  const isLargeText = useIsLargeText();
  const Container = action ? Touchable : View;
  const layoutStyle = [styles.group, !isLargeText && styles.row];
  const fillStyle = !isLargeText && styles.fill;
  return (
    <View style={[styles.field, layoutStyle]}>
      <Container
        accessible
        aria-label={action?.label}
        aria-valuetext={action && value}
        onPress={action && (() => action.onPress())}
        style={[layoutStyle, fillStyle]}
      >
        <View style={[styles.text, fillStyle]}>
          <AppText variant="supporting">{label}</AppText>
          <AppText variant={valueVariant} color={valueColor}>
            {value}
          </AppText>
        </View>
        {action && <IconTile isRound icon={action.icon} size={sizes.target} />}
      </Container>
      {trailing && <View style={[styles.group, styles.row]}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.gutter, paddingVertical: 14 },
  group: { gap: spacing.small },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { gap: 2 },
  fill: { flex: 1 },
});
