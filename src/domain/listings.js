/** A listing stores at most this many seats, so that only the last sales rewrite it. */
export const MAX_LISTED_SEATS = 4;

const CELL_HEIGHT_DEGREES = 1;
const CELL_WIDTH_DEGREES = 2;
const MAX_KEYWORD_LENGTH = 15;

export function getGeoCellId({ lat, lng }) {
  return `${Math.floor(lat / CELL_HEIGHT_DEGREES)}_${Math.floor(lng / CELL_WIDTH_DEGREES)}`;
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
    .map((word) => [...word].slice(0, MAX_KEYWORD_LENGTH).join(''));
}

/** Returns every prefix of every word, so that `array-contains` matches while the user types. */
export function createKeywords(texts) {
  const prefixes = texts.flatMap(toSearchWords).flatMap((word) => {
    const characters = [...word];
    return characters.map((_, index) => characters.slice(0, index + 1).join(''));
  });
  return [...new Set(prefixes)];
}
