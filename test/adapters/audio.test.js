import { act, renderHook } from '@testing-library/react-native';
import { audio } from '../../src/adapters/audio';

const mockModuleLoaded = jest.fn();
const mockExpoAudio = {
  RecordingPresets: { HIGH_QUALITY: { extension: '.m4a', numberOfChannels: 2, bitRate: 128000 } },
  setAudioModeAsync: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
  useAudioRecorder: jest.fn(),
  useAudioPlayer: jest.fn(),
  useAudioPlayerStatus: jest.fn(),
};
jest.mock('expo-audio', () => {
  mockModuleLoaded();
  return mockExpoAudio;
});
const loadCountAtImport = mockModuleLoaded.mock.calls.length;

function renderRecorder({ isRecording = false, status = {} } = {}) {
  const nativeRecorder = {
    uri: 'file:///cache/recording.m4a',
    isRecording,
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(),
    pause: jest.fn(),
    stop: jest.fn(),
    getStatus: () => ({ isRecording, durationMillis: 0, ...status }),
  };
  mockExpoAudio.useAudioRecorder.mockReturnValue(nativeRecorder);
  return { nativeRecorder, recorder: renderHook(audio.useRecorder).result.current };
}

function renderPlayer(status = {}) {
  const nativePlayer = { play: jest.fn() };
  mockExpoAudio.useAudioPlayer.mockReturnValue(nativePlayer);
  mockExpoAudio.useAudioPlayerStatus.mockReturnValue({ duration: 0, error: null, ...status });
  return {
    nativePlayer,
    player: renderHook(() => audio.usePlayer('file:///a.m4a')).result.current,
  };
}

beforeEach(() => jest.clearAllMocks());

test('importing the adapter does not evaluate expo-audio', () => {
  expect(loadCountAtImport).toBe(0);
});

test('a denied permission resolves to false', async () => {
  mockExpoAudio.requestRecordingPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await audio.requestPermission()).toBe(false);
});

test('start enables recording before it prepares the recorder', async () => {
  const { recorder, nativeRecorder } = renderRecorder();

  await recorder.start();

  expect(mockExpoAudio.setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsRecording: true, playsInSilentMode: true }),
  );
  expect(mockExpoAudio.setAudioModeAsync.mock.invocationCallOrder[0]).toBeLessThan(
    nativeRecorder.prepareToRecordAsync.mock.invocationCallOrder[0],
  );
});

test('start records metered mono audio at 64 kbit/s', async () => {
  const { recorder, nativeRecorder } = renderRecorder();

  await recorder.start();

  expect(nativeRecorder.prepareToRecordAsync).toHaveBeenCalledWith(
    expect.objectContaining({ numberOfChannels: 1, bitRate: 64000, isMeteringEnabled: true }),
  );
});

test('pause leaves a recorder that is not recording alone', () => {
  const { recorder, nativeRecorder } = renderRecorder({ isRecording: false });

  recorder.pause();

  expect(nativeRecorder.pause).not.toHaveBeenCalled();
});

test('resume leaves a recorder that the library has resumed alone', () => {
  const { recorder, nativeRecorder } = renderRecorder({ isRecording: true });

  recorder.resume();

  expect(nativeRecorder.record).not.toHaveBeenCalled();
});

test('an interruption is reported although the native status still says recording', () => {
  const { recorder } = renderRecorder({ isRecording: false, status: { isRecording: true } });

  expect(recorder.getStatus().isRecording).toBe(false);
});

test('a recording that the system ends is reported as ended', () => {
  const { recorder } = renderRecorder();
  const [, statusListener] = mockExpoAudio.useAudioRecorder.mock.lastCall;

  act(() => statusListener({ isFinished: true }));

  expect(recorder.getStatus().hasEnded).toBe(true);
});

test('playback after recording uses the speaker and ignores the mute switch', async () => {
  await renderRecorder().recorder.start();
  const { player, nativePlayer } = renderPlayer();

  await player.controls.play();

  expect(mockExpoAudio.setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ allowsRecording: false, playsInSilentMode: true }),
  );
  expect(mockExpoAudio.setAudioModeAsync.mock.invocationCallOrder.at(-1)).toBeLessThan(
    nativePlayer.play.mock.invocationCallOrder[0],
  );
});

test.each([0, Infinity, NaN])('a native duration of %d is reported as unknown', (duration) => {
  expect(renderPlayer({ duration }).player.durationSec).toBeNull();
});
