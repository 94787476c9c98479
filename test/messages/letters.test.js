import { act, screen, waitFor } from '@testing-library/react-native';
import { advanceDays, createAccessRequest, createLetter } from '../sharing/support';
import { createEmail, createGrantee, createUser } from '../support/api';
import { fillField, press, renderApp, setConnected } from '../support/render-app';
import { listMessages, setMessageStatus } from './support';

async function writeLetter(owner, body) {
  const app = await renderApp({ user: owner, location: '/messages' });
  await press('New letter');
  await fillField('Title', 'For you');
  await fillField('Your letter', body);
  return app;
}

async function createAddressedLetter(status = 'private') {
  const owner = await createUser();
  const grantee = await createGrantee(owner);
  const letter = await createLetter(owner, grantee.share, {
    title: 'Thank you',
    body: 'Dear Anna',
  });
  await setMessageStatus(owner, letter, status);
  return { owner, grantee, letter };
}

async function openEditor(owner) {
  await renderApp({ user: owner, location: '/messages' });
  await press(/^Thank you/);
  await press('Edit');
}

test('a letter of 20,000 characters is saved with its recipient and delivery choice', async () => {
  const owner = await createUser();
  await createGrantee(owner);
  const body = 'é'.repeat(20000);
  await writeLetter(owner, body);
  await press('Anna', 'checkbox');
  await press('Deliver after my death', 'switch');

  await press('Save as private');

  expect(await screen.findByText('Letter to Anna · Delivered after my death')).toBeOnTheScreen();
  expect(await listMessages(owner)).toMatchObject([{ body, status: 'private' }]);
});

test('a letter that is too long is refused and its text is kept', async () => {
  await writeLetter(await createUser(), 'a'.repeat(20001));

  await press('Save as private');

  expect(await screen.findByText(/1 character too long/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your letter').props.value).toHaveLength(20001);
});

test('a prompt fills a blank letter with opening words', async () => {
  await writeLetter(await createUser(), '');

  await press('A thank you');

  expect(screen.getByLabelText('Your letter')).toHaveDisplayValue(/^I never thanked you enough/);
});

test('a draft is restored after the app is terminated', async () => {
  const { adapters, terminate } = await writeLetter(await createUser(), 'Dear Anna');
  await act(async () => adapters.appState.setState('background'));
  await terminate();

  await renderApp({ adapters, location: '/messages' });
  await press('Continue your letter');

  expect(await screen.findByDisplayValue('Dear Anna')).toBeOnTheScreen();
});

test('Finish later keeps a letter that cannot be saved offline', async () => {
  const { adapters } = await writeLetter(await createUser(), 'Dear Anna');
  await setConnected(adapters, false);

  await press('Finish later');
  await press('Continue your letter');

  expect(await screen.findByDisplayValue('Dear Anna')).toBeOnTheScreen();
});

test('releasing a letter without a recipient leads to choosing one', async () => {
  const owner = await createUser();
  await createGrantee(owner);
  await writeLetter(owner, 'Dear Anna');
  await press('Save as private');

  await press('Release For you', 'switch');
  await press('Choose people');

  expect(await screen.findByRole('checkbox', { name: 'Anna' })).not.toBeChecked();
});

test('the Release toggle makes a released letter private', async () => {
  const { owner, grantee } = await createAddressedLetter('released');
  await renderApp({ user: owner, location: '/messages' });

  await press('Release Thank you', 'switch');

  await screen.findByText('Private');
  expect(await listMessages(grantee, owner.vaultId)).toEqual([]);
});

test('adding a recipient to a released letter asks for confirmation by name', async () => {
  const { owner } = await createAddressedLetter('released');
  await createGrantee(owner, { label: 'David' });
  await openEditor(owner);

  await press('David', 'checkbox');
  await press('Save');

  expect(await screen.findByText('Release “Thank you” to David?')).toBeOnTheScreen();
});

test('inviting someone from the editor returns to the letter', async () => {
  await writeLetter(await createUser(), 'Dear Sam');

  await press('Invite someone');
  await fillField('Their email', createEmail('Sam'));
  await fillField('What you call them', 'Sam');
  await press('Family', 'checkbox');
  await press('Send invitation');
  await press('Yes, send it');

  expect(await screen.findByRole('checkbox', { name: 'Sam' })).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Dear Sam')).toBeOnTheScreen();
});

test('making a delivered letter private says that delivery after death is off', async () => {
  const owner = await createUser();
  const grantee = await createGrantee(owner, { canRequestAccess: true });
  await createLetter(owner, grantee.share, { title: 'Goodbye', releaseOnDeath: true });
  await createAccessRequest(grantee, 'death');
  await advanceDays(owner, 40);
  await renderApp({ user: owner, location: '/messages' });

  await press('Release Goodbye', 'switch');

  expect(await screen.findByText(/“Deliver after my death” is now off/)).toBeOnTheScreen();
});

test('a stale save keeps the typed text and can replace the other version', async () => {
  const { owner, letter } = await createAddressedLetter();
  await openEditor(owner);
  await fillField('Your letter', 'Typed here');
  await owner.api.put(`/messages/${letter.id}`, { ...letter, body: 'Typed elsewhere' });

  await press('Save');
  await press('Save my version');

  await screen.findByText('Saved');
  expect(await listMessages(owner)).toMatchObject([{ body: 'Typed here' }]);
});

test('the owner deletes a letter after a confirmation', async () => {
  const { owner } = await createAddressedLetter();
  await renderApp({ user: owner, location: '/messages' });
  await press(/^Thank you/);

  await press('Delete');
  await screen.findByText('Delete “Thank you”?');
  await press('Delete');

  expect(await screen.findByText('In your own words')).toBeOnTheScreen();
});

test('a recipient saves a letter as text', async () => {
  const { grantee } = await createAddressedLetter('released');
  const { adapters } = await renderApp({ user: grantee, location: '/messages' });
  await press(/^Thank you/);

  await press('Save a copy to keep');

  await waitFor(() => expect(adapters.files.savedFiles.has('Thank you.txt')).toBe(true));
  expect(adapters.files.savedFiles.get('Thank you.txt').toString()).toMatch(
    /^Thank you\nFrom Margaret · Written .+\n\nDear Anna\n$/,
  );
});

test('a received letter is not kept on the phone', async () => {
  const { grantee } = await createAddressedLetter('released');
  const { adapters, terminate } = await renderApp({ user: grantee, location: '/messages' });
  await screen.findByText('Thank you');
  await terminate();
  await setConnected(adapters, false);

  await renderApp({ adapters, location: '/messages' });

  expect(screen.queryByText('Thank you')).toBeNull();
});
