import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/use-font-scale';
import { spacing } from '../../theme';
import { AppText } from './AppText';

/** A label and its value, as a row of a RowGroup. `trailing` holds its IconButtons. */
export function DetailField({ label, value, valueVariant, valueColor, trailing }) {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.field, !isLargeText && styles.row]}>
      <View accessible style={[styles.text, !isLargeText && styles.fill]}>
        <AppText variant="supporting">{label}</AppText>
        <AppText variant={valueVariant} color={valueColor}>
          {value}
        </AppText>
      </View>
      {trailing && <View style={styles.actions}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.small, paddingHorizontal: spacing.gutter, paddingVertical: 14 },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { gap: 2 },
  fill: { flex: 1 },
  actions: { flexDirection: 'row', gap: spacing.small },
});
