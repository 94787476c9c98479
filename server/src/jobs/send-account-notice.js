import {
  renderNewDeviceEmail,
  renderPasswordChangedEmail,
  renderTwoStepDisabledEmail,
  renderTwoStepEnabledEmail,
} from '../emails/account-emails.js';
import { getAppUrl } from '../emails/phrases.js';
import { findDeviceName } from '../modules/accounts/sessions.js';
import { findAccountById } from '../modules/accounts/users.js';
import { ignoreRejectedRecipient } from './mail-failures.js';

const RENDERERS = {
  new_device: renderNewDeviceEmail,
  password_changed: renderPasswordChangedEmail,
  two_step_enabled: renderTwoStepEnabledEmail,
  two_step_disabled: renderTwoStepDisabledEmail,
};

/** A sign-in is announced even if its session has ended: signing out must not hide it. */
export async function sendAccountNotice(dependencies, { kind, userId, sessionId }) {
  const { database, mailer, settings, logger } = dependencies;
  const account = await findAccountById(database.ownerDb, userId);
  if (!account) return;

  const deviceName = sessionId && (await findDeviceName(database.ownerDb, sessionId));
  const message = RENDERERS[kind]({ deviceName, appUrl: getAppUrl(settings) });
  await ignoreRejectedRecipient(logger, mailer.send({ to: account.email, ...message }));
}
