import { formatAddress, isStreetPrecision } from '../../src/domain/address.js';
import { OperationError } from '../../src/domain/errors.js';
import { calculateDistanceKm, findNearest } from './distance.js';
import { lookUpAddress } from './geocodeAddress.js';

// A postcode's position can be the centre of a large city or an estimate for a rural area.
const MAX_PIN_DISTANCE_KM = { house: 1, street: 5, postcode: 35, city: 35 };

/** Returns the non-empty candidates for `address`, or throws 'address-not-found'. */
export async function requireCandidates(address, options) {
  const { candidates, unmatchedField } = await lookUpAddress(address, options);
  if (unmatchedField) {
    throw new OperationError(
      'address-not-found',
      `${unmatchedField} of address "${formatAddress(address)}" has no match in the index`,
      { field: unmatchedField },
    );
  }
  return candidates;
}

/** Resolves a `venueSchema` value to the position and time zone that a course or studio stores. */
export async function resolveVenue(venue, options) {
  const { pin } = venue;
  const candidates = await requireCandidates(venue, options);
  const candidate = pin ? findNearest(candidates, pin) : candidates[0];
  if (pin) assertPinIsNear(pin, candidate);

  const { label, city, timeZone, precision } = candidate;
  const { lat, lng } = pin ?? candidate;
  const isConfirmed = Boolean(pin) || (candidates.length === 1 && isStreetPrecision(precision));
  return { address: label, city, lat, lng, timeZone, precision, isConfirmed };
}

function assertPinIsNear(pin, candidate) {
  const distanceKm = calculateDistanceKm(pin, candidate);
  const limit = MAX_PIN_DISTANCE_KM[candidate.precision];
  if (distanceKm > limit) {
    throw new OperationError(
      'pin-too-far',
      `pin is ${distanceKm.toFixed(1)} km from "${candidate.label}"; the maximum is ${limit} km`,
      { field: 'pin', limit },
    );
  }
}
