import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { findFreePort } from './server-process.js';
import { waitUntil } from './wait-until.js';

/** An SMTP server on loopback that keeps what it receives, and can be stopped and started again. */
export async function startSmtpReceiver() {
  const port = await findFreePort();
  const mails = [];
  let smtpServer;

  async function start() {
    smtpServer = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 1,
      onData(stream, session, done) {
        simpleParser(stream).then((mail) => {
          mails.push({ to: session.envelope.rcptTo[0].address, text: mail.text });
          done();
        }, done);
      },
    });
    // A sender that is killed resets its connection.
    smtpServer.on('error', (error) => {
      if (!['ECONNRESET', 'EPIPE'].includes(error.code)) throw error;
    });
    await once(smtpServer.listen(port, '127.0.0.1'), 'listening');
  }

  await start();
  return {
    smtpUrl: `smtp://127.0.0.1:${port}`,
    start,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
    /** Returns the first capture group of `pattern` in a mail to `email`. */
    waitForText: (email, pattern) =>
      waitUntil(
        () =>
          mails
            .findLast(({ to, text }) => to === email && pattern.test(text))
            ?.text.match(pattern)[1],
      ),
  };
}
