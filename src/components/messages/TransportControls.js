import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/use-font-scale';
import { spacing } from '../../theme';
import { TransportButton } from './TransportButton';

/** Each prop holds a TransportButton's props. Large text stacks the buttons, primary first. */
export function TransportControls({ primary, leading, trailing }) {
  const isLargeText = useIsLargeText();
  const primaryButton = <TransportButton isPrimary {...primary} />;

  return (
    <View style={isLargeText ? styles.column : styles.row}>
      {isLargeText && primaryButton}
      {leading && <TransportButton {...leading} />}
      {!isLargeText && primaryButton}
      {trailing && <TransportButton {...trailing} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { gap: spacing.gap },
});
