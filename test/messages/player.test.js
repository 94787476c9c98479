import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createWavBytes } from '../fakes/fake-audio';
import { createGrantee, createUser } from '../support/api';
import { press, renderApp, returnToForeground } from '../support/render-app';
import { createVoiceMessage, setMessageStatus } from './support';

async function openReceivedMessage() {
  const owner = await createUser();
  const grantee = await createGrantee(owner);
  const message = await createVoiceMessage(owner, grantee.share);
  await setMessageStatus(owner, message, 'released');
  const app = await renderApp({ user: grantee, location: '/messages' });
  await press('Play Lullaby');
  await screen.findByRole('button', { name: 'Pause' });
  return app;
}

test('acceptance check 6: a released message plays, and disappears once it is private', async () => {
  const owner = await createUser();
  const grantee = await createGrantee(owner);
  const message = await createVoiceMessage(owner, grantee.share);
  const ownerApp = await renderApp({ user: owner, location: '/messages' });
  await press('Release Lullaby', 'switch');
  await screen.findByText('Release “Lullaby” to Anna?');
  await press('Release');
  await screen.findByText('Released');
  await ownerApp.terminate();

  const { adapters } = await renderApp({ user: grantee, location: `/vault/${owner.vaultId}` });
  await press('Play Lullaby');
  await screen.findByRole('button', { name: 'Pause' });
  expect(adapters.audio.playedFiles[0].equals(createWavBytes(20))).toBe(true);

  await setMessageStatus(owner, message, 'private');
  await returnToForeground(adapters);

  expect(await screen.findByText('This message isn’t available')).toBeOnTheScreen();
  await press('Go back');
  expect(screen.queryByText('Lullaby')).toBeNull();
});

test('seeking changes the elapsed time', async () => {
  await openReceivedMessage();

  const slider = screen.getByLabelText('Position in the recording');
  await act(async () => fireEvent(slider, 'slidingComplete', 12));

  expect(screen.getByText('0:12')).toBeOnTheScreen();
});

test('a screen reader seeks without a drag', async () => {
  await openReceivedMessage();

  const slider = screen.getByLabelText('Position in the recording');
  await act(async () => fireEvent(slider, 'valueChange', 2));

  expect(screen.getByText('0:02')).toBeOnTheScreen();
});

test('closing the player deletes the downloaded file', async () => {
  const { adapters } = await openReceivedMessage();

  await press('Back');

  await waitFor(() => expect(adapters.files.temporaryFiles.size).toBe(0));
});

test('a recipient saves a recording for good', async () => {
  const { adapters } = await openReceivedMessage();

  await press('Save a copy to keep');

  await screen.findByText('Saved as “Lullaby.wav”');
  expect(adapters.files.savedFiles.get('Lullaby.wav').equals(createWavBytes(20))).toBe(true);
});

test('playback does not resume by itself in the foreground', async () => {
  const { adapters } = await openReceivedMessage();

  await returnToForeground(adapters);

  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});
