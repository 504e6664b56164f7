import { formatAddress, isStreetPrecision } from '../../src/domain/address.js';
import { OperationError } from '../../src/domain/errors.js';
import { createCandidate } from './candidates.js';
import { calculateDistanceKm } from '../../src/domain/geography.js';
import { findNearest } from './distance.js';
import { matchAddress } from './geocodeAddress.js';
import { getCity } from './placeIndex.js';

// The position of a rural postcode can be an estimate, which must not block a correct pin.
const MAX_PIN_DISTANCE_KM = { house: 1, street: 5, urban: 30, rural: 100 };
const MIN_URBAN_POPULATION = 20_000;

/** Returns the non-empty matches for `address`, or throws 'address-not-found'. */
export async function requireMatches(address, options) {
  const { matches, unmatchedField } = await matchAddress(address, options);
  if (unmatchedField) {
    throw new OperationError(
      'address-not-found',
      `${unmatchedField} of address "${formatAddress(address)}" has no match in the index`,
      { field: unmatchedField },
    );
  }
  return matches;
}

/** Resolves a `venueSchema` value to the position and time zone that a course or studio stores. */
export async function resolveVenue(venue, options) {
  const { pin } = venue;
  const matches = await requireMatches(venue, options);
  const match = pin ? findNearest(matches, pin) : matches[0];
  if (pin) assertPinIsNear(pin, match);

  const { label, city, timeZone, precision } = createCandidate(match);
  const { lat, lng } = pin ?? match;
  const isConfirmed = Boolean(pin) || (matches.length === 1 && isStreetPrecision(precision));
  return { address: label, city, lat, lng, timeZone, precision, isConfirmed };
}

function getMaxPinDistanceKm({ precision, place }) {
  if (isStreetPrecision(precision)) return MAX_PIN_DISTANCE_KM[precision];
  const isUrban = getCity(place).population >= MIN_URBAN_POPULATION;
  return isUrban ? MAX_PIN_DISTANCE_KM.urban : MAX_PIN_DISTANCE_KM.rural;
}

function assertPinIsNear(pin, match) {
  const distanceKm = calculateDistanceKm(pin, match);
  const limit = getMaxPinDistanceKm(match);
  if (distanceKm > limit) {
    throw new OperationError(
      'pin-too-far',
      `pin is ${distanceKm.toFixed(1)} km from the address; the maximum is ${limit} km`,
      { field: 'pin', limit },
    );
  }
}
