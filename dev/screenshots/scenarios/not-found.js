import { createUser } from '../../../test/support/api.js';

export const scenarios = {
  async 'unknown link'({ openApp, capture }) {
    const page = await openApp({ user: await createUser(), path: '/no-such-screen' });
    await capture(page, 'Unknown link');
  },
};
