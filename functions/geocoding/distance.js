const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Haversine distance between two `{ lat, lng }` values. */
export function calculateDistanceKm(from, to) {
  const latTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const lngTerm = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  const scale = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(latTerm + scale * lngTerm));
}

/** Returns the item with the lowest `getValue(item)`, or undefined if `items` is empty. */
export function findMinimum(items, getValue) {
  let minimumItem;
  let minimumValue = Infinity;
  for (const item of items) {
    const value = getValue(item);
    if (value < minimumValue) {
      minimumItem = item;
      minimumValue = value;
    }
  }
  return minimumItem;
}

export function findNearest(items, coordinates) {
  return findMinimum(items, (item) => calculateDistanceKm(item, coordinates));
}
