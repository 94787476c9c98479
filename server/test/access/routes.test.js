import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openapi } from '../support/response-validator.js';
import { startTestServer } from '../support/test-server.js';
import { collectOutcomes, createCallers, OUTSIDERS } from './callers.js';
import { ROUTE_CASES } from './route-cases.js';

const ACCOUNT_PATH_PATTERN = /^\/(auth|me|health)(\/|$)/;

const server = await startTestServer();

async function sendAs(caller, callers, { createTarget, send }) {
  const { vaultId } = callers.owner;
  // A vault has one active request per reason, so the previous caller's is removed.
  await server.query('delete from access_requests where vault_id = $1', [vaultId]);
  const target = await createTarget?.(callers);
  return send(caller, { ...callers, target, vaultUrl: `/vaults/${vaultId}` });
}

function getOutcome(response, vaultId, { isFilteredList }) {
  if (response.statusCode >= 300) return response.json().code;
  return isFilteredList && !response.body.includes(vaultId) ? 'absent' : 'allowed';
}

function getExpectedOutcome(kind, { allowed, refusal, outsiderRefusal = refusal }) {
  if (allowed.includes(kind)) return 'allowed';
  return OUTSIDERS.includes(kind) ? outsiderRefusal : refusal;
}

test('has a case for every vault route', () => {
  const operationIds = Object.entries(openapi.paths)
    .filter(([path]) => !ACCOUNT_PATH_PATTERN.test(path))
    .flatMap(([, operations]) => Object.values(operations).map(({ operationId }) => operationId));

  assert.deepEqual(
    operationIds.filter((operationId) => !ROUTE_CASES[operationId]),
    [],
  );
});

for (const [name, routeCase] of Object.entries(ROUTE_CASES)) {
  test(`${name} is allowed only for: ${routeCase.allowed.join(', ')}`, async () => {
    const callers = await createCallers(server);

    const outcomes = await collectOutcomes(callers, async (caller) =>
      getOutcome(await sendAs(caller, callers, routeCase), callers.owner.vaultId, routeCase),
    );

    assert.deepEqual(
      outcomes,
      await collectOutcomes(callers, (caller, kind) => getExpectedOutcome(kind, routeCase)),
    );
  });
}

test('refuses an unknown session token on every vault route', async () => {
  const callers = await createCallers(server);
  const caller = server.createClient('unknown-token');

  for (const [name, routeCase] of Object.entries(ROUTE_CASES)) {
    const response = await sendAs(caller, callers, routeCase);

    assert.equal(response.json().code, 'session_invalid', name);
  }
});
