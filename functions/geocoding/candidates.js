import { formatAddress } from '../../src/domain/address.js';
import { getCity } from './placeIndex.js';

export const MAX_CANDIDATES = 8;

/** Returns "Berlin", "Kreuzberg, Berlin" or, for a smaller homonym, "Halle, Niedersachsen". */
function formatPlace(place) {
  if (place.parent) return `${place.name}, ${place.parent.name}`;
  return place.isHomonym ? `${place.name}, ${place.region}` : place.name;
}

/** `match` is `{ place, lat, lng, precision, street?, postcode? }`. */
export function createCandidate({ place, lat, lng, precision, street, postcode }) {
  const city = getCity(place).name;
  const label = formatAddress({ street, postcode, city: postcode ? city : formatPlace(place) });
  return { label, city, lat, lng, timeZone: place.timeZone, precision };
}

export function createPlaceMatch(place) {
  return { place, lat: place.lat, lng: place.lng, precision: 'city' };
}

export function createPostcodeMatch(postcodeEntry) {
  return { ...postcodeEntry, precision: 'postcode' };
}
