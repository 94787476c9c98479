import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/use-font-scale';
import { spacing } from '../../theme';
import { formatAccess } from '../../utils/share-text';
import { isShareActive } from '../../utils/shares';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { ShareName } from './ShareName';

export function ShareCard({ share }) {
  const { t } = useTranslation();
  const router = useRouter();
  const isLargeText = useIsLargeText();
  return (
    <Card onPress={() => router.navigate(`/share/${share.id}`)} style={styles.row}>
      {!isLargeText && <Avatar name={share.label} />}
      <View style={styles.text}>
        <ShareName share={share} />
        <AppText variant="supporting">{share.inviteEmail}</AppText>
        {isShareActive(share) && <AppText variant="supporting">{formatAccess(t, share)}</AppText>}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  text: { flex: 1, gap: 2 },
});
