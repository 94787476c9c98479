export const MIN_PASSWORD_LENGTH = 8;
export const EMAIL_CODE_LENGTH = 8;

export function normalizeEmail(text) {
  return text.trim().toLowerCase();
}

export function isEmail(text) {
  return /^[^\s@,;<>]+@[^\s@,;<>.]+(\.[^\s@,;<>.]+)+$/.test(text.trim());
}

/** A code is printed in groups, and is typed or pasted with their spaces. */
export function normalizeCode(text) {
  return text.replace(/\D/g, '');
}
