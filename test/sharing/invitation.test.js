import { screen, waitFor } from '@testing-library/react-native';
import {
  createEmail,
  createUser,
  devApi,
  PASSWORD,
  waitForCode,
  waitForInvitationToken,
} from '../support/api';
import { fillField, press, renderApp, setConnected } from '../support/render-app';
import { advanceDays, createInvitation } from './support';

/** Invites a new account, or `inviteEmail` if given. `location` is the invitation's link. */
async function createInvitationLink(inviteEmail) {
  const [owner, invitee] = await Promise.all([createUser('Margaret'), createUser('Sam')]);
  const share = await createInvitation(owner, { inviteEmail: inviteEmail ?? invitee.email });
  const token = await waitForInvitationToken(share.inviteEmail);
  return { owner, invitee, share, location: `/invitation?token=${token}` };
}

async function signUp(email) {
  await press('Create your vault');
  await fillField('Your name', 'Kim');
  await fillField('Email', email);
  await fillField('Password', PASSWORD);
  await press('Create my account');
  await fillField('Code', await waitForCode(email));
  await press('Continue');
}

test('acceptance check 11: an invitation older than 14 days is expired and grants nothing', async () => {
  const { owner, invitee, location } = await createInvitationLink();
  await advanceDays(owner, 15);

  await renderApp({ user: invitee, location });

  expect(await screen.findByText('Invitation expired')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
  expect(await invitee.api.get('/vaults')).toMatchObject([{ level: 'owner' }]);
});

test('still offers an invitation opened while signed out after a restart and sign-up', async () => {
  const email = createEmail('kim.lee');
  const { location } = await createInvitationLink(` ${email.toUpperCase()}`);
  const { adapters, terminate } = await renderApp({ location });
  await screen.findByRole('button', { name: 'Create account' });
  await terminate();

  await renderApp({ adapters });
  await signUp(email);
  await press('Accept');

  expect(await screen.findByRole('heading', { name: 'Margaret’s vault' })).toBeOnTheScreen();
});

test('does not reopen an invitation that the signed-in user has seen', async () => {
  const { invitee, location } = await createInvitationLink();
  const { adapters, terminate } = await renderApp({ location });
  await screen.findByRole('button', { name: 'Create account' });
  await terminate();

  const { runtime } = await renderApp({ adapters, user: invitee });

  await screen.findByRole('button', { name: 'Accept' });
  expect(runtime.sessionStore.getState().pendingInvitationToken).toBeNull();
});

test('does not report removed access when the vault list fails to load after accepting', async () => {
  const { invitee, location } = await createInvitationLink();
  const { runtime } = await renderApp({ user: invitee, location });
  await waitFor(() => expect(runtime.queryClient.getQueryData(['vaults'])).toBeDefined());
  await devApi.post('/dev/faults', { token: invitee.token, route: '/vaults', status: 500 });

  await press('Accept');

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('names the invited email under another account and switches to it', async () => {
  const { invitee, location } = await createInvitationLink();
  await renderApp({ user: await createUser('David'), location });
  await screen.findByText(invitee.email);

  await press('Switch account');
  await press('Sign out');
  await press('Sign in');
  await fillField('Password', PASSWORD);
  await press('Sign in');

  expect(await screen.findByRole('button', { name: 'Accept' })).toBeOnTheScreen();
});

test('accepts an invitation from Shared With Me without its link', async () => {
  const { invitee } = await createInvitationLink();
  await renderApp({ user: invitee, location: '/shared' });

  await press(/Margaret invited you/);
  await press('Accept');

  expect(await screen.findByRole('heading', { name: 'Margaret’s vault' })).toBeOnTheScreen();
});

test('declines an invitation after a confirmation', async () => {
  const { owner, invitee, location } = await createInvitationLink();
  await renderApp({ user: invitee, location });

  await press('Decline');
  await screen.findByText('Decline Margaret’s invitation?');
  await press('Decline');

  await screen.findByText('Nothing shared yet');
  expect(await owner.api.get('/shares')).toMatchObject([{ status: 'declined' }]);
});

test('keeps offering the invitation when accepting fails offline', async () => {
  const { invitee, location } = await createInvitationLink();
  const { adapters } = await renderApp({ user: invitee, location });
  await screen.findByRole('button', { name: 'Accept' });
  await setConnected(adapters, false);

  await press('Accept');
  await screen.findByText(/No connection/);
  await press('OK');

  expect(screen.getByRole('button', { name: 'Accept' })).toBeEnabled();
});

test('says that a revoked invitation was withdrawn', async () => {
  const { owner, invitee, share, location } = await createInvitationLink();
  await owner.api.delete(`/shares/${share.id}`);

  await renderApp({ user: invitee, location });

  expect(await screen.findByText('Invitation withdrawn')).toBeOnTheScreen();
});

test('leads from an invitation that is already accepted to Shared With Me', async () => {
  const { invitee, share, location } = await createInvitationLink();
  await invitee.api.post('/shares/accept', { shareId: share.id });
  await renderApp({ user: invitee, location });

  await screen.findByText('Already accepted');
  await press('Go to Shared With Me');

  expect(await screen.findByText('Margaret’s vault')).toBeOnTheScreen();
});
