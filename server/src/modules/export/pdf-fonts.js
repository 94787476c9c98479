import { createRequire } from 'node:module';
import { openSync as openFont } from 'fontkit';
import { LRUCache } from 'lru-cache';

const CACHED_CHARACTER_COUNT = 100_000;
const CACHE_LIFETIME_MS = 60_000;

const require = createRequire(import.meta.url);

function loadFont(weight) {
  const font = openFont(require.resolve(`source-sans/TTF/SourceSans3-${weight}.ttf`));
  // fontkit remembers the code points of a glyph's first use. One first used as part of an accented
  // letter would have none, and could not be searched or copied in later PDFs.
  font.characterSet.forEach((codePoint) => font.glyphForCodePoint(codePoint));

  // Shaping a word takes most of an export's time, and pdfkit's own cache has no size limit.
  const runsByWord = new LRUCache({
    maxSize: CACHED_CHARACTER_COUNT,
    sizeCalculation: (run, word) => word.length + 1,
    ttl: CACHE_LIFETIME_MS,
    ttlAutopurge: true,
    memoMethod: (word) => font.layout(word),
  });
  return Object.create(font, { layout: { value: (word) => runsByWord.memo(word) } });
}

/** Source Sans 3 covers Latin, Greek and Cyrillic. Parsing it is slow, so all exports share it. */
export const FONTS = { regular: loadFont('Regular'), semibold: loadFont('Semibold') };
