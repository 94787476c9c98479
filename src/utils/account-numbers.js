const MASK = '•';
const MAX_VISIBLE_COUNT = 4;
const MAX_MASK_COUNT = 4;
const SEPARATOR = /[\s\-‐-―./_,:#*()]/;

/**
 * Shows the last four characters, and never more than half, after at most four mask characters.
 * Separators are kept and do not count.
 */
export function maskAccountRef(accountRef) {
  const characters = Array.from(accountRef);
  const indexes = characters.flatMap((character, index) =>
    SEPARATOR.test(character) ? [] : [index],
  );
  const visibleCount = Math.min(MAX_VISIBLE_COUNT, Math.floor(indexes.length / 2));
  const maskedIndexes = indexes.slice(0, indexes.length - visibleCount).slice(-MAX_MASK_COUNT);
  return characters
    .map((character, index) => (maskedIndexes.includes(index) ? MASK : character))
    .slice(maskedIndexes[0])
    .join('');
}
