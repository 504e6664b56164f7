const MAX_WORD_LENGTH = 15;
const STEM_LENGTH = 3;
// 12 stems have 220 triples, and the count grows cubically.
const MAX_STEM_COUNT_FOR_TRIPLES = 12;
// As toSearchWords returns them.
const ENGLISH_STOP_WORDS = 'an and at by for from in of on the to with'.split(' ');
const GERMAN_STOP_WORDS = 'am das dem den der die fur im mit und von zu zum zur'.split(' ');
const STOP_WORDS = [...ENGLISH_STOP_WORDS, ...GERMAN_STOP_WORDS];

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

/** A single letter, a stop word, or the start of one that the user is typing. */
function isOptionalWord(word) {
  return /^[a-z]$/.test(word) || STOP_WORDS.some((stopWord) => stopWord.startsWith(word));
}

/** A stem is the first three characters of a word, or fewer if they include a digit ("a1"). */
function isStem(prefix) {
  const { length } = [...prefix];
  return length === STEM_LENGTH || (length < STEM_LENGTH && /\d/.test(prefix));
}

function selectStems(prefixes) {
  return [...new Set(prefixes.filter(isStem))];
}

function listCombinations(items, size) {
  if (size === 0) return [[]];
  return items.flatMap((item, index) =>
    listCombinations(items.slice(index + 1), size - 1).map((rest) => [item, ...rest]),
  );
}

/** Returns "eve pas" for the stems of "evening" and "pasta", in either order. */
function joinStems(stems) {
  return [...stems].sort().join(' ');
}

function createLongTextKeyword(stemPair) {
  return `${joinStems(stemPair)} *`;
}

/**
 * Returns a listing's `keywords`. Prefixes match a word while the user types it. Stem pairs and triples
 * match several words at once, because a query allows only one `array-contains`.
 */
export function createKeywords(texts) {
  const words = texts.flatMap(toSearchWords);
  const prefixes = [...new Set(words.flatMap(listPrefixes))];
  const stems = selectStems(words.filter((word) => !isOptionalWord(word)).flatMap(listPrefixes));
  const pairs = listCombinations(stems, 2);
  if (stems.length > MAX_STEM_COUNT_FOR_TRIPLES) {
    return [...prefixes, ...pairs.map(createLongTextKeyword)];
  }
  return [...prefixes, ...[...pairs, ...listCombinations(stems, 3)].map(joinStems)];
}

/** Returns the words that a listing must match, longest first. "Yoga in Mitte" does not require "in". */
export function toRequiredWords(text) {
  const words = toSearchWords(text).sort((a, b) => b.length - a.length);
  return words.every(isOptionalWord) ? words : words.filter((word) => !isOptionalWord(word));
}

/**
 * Returns the keywords to query for `text`: every matching listing has exactly one of them. It prefers
 * `rareWords`, which are required words of `text`, and then assumes that longer words are rarer.
 */
export function selectKeywords(text, rareWords = []) {
  const words = [...rareWords, ...toRequiredWords(text)];
  const stems = selectStems(words.map((word) => takeCharacters(word, STEM_LENGTH)));
  if (stems.length < 2 || words.every(isOptionalWord)) return words.slice(0, 1);
  return [joinStems(stems.slice(0, 3)), createLongTextKeyword(stems.slice(0, 2))];
}
