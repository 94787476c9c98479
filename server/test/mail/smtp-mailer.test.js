import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { createSmtpMailer } from '../../src/adapters/smtp-mailer.js';
import { renderEmail } from '../../src/emails/render-email.js';

const CONTENT = { subject: 'Hello', heading: 'Hello', paragraphs: ['From <b>Pat</b>'] };
const MAIL = { to: 'anna@example.test', ...renderEmail(CONTENT) };

function createRejection(responseCode, message) {
  return (...parameters) => parameters.at(-1)(Object.assign(new Error(message), { responseCode }));
}

async function startMailer(context, handlers) {
  const received = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, session, callback) {
      received.push(await simpleParser(stream));
      callback();
    },
    ...handlers,
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  context.after(() => smtpServer.close());
  const smtpUrl = `smtp://127.0.0.1:${listener.address().port}`;
  return { mailer: createSmtpMailer({ smtpUrl, from: 'vault@example.test' }), received };
}

test("delivers a text and an HTML part in which users' text stays text", async (context) => {
  const { mailer, received } = await startMailer(context);

  await mailer.send(MAIL);

  assert.match(received[0].text, /From <b>Pat<\/b>/);
  assert.match(received[0].html, /From &lt;b&gt;Pat&lt;\/b&gt;/);
});

test('a line break in a subject adds no header', async (context) => {
  const { mailer, received } = await startMailer(context);
  const subject = 'Pat\r\nBcc: other@example.test';

  await mailer.send({ ...MAIL, ...renderEmail({ ...CONTENT, subject }) });

  assert.equal(received[0].subject, 'Pat Bcc: other@example.test');
});

const FAILURES = [
  ['an unknown mailbox', { onRcptTo: createRejection(550, 'No such user') }, 'recipient_rejected'],
  ['a temporary refusal', { onRcptTo: createRejection(451, 'Try later') }, 'server_unreachable'],
  ['a relay policy', { onRcptTo: createRejection(554, '5.7.1 Denied') }, 'server_unreachable'],
  ['a refused sender', { onMailFrom: createRejection(550, 'Bad sender') }, 'server_unreachable'],
  ['a refused connection', { onConnect: createRejection(421, 'Closing') }, 'server_unreachable'],
];

for (const [description, handlers, reason] of FAILURES) {
  test(`reports ${description} as ${reason}`, async (context) => {
    const { mailer } = await startMailer(context, handlers);

    await assert.rejects(mailer.send(MAIL), { name: 'MailError', reason });
  });
}
