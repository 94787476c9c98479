import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useTheme } from '../../hooks/use-theme';
import { spacing } from '../../theme';
import { formatSpokenDuration } from '../../utils/duration';
import { formatDuration } from '../../utils/format';
import { MAX_RECORDING_SEC, METER_BAR_COUNT } from '../../utils/recording';
import { AppText } from '../common/AppText';

const MIN_BAR_HEIGHT = 6;
const MAX_BAR_HEIGHT = 72;

/** The elapsed time and the live level. Only this component renders on each poll. */
export function RecordingMeter({ session }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { durationMs, levels, phase } = useStore(session.store);
  const elapsedSec = Math.min(durationMs / 1000, MAX_RECORDING_SEC);

  function renderBar(_, index) {
    const level = levels[index];
    const height = MIN_BAR_HEIGHT + (level ?? 0) * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT);
    const isLive = phase === 'recording' && level !== undefined;
    const opacity = isLive ? 1 : 0.3;
    return (
      <View key={index} style={[styles.bar, { height, opacity, backgroundColor: colors.accent }]} />
    );
  }

  return (
    <View
      accessible
      role="timer"
      aria-label={t('messages.recorder.elapsed', {
        elapsed: formatSpokenDuration(t, elapsedSec),
        limit: formatSpokenDuration(t, MAX_RECORDING_SEC),
      })}
    >
      <AppText variant="display" align="center" maxFontSizeMultiplier={1.4} style={styles.digits}>
        {formatDuration(elapsedSec)}
      </AppText>
      <AppText variant="supporting" align="center">
        {t('messages.recorder.limit', { duration: formatDuration(MAX_RECORDING_SEC) })}
      </AppText>
      <View style={styles.bars}>{Array.from({ length: METER_BAR_COUNT }, renderBar)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  digits: { fontVariant: ['tabular-nums'] },
  bars: {
    height: MAX_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: spacing.small,
    paddingHorizontal: spacing.gap,
  },
  bar: { width: 5, borderRadius: 3 },
});
