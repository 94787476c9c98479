import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';

/** A FlatList cell that includes the gap below its row in its measured height. */
export function ListCell({ style, onLayout, onFocusCapture, children }) {
  return (
    <View style={[style, styles.cell]} onLayout={onLayout} onFocusCapture={onFocusCapture}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { paddingBottom: spacing.gap },
});
