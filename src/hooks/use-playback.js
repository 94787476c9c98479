import { useCallback, useEffect, useState } from 'react';
import { useAdapters } from './use-runtime';

// A player stops slightly before the duration that it reports.
const END_TOLERANCE_SEC = 0.3;

/** `durationSec` is the recorded duration, which is rounded and applies until the file loads. */
export function usePlayback(uri, { durationSec, shouldAutoPlay }) {
  const { appState, audio, crashReporter } = useAdapters();
  const player = audio.usePlayer(uri);
  const { controls } = player;
  const [hasCommandFailed, setHasCommandFailed] = useState(false);
  const endSec = player.durationSec ?? durationSec;
  const isAtEnd = !player.isPlaying && player.positionSec >= endSec - END_TOLERANCE_SEC;

  const handleError = useCallback(
    (error) => {
      crashReporter.captureError(error);
      setHasCommandFailed(true);
    },
    [crashReporter],
  );

  useEffect(() => {
    if (shouldAutoPlay) controls.play().catch(handleError);
  }, [controls, handleError, shouldAutoPlay]);

  // expo-audio resumes playback in the foreground, which would be audible behind the app lock.
  useEffect(() => {
    let wasInBackground = false;
    return appState.subscribe((state) => {
      if (state === 'active' && wasInBackground) controls.pause();
      if (state !== 'inactive') wasInBackground = state === 'background';
    });
  }, [appState, controls]);

  async function play() {
    setHasCommandFailed(false);
    if (isAtEnd) await controls.seekTo(0);
    await controls.play();
  }

  return {
    isPlaying: player.isPlaying,
    positionSec: isAtEnd ? durationSec : player.positionSec,
    hasError: player.hasError || hasCommandFailed,
    play: () => play().catch(handleError),
    pause: controls.pause,
    seekTo: (targetSec) =>
      controls.seekTo(Math.min(Math.max(targetSec, 0), endSec)).catch(handleError),
  };
}
