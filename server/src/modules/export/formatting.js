import { LRUCache } from 'lru-cache';
import { SECTION_LABELS } from './labels.js';

const MAX_VISIBLE_CHARACTERS = 4;
const SIGNIFICANT_CHARACTER = /[\p{L}\p{N}]/gu;

/** Shows the last four letters or digits, at most half of them, and keeps separators. */
export function maskAccountNumber(accountRef) {
  const characterCount = accountRef.match(SIGNIFICANT_CHARACTER)?.length ?? 0;
  const visibleCount = Math.min(MAX_VISIBLE_CHARACTERS, Math.floor(characterCount / 2));
  let index = 0;
  return accountRef.replace(SIGNIFICANT_CHARACTER, (character) =>
    index++ < characterCount - visibleCount ? '•' : character,
  );
}

// Constructing a formatter costs far more than using one.
const dateFormats = new LRUCache({
  max: 20,
  memoMethod: (timeZone) => new Intl.DateTimeFormat('en-US', { dateStyle: 'long', timeZone }),
});

/** The default time zone keeps a YYYY-MM-DD `date` on its own day. */
export function formatDate(date, timeZone = 'UTC') {
  return dateFormats.memo(timeZone).format(new Date(date));
}

export function formatSectionList(sections) {
  const labels = Object.keys(SECTION_LABELS)
    .filter((section) => sections.includes(section))
    .map((section) => SECTION_LABELS[section]);
  return new Intl.ListFormat('en-US').format(labels);
}

export function getOwnerName({ profile, vault }) {
  return profile?.legalName || vault.ownerLabel || 'The vault owner';
}
