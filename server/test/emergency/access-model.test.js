import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { ENTRY_SECTIONS, SECTIONS, SHARE_LEVELS } from '../../src/constants.js';
import { startTestServer } from '../support/test-server.js';
import { createDocument } from '../support/uploads.js';
import {
  advanceDays,
  buildShare,
  createEntry,
  createLetter,
  createShare,
} from '../support/vault-fixtures.js';
import { ReferenceModel } from './reference-model.js';

const PERSON_COUNT = 3;
const SEED = Number(process.env.PROPERTY_SEED ?? 1954);
const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 15);

const server = await startTestServer();

const person = fc.nat(PERSON_COUNT - 1);
const reason = fc.constantFrom('death', 'emergency');
const rights = fc.record({
  level: fc.constantFrom(...SHARE_LEVELS),
  sections: fc.subarray(SECTIONS, { minLength: 1, maxLength: 3 }),
  canRequestAccess: fc.constantFrom(true, true, true, false),
  emergencySections: fc.subarray(SECTIONS),
});

function weighAction(weight, name, fields) {
  return { weight, arbitrary: fc.record({ name: fc.constant(name), ...fields }) };
}

// The weights keep shares accepted and requests active for long enough to reach every state.
const action = fc.oneof(
  weighAction(2, 'invite', { person, rights }),
  weighAction(4, 'accept', { person }),
  weighAction(2, 'editShare', { person, rights }),
  weighAction(1, 'revoke', { person }),
  weighAction(2, 'editRecord', { person }),
  weighAction(1, 'release', { person, isReleased: fc.boolean() }),
  weighAction(5, 'request', { person, reason }),
  weighAction(2, 'confirm', { person }),
  weighAction(1, 'approve', { reason }),
  weighAction(2, 'deny', { reason }),
  weighAction(1, 'cancel', { person, reason }),
  weighAction(4, 'elapse', { dayCount: fc.constantFrom(1, 3, 6, 7, 23, 30) }),
);
const invitation = fc.record({
  rights,
  releaseOnDeath: fc.boolean(),
  isAccepted: fc.constantFrom(true, true, false),
});

/** A vault with a record in every section, and the API call behind each action of the model. */
async function createSystem() {
  const owner = await server.createUser();
  const { vaultId } = owner;
  const [entry] = await Promise.all(
    ENTRY_SECTIONS.map((section) => createEntry(owner, { section })),
  );
  await createDocument(owner);
  const people = [];
  const requestIds = { emergency: randomUUID(), death: randomUUID() };

  const actions = {
    invite: (step) =>
      owner.post('/shares', buildShare({ inviteEmail: people[step.person].email, ...step.rights })),
    accept: (step) =>
      people[step.person].post('/shares/accept', { shareId: people[step.person].shareId }),
    editShare: (step) => owner.put(`/shares/${people[step.person].shareId}`, step.rights),
    revoke: (step) => owner.delete(`/shares/${people[step.person].shareId}`),
    async editRecord(step) {
      const response = await people[step.person].put(`/entries/${entry.id}`, entry);
      entry.version = response.json().version ?? entry.version;
      return response;
    },
    release: (step) =>
      owner.put(`/messages/${people[step.person].letterId}`, {
        status: step.isReleased ? 'released' : 'private',
      }),
    async request(step) {
      const response = await people[step.person].post(`/vaults/${vaultId}/access-requests`, step);
      requestIds[step.reason] = response.json().id ?? requestIds[step.reason];
      return response;
    },
    confirm: (step) => people[step.person].post(`/access-requests/${requestIds.death}/confirm`),
    approve: (step) => owner.post(`/access-requests/${requestIds[step.reason]}/approve`),
    deny: (step) => owner.post(`/access-requests/${requestIds[step.reason]}/deny`),
    cancel: (step) =>
      people[step.person].post(`/access-requests/${requestIds[step.reason]}/cancel`),
    async elapse(step) {
      await advanceDays(server, vaultId, step.dayCount);
      return { statusCode: 200 };
    },
  };

  async function addPerson({ rights, releaseOnDeath }) {
    const user = await server.createUser();
    const share = await createShare(owner, { inviteEmail: user.email, ...rights });
    const letter = await createLetter(owner, { recipientShareIds: [share.id], releaseOnDeath });
    people.push({ ...user, shareId: share.id, letterId: letter.id });
  }

  /** Reads the tables directly, so the result is what the row policies return. */
  async function getReadable(index) {
    const { rows } = await people[index].runSql(`
      select section as name from entries where vault_id = '${vaultId}'
      union all select 'profile' from profiles where vault_id = '${vaultId}'
      union all select 'documents' from documents where vault_id = '${vaultId}'
      union all select id::text from messages where vault_id = '${vaultId}'
    `);
    const names = rows.map((row) => row.name);
    return {
      sections: SECTIONS.filter((section) => names.includes(section)),
      letters: [...people.keys()].filter((key) => names.includes(people[key].letterId)),
    };
  }

  return { actions, addPerson, getReadable };
}

async function checkSequence(invitations, steps) {
  const model = new ReferenceModel();
  const system = await createSystem();
  const people = [...invitations.keys()];
  for (const [person, { rights, releaseOnDeath }] of invitations.entries()) {
    await system.addPerson({ rights, releaseOnDeath });
    model.invite({ person, rights });
    model.letters[person] = { isReleased: false, releaseOnDeath };
  }
  const acceptances = people
    .filter((person) => invitations[person].isAccepted)
    .map((person) => ({ name: 'accept', person }));

  for (const step of [...acceptances, ...steps]) {
    const { statusCode } = await system.actions[step.name](step);

    assert.ok(statusCode < 500, `${step.name} answered ${statusCode}`);
    assert.equal(statusCode < 300, model[step.name](step), `${step.name} answered ${statusCode}`);
    assert.deepEqual(
      await Promise.all(people.map(system.getReadable)),
      people.map((person) => model.getReadable(person)),
    );
  }
}

test('matches the reference model after every step of a random sequence', async () => {
  const property = fc.asyncProperty(
    fc.array(invitation, { minLength: PERSON_COUNT, maxLength: PERSON_COUNT }),
    fc.array(action, { maxLength: 60, size: 'max' }),
    checkSequence,
  );

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
});
