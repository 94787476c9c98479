import { screen } from '@testing-library/react-native';
import { createFakeAdapters } from '../fakes';
import { createEmail, createUser, devApi, PASSWORD, waitForCode } from '../support/api';
import { fillField, press, renderApp, setConnected } from '../support/render-app';
import { createTotpCode, enableTwoStep } from '../support/two-step';

const findHome = () => screen.findByRole('heading', { name: 'My Vault' });

async function submitPassword(email, password = PASSWORD) {
  await fillField('Email', email);
  await fillField('Password', password);
  await press('Sign in');
}

async function submitSignUp(email) {
  await press('Create your vault');
  await fillField('Your name', 'Margaret');
  await fillField('Email', email);
  await fillField('Password', PASSWORD);
  await press('Create my vault');
}

async function submitCode(code) {
  await fillField('Code', code);
  await press('Continue');
}

describe('signing up', () => {
  test('opens Home after the mailed code is typed with spaces', async () => {
    const email = createEmail();
    await renderApp();

    await submitSignUp(email);
    await submitCode((await waitForCode(email)).replace(/\d{4}/, ' $& '));

    expect(await findHome()).toBeOnTheScreen();
  });

  test('completes from the mailed link after the app was terminated', async () => {
    const email = createEmail();
    const { adapters, terminate } = await renderApp();
    await submitSignUp(email);
    await screen.findByText('Check your email');
    await terminate();

    await renderApp({ adapters, location: `/verify?code=${await waitForCode(email)}` });

    expect(await findHome()).toBeOnTheScreen();
  });

  test('explains a link that is opened on another phone', async () => {
    await renderApp({ location: '/verify?code=12345678' });

    expect(await screen.findByText('This link is for another phone')).toBeOnTheScreen();
  });

  test('refuses a password of 7 characters', async () => {
    await renderApp({ location: '/sign-up' });

    await fillField('Password', '1234567');
    await press('Create my vault');

    expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
  });

  test('asks for a name after an email link creates the account', async () => {
    const email = createEmail();
    await renderApp();

    await fillField('Email', email);
    await press('Email me a link instead');
    await submitCode(await waitForCode(email));
    await fillField('Your name', 'Anna');
    await press('Continue');

    expect(await findHome()).toBeOnTheScreen();
  });
});

describe('signing in', () => {
  test('accepts an email with capitals and spaces', async () => {
    const user = await createUser();
    await renderApp();

    await submitPassword(` ${user.email.toUpperCase()} `);

    expect(await findHome()).toBeOnTheScreen();
  });

  test('shows the error for a wrong password', async () => {
    const user = await createUser();
    await renderApp();

    await submitPassword(user.email, 'not the password');

    expect(await screen.findByText(/email and password don’t match/)).toBeOnTheScreen();
  });

  test('asks for the code of an unverified email', async () => {
    const email = createEmail();
    await devApi.post('/auth/signup', { email, password: PASSWORD, displayLabel: 'Margaret' });
    await renderApp();

    await submitPassword(email);

    expect(await screen.findByLabelText('Code')).toBeOnTheScreen();
    expect(screen.getByText(/isn’t verified yet/)).toBeOnTheScreen();
  });

  test('shows the error for no connection', async () => {
    const { adapters } = await renderApp();
    await setConnected(adapters, false);

    await submitPassword(createEmail());

    expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
  });

  test('asks for the authenticator code when two-step verification is on', async () => {
    const user = await createUser();
    const { secret } = await enableTwoStep(user);
    await renderApp();

    await submitPassword(user.email);
    await fillField('Authenticator code', createTotpCode(secret, { stepOffset: 1 }));
    await press('Sign in');

    expect(await findHome()).toBeOnTheScreen();
  });

  test('resets a forgotten password with a mailed code', async () => {
    const user = await createUser();
    await renderApp({ location: `/forgot-password?email=${user.email}` });

    await fillField('New password', 'a brand new password');
    await press('Email me a code');
    await submitCode(await waitForCode(user.email));
    await findHome();

    const credentials = { email: user.email, password: 'a brand new password' };
    await expect(devApi.post('/auth/login', credentials)).resolves.toHaveProperty('token');
  });
});

describe('starting with an unusable session', () => {
  async function createSignedInDevice() {
    const adapters = createFakeAdapters();
    const { terminate } = await renderApp({ user: await createUser(), adapters });
    await terminate();
    return adapters;
  }

  test('shows the sign-in screen when a token remains after a reinstall', async () => {
    const adapters = await createSignedInDevice();
    adapters.keyValueStorage.items.clear();

    await renderApp({ adapters });

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test('shows the sign-in screen when secure storage throws', async () => {
    const adapters = await createSignedInDevice();
    adapters.secureStorage.getItem = () => Promise.reject(new Error('Keystore unavailable'));

    await renderApp({ adapters });

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});
