import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../hooks/use-connection';
import { useOfflineStatus } from '../../hooks/use-offline-files';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { OFFLINE_STATUS_APPEARANCE } from './offline-status-appearance';

/** Says whether the document opens without a connection. Silent while that does not matter. */
export function OfflineStatusLine({ document }) {
  const { t } = useTranslation();
  const status = useOfflineStatus(document);
  const isOnline = useIsOnline();
  if (status === 'none' && isOnline) return null;
  const { icon, color } = OFFLINE_STATUS_APPEARANCE[status];

  return (
    <View style={styles.line}>
      <Icon name={icon} color={color} size={16} />
      <AppText variant="supporting" color={color} style={styles.text}>
        {t(`documents.offline.${status}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.tiny, marginTop: 2 },
  text: { flexShrink: 1 },
});
