import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/use-font-scale';
import { spacing } from '../../theme';
import { TransportButton } from './TransportButton';

/** Each prop holds a TransportButton's props. Large text stacks them in order of importance. */
export function TransportControls({ primary, leading, trailing }) {
  const isLargeText = useIsLargeText();
  const primaryButton = <TransportButton key="primary" isPrimary {...primary} />;
  const leadingButton = leading && <TransportButton key="leading" {...leading} />;
  const trailingButton = trailing && <TransportButton key="trailing" {...trailing} />;

  return isLargeText ? (
    <View style={styles.column}>{[primaryButton, trailingButton, leadingButton]}</View>
  ) : (
    <View style={styles.row}>{[leadingButton, primaryButton, trailingButton]}</View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { gap: spacing.gap },
});
