// Letters that Unicode does not decompose, and the quotes that phone keyboards substitute.
const REPLACEMENTS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const REPLACED_CHARACTER = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');
const COMBINING_MARK = /[\u0300-\u036f]/g;

/** Removes differences of case and accents, for searching and sorting. */
export function normalizeText(text) {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARK, '')
    .replace(REPLACED_CHARACTER, (character) => REPLACEMENTS[character]);
}

/** Sorts without Intl.Collator, whose every comparison calls into Java on Android. */
export function sortByText(items, getText) {
  return items
    .map((item) => ({ item, key: normalizeText(getText(item)) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ item }) => item);
}
