import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { pdf } from 'tinypdf';
import { createEmail, PASSWORD, waitForCode, waitForInvitationToken } from '../support/api.js';
import {
  fillField,
  getControl,
  goToPath,
  launchBrowser,
  openApp,
  press,
  waitForText,
} from './support/index.js';

let browser;
before(async () => (browser = await launchBrowser()));
after(() => browser.close());

function createPdfFile() {
  const pdfDocument = pdf();
  pdfDocument.page((page) => page.text('Last will and testament', 72, 720, 24));
  return {
    name: 'Last will.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from(pdfDocument.build()),
  };
}

async function submitSignUp(page, { displayLabel, email }) {
  await fillField(page, 'Your name', displayLabel);
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', PASSWORD);
  await press(page, /^Create/);
  await fillField(page, 'Code', await waitForCode(email));
  await press(page, 'Continue');
}

async function addBankEntry(page) {
  await press(page, /^Financial/);
  await press(page, /^Add/);
  await fillField(page, 'Title', 'Checking');
  await fillField(page, 'Account number', '12345678');
  await press(page, 'Save');
  await waitForText(page, '••••5678');
  await press(page, 'Back');
}

async function uploadWill(page) {
  await press(page, /^Documents/);
  await press(page, 'Upload a document');
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    press(page, /^In my files/),
  ]);
  await fileChooser.setFiles(createPdfFile());
  await press(page, 'Will', 'radio');
  await press(page, 'Upload');
  await waitForText(page, 'is now in the vault');
  await press(page, 'Back');
}

async function inviteAsLimited(page, { displayLabel, email }, sectionNames) {
  await press(page, 'Sharing', 'tab');
  await press(page, 'Invite someone');
  await fillField(page, 'Their email', email);
  await fillField(page, 'What you call them', displayLabel);
  await page.getByLabel('What they can see').selectOption('limited');
  for (const sectionName of sectionNames) await press(page, sectionName, 'checkbox');
  await press(page, 'Send invitation');
  await press(page, 'Yes, send it');
  await waitForText(page, 'Invited');
}

function countButtons(page, name) {
  return page.getByRole('button', { name }).filter({ visible: true }).count();
}

test('a Limited grantee reads the shared sections of a new vault until the owner revokes', async () => {
  const owner = { displayLabel: 'Margaret', email: createEmail('Margaret') };
  const grantee = { displayLabel: 'Anna', email: createEmail('Anna') };

  const ownerPage = await openApp(browser);
  await press(ownerPage, 'Create your vault');
  await submitSignUp(ownerPage, owner);
  await waitForText(ownerPage, '0% complete');
  await addBankEntry(ownerPage);
  await uploadWill(ownerPage);
  await waitForText(ownerPage, '29% complete');
  await inviteAsLimited(ownerPage, grantee, ['Financial', 'Documents']);

  const invitationToken = await waitForInvitationToken(grantee.email);
  const granteePage = await openApp(browser, { path: `/invitation?token=${invitationToken}` });
  await press(granteePage, 'Create account');
  await submitSignUp(granteePage, grantee);
  await press(granteePage, 'Accept');
  await getControl(granteePage, /^Financial/).waitFor();
  const vaultPath = new URL(granteePage.url()).pathname;
  assert.equal(await countButtons(granteePage, /^(Profile|Assets|Family|Digital Life)/), 0);

  await press(granteePage, /^Financial/);
  await press(granteePage, /^Checking/);
  await getControl(granteePage, 'Checking', 'heading').waitFor();
  assert.equal(await countButtons(granteePage, /^(Add|Edit|Delete)/), 0);

  await goToPath(granteePage, vaultPath);
  await press(granteePage, /^Documents/);
  await press(granteePage, /^Last will/);
  await granteePage.locator('canvas').first().waitFor();

  await goToPath(ownerPage, '/sharing');
  await waitForText(ownerPage, 'Accepted');
  await press(ownerPage, /^Anna/);
  await press(ownerPage, 'Revoke access');
  await press(ownerPage, 'Revoke');
  await waitForText(ownerPage, 'Anna no longer has access');

  await goToPath(granteePage, vaultPath);
  await getControl(granteePage, 'Access removed', 'heading').waitFor();
  assert.equal(await countButtons(granteePage, /^(Financial|Documents)/), 0);
});
