import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useIsLargeText } from '../../hooks/use-font-scale';
import { useIsOnline, useLastUpdatedAt } from '../../hooks/use-connection';
import { useTheme } from '../../hooks/use-theme';
import { radius, spacing } from '../../theme';
import { formatDateTime, formatTime } from '../../utils/format';
import { AppText } from './AppText';
import { Icon } from './Icon';

function formatSavedAt(t, savedAt) {
  if (!savedAt) return t('common.offline.saved');
  return dayjs(savedAt).isSame(dayjs(), 'day')
    ? t('common.offline.savedToday', { time: formatTime(savedAt) })
    : t('common.offline.savedAt', { dateTime: formatDateTime(t, savedAt) });
}

/** `message` replaces the time of the last update. Renders nothing while online. */
export function OfflineBanner({ message }) {
  const { t } = useTranslation();
  const { tints } = useTheme();
  const isOnline = useIsOnline();
  const savedAt = useLastUpdatedAt();
  const isLargeText = useIsLargeText();
  useAnnouncement(isOnline ? null : t('common.offline.title'));

  if (isOnline) return null;
  return (
    <View accessible role="status" style={[styles.banner, { backgroundColor: tints.warning }]}>
      <Icon name="cloud-offline-outline" color="warning" size={20} />
      <AppText variant="supporting" color="text" style={styles.text}>
        <AppText variant="label">{t('common.offline.title')}</AppText>
        {!isLargeText && ` · ${message ?? formatSavedAt(t, savedAt)}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    marginHorizontal: spacing.gutter,
    marginVertical: spacing.tiny,
    paddingHorizontal: spacing.gap,
    paddingVertical: 10,
    borderRadius: radius.sectionCard,
  },
  text: { flex: 1 },
});
