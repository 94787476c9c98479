import {
  fillField,
  goToPath,
  press,
  setOffline,
  waitForText,
} from '../../../test/browser/support/index.js';
import { advanceDays, createInvitation, createLetter } from '../../../test/sharing/support.js';
import {
  createEmail,
  createGrantee,
  createTestClient,
  createUser,
  devApi,
  waitForInvitationToken,
} from '../../../test/support/api.js';

const LONG_LABEL = 'Great-aunt Wilhelmina Featherstonehaugh-Montgomery';
const FULL_HEIGHT = { isFullHeight: true };

async function createInvitationPath(owner, fields) {
  const share = await createInvitation(owner, fields);
  return { share, path: `/invitation?token=${await waitForInvitationToken(share.inviteEmail)}` };
}

export const scenarios = {
  async inviting({ openApp, capture }) {
    const owner = await createUser('Margaret');
    const email = createEmail('Sam');
    await devApi.post('/dev/smtp-failures', { to: email });
    const page = await openApp({ user: owner, path: '/sharing' });
    await capture(page, 'Sharing, empty');
    await press(page, 'Invite someone');
    await fillField(page, 'Their email', owner.email);
    await press(page, 'Send invitation');
    await capture(page, 'Invite, errors');
    await fillField(page, 'Their email', email);
    await fillField(page, 'What you call them', 'Sam');
    await press(page, 'Assets', 'checkbox');
    await press(page, 'Family', 'checkbox');
    await capture(page, 'Invite', FULL_HEIGHT);
    await press(page, 'Send invitation');
    await capture(page, 'Invite, read back');
    await press(page, 'Yes, send it');
    await waitForText(page, 'The email was not sent');
    await capture(page, 'Person, email not sent', FULL_HEIGHT);
  },

  async 'trusted people'({ openApp, capture }) {
    const owner = await createUser('Margaret');
    await createInvitation(owner, { level: 'limited', sections: ['assets', 'family'] });
    await advanceDays(owner, 15);
    const anna = await createGrantee(owner, { level: 'full', canRequestAccess: true });
    await createLetter(owner, anna.share, { title: 'For your wedding day', releaseOnDeath: true });
    await createInvitation(owner, { label: LONG_LABEL, level: 'messages_only' });
    const david = await createGrantee(owner, { label: 'David' });
    const letter = await createLetter(owner, david.share);
    await owner.api.put(`/messages/${letter.id}`, { status: 'released' });
    await owner.api.delete(`/shares/${david.share.id}`);
    const page = await openApp({ user: owner, path: '/sharing' });
    await capture(page, 'Sharing', FULL_HEIGHT);
    await press(page, anna.email);
    await capture(page, 'Person, accepted', FULL_HEIGHT);
    await press(page, 'Revoke access');
    await capture(page, 'Revoke dialog');
    await press(page, 'Go back');
    await press(page, 'Change access');
    await capture(page, 'Change access');
    await press(page, 'Cancel');
    await press(page, 'Back');
    await press(page, 'Expired');
    await capture(page, 'Person, expired');
    await press(page, 'Back');
    await press(page, 'Wilhelmina');
    await capture(page, 'Person, invited, long name');
    await press(page, 'Back');
    await press(page, 'David');
    await capture(page, 'Person, revoked');
    await press(page, 'Invite again');
    await press(page, 'Send invitation');
    await capture(page, 'Invite again, with messages');
    await setOffline(page, true);
    await goToPath(page, '/sharing');
    await capture(page, 'Sharing, offline');
  },

  async 'loading and errors'({ openApp, capture }) {
    const owner = await createUser('Margaret');
    const fault = { token: owner.token, method: 'GET', route: '/shares' };
    await devApi.post('/dev/faults', { ...fault, status: 500 });
    const page = await openApp({ user: owner, path: '/sharing' });
    await capture(page, 'Sharing, error');
    await devApi.delete('/dev/faults', { params: { token: owner.token } });
    await devApi.post('/dev/faults', { ...fault, delayMs: 14_000 });
    await press(page, 'Try again');
    await capture(page, 'Sharing, loading');
  },

  async invitation({ openApp, capture }) {
    const [owner, invitee] = await Promise.all([createUser('Margaret'), createUser('Sam')]);
    const expired = await createInvitationPath(owner);
    await advanceDays(owner, 15);
    const other = await createInvitationPath(owner, { label: 'Ruth' });
    const { path } = await createInvitationPath(owner, {
      inviteEmail: invitee.email,
      level: 'limited',
      sections: ['assets', 'family'],
    });
    await capture(await openApp({ path }), 'Invitation, signed out');
    const page = await openApp({ user: invitee, path: '/shared' });
    await capture(page, 'Shared With Me, invitation');
    await press(page, 'Margaret invited you');
    await capture(page, 'Invitation');
    await press(page, 'Decline');
    await capture(page, 'Decline dialog');
    await press(page, 'Go back');
    await press(page, 'Accept');
    await capture(page, 'Shared vault, limited');
    await goToPath(page, path);
    await capture(page, 'Invitation, already accepted');
    await goToPath(page, other.path);
    await capture(page, 'Invitation, wrong account');
    await owner.api.delete(`/shares/${other.share.id}`);
    await goToPath(page, other.path);
    await capture(page, 'Invitation, revoked');
    await goToPath(page, expired.path);
    await capture(page, 'Invitation, expired');
    await goToPath(page, `${path}x`);
    await capture(page, 'Invitation, dead link');
    await setOffline(page, true);
    await goToPath(page, path);
    await capture(page, 'Invitation, offline');
  },

  async 'shared vaults'({ openApp, capture }) {
    const { anna } = await devApi.post('/dev/sample-family', {});
    const [aunt, george] = await Promise.all([createUser(LONG_LABEL), createUser('George')]);
    const inviteEmail = anna.user.email;
    await createInvitation(aunt, { inviteEmail, level: 'messages_only' });
    const revokedShare = await createInvitation(george, { inviteEmail });
    const annaApi = createTestClient(anna.token);
    for (const { shareId } of await annaApi.get('/invitations')) {
      await annaApi.post('/shares/accept', { shareId });
    }
    await george.api.delete(`/shares/${revokedShare.id}`);
    await capture(await openApp({ user: george, path: '/shared' }), 'Shared With Me, empty');
    const page = await openApp({ user: anna, path: '/shared' });
    await capture(page, 'Shared With Me');
    await press(page, 'Wilhelmina');
    await capture(page, 'Shared vault, messages only');
    await press(page, 'Back');
    await press(page, 'Access removed');
    await capture(page, 'Access removed');
    await press(page, 'Back to Shared With Me');
    await press(page, /^Margaret.*vault/);
    await capture(page, 'Shared vault', FULL_HEIGHT);
    await press(page, 'Leave this vault');
    await capture(page, 'Leave dialog');
    await press(page, 'Stay');
    await setOffline(page, true);
    await goToPath(page, new URL(page.url()).pathname);
    await capture(page, 'Shared vault, offline');
  },
};
