import { createPlaceMatch, createPostcodeMatch } from './candidates.js';
import { calculateDistanceKm } from '../../src/domain/geography.js';
import { createPlaceKey, normalizePostcode, shortenPlaceName } from './normalize.js';
import { getCity } from './placeIndex.js';

const COUNTRIES_WITH_POSTCODES = ['DE', 'AT'];
// Keeps "Cologne" with a wrong postcode from matching the Italian village of that name.
const MIN_HOMONYM_POPULATION_RATIO = 0.05;
const MAX_VILLAGE_DISTANCE_KM = 12;

/** Finds places by "Halle" or, as in a candidate's label, by "Halle, Niedersachsen". */
export function findNamedPlaces(placeIndex, text) {
  const places = placeIndex.findPlacesByName(text);
  if (places.length > 0) return places;

  const [name, qualifier] = text.split(',');
  if (!qualifier) return [];
  const qualifyingPlaces = placeIndex.findPlacesByName(qualifier);
  return placeIndex
    .findPlacesByName(name)
    .filter(
      (place) =>
        createPlaceKey(place.region) === createPlaceKey(qualifier) ||
        qualifyingPlaces.includes(place.parent),
    );
}

/** Returns the matches for `postcode` and `city`, best first. Either may be empty. */
export function matchLocality(placeIndex, { postcode: rawPostcode, city }) {
  const postcode = normalizePostcode(rawPostcode);
  const entries = placeIndex.findPostcodes(postcode);
  if (!city) return entries.map(createPostcodeMatch);

  const places = findNamedPlaces(placeIndex, city);
  if (!postcode) return places.map(createPlaceMatch);

  // The postcode identifies the town, so the qualifier of "Frankfurt a. M." need not match.
  const namesakes = [...places, ...placeIndex.findPlacesByName(shortenPlaceName(city))];
  const listedEntries = entries.filter((entry) =>
    namesakes.some((place) => getCity(place) === getCity(entry.place)),
  );
  if (listedEntries.length > 0) return listedEntries.map(createPostcodeMatch);

  const villages = places.filter((place) => isServedVillage(placeIndex, place, entries));
  if (villages.length > 0) {
    return villages.map((place) => createPostcodeMatch({ ...createPlaceMatch(place), postcode }));
  }

  // The postcodes of other countries are not indexed, so they cannot be checked.
  return places
    .filter((place) => !COUNTRIES_WITH_POSTCODES.includes(place.country))
    .filter((place) => place.population >= places[0].population * MIN_HOMONYM_POPULATION_RATIO)
    .map((place) => ({ ...createPlaceMatch(place), postcode }));
}

// The postcode lists name municipalities or post offices, but people also write their village.
function isServedVillage(placeIndex, place, entries) {
  return (
    !placeIndex.hasOwnPostcode(getCity(place)) &&
    entries.some(
      (entry) =>
        entry.place.country === place.country &&
        calculateDistanceKm(entry, place) <= MAX_VILLAGE_DISTANCE_KM,
    )
  );
}
