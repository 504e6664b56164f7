import { mkdir, rename, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

import { PLACE_INDEX_PATH } from '../functions/geocoding/dataPaths.js';
import { DATA_CREDITS } from '../src/domain/dataCredits.js';
import { buildNameIndex } from './geocoding/buildNameIndex.js';
import { locatePostcodes } from './geocoding/locatePostcodes.js';
import { readPlaces } from './geocoding/readPlaces.js';

const NO_PARENT_INDEX = -1;

// Four decimals resolve about 10 m.
function roundDegrees(degrees) {
  return Number(degrees.toFixed(4));
}

/** Encodes rows as arrays in the order that functions/geocoding/placeIndex.js decodes. */
function encodeIndex(places, postcodeEntries) {
  const placeIndexes = new Map(places.map((place, index) => [place, index]));
  const regionIndexes = new Map();
  const cityNames = new Set();

  const placeRows = places.map(({ id, name, lat, lng, population, parent, ...place }) => {
    const { country, timeZone, region } = place;
    const regionJson = JSON.stringify({ country, timeZone, name: region });
    if (!regionIndexes.has(regionJson)) regionIndexes.set(regionJson, regionIndexes.size);
    const isHomonym = cityNames.has(name);
    if (!parent) cityNames.add(name);
    return [
      id,
      name,
      roundDegrees(lat),
      roundDegrees(lng),
      population,
      regionIndexes.get(regionJson),
      isHomonym,
      placeIndexes.get(parent) ?? NO_PARENT_INDEX,
    ];
  });

  const postcodeRows = postcodeEntries
    .sort((a, b) => a.postcode.localeCompare(b.postcode) || b.place.population - a.place.population)
    .map(({ postcode, place, lat, lng }) => [
      postcode,
      placeIndexes.get(place),
      roundDegrees(lat),
      roundDegrees(lng),
    ]);

  return {
    credits: DATA_CREDITS,
    regions: [...regionIndexes.keys()].map((json) => JSON.parse(json)),
    placeRows,
    postcodeRows,
    ...buildNameIndex(places),
  };
}

const geoNamesPlaces = readPlaces();
const { entries, addedPlaces } = locatePostcodes(geoNamesPlaces);
const places = [...geoNamesPlaces, ...addedPlaces];

// The rename is atomic, so a running emulator never reads a partial index.
const temporaryPath = `${PLACE_INDEX_PATH}.tmp`;
await mkdir(dirname(PLACE_INDEX_PATH), { recursive: true });
await writeFile(temporaryPath, JSON.stringify(encodeIndex(places, entries)));
await rename(temporaryPath, PLACE_INDEX_PATH);
console.log(`Geocoding index: ${places.length} places, ${entries.length} postcode entries`);
