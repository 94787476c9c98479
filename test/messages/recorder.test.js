import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakeAdapters } from '../fakes';
import { createWavBytes } from '../fakes/fake-audio';
import { createGrantee, createUser } from '../support/api';
import {
  fillField,
  navigate,
  press,
  renderApp,
  returnToForeground,
  setConnected,
} from '../support/render-app';
import { listMessages, recordFor } from './support';

async function openRecorder(owner, adapters) {
  const app = await renderApp({ user: owner, location: '/messages', adapters });
  await press('New voice message');
  return app;
}

test('acceptance check 5: a private voice message is not shown to its recipient', async () => {
  const owner = await createUser();
  const grantee = await createGrantee(owner);
  const ownerApp = await openRecorder(owner);
  await recordFor(ownerApp.adapters, 20);
  await press('Finished');
  await fillField('Title', 'Lullaby');
  await press('Anna', 'checkbox');
  await press('Save as private');
  expect(await screen.findByText('0:20 · To Anna')).toBeOnTheScreen();
  expect(screen.getByText('Private')).toBeOnTheScreen();
  await ownerApp.terminate();

  const { runtime } = await renderApp({ user: grantee, location: '/shared' });
  await navigate(`/vault/${owner.vaultId}`);
  await screen.findByText('Sections');
  await waitFor(() => expect(runtime.queryClient.isFetching()).toBe(0));

  expect(screen.queryByText('Lullaby')).toBeNull();
});

test('acceptance check 12: a denied microphone shows an explanation and a settings button', async () => {
  const adapters = createFakeAdapters();
  adapters.audio.isPermissionGranted = false;
  await openRecorder(await createUser(), adapters);

  expect(await screen.findByText(/this app needs your microphone/)).toBeOnTheScreen();
  await press('Open settings');

  expect(adapters.linking.openSettings).toHaveBeenCalled();
});

test('the recorder appears once the microphone is allowed in the settings', async () => {
  const adapters = createFakeAdapters();
  adapters.audio.isPermissionGranted = false;
  await openRecorder(await createUser(), adapters);
  await screen.findByText('The microphone is off');

  adapters.audio.isPermissionGranted = true;
  await returnToForeground(adapters);

  expect(await screen.findByRole('button', { name: 'Record' })).toBeOnTheScreen();
});

test('saving a recording of 0 bytes is refused with an explanation', async () => {
  const owner = await createUser();
  const { adapters } = await openRecorder(owner);
  adapters.audio.recorder.shouldWriteEmptyFile = true;
  await recordFor(adapters, 5);
  await fillField('Title', 'Lullaby');

  await press('Save as private');

  await screen.findByText('There’s nothing to save yet');
  await press('OK');
  expect(screen.getByText(/Nothing was recorded/)).toBeOnTheScreen();
  expect(await listMessages(owner)).toEqual([]);
});

test('going to the background pauses the recording, keeps its 30 s and does not resume', async () => {
  const { adapters } = await openRecorder(await createUser());
  const { recorder } = adapters.audio;
  await recordFor(adapters, 30);

  await act(async () => adapters.appState.setState('background'));
  recorder.isRecording = true;
  await act(async () => adapters.appState.setState('active'));

  expect(screen.getByText('Paused')).toBeOnTheScreen();
  expect(screen.getByText('0:30')).toBeOnTheScreen();
  expect(recorder.isRecording).toBe(false);
});

test('a finished recording that was not saved survives a restart', async () => {
  const { adapters, terminate } = await openRecorder(await createUser());
  await recordFor(adapters, 20);
  await press('Finished');
  await screen.findByRole('button', { name: 'Play' });
  await act(async () => adapters.appState.setState('background'));
  await terminate();
  // On a device, the clean-up at start-up does not cover the recorder's directory.
  jest.spyOn(adapters.files, 'clearTemporaryFiles').mockResolvedValue();

  await renderApp({ adapters, location: '/messages' });
  await press('Continue your voice message');
  await press('Play');

  expect(adapters.audio.playedFiles[0].equals(createWavBytes(20))).toBe(true);
});

test('a recording continues after the app lock', async () => {
  const { adapters, runtime } = await openRecorder(await createUser());
  await recordFor(adapters, 30);
  await press('Pause');
  Object.assign(adapters.biometrics, { isEnrolled: true, shouldSucceed: false });
  await act(runtime.appLock.lock);
  await screen.findByRole('button', { name: 'Unlock' });
  adapters.biometrics.shouldSucceed = true;

  await press('Unlock');
  await press('Resume');
  await act(async () => adapters.audio.recorder.advanceTime(5));

  expect(await screen.findByText('0:35')).toBeOnTheScreen();
});

test('discarding a recording deletes its file', async () => {
  const { adapters } = await openRecorder(await createUser());
  await recordFor(adapters, 5);

  await press('Cancel');
  await press('Discard');

  await screen.findByRole('button', { name: 'New voice message' });
  expect(adapters.files.temporaryFiles.size).toBe(0);
});

test('a recording that is saved offline uploads when the connection returns', async () => {
  const { adapters } = await openRecorder(await createUser());
  await recordFor(adapters, 20);
  await fillField('Title', 'Lullaby');
  await setConnected(adapters, false);
  await press('Save as private');
  await screen.findByText('Waiting for connection');

  await setConnected(adapters, true);

  expect(await screen.findByText('0:20 · No one chosen yet')).toBeOnTheScreen();
});
