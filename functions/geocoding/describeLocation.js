import { createCandidate, createPlaceMatch } from './candidates.js';
import { calculateDistanceKm } from '../../src/domain/geography.js';
import { findMinimum, findNearest } from './distance.js';
import { loadPlaceIndex } from './placeIndex.js';

const MAX_DISTRICT_DISTANCE_KM = 2.5;
const MAX_PLACE_DISTANCE_KM = 50;

/** Returns the district or city at `coordinates`; all values are null outside the index. */
export async function describeLocation(coordinates) {
  const { places } = await loadPlaceIndex();
  const place = findPlaceAt(places, coordinates);
  if (!place) return { label: null, city: null, timeZone: null };
  const { label, city, timeZone } = createCandidate(createPlaceMatch(place));
  return { label, city, timeZone };
}

function findPlaceAt(places, coordinates) {
  const getDistanceKm = (place) => calculateDistanceKm(place, coordinates);
  const nearbyPlaces = places.filter((place) => getDistanceKm(place) <= MAX_PLACE_DISTANCE_KM);
  const nearestPlace = findNearest(nearbyPlaces, coordinates);
  if (nearestPlace?.parent && getDistanceKm(nearestPlace) <= MAX_DISTRICT_DISTANCE_KM) {
    return nearestPlace;
  }
  const cities = nearbyPlaces.filter((place) => !place.parent);
  return findMinimum(cities, (city) => getDistanceKm(city) / estimateRadiusKm(city));
}

// The index has no boundaries. The area of a city grows about linearly with its population.
function estimateRadiusKm(city) {
  return 1 + Math.sqrt(city.population) / 100;
}
