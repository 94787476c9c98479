import { createStore } from 'zustand/vanilla';
import {
  MAX_RECORDING_SEC,
  METER_BAR_COUNT,
  toMeterLevel,
  toRecordingDurationSec,
} from '../utils/recording';

const INITIAL_STATE = {
  /** @type {'idle' | 'starting' | 'recording' | 'paused' | 'stopping' | 'finished'} */
  phase: 'idle',
  /** @type {'interrupted' | 'limit_reached' | 'empty' | 'failed' | 'lost' | null} */
  notice: null,
  /** `{ uri, durationSec }`; `durationSec` is null until the file is complete. */
  recording: null,
  durationMs: 0,
  levels: [],
};

/** The state machine of one recorder screen. `poll` must be called while a recording is active. */
export function createRecordingSession({ recorder, files, crashReporter }) {
  const store = createStore(() => INITIAL_STATE);
  let stopPromise = null;

  function reset(notice = null) {
    store.setState({ ...INITIAL_STATE, notice });
  }

  /** The recorder reports 0 once it has stopped, so the duration never decreases. */
  function updateDuration({ durationMs }) {
    store.setState((state) => ({ durationMs: Math.max(state.durationMs, durationMs) }));
  }

  async function start() {
    if (store.getState().phase !== 'idle') return;
    store.setState({ phase: 'starting', notice: null });
    try {
      const uri = await recorder.start();
      store.setState({ phase: 'recording', recording: { uri, durationSec: null } });
    } catch (error) {
      crashReporter.captureError(error);
      reset('failed');
    }
  }

  function pause(notice = null) {
    if (store.getState().phase !== 'recording') return;
    recorder.pause();
    updateDuration(recorder.getStatus());
    store.setState({ phase: 'paused', notice });
  }

  function resume() {
    if (store.getState().phase !== 'paused') return;
    recorder.resume();
    store.setState({ phase: 'recording', notice: null });
  }

  async function stopRecorder(notice) {
    updateDuration(recorder.getStatus());
    store.setState({ phase: 'stopping' });
    const { recording, durationMs } = store.getState();
    // The file can be complete although stop() rejects, so its size decides.
    const uri = await recorder.stop().catch((error) => {
      crashReporter.captureError(error);
      return recording.uri;
    });
    if ((await files.getSize(uri)) === 0) {
      await files.deleteFile(uri);
      reset('empty');
      return;
    }
    const durationSec = toRecordingDurationSec(durationMs);
    store.setState({ phase: 'finished', notice, recording: { uri, durationSec } });
  }

  /** Resolves to the complete recording, or to null when there is none. */
  async function finish(notice = null) {
    if (['recording', 'paused'].includes(store.getState().phase)) {
      stopPromise = stopRecorder(notice);
    }
    await stopPromise;
    return store.getState().recording;
  }

  async function discard() {
    const recording = await finish();
    if (recording) await files.deleteFile(recording.uri);
    reset();
  }

  /** Takes over the recording of a draft. A file that was never finished cannot be played. */
  async function restore(recording) {
    const isPlayable = recording.durationSec !== null && (await files.getSize(recording.uri)) > 0;
    if (isPlayable) {
      store.setState({ phase: 'finished', recording });
      return;
    }
    await files.deleteFile(recording.uri);
    reset('lost');
  }

  function pollWhileRecording(status) {
    updateDuration(status);
    store.setState(({ levels }) => ({
      levels: [...levels, toMeterLevel(status.levelDb)].slice(-METER_BAR_COUNT),
    }));
    if (status.durationMs >= MAX_RECORDING_SEC * 1000) {
      finish('limit_reached');
    } else if (!status.isRecording) {
      pause('interrupted');
    }
  }

  function poll() {
    const { phase } = store.getState();
    if (phase !== 'recording' && phase !== 'paused') return;

    const status = recorder.getStatus();
    if (status.hasEnded) {
      finish();
    } else if (phase === 'recording') {
      pollWhileRecording(status);
    } else if (status.isRecording) {
      // expo-audio resumes every paused recorder after a call and on return to the foreground.
      recorder.pause();
    }
  }

  return { store, start, pause, resume, finish, discard, restore, poll };
}
