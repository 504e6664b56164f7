/** A listing stores at most this many seats, so that only the last sales rewrite it. */
export const MAX_LISTED_SEATS = 4;

export const CELL_HEIGHT_DEGREES = 1;
export const CELL_WIDTH_DEGREES = 2;
const MAX_KEYWORD_LENGTH = 15;

export function getGeoCellId({ lat, lng }) {
  return `${Math.floor(lat / CELL_HEIGHT_DEGREES)}_${Math.floor(lng / CELL_WIDTH_DEGREES)}`;
}

function listCellIndexes(minimum, maximum, cellSize) {
  const firstIndex = Math.floor(minimum / cellSize);
  const length = Math.floor(maximum / cellSize) - firstIndex + 1;
  return Array.from({ length }, (_, offset) => firstIndex + offset);
}

/** Returns the id of each cell that the bounds overlap. */
export function listGeoCellIds({ south, north, west, east }) {
  return listCellIndexes(south, north, CELL_HEIGHT_DEGREES).flatMap((row) =>
    listCellIndexes(west, east, CELL_WIDTH_DEGREES).map((column) => `${row}_${column}`),
  );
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
