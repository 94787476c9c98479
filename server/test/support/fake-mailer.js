import { MailError } from '../../src/emails/mail-error.js';

export function createFakeMailer() {
  const outbox = [];
  const failureReasonByEmail = new Map();

  return {
    outbox,
    async send(mail) {
      const failureReason = failureReasonByEmail.get(mail.to);
      if (failureReason) throw new MailError(failureReason, 'injected by a test');
      outbox.push(mail);
    },
    getMailsTo: (email) => outbox.filter((mail) => mail.to === email),
    /** @param {'server_unreachable' | 'recipient_rejected' | null} reason null ends the failure. */
    setFailure: (email, reason) => failureReasonByEmail.set(email, reason),
  };
}
