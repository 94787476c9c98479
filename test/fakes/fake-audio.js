import { Buffer } from 'node:buffer';
import { useMemo, useState } from 'react';

const SAMPLE_RATE = 8000;
const WAV_HEADER_BYTES = 44;

/** A silent 8-bit mono WAV file, which the server recognizes as audio of the given duration. */
export function createWavBytes(durationSec) {
  const dataLength = Math.round(durationSec * SAMPLE_RATE);
  const bytes = Buffer.alloc(WAV_HEADER_BYTES + dataLength, 128);
  bytes.write('RIFF', 0);
  bytes.writeUInt32LE(bytes.length - 8, 4);
  bytes.write('WAVEfmt ', 8);
  bytes.writeUInt32LE(16, 16);
  bytes.writeUInt16LE(1, 20);
  bytes.writeUInt16LE(1, 22);
  bytes.writeUInt32LE(SAMPLE_RATE, 24);
  bytes.writeUInt32LE(SAMPLE_RATE, 28);
  bytes.writeUInt16LE(1, 32);
  bytes.writeUInt16LE(8, 34);
  bytes.write('data', 36);
  bytes.writeUInt32LE(dataLength, 40);
  return bytes;
}

function createFakeRecorder(files) {
  let uri = null;

  const recorder = {
    async start() {
      uri = files.addTemporaryFile('', 'm4a');
      Object.assign(recorder, { isRecording: true, hasEnded: false, durationMs: 0 });
      return uri;
    },
    pause() {
      recorder.isRecording = false;
    },
    resume() {
      recorder.isRecording = true;
    },
    async stop() {
      if (!recorder.shouldWriteEmptyFile) {
        files.temporaryFiles.set(uri, createWavBytes(recorder.durationMs / 1000));
      }
      Object.assign(recorder, { isRecording: false, durationMs: 0 });
      return uri;
    },
    getStatus() {
      const { isRecording, hasEnded, durationMs } = recorder;
      return { isRecording, hasEnded, durationMs, levelDb: -20 };
    },

    // Test controls. Setting `isRecording` or `hasEnded` simulates an action of the system.
    isRecording: false,
    hasEnded: false,
    durationMs: 0,
    shouldWriteEmptyFile: false,
    advanceTime(durationSec) {
      if (recorder.isRecording) recorder.durationMs += durationSec * 1000;
    },
  };
  return recorder;
}

export function createFakeAudio({ files }) {
  const recorder = createFakeRecorder(files);
  const playedFiles = [];

  function usePlayer(uri) {
    const [isPlaying, setIsPlaying] = useState(false);
    const [positionSec, setPositionSec] = useState(0);
    const controls = useMemo(
      () => ({
        async play() {
          playedFiles.push(files.temporaryFiles.get(uri));
          setIsPlaying(true);
        },
        pause: () => setIsPlaying(false),
        seekTo: async (seconds) => setPositionSec(seconds),
      }),
      [uri],
    );
    return { controls, isPlaying, positionSec, durationSec: null, hasError: false };
  }

  const audio = {
    hasPermission: async () => audio.isPermissionGranted,
    requestPermission: async () => audio.isPermissionGranted,
    useRecorder: () => recorder,
    usePlayer,

    // Test controls. `playedFiles` holds the content of each file that was played.
    isPermissionGranted: true,
    recorder,
    playedFiles,
  };
  return audio;
}
