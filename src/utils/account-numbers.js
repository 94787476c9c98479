const MASK = '••••';
const MAX_VISIBLE_COUNT = 4;
const SEPARATOR = /[\s\-‐-―./_,:#*()]/;

/** Shows the last four characters, and never more than half. Separators do not count. */
export function maskAccountRef(accountRef) {
  const characters = Array.from(accountRef);
  const significantIndexes = characters.flatMap((character, index) =>
    SEPARATOR.test(character) ? [] : [index],
  );
  const visibleCount = Math.min(MAX_VISIBLE_COUNT, Math.floor(significantIndexes.length / 2));
  if (visibleCount === 0) {
    return MASK;
  }
  return MASK + characters.slice(significantIndexes.at(-visibleCount)).join('');
}
