import { mkdir, writeFile } from 'node:fs/promises';

import { calculateDistanceKm } from '../../src/domain/geography.js';
import { findNearest } from '../../functions/geocoding/distance.js';
import { matchLocality } from '../../functions/geocoding/matchLocality.js';
import {
  createHouseNumberKey,
  createStreetKey,
  normalizePostcode,
} from '../../functions/geocoding/normalize.js';
import { getCity, loadPlaceIndex } from '../../functions/geocoding/placeIndex.js';
import { getStreetFilePath, readStreetFile } from '../../functions/geocoding/streetIndex.js';
import { readAddressFile } from './readAddressFile.js';

const MAX_CITY_DISTANCE_KM = 40;
const GERMAN_POSTCODE_LENGTH = 5;

/**
 * Merges OpenAddresses CSV files into `outputDirectory`, and writes nothing if a file is invalid.
 * Returns `{ cities: [{ name, streetCount, houseCount }], skippedRows: [{ reason, rowCount, firstRow }] }`.
 */
export async function importAddressFiles(paths, outputDirectory) {
  const findCity = createCityLookup(await loadPlaceIndex());
  const rowsByCity = new Map();
  const skippedRowsByReason = new Map();

  async function collectRows(path) {
    let acceptedRowCount = 0;
    let lastSkipMessage = 'the file has no rows';
    for await (const row of readAddressFile(path)) {
      const city = findCity(row);
      const reason = findSkipReason(row, city);
      if (reason) {
        const firstRow = `${path}:${row.line}`;
        const summary = skippedRowsByReason.get(reason) ?? { reason, rowCount: 0, firstRow };
        skippedRowsByReason.set(reason, { ...summary, rowCount: summary.rowCount + 1 });
        lastSkipMessage = `line ${row.line}: ${reason}`;
        continue;
      }
      if (!rowsByCity.has(city)) rowsByCity.set(city, []);
      rowsByCity.get(city).push(row);
      acceptedRowCount += 1;
    }
    if (acceptedRowCount === 0) throw new Error(`no row is usable (${lastSkipMessage})`);
  }

  for (const path of paths) {
    await collectRows(path).catch((error) => {
      throw new Error(`${path}: ${error.message}`, { cause: error });
    });
  }

  await mkdir(outputDirectory, { recursive: true });
  const cities = [];
  for (const [city, rows] of rowsByCity) {
    cities.push(await mergeCityRows(city, rows, outputDirectory));
  }
  return { cities, skippedRows: [...skippedRowsByReason.values()] };
}

/** The lookup resolves a row to the city that a search for its postcode and city name finds. */
function createCityLookup(placeIndex) {
  const matchesByLocality = new Map();
  return (row) => {
    const key = `${row.postcode}|${row.city}`;
    if (!matchesByLocality.has(key)) {
      const matches = matchLocality(placeIndex, row);
      // The postcode list can be older than the file, so the name alone also counts.
      const nameMatches = matchLocality(placeIndex, { postcode: '', city: row.city });
      matchesByLocality.set(key, matches.length > 0 ? matches : nameMatches);
    }
    const match = findNearest(matchesByLocality.get(key), row);
    const isNear = match && calculateDistanceKm(match, row) <= MAX_CITY_DISTANCE_KM;
    return isNear ? getCity(match.place) : null;
  };
}

function findSkipReason({ lat, lng, street, houseNumber, postcode }, city) {
  if (!(Math.abs(lat) <= 90 && Math.abs(lng) <= 180)) {
    return 'LAT or LON is not a WGS84 coordinate with a decimal point';
  }
  if (!createStreetKey(street)) return 'STREET is empty';
  if (/[.,]/.test(postcode) || /^\d+\.0+$/.test(houseNumber)) {
    return 'POSTCODE or NUMBER is formatted as a decimal number; export both columns as text';
  }
  return city ? null : `CITY and POSTCODE match no place within ${MAX_CITY_DISTANCE_KM} km`;
}

// Spreadsheets drop the leading zero of a German postcode such as 01067.
function restorePostcode(postcode, city) {
  return postcode && city.country === 'DE'
    ? normalizePostcode(postcode).padStart(GERMAN_POSTCODE_LENGTH, '0')
    : normalizePostcode(postcode);
}

/** A row replaces a stored house of the same street, number and postcode, so imports can repeat. */
async function mergeCityRows(city, rows, outputDirectory) {
  const path = getStreetFilePath(outputDirectory, city.id);
  const streets = (await readStreetFile(path)) ?? new Map();
  for (const row of rows) {
    const streetKey = createStreetKey(row.street);
    if (!streets.has(streetKey)) streets.set(streetKey, { name: row.street, houses: [] });
    const { houses } = streets.get(streetKey);
    const postcode = restorePostcode(row.postcode, city);
    // OpenStreetMap lists all numbers of one building, as in "16;17".
    for (const numberKey of row.houseNumber.split(/[;,]/).map(createHouseNumberKey)) {
      upsertHouse(houses, [numberKey, postcode, roundDegrees(row.lat), roundDegrees(row.lng)]);
    }
  }
  await writeFile(path, JSON.stringify([...streets]));

  const houseCount = [...streets.values()].reduce((sum, { houses }) => sum + houses.length, 0);
  return { name: city.name, streetCount: streets.size, houseCount };
}

// Five decimals resolve about 1 m.
function roundDegrees(degrees) {
  return Number(degrees.toFixed(5));
}

function upsertHouse(houses, house) {
  const [numberKey, postcode] = house;
  const index = houses.findIndex((other) => other[0] === numberKey && other[1] === postcode);
  if (index === -1) houses.push(house);
  else houses[index] = house;
}
