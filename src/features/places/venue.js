import { isStreetPrecision } from '../../domain/address.js';
import { OperationError } from '../../domain/errors.js';

export const EMPTY_VENUE = { name: '', street: '', postcode: '', city: '', pin: null };

export function requiresPin(candidates) {
  return candidates.length > 1 || !isStreetPrecision(candidates[0].precision);
}

/** The geocoder names a field of the venue, such as "postcode". Prefixes it with the form's `name`. */
export function nestVenueError(error, name) {
  const isVenueError = error.code === 'address-not-found' || error.code === 'pin-too-far';
  if (!isVenueError) return error;
  const field = `${name}.${error.details.field}`;
  return new OperationError(error.code, error.message, { ...error.details, field });
}
