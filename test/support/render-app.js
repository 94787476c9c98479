import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { ExpoRoot, router } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { RuntimeContext } from '../../src/hooks/use-runtime';
import { createRuntime } from '../../src/store/create-runtime';
import { createSessionStorage } from '../../src/store/session-storage';
import { createFakeAdapters } from '../fakes';
import { API_URL } from './api';

configure({ asyncUtilTimeout: 15_000 });

/**
 * Starts the app at `location`, signed in as `user` (from createUser) when one is given.
 * Passing an earlier call's `adapters` restarts the app on the same device. `overrides` replaces
 * route components by path.
 */
export async function renderApp({
  user,
  location = '/',
  adapters = createFakeAdapters(),
  apiUrl = API_URL,
  overrides = {},
} = {}) {
  if (user) {
    const encryptionKey = await adapters.crypto.generateKey();
    const session = { token: user.token, user: user.user, encryptionKey };
    await createSessionStorage(adapters).write('session', session);
  }

  const runtime = createRuntime({ adapters, apiUrl });
  const { unmount } = render(
    <RuntimeContext value={runtime}>
      <ExpoRoot context={getMockContext({ appDir: './app', overrides })} location={location} />
    </RuntimeContext>,
  );
  await screen.findAllByRole('heading');

  return {
    adapters,
    runtime,
    /** Terminates the app once the storage writes that it has started are done. */
    async terminate() {
      await act(runtime.accountStorage.listKeys);
      unmount();
    },
  };
}

/** Presses the last match, which is the dialog's when a dialog repeats a screen's button. */
export async function press(name, role = 'button') {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  await userEvent.press(controls.at(-1));
}

export async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export async function navigate(path) {
  await act(async () => router.push(path));
}

export async function setConnected(adapters, isConnected) {
  await act(async () => adapters.network.setConnected(isConnected));
}

/** Returns to the app from the background, which refetches its lists. */
export async function returnToForeground(adapters) {
  await act(async () => {
    adapters.appState.setState('background');
    adapters.appState.setState('active');
  });
}
