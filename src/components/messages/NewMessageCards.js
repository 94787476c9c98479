import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/use-font-scale';
import { spacing } from '../../theme';
import { NewMessageCard } from './NewMessageCard';

export function NewMessageCards({ vaultId }) {
  const isLargeText = useIsLargeText();
  const cardStyle = !isLargeText && styles.fill;
  return (
    <View style={[styles.cards, !isLargeText && styles.row]}>
      <NewMessageCard vaultId={vaultId} kind="letter" style={cardStyle} />
      <NewMessageCard vaultId={vaultId} kind="voice" style={cardStyle} />
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.gap },
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
});
