import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { callOperation, queryKeys, useFirebase } from '../../api/index.js';
import { calculateDistanceKm } from '../../domain/geography.js';
import { useServices } from '../../services/ServicesProvider.js';
import { useDiscoverStore } from './useDiscoverStore.js';

// A smaller change is positioning noise, and would reload the list under the user's finger.
const MIN_MOVEMENT_KM = 0.2;

async function locateDevice(location) {
  let permission = await location.getPermission();
  if (permission === 'undetermined') permission = await location.requestPermission();
  const isDenied = permission !== 'granted';
  return { isDenied, position: isDenied ? null : await location.getPosition() };
}

function hasMoved(place, position) {
  return !place || calculateDistanceKm(place, position) > MIN_MOVEMENT_KM;
}

/** Keeps `lastDevicePlace` at the device's position, and adds its label once the server sends it. */
function useDeviceTracking({ isEnabled }) {
  const { location } = useServices();
  const { functions } = useFirebase();
  const place = useDiscoverStore((state) => state.lastDevicePlace);
  const setPlace = useDiscoverStore((state) => state.setLastDevicePlace);

  // Always stale, so that returning from Settings reads the permission again.
  const device = useQuery({
    queryKey: queryKeys.discover('device'),
    queryFn: () => locateDevice(location),
    enabled: isEnabled,
    staleTime: 0,
  });
  const position = device.data?.position;
  useEffect(() => {
    if (position && hasMoved(place, position)) setPlace({ ...position, label: null });
  }, [place, position, setPlace]);

  const coordinates = place && { lat: place.lat, lng: place.lng };
  const description = useQuery({
    queryKey: queryKeys.discover('label', coordinates),
    queryFn: () => callOperation(functions, 'describeLocation', { coordinates }),
    enabled: isEnabled && place?.label === null,
    staleTime: Infinity,
  });
  const label = description.data?.label;
  useEffect(() => {
    if (label && place.label !== label) setPlace({ ...place, label });
  }, [label, place, setPlace]);

  return device;
}

/**
 * Returns the `place` to search around, or null and a `locationStatus` that says why: 'locating',
 * 'denied' or 'unavailable'. The device's last place serves until a new position arrives.
 */
export function useSearchPlace() {
  const city = useDiscoverStore((state) => state.city);
  const setCity = useDiscoverStore((state) => state.setCity);
  const lastDevicePlace = useDiscoverStore((state) => state.lastDevicePlace);
  const device = useDeviceTracking({ isEnabled: city === null });

  function getLocationStatus({ data, isPending }) {
    if (data?.isDenied) return 'denied';
    return isPending || data?.position ? 'locating' : 'unavailable';
  }

  /** Resolves to 'located', or keeps the city and resolves to 'denied' or 'unavailable'. */
  async function selectDeviceLocation() {
    const result = await device.refetch();
    if (!result.data?.position) return getLocationStatus(result);
    setCity(null);
    return 'located';
  }

  return {
    place: city ?? (device.data?.isDenied ? null : lastDevicePlace),
    locationStatus: getLocationStatus(device),
    selectCity: ({ label, lat, lng, timeZone }) => setCity({ label, lat, lng, timeZone }),
    selectDeviceLocation,
  };
}
