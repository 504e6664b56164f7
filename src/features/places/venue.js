import { isStreetPrecision } from '../../domain/address.js';
import { OperationError } from '../../domain/errors.js';

const VENUE_ERROR_CODES = ['address-not-found', 'pin-required', 'pin-too-far'];

export const EMPTY_VENUE = { name: '', street: '', postcode: '', city: '', pin: null };

export function requiresPin(candidates) {
  return candidates.length > 1 || !isStreetPrecision(candidates[0].precision);
}

/** The geocoder names a field of the venue, such as "postcode". Prefixes it with the form's `name`. */
export function nestVenueError(error, name) {
  if (!VENUE_ERROR_CODES.includes(error.code)) return error;
  if (error.details?.field?.startsWith(`${name}.`)) return error;
  const field = `${name}.${error.code === 'address-not-found' ? error.details.field : 'pin'}`;
  return new OperationError(error.code, error.message, { ...error.details, field });
}
