import { randomUUID } from 'node:crypto';
import { createUser } from './create-user.js';
import { createSampleFamily } from './sample-family/create-sample-family.js';
import { shiftTime } from './time-shift.js';

const STRING = { type: 'string' };

function defineBody(required, properties) {
  return { schema: { body: { type: 'object', required, properties } } };
}

const USER_BODY = defineBody(['email'], { email: STRING, displayLabel: STRING, password: STRING });
const TIME_SHIFT_BODY = defineBody(['userId', 'minutes'], {
  userId: STRING,
  minutes: { type: 'number' },
});
const SMTP_BODY = defineBody(['isStopped'], { isStopped: { type: 'boolean' } });
const SMTP_FAILURE_BODY = defineBody(['to'], { to: STRING, isPermanent: { type: 'boolean' } });
const FAULT_BODY = defineBody(['route'], {
  method: { ...STRING, default: '*' },
  route: STRING,
  token: STRING,
  delayMs: { type: 'integer', minimum: 0 },
  status: { type: 'integer', minimum: 400, maximum: 599 },
  code: STRING,
});

/** The JSON controls, which tests and the controls page call. See README.md. */
export default async function controlRoutes(app, { smtpState, faultInjector }) {
  app.post('/users', USER_BODY, (request) => createUser(app, request.body));

  app.post('/sample-family', () => createSampleFamily(app, `.${randomUUID().slice(0, 6)}`));

  app.post('/time-shift', TIME_SHIFT_BODY, async (request, reply) => {
    await shiftTime(app.database, request.body);
    reply.code(204);
  });

  app.get('/outbox', async ({ query }) =>
    smtpState.messages.filter(({ to }) => !query.to || to === query.to.toLowerCase()),
  );

  app.post('/faults', FAULT_BODY, async ({ body }, reply) => {
    faultInjector.addFault({ ...body, method: body.method.toUpperCase() });
    reply.code(204);
  });

  app.delete('/faults', async ({ query, body }, reply) => {
    faultInjector.removeFaults(query.token ?? body?.token);
    reply.code(204);
  });

  app.post('/smtp', SMTP_BODY, async ({ body }, reply) => {
    smtpState.isStopped = body.isStopped;
    reply.code(204);
  });

  app.post('/smtp-failures', SMTP_FAILURE_BODY, async ({ body }, reply) => {
    smtpState.failureStatusByEmail.set(body.to, body.isPermanent ? 550 : 451);
    reply.code(204);
  });

  app.delete('/smtp-failures', async ({ query, body }, reply) => {
    smtpState.failureStatusByEmail.delete(query.to ?? body?.to);
    reply.code(204);
  });
}
