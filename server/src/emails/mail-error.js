export class MailError extends Error {
  /**
   * @param {'server_unreachable' | 'recipient_rejected'} reason `recipient_rejected` is permanent;
   *   a retry may succeed after `server_unreachable`.
   * @param {string} detail Error codes only: an SMTP reply can quote the recipient's address.
   */
  constructor(reason, detail) {
    super(`Mail delivery failed: ${reason} (${detail})`);
    this.name = 'MailError';
    this.reason = reason;
  }
}
