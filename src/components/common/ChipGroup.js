import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';

export function ChipGroup(viewProps) {
  return <View style={styles.group} {...viewProps} />;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
});
