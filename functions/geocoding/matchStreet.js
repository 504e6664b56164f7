import { findMinimum } from './distance.js';
import { createHouseNumberKey, createStreetKey, expandStreetName } from './normalize.js';
import { parseStreet } from './parseAddress.js';

/** Refines the `locality` match with a city's imported `streets`. An unknown street gives []. */
export function matchStreet(streets, locality, streetText) {
  const { name, houseNumber, suffix } = parseStreet(streetText);
  const street = streets.get(createStreetKey(name));
  if (!street) return [];

  const houses = street.houses.map(([number, postcode, lat, lng]) => ({
    number,
    postcode: postcode || locality.postcode,
    lat,
    lng,
  }));
  const numberKey = createHouseNumberKey(houseNumber);
  const matches = groupByPostcode(houses, locality.postcode).map((group) => {
    const house = findHouse(group, numberKey);
    const { postcode, lat, lng } = house ?? findClosestHouse(group, numberKey);
    return {
      place: locality.place,
      street: expandStreetName(`${street.name} ${houseNumber}${suffix}`),
      postcode,
      lat,
      lng,
      precision: house ? 'house' : 'street',
    };
  });
  const houseMatches = matches.filter((match) => match.precision === 'house');
  return houseMatches.length > 0 ? houseMatches : matches;
}

// A large city has several streets of one name; only the postcode distinguishes them.
function groupByPostcode(houses, requestedPostcode) {
  const postcodes = new Set(houses.map((house) => house.postcode));
  const selectedPostcodes = postcodes.has(requestedPostcode) ? [requestedPostcode] : [...postcodes];
  return selectedPostcodes.map((postcode) => houses.filter((house) => house.postcode === postcode));
}

// An Austrian address appends the staircase and door to the house number, as in "12/3/4".
function findHouse(houses, numberKey) {
  const [buildingNumberKey] = numberKey.split('/');
  if (!buildingNumberKey) return undefined;
  return (
    houses.find(({ number }) => number === numberKey) ??
    houses.find(({ number }) => number === buildingNumberKey)
  );
}

/** Returns the house with the closest number, or the middle one if `numberKey` is empty. */
function findClosestHouse(houses, numberKey) {
  const closestHouse = findMinimum(houses, ({ number }) =>
    Math.abs(parseInt(number, 10) - parseInt(numberKey, 10)),
  );
  return closestHouse ?? houses[Math.floor(houses.length / 2)];
}
