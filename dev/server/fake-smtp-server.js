import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

function createSmtpError(responseCode, message) {
  return Object.assign(new Error(message), { responseCode });
}

/** An SMTP server on loopback that keeps every message in memory and delivers none. */
export async function startFakeSmtpServer() {
  const state = {
    /** Oldest first. */
    messages: [],
    isStopped: false,
    /** The SMTP status with which mail to an address fails. */
    failureStatusByEmail: new Map(),
  };

  async function storeMessage(stream, session) {
    const { subject, text, html } = await simpleParser(stream);
    const [{ address: to }] = session.envelope.rcptTo;
    const id = state.messages.length + 1;
    state.messages.push({ id, to, subject, text, html, sentAt: new Date().toISOString() });
  }

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onMailFrom(address, session, callback) {
      callback(state.isStopped ? createSmtpError(421, 'Service not available') : null);
    },
    onRcptTo({ address }, session, callback) {
      const status = state.failureStatusByEmail.get(address);
      callback(status ? createSmtpError(status, 'Injected delivery failure') : null);
    },
    onData(stream, session, callback) {
      storeMessage(stream, session).then(() => callback(), callback);
    },
  });
  server.on('error', (error) => console.error(`Fake SMTP server error: ${error.message}`));
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    state,
    // Each new connection waits 100 ms for the greeting, so connections are pooled.
    url: `smtp://127.0.0.1:${listener.address().port}?pool=true`,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
