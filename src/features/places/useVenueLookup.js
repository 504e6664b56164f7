import { useQuery, useQueryClient } from '@tanstack/react-query';

import { callOperation, queryKeys, useFirebase } from '../../api/index.js';
import { addressSchema, formatAddress } from '../../domain/address.js';
import { OperationError } from '../../domain/errors.js';
import { useDebouncedValue } from './useDebouncedValue.js';
import { nestVenueError, requiresPin } from './venue.js';

const DEBOUNCE_MS = 600;

function createLookupOptions(functions, address) {
  return {
    queryKey: queryKeys.places('venue', address),
    queryFn: () => callOperation(functions, 'geocodeVenue', address),
    staleTime: Infinity,
  };
}

/** Geocodes `venue` once its address is complete and the user has stopped typing. */
export function useVenueLookup(venue) {
  const { functions } = useFirebase();
  const address = addressSchema.safeParse(venue).data ?? null;
  const addressText = formatAddress(venue);
  const debouncedText = useDebouncedValue(addressText, DEBOUNCE_MS);

  return useQuery({
    ...createLookupOptions(functions, address),
    enabled: address !== null && debouncedText === addressText,
  });
}

/**
 * Returns `checkVenue(venue, name)` for a form's onSubmit. It rejects with 'address-not-found' or
 * 'pin-required' at the matching field of the VenueFields called `name`.
 */
export function useVenueCheck() {
  const { functions } = useFirebase();
  const queryClient = useQueryClient();

  return async function checkVenue(venue, name) {
    const { candidates } = await queryClient
      .fetchQuery(createLookupOptions(functions, addressSchema.parse(venue)))
      .catch((error) => {
        throw nestVenueError(error, name);
      });
    if (requiresPin(candidates) && !venue.pin) {
      throw new OperationError('pin-required', `${name}.pin is null`, { field: `${name}.pin` });
    }
  };
}
