import nodemailer from 'nodemailer';
import { MailError } from '../emails/mail-error.js';

// Some requests wait for the mail server, and must answer before the app's 15 s timeout.
const SMTP_TIMEOUT_MS = 5000;

// Enhanced status class 5.7 reports a policy failure, such as a relay that requires credentials.
// It says nothing about the mailbox.
const POLICY_STATUS_PATTERN = /^\d{3}[ -]5\.7\./;

function isRecipientRejection(error) {
  return (
    error.command === 'RCPT TO' &&
    error.responseCode >= 550 &&
    !POLICY_STATUS_PATTERN.test(error.response)
  );
}

export function createSmtpMailer({ smtpUrl, from }) {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
    dnsTimeout: SMTP_TIMEOUT_MS,
  });

  /** @throws {MailError} */
  async function send({ to, subject, text, html }) {
    try {
      // An address object is never parsed as a list, so `to` cannot add recipients.
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text, html });
    } catch (error) {
      const reason = isRecipientRejection(error) ? 'recipient_rejected' : 'server_unreachable';
      throw new MailError(
        reason,
        `code ${error.code}, SMTP status ${error.responseCode ?? 'none'}`,
      );
    }
  }

  return { send, close: () => transport.close() };
}
