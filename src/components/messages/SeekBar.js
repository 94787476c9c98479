import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/use-theme';
import { sizes } from '../../theme';
import { formatSpokenDuration } from '../../utils/duration';
import { formatDuration } from '../../utils/format';
import { AppText } from '../common/AppText';

export function SeekBar({ positionSec, durationSec, onSeek }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // While the thumb is held, playback must not move it.
  const [drag, setDrag] = useState(null);
  const elapsedSec = Math.min(drag?.positionSec ?? positionSec, durationSec);
  const spokenPosition = t('messages.recorder.elapsed', {
    elapsed: formatSpokenDuration(t, elapsedSec),
    limit: formatSpokenDuration(t, durationSec),
  });

  // A screen reader changes the value without a drag.
  function handleValueChange(value) {
    if (drag) setDrag((state) => state && { ...state, positionSec: value });
    else onSeek(value);
  }

  async function finishDrag(targetSec) {
    await onSeek(targetSec);
    setDrag(null);
  }

  return (
    <View>
      <Slider
        tapToSeek
        accessibilityLabel={t('messages.player.position')}
        accessibilityValue={{ text: spokenPosition }}
        value={drag?.startSec ?? positionSec}
        maximumValue={durationSec}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.inputBorder}
        thumbTintColor={colors.accent}
        onSlidingStart={() => setDrag({ startSec: positionSec, positionSec })}
        onValueChange={handleValueChange}
        onSlidingComplete={finishDrag}
        style={styles.slider}
      />
      <View accessible role="timer" aria-label={spokenPosition} style={styles.times}>
        <AppText variant="label" style={styles.digits}>
          {formatDuration(elapsedSec)}
        </AppText>
        <AppText variant="supporting" style={styles.digits}>
          {formatDuration(durationSec)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: sizes.target },
  times: { flexDirection: 'row', justifyContent: 'space-between' },
  digits: { fontVariant: ['tabular-nums'] },
});
