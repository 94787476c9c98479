/** Returns the user's text for any error; an error without a known code gets the general text. */
export function getErrorMessage(t, error) {
  return t([`errors.${error?.code}`, 'errors.unexpected']);
}
