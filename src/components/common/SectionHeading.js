import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from './AppText';

export function SectionHeading({ title, trailing }) {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="label" color="supporting" style={styles.title}>
        {title}
      </AppText>
      {trailing && <View>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.gap,
    marginTop: spacing.small,
    paddingLeft: spacing.tiny,
  },
  title: { flexShrink: 1 },
});
