import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { callOperation, queryKeys, useFirebase } from '../../api/index.js';
import { useDebouncedValue } from './useDebouncedValue.js';

const MIN_TEXT_LENGTH = 2;
const DEBOUNCE_MS = 250;

/**
 * Returns `{ candidates, isLoading, isEmpty, error }` for the typed `text`. A candidate is
 * `{ label, city, lat, lng, timeZone, precision, countryNames }`; `isEmpty` means that the search
 * found none.
 */
export function usePlaceSuggestions(text) {
  const { functions } = useFirebase();
  const currentText = text.trim();
  const searchText = useDebouncedValue(currentText, DEBOUNCE_MS);

  const search = useQuery({
    queryKey: queryKeys.places(searchText),
    queryFn: () => callOperation(functions, 'searchPlaces', { text: searchText }),
    enabled: searchText.length >= MIN_TEXT_LENGTH,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });

  if (currentText.length < MIN_TEXT_LENGTH) {
    return { candidates: [], isLoading: false, isEmpty: false, error: null };
  }
  const candidates = search.data?.candidates ?? [];
  const isLoading = currentText !== searchText || search.isFetching;
  return {
    candidates,
    isLoading,
    isEmpty: !isLoading && search.isSuccess && candidates.length === 0,
    error: isLoading ? null : search.error,
  };
}
