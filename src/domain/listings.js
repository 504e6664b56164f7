/** A listing stores at most this many seats, so that only the last sales rewrite it. */
export const MAX_LISTED_SEATS = 4;

export const CELL_HEIGHT_DEGREES = 1;
export const CELL_WIDTH_DEGREES = 2;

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
