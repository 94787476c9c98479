import { createRecordingSession } from '../../src/store/recording-session';
import { createFakeAdapters } from '../fakes';

function createSession() {
  const { audio, files, crashReporter } = createFakeAdapters();
  const session = createRecordingSession({ recorder: audio.recorder, files, crashReporter });
  return { session, recorder: audio.recorder, files, getState: session.store.getState };
}

async function createRunningSession(durationSec) {
  const context = createSession();
  await context.session.start();
  context.recorder.advanceTime(durationSec);
  context.session.poll();
  return context;
}

test('paused time does not count toward the duration', async () => {
  const { session, recorder } = await createRunningSession(5);

  session.pause();
  recorder.advanceTime(60);
  session.resume();
  recorder.advanceTime(3);

  expect((await session.finish()).durationSec).toBe(8);
});

test('a call pauses the recording and keeps its 30 s', async () => {
  const { session, recorder, getState } = await createRunningSession(30);

  recorder.isRecording = false;
  session.poll();

  expect(getState()).toMatchObject({ phase: 'paused', notice: 'interrupted', durationMs: 30000 });
});

test('a paused recorder that the library resumes is paused again', async () => {
  const { session, recorder } = await createRunningSession(30);
  session.pause();

  recorder.isRecording = true;
  session.poll();

  expect(recorder.isRecording).toBe(false);
});

test('the recording stops at 10 minutes and is kept', async () => {
  const { session, getState } = await createRunningSession(600.6);

  await session.finish();

  expect(getState()).toMatchObject({ notice: 'limit_reached', recording: { durationSec: 600 } });
});

test('a recording that the system ends is finished with its last known duration', async () => {
  const { session, recorder, getState } = await createRunningSession(12);

  recorder.hasEnded = true;
  session.poll();

  expect(getState().phase).toBe('stopping');
  expect((await session.finish()).durationSec).toBe(12);
});

test('a file of 0 bytes is no recording', async () => {
  const { session, recorder, getState } = await createRunningSession(5);
  recorder.shouldWriteEmptyFile = true;

  expect(await session.finish()).toBeNull();
  expect(getState()).toMatchObject({ phase: 'idle', notice: 'empty' });
});

test('a recorder that fails to start can be started again', async () => {
  const { session, recorder, getState } = createSession();
  jest.spyOn(recorder, 'start').mockRejectedValueOnce(new Error('The microphone is in use'));

  await session.start();
  expect(getState().notice).toBe('failed');
  await session.start();

  expect(getState()).toMatchObject({ phase: 'recording', notice: null });
});

test('discard deletes the file', async () => {
  const { session, files } = await createRunningSession(5);

  await session.discard();

  expect(files.temporaryFiles.size).toBe(0);
});

test('restore reports and deletes a file that was never finished', async () => {
  const { session, files, getState } = createSession();

  await session.restore({ uri: files.addTemporaryFile('partial'), durationSec: null });

  expect(getState()).toMatchObject({ phase: 'idle', notice: 'lost' });
  expect(files.temporaryFiles.size).toBe(0);
});
