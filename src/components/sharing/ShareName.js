import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { ShareStatusBadge } from './ShareStatusBadge';

/** The status is beside the name, so that the email below keeps the full width. */
export function ShareName({ share }) {
  return (
    <View style={styles.row}>
      <AppText variant="bodyStrong" style={styles.name}>
        {share.label}
      </AppText>
      <View>
        <ShareStatusBadge share={share} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.small,
  },
  name: { maxWidth: '100%' },
});
