import {
  fillField,
  goToPath,
  press,
  setOffline,
  waitForText,
} from '../../../test/browser/support/index.js';
import { createInvitation, createLetter } from '../../../test/sharing/support.js';
import { createUser, devApi } from '../../../test/support/api.js';

const FULL_HEIGHT = { isFullHeight: true };
const LONG_TITLE = 'For the day your first grandchild asks what her great-grandmother was like';

export const scenarios = {
  async 'first letter'({ openApp, capture }) {
    const page = await openApp({ user: await createUser(), path: '/messages' });
    await capture(page, 'Messages, empty');
    await press(page, 'New letter');
    await capture(page, 'Letter, blank', FULL_HEIGHT);
    await press(page, 'Save as private');
    await capture(page, 'Letter, errors');
    await fillField(page, 'Title', 'For Anna');
    await press(page, 'A favorite memory');
    await press(page, 'Deliver after my death', 'switch');
    await capture(page, 'Letter, no one to deliver it', FULL_HEIGHT);
    await setOffline(page, true);
    await capture(page, 'Letter, offline');
    await press(page, 'Finish later');
    await capture(page, 'Messages, with a draft');
    await setOffline(page, false);
    await press(page, 'Continue your letter');
    await waitForText(page, 'We kept what you were typing');
    await press(page, 'Save as private');
    await press(page, 'Release For Anna', 'switch');
    await capture(page, 'Release, no recipient');
  },

  async 'owner messages'({ openApp, capture }) {
    const { margaret } = await devApi.post('/dev/sample-family', {});
    const page = await openApp({ user: margaret, path: '/messages' });
    await capture(page, 'Messages', FULL_HEIGHT);
    await press(page, 'Release For your wedding day', 'switch');
    await capture(page, 'Release, confirmation');
    await press(page, 'Not yet');
    await press(page, /^The apple cake/);
    await capture(page, 'Letter, as its author', FULL_HEIGHT);
    await press(page, 'Edit');
    await capture(page, 'Letter, editing a released one', FULL_HEIGHT);
    await press(page, 'Cancel');
    await press(page, 'Back');
    await press(page, /^Grandma’s lullaby/);
    await capture(page, 'Voice message, as its author');
    await press(page, 'Edit');
    await capture(page, 'Voice message, editing');
  },

  async 'unreachable recipient'({ openApp, capture }) {
    const owner = await createUser();
    const share = await createInvitation(owner, { label: 'Great-aunt Wilhelmina' });
    await createLetter(owner, share, { title: LONG_TITLE });
    const page = await openApp({ user: owner, path: '/messages' });
    await capture(page, 'Messages, long text and a pending invitation');
    await press(page, /^For the day/);
    await capture(page, 'Letter, pending invitation', FULL_HEIGHT);
    await press(page, 'Delete');
    await capture(page, 'Letter, delete');
  },

  async recorder({ openApp, capture }) {
    const { margaret } = await devApi.post('/dev/sample-family', {});
    const page = await openApp({ user: margaret, path: '/messages' });
    await press(page, 'New voice message');
    await capture(page, 'Recorder, ready');
    await press(page, 'Save as private');
    await capture(page, 'Recorder, nothing recorded');
    await press(page, 'OK');
    await fillField(page, 'Title', 'Happy birthday');
    await press(page, 'Anna', 'checkbox');
    await press(page, 'Record');
    await waitForText(page, '0:03');
    await capture(page, 'Recorder, recording');
    await press(page, 'Start over');
    await capture(page, 'Recorder, start over');
    await press(page, 'Keep it');
    await capture(page, 'Recorder, paused');
    await press(page, 'Finished');
    await setOffline(page, true);
    await capture(page, 'Recorder, finished offline');
    await press(page, 'Save as private');
    await capture(page, 'Messages, recording waiting for connection');
  },

  async 'denied microphone'({ openApp, capture }) {
    const page = await openApp({ user: await createUser(), path: '/messages', permissions: [] });
    await press(page, 'New voice message');
    await waitForText(page, 'The microphone is off');
    await capture(page, 'Recorder, microphone denied');
  },

  async recipient({ openApp, capture }) {
    const { anna, margaret } = await devApi.post('/dev/sample-family', {});
    const page = await openApp({ user: anna, path: '/messages' });
    await capture(page, 'Messages, received');
    await press(page, /^The apple cake/);
    await capture(page, 'Reading a letter');
    await press(page, 'Back');
    await press(page, 'Play Grandma’s lullaby');
    await waitForText(page, '0:02');
    await capture(page, 'Playing a voice message');
    await press(page, 'Back');
    await setOffline(page, true);
    await press(page, 'Play Grandma’s lullaby');
    await capture(page, 'Voice message, offline');
    await setOffline(page, false);
    await goToPath(page, `/vault/${margaret.user.vaultId}/messages/${anna.user.id}`);
    await capture(page, 'Message, no longer available');
  },

  async 'loading and error'({ openApp, capture }) {
    const user = await createUser();
    const fault = { token: user.token, method: 'GET', route: '/vaults/:id/messages' };
    await devApi.post('/dev/faults', { ...fault, delayMs: 14_000 });
    const page = await openApp({ user, path: '/messages' });
    await capture(page, 'Messages, loading');
    await devApi.delete('/dev/faults', { params: { token: user.token } });
    await devApi.post('/dev/faults', { ...fault, status: 503 });
    await goToPath(page, '/messages');
    await capture(page, 'Messages, error');
  },
};
