import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { ShareStatusBadge } from './ShareStatusBadge';

export function ShareHeading({ share }) {
  return (
    <View style={styles.heading}>
      <Avatar name={share.label} size={72} />
      <AppText role="heading" variant="title" align="center" style={styles.text}>
        {share.label}
      </AppText>
      <AppText color="supporting" align="center" style={styles.text}>
        {share.inviteEmail}
      </AppText>
      <View>
        <ShareStatusBadge share={share} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.tiny, paddingBottom: spacing.tiny },
  text: { alignSelf: 'stretch' },
});
