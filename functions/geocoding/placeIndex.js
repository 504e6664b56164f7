import { readFile } from 'node:fs/promises';

import { PLACE_INDEX_PATH } from './dataPaths.js';
import { createPlaceKey } from './normalize.js';

let placeIndexPromise;

/** Reads the index that scripts/buildGeocodingIndex.js writes, once per process. */
export function loadPlaceIndex() {
  placeIndexPromise ??= readFile(PLACE_INDEX_PATH, 'utf8').then((json) =>
    createPlaceIndex(JSON.parse(json)),
  );
  return placeIndexPromise;
}

function createPlaceIndex({ regions, placeRows, nameKeys, namePlaceIndexes, postcodeRows }) {
  const places = placeRows.map(([id, name, lat, lng, population, regionIndex, isHomonym]) => {
    const { country, timeZone, name: region } = regions[regionIndex];
    return { id, name, lat, lng, population, country, timeZone, region, isHomonym, parent: null };
  });
  placeRows.forEach((row, index) => {
    places[index].parent = places[row.at(-1)] ?? null;
  });
  const postcodes = postcodeRows.map(([postcode, placeIndex, lat, lng]) => ({
    postcode,
    place: places[placeIndex],
    lat,
    lng,
  }));
  const postcodeKeys = postcodes.map((entry) => entry.postcode);
  const postalPlaces = new Set(postcodes.map((entry) => entry.place));

  function findPlaces(key, isMatch) {
    // `places` is sorted by descending population, so ascending indexes put larger places first.
    const placeIndexes = new Set(namePlaceIndexes.slice(...findRange(nameKeys, key, isMatch)));
    return [...placeIndexes].sort((a, b) => a - b).map((placeIndex) => places[placeIndex]);
  }

  return {
    places,
    hasOwnPostcode: (place) => postalPlaces.has(place),
    findPlacesByName: (name) => findPlaces(createPlaceKey(name), isEqual),
    findPlacesByPrefix: (prefix) => findPlaces(createPlaceKey(prefix), hasPrefix),
    findPostcodes: (postcode) => postcodes.slice(...findRange(postcodeKeys, postcode, isEqual)),
    findPostcodesByPrefix: (prefix) =>
      postcodes.slice(...findRange(postcodeKeys, prefix, hasPrefix)),
  };
}

function isEqual(key, query) {
  return key === query;
}

function hasPrefix(key, query) {
  return query !== '' && key.startsWith(query);
}

/** Binary search for `[start, end)` of the consecutive `sortedKeys` that match `query`. */
function findRange(sortedKeys, query, isMatch) {
  let start = 0;
  let upperBound = sortedKeys.length;
  while (start < upperBound) {
    const middle = (start + upperBound) >>> 1;
    if (sortedKeys[middle] < query) start = middle + 1;
    else upperBound = middle;
  }
  let end = start;
  while (end < sortedKeys.length && isMatch(sortedKeys[end], query)) end += 1;
  return [start, end];
}

/** Returns the parent city of a district, or `place` itself. */
export function getCity(place) {
  return place.parent ?? place;
}
