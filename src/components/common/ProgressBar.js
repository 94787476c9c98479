import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/use-theme';
import { spacing } from '../../theme';

/** `progress` runs from 0 to 1, across `segmentCount` equal segments. */
export function ProgressBar({ progress, label, color = 'accent', segmentCount = 1, isOnSummary }) {
  const { colors } = useTheme();
  const trackColor = isOnSummary ? colors.summaryTrack : colors.border;
  const fillColor = isOnSummary ? colors.summaryProgress : colors[color];
  const segmentFills = Array.from({ length: segmentCount }, (_, index) =>
    Math.min(1, Math.max(0, progress * segmentCount - index)),
  );
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={styles.bar}
    >
      {segmentFills.map((fill, index) => (
        <View key={index} style={[styles.track, { backgroundColor: trackColor }]}>
          <View style={[styles.fill, { width: `${fill * 100}%`, backgroundColor: fillColor }]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.tiny },
  track: { flex: 1, height: 8, borderRadius: 4, overflow: 'hidden' },
  fill: { height: '100%' },
});
