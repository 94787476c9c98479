import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakeAdapters } from '../fakes';
import {
  createEmail,
  createTestClient,
  createUser,
  devApi,
  PASSWORD,
  waitForCode,
} from '../support/api';
import { fillField, press, renderApp } from '../support/render-app';
import { createTotpCode } from '../support/two-step';

const MINUTE_MS = 60_000;

afterEach(() => jest.restoreAllMocks());

describe('account', () => {
  test('saves a new display label', async () => {
    await renderApp({ user: await createUser(), location: '/settings' });

    await press(/Your name/);
    await fillField('Your name', 'Mom');
    await press('Save');

    expect(await screen.findByText('Mom')).toBeOnTheScreen();
  });

  test('keeps the chosen theme after a restart', async () => {
    const { adapters, terminate } = await renderApp({
      user: await createUser(),
      location: '/settings',
    });
    await press('Dark', 'radio');
    await terminate();

    await renderApp({ adapters, location: '/settings' });

    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  });

  test('changes the email with a code sent to the new one', async () => {
    const newEmail = createEmail();
    await renderApp({ user: await createUser(), location: '/settings' });

    await press(/^Email/);
    await fillField('New email', newEmail);
    await press('Email me a code');
    await fillField('Code', await waitForCode(newEmail));
    await press('Continue');

    expect(await screen.findByText(newEmail)).toBeOnTheScreen();
  });

  test('prompts for the password before changing it on an old session', async () => {
    const user = await createUser();
    await devApi.post('/dev/time-shift', { userId: user.id, minutes: 11 });
    await renderApp({ user, location: '/settings/password' });

    await fillField('New password', 'a brand new password');
    await press('Email me a code');
    await fillField('Password', PASSWORD);
    await press('Confirm');
    await fillField('Code', await waitForCode(user.email));
    await press('Continue');

    expect(await screen.findByText('Your password was changed')).toBeOnTheScreen();
  });

  test('shows recovery codes after two-step verification is turned on', async () => {
    const { adapters } = await renderApp({
      user: await createUser(),
      location: '/settings/two-step',
    });
    await press('Set it up');
    await press('Copy the key');
    const [secret] = adapters.clipboard.copyText.mock.lastCall;

    await fillField('Authenticator code', createTotpCode(secret));
    await press('Turn on');

    expect(await screen.findByText('Write these down')).toBeOnTheScreen();
  });

  test('signs another device out', async () => {
    const user = await createUser();
    const credentials = { email: user.email, password: PASSWORD, deviceName: 'Old tablet' };
    const { token } = await devApi.post('/auth/login', credentials);
    await renderApp({ user, location: '/settings/devices' });

    await press('Sign out Old tablet');
    await press('Sign out');
    await screen.findByText('That device was signed out');

    await expect(createTestClient(token).get('/me')).rejects.toMatchObject({ status: 401 });
  });

  test('deletes nothing without the typed confirmation', async () => {
    const user = await createUser();
    await renderApp({ user, location: '/settings/delete-account' });

    await press('Delete my account');

    expect(await screen.findByText('Type the word DELETE.')).toBeOnTheScreen();
    await expect(user.api.get('/me')).resolves.toMatchObject({ id: user.id });
  });

  test('deletes the account after the typed confirmation', async () => {
    const user = await createUser();
    await renderApp({ user, location: '/settings/delete-account' });

    await fillField('Type DELETE to confirm', 'delete ');
    await press('Delete my account');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    await expect(user.api.get('/me')).rejects.toMatchObject({ status: 401 });
  });
});

describe('app lock', () => {
  /** Starts unlocked; every later prompt fails until the test allows it. */
  async function renderLockableApp(location) {
    const adapters = createFakeAdapters();
    adapters.biometrics.isEnrolled = true;
    await renderApp({ user: await createUser(), adapters, location });
    await waitFor(() => expect(screen.queryByText('Your vault is locked')).toBeNull());
    adapters.biometrics.shouldSucceed = false;
    return adapters;
  }

  async function simulateBackground(adapters, minutes) {
    await act(async () => adapters.appState.setState('background'));
    jest.spyOn(Date, 'now').mockReturnValueOnce(Date.now() + minutes * MINUTE_MS);
    await act(async () => adapters.appState.setState('active'));
  }

  test('covers the app at start-up until the prompt succeeds', async () => {
    const adapters = createFakeAdapters();
    Object.assign(adapters.biometrics, { isEnrolled: true, shouldSucceed: false });

    await renderApp({ user: await createUser(), adapters });

    expect(screen.getByText('Your vault is locked')).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: 'My Vault' })).toBeNull();
  });

  test('stays unlocked after 4 minutes in the background', async () => {
    const adapters = await renderLockableApp();

    await simulateBackground(adapters, 4);

    expect(screen.queryByText('Your vault is locked')).toBeNull();
  });

  test('locks after 5 minutes in the background and keeps typed text', async () => {
    const adapters = await renderLockableApp('/settings/name');
    await fillField('Your name', 'Grandma');

    await simulateBackground(adapters, 5);
    adapters.biometrics.shouldSucceed = true;
    await press('Unlock');

    expect(await screen.findByLabelText('Your name')).toHaveDisplayValue('Grandma');
  });

  test('cannot be turned off without passing the prompt', async () => {
    await renderLockableApp('/settings');

    await press('Lock the app', 'switch');

    expect(screen.getByRole('switch', { name: 'Lock the app' })).toBeChecked();
  });

  test('hides content from the app switcher while signed in', async () => {
    const { adapters } = await renderApp({ user: await createUser() });

    expect(adapters.screenPrivacy.enable).toHaveBeenCalled();
  });
});

test('a render error shows the recovery screen and is reported', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const user = await createUser();
  const error = new Error('Render failed');
  const overrides = {
    'settings/privacy': () => {
      throw error;
    },
  };

  const { adapters } = await renderApp({ user, overrides, location: '/settings/privacy' });

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(adapters.crashReporter.errors).toContain(error);
});
