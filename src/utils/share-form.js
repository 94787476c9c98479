import { isEmail, normalizeEmail } from './credentials';
import { sortSections } from './sections';
import { isShareActive } from './shares';

/** A new invitation starts with no section, so that nothing is shared by an overlooked default. */
export function getShareFormValues(share) {
  return {
    inviteEmail: share?.inviteEmail ?? '',
    label: share?.label ?? '',
    level: share?.level ?? 'limited',
    sections: share?.level === 'limited' ? sortSections(share.sections) : [],
  };
}

/** The request body. It has `inviteEmail` only when that is new, since it replaces the token. */
export function getShareFields(values, editedShare) {
  const inviteEmail = normalizeEmail(values.inviteEmail);
  return {
    ...(inviteEmail !== editedShare?.inviteEmail && { inviteEmail }),
    label: values.label.trim(),
    level: values.level,
    sections: values.level === 'limited' ? values.sections : [],
  };
}

export function findShareByEmail(shares, email) {
  return shares.find((share) => share.inviteEmail === normalizeEmail(email));
}

/**
 * Anticipates the server's refusals, so that the read-back dialog is not followed by an error.
 * @returns {'invalid'|'self'|'duplicate'|null}
 */
export function getInviteEmailError(email, { ownEmail, shares, editedShare }) {
  if (!isEmail(email)) return 'invalid';
  if (normalizeEmail(email) === ownEmail) return 'self';
  const share = findShareByEmail(shares, email);
  if (!share || share.id === editedShare?.id) return null;
  // A vault has one row per email: a new invitation can reuse it, but a corrected one cannot.
  const isReusable = !editedShare && (!isShareActive(share) || share.isExpired);
  return isReusable ? null : 'duplicate';
}
