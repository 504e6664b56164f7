const MAX_WORD_LENGTH = 15;
const STEM_LENGTH = 3;

function takeCharacters(word, length) {
  return [...word].slice(0, length).join('');
}

/** Returns lower-case words without accents. "Töpfern", "Toepfern" and "topfern" are equal. */
export function toSearchWords(text) {
  return text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ß/g, 'ss')
    .replace(/([aou])e/g, '$1')
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean)
    .map((word) => takeCharacters(word, MAX_WORD_LENGTH));
}

function listPrefixes(word) {
  return [...word].map((_, index) => takeCharacters(word, index + 1));
}

/** Returns "eve pas" for "evening" and "pasta", in either order. Shorter words have no stem. */
function listStemPairs(words) {
  const stems = [
    ...new Set(
      words
        .filter((word) => [...word].length >= STEM_LENGTH)
        .map((word) => takeCharacters(word, STEM_LENGTH)),
    ),
  ];
  return stems.flatMap((stem, index) =>
    stems.slice(index + 1).map((otherStem) => [stem, otherStem].sort().join(' ')),
  );
}

/**
 * Returns a listing's `keywords`. Prefixes match a word while the user types it, and stem pairs match
 * two words at once, because a query allows only one `array-contains`.
 */
export function createKeywords(texts) {
  const words = texts.flatMap(toSearchWords);
  return [...new Set([...words.flatMap(listPrefixes), ...listStemPairs(words)])];
}

/** Returns the keyword to query for `text`, or null. Longer words are assumed to be rarer. */
export function selectKeyword(text) {
  const words = toSearchWords(text).sort((a, b) => b.length - a.length);
  return listStemPairs(words)[0] ?? words[0] ?? null;
}
