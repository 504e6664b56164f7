import { findMinimum, findNearest } from '../../functions/geocoding/distance.js';
import { calculateDistanceKm } from '../../src/domain/geography.js';
import { createPlaceKey, shortenPlaceName } from '../../functions/geocoding/normalize.js';
import { groupItems } from './groupItems.js';
import { VIENNA_DISTRICT_NAMES } from './placeNames.js';
import {
  calculateMedianPosition,
  readPostcodeRecords,
  readStationPositions,
} from './readPostcodes.js';

const MAX_FULL_NAME_DISTANCE_KM = 70;
const MAX_SHORT_NAME_DISTANCE_KM = 55;
const MIN_ANCHOR_RECORD_COUNT = 5;
const MAX_STATION_DISTANCE_KM = 25;
const MIN_POPULATION_FOR_STATIONS = 100_000;

/**
 * Returns `{ entries, addedPlaces }`, where an entry is `{ postcode, place, lat, lng }`. The lists
 * have names but no positions, so a name is matched to a place near similar postcodes (its anchor).
 * Matched places receive the postal name as an alias.
 */
export function locatePostcodes(allPlaces) {
  const places = allPlaces.filter(({ country }) => country === 'DE' || country === 'AT');
  const stationPositions = readStationPositions();
  const records = addNameMatches(readPostcodeRecords(), places);
  const findAnchor = createAnchorLookup(records);
  const addedPlaces = new Map();

  function getOrAddPlace(record, anchor) {
    const id = `${record.postcode.slice(0, 2)}-${createPlaceKey(record.name).replaceAll(' ', '-')}`;
    if (!addedPlaces.has(id)) addedPlaces.set(id, { id, ...createPlace(record, anchor, places) });
    return addedPlaces.get(id);
  }

  const entries = records.map((record) => {
    const anchor = stationPositions.get(record.postcode) ?? findAnchor(record);
    const place = selectPlace(record, anchor) ?? getOrAddPlace(record, anchor);
    applyPostalName(place, record.name);
    return { postcode: record.postcode, place };
  });

  const entriesByPlace = groupItems(entries, (entry) => [entry.place]);
  const locatedEntries = entries.map((entry) => {
    const { lat, lng } =
      findViennaDistrict(entry, places) ??
      findStationPosition(entry, entriesByPlace.get(entry.place), stationPositions) ??
      entry.place;
    return { ...entry, lat, lng };
  });
  return { entries: locatedEntries, addedPlaces: [...addedPlaces.values()] };
}

function addNameMatches(records, places) {
  const createKey = (country, name) => `${country} ${createPlaceKey(name)}`;
  const placesByName = groupItems(places, ({ country, name, alternateNames }) =>
    [name, ...alternateNames].map((text) => createKey(country, text)),
  );
  return records.map((record) => {
    const { country, name } = record;
    const findPlaces = (text) => placesByName.get(createKey(country, text)) ?? [];
    const shortNames = [shortenPlaceName(name), name.replace(/^Bad /, ''), ...name.split('-')];
    return {
      ...record,
      fullNameMatches: findPlaces(name),
      // A place with another qualifier is a different town, as "Rohrbach bei Mattersburg" is.
      shortNameMatches: shortNames
        .flatMap(findPlaces)
        .filter((place) => place.name === shortenPlaceName(place.name)),
    };
  });
}

/** The lookup returns the median position of the unambiguous records with the longest prefix. */
function createAnchorLookup(records) {
  const listPrefixes = ({ country, postcode }) =>
    [5, 4, 3, 2, 1].map((length) => `${country} ${postcode.slice(0, length)}`);
  const unambiguousRecords = records.filter((record) => record.fullNameMatches.length === 1);
  const groups = groupItems(unambiguousRecords, listPrefixes);
  return (record) => {
    const group = listPrefixes(record)
      .map((prefix) => groups.get(prefix) ?? [])
      .find(({ length }) => length >= MIN_ANCHOR_RECORD_COUNT);
    return calculateMedianPosition(group.map(({ fullNameMatches }) => fullNameMatches[0]));
  };
}

function selectPlace({ fullNameMatches, shortNameMatches }, anchor) {
  const getDistanceKm = (place) => calculateDistanceKm(place, anchor);
  // Dividing by size keeps an outer postcode of a city from matching a hamlet of the same name.
  const findBestMatch = (places, maxDistanceKm) =>
    findMinimum(
      places.filter((place) => getDistanceKm(place) <= maxDistanceKm),
      (place) => getDistanceKm(place) / Math.sqrt(place.population + 5000),
    );
  return (
    findBestMatch(fullNameMatches, MAX_FULL_NAME_DISTANCE_KM) ??
    findBestMatch(shortNameMatches, MAX_SHORT_NAME_DISTANCE_KM)
  );
}

/** Creates a place at `anchor` for a postal name that GeoNames does not list. */
function createPlace({ country, name }, anchor, places) {
  const nearbyPlaces = places.filter(
    (place) => Math.abs(place.lat - anchor.lat) < 0.1 && place.country === country,
  );
  const { region, timeZone } = findNearest(nearbyPlaces, anchor);
  const { lat, lng } = anchor;
  return { name, alternateNames: [], lat, lng, population: 0, country, region, timeZone };
}

// GeoNames often omits the qualifier that identifies a town, as in "Neustadt an der Weinstraße".
function applyPostalName(place, postalName) {
  place.aliases = [...new Set([...(place.aliases ?? []), postalName])];
  if (place.country === 'DE' && shortenPlaceName(postalName) === place.name) {
    place.name = postalName;
  }
}

function findViennaDistrict({ postcode, place: city }, places) {
  if (city.name !== 'Wien' || !postcode.startsWith('1')) return undefined;
  const name = VIENNA_DISTRICT_NAMES[Number(postcode.slice(1, 3)) - 1];
  return places.find((place) => place.parent === city && place.name === name);
}

/** In a large city, returns the station position of the numerically closest postcode. */
function findStationPosition({ postcode, place }, cityEntries, stationPositions) {
  if (place.population < MIN_POPULATION_FOR_STATIONS) return undefined;
  const postcodesWithStation = cityEntries
    .map((entry) => entry.postcode)
    .filter((other) => other.startsWith(postcode.slice(0, 3)) && stationPositions.has(other));
  const closestPostcode = findMinimum(postcodesWithStation, (other) => Math.abs(other - postcode));
  const position = stationPositions.get(closestPostcode);
  const isInCity = position && calculateDistanceKm(position, place) <= MAX_STATION_DISTANCE_KM;
  return isInCity ? position : undefined;
}
