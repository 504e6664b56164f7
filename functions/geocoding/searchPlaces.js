import { LANGUAGES } from '../../src/domain/profile.js';
import {
  createCandidate,
  createPlaceMatch,
  createPostcodeMatch,
  MAX_CANDIDATES,
} from './candidates.js';
import { findNamedPlaces } from './matchLocality.js';
import { createPlaceKey } from './normalize.js';
import { loadPlaceIndex } from './placeIndex.js';

// An exact name outranks a place up to this many times larger that only starts with the text.
const EXACT_NAME_WEIGHT = 20;
// Alternate names are in many languages, so a prefix of one is often a coincidence.
const ALTERNATE_PREFIX_WEIGHT = 0.05;
const MIN_ALTERNATE_PREFIX_LENGTH = 4;

/** Returns suggestions for the start of a city, district or postcode, larger places first. */
export async function searchPlaces(text) {
  const placeIndex = await loadPlaceIndex();
  const [, postcodePrefix, cityPrefix] = /^(\d+)\s*(.*)$/.exec(text) ?? [];
  const matches = postcodePrefix
    ? searchPostcodes(placeIndex, postcodePrefix, cityPrefix)
    : searchNames(placeIndex, text);
  const candidates = matches.slice(0, MAX_CANDIDATES).map(createSuggestion);
  return candidates.filter(
    (candidate, index) => candidates.findIndex(({ label }) => label === candidate.label) === index,
  );
}

/** Hermes has no `Intl.DisplayNames`, so the server names the country in each language. */
function createSuggestion(match) {
  const countryNames = LANGUAGES.map((language) => [
    language,
    new Intl.DisplayNames(language, { type: 'region' }).of(match.place.country),
  ]);
  return { ...createCandidate(match), countryNames: Object.fromEntries(countryNames) };
}

function searchPostcodes(placeIndex, postcodePrefix, cityPrefix) {
  const cityKey = createPlaceKey(cityPrefix);
  const getScore = ({ postcode, place }) =>
    postcode === postcodePrefix ? Number.MAX_SAFE_INTEGER : place.population;
  return placeIndex
    .findPostcodesByPrefix(postcodePrefix)
    .filter(({ place }) => createPlaceKey(place.name).startsWith(cityKey))
    .sort((a, b) => getScore(b) - getScore(a))
    .map(createPostcodeMatch);
}

function searchNames(placeIndex, text) {
  const key = createPlaceKey(text);
  const exactPlaces = new Set(findNamedPlaces(placeIndex, text));
  const getWeight = (place) => {
    const isOwnName = createPlaceKey(place.name).startsWith(key);
    const isShortAlternate = !isOwnName && key.length < MIN_ALTERNATE_PREFIX_LENGTH;
    if (exactPlaces.has(place)) return isShortAlternate ? 1 : EXACT_NAME_WEIGHT;
    if (isOwnName) return 1;
    return isShortAlternate ? 0 : ALTERNATE_PREFIX_WEIGHT;
  };
  return [...new Set([...exactPlaces, ...placeIndex.findPlacesByPrefix(text)])]
    .map((place) => ({ place, score: (place.population + 1) * getWeight(place) }))
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score)
    .map(({ place }) => createPlaceMatch(place));
}
