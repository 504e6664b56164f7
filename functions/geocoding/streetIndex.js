import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

const MAX_CACHED_CITIES = 8;
const streetsByPath = new Map();

export function getStreetFilePath(streetsDirectory, cityId) {
  return join(streetsDirectory, `${cityId}.json`);
}

/**
 * Returns a Map of street key to `{ name, houses: [[houseNumber, postcode, lat, lng]] }`, or null
 * if the city has no imported streets.
 */
export async function readStreetFile(path) {
  return existsSync(path) ? new Map(JSON.parse(await readFile(path, 'utf8'))) : null;
}

/** `readStreetFile` behind a bounded cache, because a large city's file has several megabytes. */
export async function loadStreets(streetsDirectory, cityId) {
  const path = getStreetFilePath(streetsDirectory, cityId);
  const streets = streetsByPath.get(path) ?? (await readStreetFile(path));
  if (streets) streetsByPath.set(path, streets);
  if (streetsByPath.size > MAX_CACHED_CITIES) {
    const [oldestPath] = streetsByPath.keys();
    streetsByPath.delete(oldestPath);
  }
  return streets;
}
