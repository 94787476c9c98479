import { goToPath, press } from '../../../test/browser/support/index.js';
import { createUser, devApi } from '../../../test/support/api.js';

const FULL_HEIGHT = { isFullHeight: true };

export const scenarios = {
  async 'new account'({ openApp, capture }) {
    const page = await openApp({ user: await createUser('Margaret') });
    await press(page, /^Profile/);
    await capture(page, 'Profile, empty');
    await press(page, 'Edit profile');
    await capture(page, 'Profile form', FULL_HEIGHT);
    await goToPath(page, '/');
    await press(page, /^If Something Happens/);
    await capture(page, 'If Something Happens, empty');
    await press(page, 'Add');
    await capture(page, 'Add sheet');
  },

  async 'sample family'({ openApp, capture }) {
    const { margaret } = await devApi.post('/dev/sample-family', {});
    const page = await openApp({ user: margaret });
    await press(page, /^Profile/);
    await capture(page, 'Profile', FULL_HEIGHT);
    await press(page, 'Add an emergency contact');
    await capture(page, 'Person form', FULL_HEIGHT);
    await goToPath(page, '/');
    await press(page, /^Family/);
    await capture(page, 'Family');
    await press(page, /^Anna/);
    await capture(page, 'Person');
    await press(page, 'Back');
    await press(page, /^Biscuit/);
    await press(page, 'Edit');
    await capture(page, 'Pet form', FULL_HEIGHT);
    await goToPath(page, '/');
    await press(page, /^If Something Happens/);
    await capture(page, 'If Something Happens', FULL_HEIGHT);
    await press(page, 'Change order');
    await capture(page, 'Call order');
  },
};
