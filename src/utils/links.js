// Digits with their usual separators, and the letters of a number such as 1-800-FLOWERS.
const PHONE_NUMBER = /\(?\+?\s?\(?\d(?:-[A-Z]{2,}(?![a-z])|[\d\s().\-‐-―]|\/(?=\d))*/g;
// Written out, or after the pause key of a phone's keypad.
const EXTENSION = /^(?:[\s,;(]*(?:ext(?:ension)?|x|#)[\s.:=]*|[,;]+(?=\d{1,6}$))(\d+)/i;
const KEYPAD_DIGITS = '22233344455566677778889999';
const MIN_DIGIT_COUNT = 3;

function toDialString(text) {
  return (
    text
      // The trunk prefix in "+44 (0)20" is not dialed after a country code.
      .replace(/^(\+\d+\s*)\(0\)/, '$1')
      .replace(/[A-Z]/g, (letter) => KEYPAD_DIGITS[letter.charCodeAt(0) - 'A'.charCodeAt(0)])
      .replace(/[^\d+]/g, '')
  );
}

/** Returns a tel: URL for the first number in `text`, or null. A comma pauses for an extension. */
export function getPhoneUrl(text) {
  const match = Array.from((text ?? '').matchAll(PHONE_NUMBER)).find(
    ([number]) => toDialString(number).length >= MIN_DIGIT_COUNT,
  );
  if (!match) return null;
  const [, extension] = text.slice(match.index + match[0].length).match(EXTENSION) ?? [];
  return `tel:${toDialString(match[0])}${extension ? `,${extension}` : ''}`;
}

export function getEmailUrl(email) {
  return `mailto:${email.trim().split('@').map(encodeURIComponent).join('@')}`;
}

/** Returns an http(s) URL, or null for text that is not a web address or has another scheme. */
export function getWebsiteUrl(text) {
  const [, scheme = 'https://', address] = text.trim().match(/^(https?:\/\/)?(.*)$/is);
  const isAddress = /^[^\s/:@]+\.[^\s/:@.]{2,}(:\d+)?([/?#]\S*)?$/.test(address);
  return isAddress ? scheme.toLowerCase() + address : null;
}
