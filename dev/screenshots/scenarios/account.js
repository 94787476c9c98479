import {
  fillField,
  goToPath,
  press,
  setOffline,
  waitForText,
} from '../../../test/browser/support/index.js';
import {
  createEmail,
  createUser,
  devApi,
  PASSWORD,
  waitForCode,
} from '../../../test/support/api.js';
import { createTotpCode, enableTwoStep } from '../../../test/support/two-step.js';

export const scenarios = {
  async 'sign in'({ openApp, capture }) {
    const user = await createUser();
    await enableTwoStep(user);
    const page = await openApp();
    await capture(page, 'Sign in');
    await press(page, 'Sign in');
    await capture(page, 'Sign in, field errors');
    await fillField(page, 'Email', user.email);
    await fillField(page, 'Password', 'not the password');
    await press(page, 'Sign in');
    await waitForText(page, /don’t match/);
    await capture(page, 'Sign in, wrong password');
    await fillField(page, 'Password', PASSWORD);
    await press(page, 'Sign in');
    await waitForText(page, 'Authenticator code');
    await capture(page, 'Sign in, two-step', { isFullHeight: true });
    await press(page, 'Forgot your password?');
    await capture(page, 'Forgotten password');
    await setOffline(page, true);
    await fillField(page, 'New password', PASSWORD);
    await press(page, 'Email me a code');
    await capture(page, 'Forgotten password, no connection');
  },

  async 'sign up'({ openApp, capture }) {
    const email = createEmail('Margaret');
    const page = await openApp({ path: '/verify?code=12345678' });
    await capture(page, 'Link from another phone');
    await press(page, 'Go to sign in');
    await press(page, 'Create your vault');
    await capture(page, 'Sign up');
    await press(page, 'Back');
    await fillField(page, 'Email', email);
    await press(page, 'Email me a link instead');
    await fillField(page, 'Code', '0000 0000');
    await capture(page, 'Code entry');
    await press(page, 'Continue');
    await waitForText(page, /wrong or has expired/);
    await capture(page, 'Code entry, wrong code');
    await goToPath(page, `/verify?code=${await waitForCode(email)}`);
    await waitForText(page, 'Welcome');
    await capture(page, 'Welcome');
  },

  async settings({ openApp, capture }) {
    const user = await createUser();
    await devApi.post('/auth/login', {
      email: user.email,
      password: PASSWORD,
      deviceName: 'Margaret’s iPad',
    });
    const page = await openApp({ user, path: '/settings', settings: { biometrics: 'accept' } });
    await capture(page, 'Settings', { isFullHeight: true });
    for (const [name, backLabel] of [
      ['Your name', 'Cancel'],
      ['Email', 'Cancel'],
      ['Change password', 'Cancel'],
      ['Signed-in devices', 'Back'],
      ['How your vault is protected', 'Back'],
      ['Delete account', 'Cancel'],
    ]) {
      await press(page, new RegExp(`^${name}`));
      await capture(page, name);
      await press(page, backLabel);
    }
    await press(page, 'Sign out');
    await capture(page, 'Sign out');
  },

  async 'two-step verification'({ openApp, capture }) {
    const user = await createUser();
    await devApi.post('/dev/time-shift', { userId: user.id, minutes: 11 });
    const page = await openApp({ user, path: '/settings/two-step' });
    await capture(page, 'Two-step, off');
    await press(page, 'Set it up');
    await fillField(page, 'Password', PASSWORD);
    await capture(page, 'Reauthentication');
    await press(page, 'Confirm');
    await press(page, 'Copy the key');
    const secret = await page.evaluate(() => navigator.clipboard.readText());
    await fillField(page, 'Authenticator code', createTotpCode(secret));
    await capture(page, 'Two-step, setup');
    await press(page, 'Turn on');
    await waitForText(page, 'Write these down');
    await capture(page, 'Recovery codes');
    await goToPath(page, '/settings/two-step');
    await capture(page, 'Two-step, on');
  },

  async 'devices that do not load'({ openApp, capture }) {
    const user = await createUser();
    const fault = { route: '/me/sessions', token: user.token };
    await devApi.post('/dev/faults', { ...fault, status: 503 });
    const page = await openApp({ user, path: '/settings/devices' });
    await capture(page, 'Devices, error');
    await setOffline(page, true);
    await capture(page, 'Devices, offline');
  },

  async 'render error'({ openApp, capture }) {
    const page = await openApp({ user: await createUser(), path: '/settings' });
    await page.route('**/me/sessions', async (route) =>
      route.fulfill({ response: await route.fetch(), json: [null] }),
    );
    await press(page, /^Signed-in devices/);
    await waitForText(page, 'Something went wrong');
    await capture(page, 'Recovery');
    // Closing the page discards the provoked error, which would fail the run.
    await page.close();
  },

  async 'lock and session end'({ openApp, capture }) {
    const user = await createUser();
    const page = await openApp({ user, settings: { biometrics: 'reject' } });
    await capture(page, 'App lock');
    await user.api.post('/auth/logout', {});
    await goToPath(page, '/');
    await waitForText(page, /been signed out/);
    await capture(page, 'Session revoked');
  },
};
