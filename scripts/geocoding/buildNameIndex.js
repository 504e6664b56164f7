import { createPlaceKey, shortenPlaceName } from '../../functions/geocoding/normalize.js';

// Smaller places have mostly transliterations as alternate names, which only add size.
const MIN_POPULATION_FOR_ALTERNATE_NAMES = 15_000;
const EUROPEAN_NAME = /^\p{Lu}[\p{Script=Latin}\p{Script=Greek}\p{Script=Cyrillic}\p{P} ]+$/u;
const AIRPORT_CODE = /^[A-Z]{3}$/;

function listPrimaryNames({ name, parent, aliases = [] }) {
  const names = [name, ...aliases].flatMap((fullName) => [fullName, shortenPlaceName(fullName)]);
  return parent ? [...names, `${parent.name} ${name}`, `${name} ${parent.name}`] : names;
}

function listAlternateNames({ alternateNames, population }) {
  if (population < MIN_POPULATION_FOR_ALTERNATE_NAMES) return [];
  return alternateNames.filter((name) => EUROPEAN_NAME.test(name) && !AIRPORT_CODE.test(name));
}

/** Returns sorted `nameKeys` and, in parallel, indexes into `places` (sorted largest first). */
export function buildNameIndex(places) {
  const placeIndexesByKey = new Map();
  places.forEach((place, placeIndex) => {
    for (const key of new Set(listPrimaryNames(place).map(createPlaceKey))) {
      placeIndexesByKey.set(key, [...(placeIndexesByKey.get(key) ?? []), placeIndex]);
    }
    // A larger place keeps its name: "Wien" is also an alternate name of Vienne in France.
    for (const key of listAlternateNames(place).map(createPlaceKey)) {
      if (!placeIndexesByKey.has(key)) placeIndexesByKey.set(key, [placeIndex]);
    }
  });
  placeIndexesByKey.delete('');

  const keys = [...placeIndexesByKey.keys()].sort();
  return {
    nameKeys: keys.flatMap((key) => placeIndexesByKey.get(key).map(() => key)),
    namePlaceIndexes: keys.flatMap((key) => placeIndexesByKey.get(key)),
  };
}
