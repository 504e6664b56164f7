import { createCandidate, MAX_CANDIDATES } from './candidates.js';
import { STREETS_DIRECTORY } from './dataPaths.js';
import { findNamedPlaces, matchLocality } from './matchLocality.js';
import { matchStreet } from './matchStreet.js';
import { expandStreetName } from './normalize.js';
import { parseAddress } from './parseAddress.js';
import { getCity, loadPlaceIndex } from './placeIndex.js';
import { loadStreets } from './streetIndex.js';

/**
 * Returns `[{ label, city, lat, lng, timeZone, precision }]` for free text, best first, or [] if
 * the address is not found. `options.streetsDirectory` overrides the imported street data.
 */
export async function geocodeAddress(text, options) {
  for (const address of parseAddress(text)) {
    const { matches } = await matchAddress(address, options);
    if (matches.length > 0) return matches.map(createCandidate);
  }
  return [];
}

/**
 * Geocodes `{ street, postcode, city }` and returns `{ matches, unmatchedField }`, where
 * `unmatchedField` names the part that was not found, or is null.
 */
export async function matchAddress(address, { streetsDirectory = STREETS_DIRECTORY } = {}) {
  const placeIndex = await loadPlaceIndex();
  const localities = matchLocality(placeIndex, address).slice(0, MAX_CANDIDATES);
  if (localities.length === 0) {
    const isKnownCity = findNamedPlaces(placeIndex, address.city).length > 0;
    return { matches: [], unmatchedField: isKnownCity ? 'postcode' : 'city' };
  }

  const matchLists = await Promise.all(
    localities.map((locality) => refineLocality(locality, address.street, streetsDirectory)),
  );
  const matches = matchLists.flat().slice(0, MAX_CANDIDATES);
  return { matches, unmatchedField: matches.length === 0 ? 'street' : null };
}

async function refineLocality(locality, street, streetsDirectory) {
  if (!street) return [locality];
  const streets = await loadStreets(streetsDirectory, getCity(locality.place).id);
  if (!streets) return [{ ...locality, street: expandStreetName(street) }];
  return matchStreet(streets, locality, street);
}
