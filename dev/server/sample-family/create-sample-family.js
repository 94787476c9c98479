import { randomUUID } from 'node:crypto';
import { createUser } from '../create-user.js';
import { createApiClient } from './api-client.js';
import { DOCUMENTS } from './documents.js';
import { ENTRIES, GRANTEE_EDIT } from './entries.js';
import { LETTERS, RECORDING } from './messages.js';
import { getSampleEmail, GRANTEES, OWNER, SAMPLE_PASSWORD } from './people.js';
import { CONTACTS, PROFILE } from './profile.js';
import { renderLullaby } from './render-lullaby.js';
import { renderPdf } from './render-pdf.js';

const WAITING_PERIOD_DAYS = 3;

async function createPerson(app, person, emailSuffix) {
  const { displayLabel } = person;
  const email = getSampleEmail(person, emailSuffix);
  const { token, user } = await createUser(app, { email, displayLabel, password: SAMPLE_PASSWORD });
  return { token, user, password: SAMPLE_PASSWORD };
}

async function addRecords(owner, vaultId) {
  const vaultUrl = `/vaults/${vaultId}`;
  const { version } = await owner.get(`${vaultUrl}/profile`);
  await owner.put(`${vaultUrl}/profile`, { ...PROFILE, version });
  for (const entry of ENTRIES) {
    await owner.post(`${vaultUrl}/entries`, { id: randomUUID(), ...entry });
  }
  for (const contact of CONTACTS) {
    await owner.post(`${vaultUrl}/contacts`, { id: randomUUID(), ...contact });
  }
}

async function addDocuments(owner, vaultId) {
  for (const document of DOCUMENTS) {
    const { category, fileName, signedOn, originalLocation } = document;
    const fields = { id: randomUUID(), vaultId, category, fileName, signedOn, originalLocation };
    await owner.upload('/documents', fields, renderPdf(document));
  }
}

async function addShare(app, owner, grantee, { user, token }) {
  const { id: shareId } = await owner.post('/shares', {
    inviteEmail: user.email,
    label: grantee.displayLabel,
    ...grantee.share,
  });
  if (grantee.acceptsInvitation) {
    await createApiClient(app, token).post('/shares/accept', { shareId });
  }
  if (grantee.emergencyRights) await owner.put(`/shares/${shareId}`, grantee.emergencyRights);
  return shareId;
}

async function addMessages(owner, vaultId, family) {
  const getShareIds = (names) => names.map((name) => family[name].shareId);
  const release = (id) => owner.put(`/messages/${id}`, { status: 'released' });

  for (const { recipientNames, isReleased, ...fields } of LETTERS) {
    const letter = { id: randomUUID(), recipientShareIds: getShareIds(recipientNames), ...fields };
    await owner.post(`/vaults/${vaultId}/messages`, letter);
    if (isReleased) await release(letter.id);
  }

  const { content, durationSec } = renderLullaby();
  const recipientShareIds = JSON.stringify(getShareIds(RECORDING.recipientNames));
  const { title } = RECORDING;
  const recording = { id: randomUUID(), vaultId, title, durationSec, recipientShareIds };
  await owner.upload('/recordings', recording, content);
  await release(recording.id);
}

async function editEntryAsGrantee(grantee, vaultId) {
  const entries = await grantee.get(`/vaults/${vaultId}/entries`);
  const entry = entries.find(({ title }) => title === ENTRIES[0].title);
  await grantee.put(`/entries/${entry.id}`, { ...entry, ...GRANTEE_EDIT });
}

/**
 * Creates the accounts, then fills and shares Margaret's vault through the real routes.
 * @returns `{token, user, password, shareId?}` for margaret, anna, david, sam and attorney.
 */
export async function createSampleFamily(app, emailSuffix) {
  const family = {};
  for (const person of [OWNER, ...GRANTEES]) {
    family[person.name] = await createPerson(app, person, emailSuffix);
  }
  const { vaultId } = family.margaret.user;
  const owner = createApiClient(app, family.margaret.token);

  await addRecords(owner, vaultId);
  await addDocuments(owner, vaultId);
  for (const grantee of GRANTEES) {
    family[grantee.name].shareId = await addShare(app, owner, grantee, family[grantee.name]);
  }
  await addMessages(owner, vaultId, family);
  await owner.put(`/vaults/${vaultId}/emergency-plan`, { waitingPeriodDays: WAITING_PERIOD_DAYS });
  await editEntryAsGrantee(createApiClient(app, family.anna.token), vaultId);
  return family;
}
