/** A rejected recipient is permanent. Any other failure is rethrown, so that the job is retried. */
export async function ignoreRejectedRecipient(logger, delivery) {
  try {
    await delivery;
  } catch (error) {
    if (error.reason !== 'recipient_rejected') throw error;
    logger.warn(error.message);
  }
}
