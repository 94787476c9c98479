import { LRUCache } from 'lru-cache';

const MAX_VISIBLE_COUNT = 4;
const MAX_MASK_COUNT = 4;
const SIGNIFICANT_CHARACTER = /[^\s\-‐-―./_,:#*()]/gu;

/**
 * Gives the same result as the app: the last four characters, and never more than half, after at
 * most four mask characters. Separators are kept and do not count.
 */
export function maskAccountRef(accountRef) {
  const offsets = [...accountRef.matchAll(SIGNIFICANT_CHARACTER)].map((match) => match.index);
  const hiddenCount = offsets.length - Math.min(MAX_VISIBLE_COUNT, Math.floor(offsets.length / 2));
  const maskOffset = offsets[Math.max(0, hiddenCount - MAX_MASK_COUNT)];
  const visibleOffset = offsets[hiddenCount] ?? accountRef.length;
  const mask = accountRef.slice(maskOffset, visibleOffset).replace(SIGNIFICANT_CHARACTER, '•');
  return mask + accountRef.slice(visibleOffset);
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

export function getOwnerName({ profile, vault }) {
  return profile?.legalName || vault.ownerLabel || 'The vault owner';
}
