import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePlayback } from '../../hooks/use-playback';
import { useAdapters } from '../../hooks/use-runtime';
import { spacing } from '../../theme';
import { Notice } from '../common/Notice';
import { SeekBar } from './SeekBar';
import { TransportControls } from './TransportControls';

const SKIP_SEC = 15;

/** Plays the local file at `uri`, whose recorded duration is `durationSec`. */
export function AudioPlayer({ uri, durationSec, shouldAutoPlay = false }) {
  const { t } = useTranslation();
  const { KeepAwake } = useAdapters();
  const playback = usePlayback(uri, { durationSec, shouldAutoPlay });
  const { isPlaying, positionSec, seekTo } = playback;

  return (
    <View style={styles.player}>
      {isPlaying && <KeepAwake />}
      {playback.hasError && <Notice color="danger" message={t('messages.player.failed')} />}
      <SeekBar positionSec={positionSec} durationSec={durationSec} onSeek={seekTo} />
      <TransportControls
        primary={{
          icon: isPlaying ? 'pause' : 'play',
          label: t(isPlaying ? 'messages.player.pause' : 'messages.player.play'),
          onPress: isPlaying ? playback.pause : playback.play,
        }}
        leading={{
          icon: 'play-back-outline',
          label: t('messages.player.back', { count: SKIP_SEC }),
          'aria-label': t('messages.player.backLabel', { count: SKIP_SEC }),
          onPress: () => seekTo(positionSec - SKIP_SEC),
        }}
        trailing={{
          icon: 'play-forward-outline',
          label: t('messages.player.forward', { count: SKIP_SEC }),
          'aria-label': t('messages.player.forwardLabel', { count: SKIP_SEC }),
          onPress: () => seekTo(positionSec + SKIP_SEC),
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ player: { gap: spacing.gap } });
