import { useMemo, useRef } from 'react';

// iOS resets every omitted field of the audio mode, so both modes name the same fields. Without
// allowsRecording iOS uses its playback category, which plays through the speaker.
const PLAYBACK_MODE = {
  playsInSilentMode: true,
  allowsRecording: false,
  interruptionMode: 'doNotMix',
};
const RECORDING_MODE = { ...PLAYBACK_MODE, allowsRecording: true };
const PLAYER_OPTIONS = { updateInterval: 250 };
const SILENCE_DB = -160;

/** Keeps expo-audio and its native module out of start-up. */
function loadExpoAudio() {
  return require('expo-audio');
}

/** Mono AAC at 64 kbit/s: 4.8 MB for 10 minutes. */
function getRecordingOptions() {
  const { RecordingPresets } = loadExpoAudio();
  return {
    ...RecordingPresets.HIGH_QUALITY,
    numberOfChannels: 1,
    bitRate: 64000,
    isMeteringEnabled: true,
  };
}

async function hasPermission() {
  const { granted } = await loadExpoAudio().getRecordingPermissionsAsync();
  return granted;
}

async function requestPermission() {
  const { granted } = await loadExpoAudio().requestRecordingPermissionsAsync();
  return granted;
}

/** Returns a recorder that is stable across renders and released when the component unmounts. */
function useRecorder() {
  const { setAudioModeAsync, useAudioRecorder } = loadExpoAudio();
  const hasEndedRef = useRef(false);
  const recorder = useAudioRecorder(getRecordingOptions(), (status) => {
    hasEndedRef.current = status.isFinished;
  });

  return useMemo(
    () => ({
      /** Resolves to the URI of the file that is being written. */
      async start() {
        await setAudioModeAsync(RECORDING_MODE);
        // Without the options argument iOS overwrites the file of the previous recording.
        await recorder.prepareToRecordAsync(getRecordingOptions());
        hasEndedRef.current = false;
        recorder.record();
        return recorder.uri;
      },
      pause() {
        // Android's MediaRecorder throws when it is paused before it has started.
        if (recorder.getStatus().isRecording) {
          recorder.pause();
        }
      },
      resume() {
        // The library resumes by itself in the foreground, and Android throws on a second start.
        if (!recorder.isRecording) {
          recorder.record();
        }
      },
      /** Resolves to the URI of the finished file. */
      async stop() {
        await recorder.stop();
        await setAudioModeAsync(PLAYBACK_MODE);
        return recorder.uri;
      },
      getStatus() {
        const { durationMillis, metering } = recorder.getStatus();
        return {
          // During an interruption on iOS only this property reflects the state of the hardware.
          isRecording: recorder.isRecording,
          hasEnded: hasEndedRef.current,
          durationMs: durationMillis,
          levelDb: metering ?? SILENCE_DB,
        };
      },
    }),
    [recorder, setAudioModeAsync],
  );
}

/** Returns the state and the controls of a player that is released when the component unmounts. */
function usePlayer(uri) {
  const { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } = loadExpoAudio();
  const player = useAudioPlayer(uri, PLAYER_OPTIONS);
  const status = useAudioPlayerStatus(player);

  const controls = useMemo(
    () => ({
      async play() {
        await setAudioModeAsync(PLAYBACK_MODE);
        player.play();
      },
      pause: () => player.pause(),
      seekTo: (positionSec) => player.seekTo(positionSec),
    }),
    [player, setAudioModeAsync],
  );

  return {
    controls,
    isPlaying: status.playing,
    positionSec: status.currentTime,
    // The duration is 0 until the file is loaded, and infinite for a container without an index.
    durationSec: Number.isFinite(status.duration) && status.duration > 0 ? status.duration : null,
    hasError: Boolean(status.error),
  };
}

export const audio = { hasPermission, requestPermission, useRecorder, usePlayer };
