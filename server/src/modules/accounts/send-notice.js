import { MailError } from '../../emails/mail-error.js';

/** Mails a notice of a change that has been committed, so a delivery failure is only logged. */
export async function sendNotice({ mailer, settings, log }, to, renderNotice, details = {}) {
  try {
    await mailer.send({ to, ...renderNotice({ ...details, publicUrl: settings.publicUrl }) });
  } catch (error) {
    if (!(error instanceof MailError)) throw error;
    log.warn({ notice: renderNotice.name }, error.message);
  }
}
