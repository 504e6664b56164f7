import { useEffect, useMemo, useState } from 'react';

import { NO_FILTERS } from '../../domain/courseSearch.js';
import { useDiscoverStore } from './useDiscoverStore.js';

const TYPING_DEBOUNCE_MS = 300;

function getDeviceTimeZone() {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** Holds the filters. `search` (null without a `place`) follows the typed text after a pause. */
export function useCourseSearch(place) {
  const radiusKm = useDiscoverStore((state) => state.radiusKm);
  const setRadiusKm = useDiscoverStore((state) => state.setRadiusKm);
  const [filters, setFilters] = useState(NO_FILTERS);
  const [typedText, setTypedText] = useState('');

  useEffect(() => {
    const timerId = setTimeout(() => {
      const text = typedText.trim();
      setFilters((current) => (current.text === text ? current : { ...current, text }));
    }, TYPING_DEBOUNCE_MS);
    return () => clearTimeout(timerId);
  }, [typedText]);

  const { lat, lng, timeZone } = place ?? {};
  const search = useMemo(() => {
    if (lat === undefined) return null;
    return {
      ...filters,
      radiusKm,
      center: { lat, lng },
      timeZone: timeZone ?? getDeviceTimeZone(),
    };
  }, [filters, radiusKm, lat, lng, timeZone]);

  function updateSearch({ radiusKm: newRadiusKm, ...changes }) {
    if (newRadiusKm) setRadiusKm(newRadiusKm);
    setFilters((current) => ({ ...current, ...changes }));
  }

  function clearFilters() {
    setTypedText('');
    setFilters(NO_FILTERS);
  }

  return { search, filters, typedText, setTypedText, updateSearch, clearFilters };
}
