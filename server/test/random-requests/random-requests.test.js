import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { openapi } from '../support/response-validator.js';
import { startTestServer } from '../support/test-server.js';
import { createDocument } from '../support/uploads.js';
import {
  createAccessRequest,
  createContact,
  createEntry,
  createGrantee,
  createInvitee,
  createLetter,
} from '../support/vault-fixtures.js';
import { createRequestArbitrary } from './arbitraries.js';

// For a longer search: RANDOM_SEED=2 RANDOM_RUN_COUNT=1000 node --test <this file>
const SEED = Number(process.env.RANDOM_SEED ?? 1);
const RUN_COUNT = Number(process.env.RANDOM_RUN_COUNT ?? 30);

const server = await startTestServer();

const operations = Object.entries(openapi.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({
    method: method.toUpperCase(),
    path,
    operation,
  })),
);

/** A vault with a record of each kind, and their ids by path segment or property name. */
async function createFixture() {
  const owner = await server.createUser();
  const grantee = await createGrantee(server, owner, { level: 'full', canRequestAccess: true });
  const invitee = await createInvitee(server, owner);
  const entry = await createEntry(owner);
  const contact = await createContact(owner, { section: 'if_something_happens' });
  const document = await createDocument(owner);
  await grantee.put(`/entries/${entry.id}`, entry);
  const [edit] = (await owner.get(`/vaults/${owner.vaultId}/activity`)).json();
  const signIn = await server.anonymous.post('/auth/email-link', { email: owner.email });
  const shareIds = [grantee.share.id, invitee.share.id];

  const idsByName = {
    vaults: [owner.vaultId],
    vaultId: [owner.vaultId],
    entries: [entry.id],
    contacts: [contact.id],
    contactIds: [contact.id],
    documents: [document.id],
    files: [document.storageKey],
    messages: [(await createLetter(owner)).id],
    shares: shareIds,
    shareId: shareIds,
    recipientShareIds: shareIds,
    activity: [edit.id],
    'access-requests': [(await createAccessRequest(grantee, 'emergency')).id],
    challengeId: [signIn.json().challengeId],
  };
  const allIds = Object.values(idsByName).flat();
  const callers = { owner, grantee, invitee, anonymous: server.anonymous };
  return { callers, getIds: (name) => idsByName[name] ?? allIds };
}

function describeRequest(callerName, { method, url, headers, payload }) {
  const body = JSON.stringify(String(payload).slice(0, 1000));
  return `${callerName}: ${method} ${url} ${headers?.['content-type']} ${body}`;
}

for (const [index, route] of operations.entries()) {
  test(`${route.method} ${route.path} never answers a random request with a 5xx`, async () => {
    const { callers, getIds } = await createFixture();
    const callerName = fc.constantFrom('owner', 'owner', 'owner', ...Object.keys(callers));
    const arbitrary = fc.tuple(callerName, createRequestArbitrary(route, getIds));
    const samples = fc.sample(arbitrary, { seed: SEED * 1000 + index, numRuns: RUN_COUNT });

    for (const [name, request] of samples) {
      const { statusCode } = await callers[name].request(request);

      assert.ok(statusCode < 500, `${describeRequest(name, request)}\n${server.logLines.at(-1)}`);
    }
  });
}
