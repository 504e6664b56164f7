const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Haversine distance between two `{ lat, lng }` values. */
export function calculateDistanceKm(from, to) {
  const latTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const lngTerm = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  const scale = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(latTerm + scale * lngTerm));
}

export function createBounds({ lat, lng }, { latSpan, lngSpan }) {
  return {
    south: lat - latSpan / 2,
    north: lat + latSpan / 2,
    west: lng - lngSpan / 2,
    east: lng + lngSpan / 2,
  };
}

/** Returns the smallest `{ south, north, west, east }` that contains the circle. */
export function getCircleBounds(center, radiusKm) {
  const angle = radiusKm / EARTH_RADIUS_KM;
  const lngSine = Math.min(1, Math.sin(angle) / Math.cos(center.lat * RADIANS_PER_DEGREE));
  return createBounds(center, {
    latSpan: (2 * angle) / RADIANS_PER_DEGREE,
    lngSpan: (2 * Math.asin(lngSine)) / RADIANS_PER_DEGREE,
  });
}
